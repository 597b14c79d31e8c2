import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText, Input } from "@/components/ui";
import { useAppStore } from "@/hooks/use-runtime";
import { sortByCreation } from "@/utils/records/queries";
import type { Affirmation } from "@/utils/records/schema";
import { normalizeForSearch } from "@/utils/text";

const MIN_COUNT_FOR_SEARCH = 8;

/** Every line, newest first, with a search field once the list is long. */
export function AffirmationList({
  renderRow,
}: {
  readonly renderRow: (affirmation: Affirmation) => ReactElement;
}): ReactNode {
  const affirmations = useAppStore((state) => state.records.affirmations);
  const [query, setQuery] = useState("");
  const newestFirst = sortByCreation(affirmations.values()).reverse();
  const searchTerm = normalizeForSearch(query);
  const matches = newestFirst.filter(({ text }) => searchTerm === "" || normalizeForSearch(text).includes(searchTerm));

  return (
    <>
      {(affirmations.size >= MIN_COUNT_FOR_SEARCH || query !== "") && (
        <View className="px-4 pb-3">
          <Input
            aria-label="Search"
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            returnKeyType="search"
            clearButtonMode="while-editing"
            autoCorrect={false}
          />
        </View>
      )}
      <FlashList
        data={matches}
        renderItem={({ item }) => <View className="px-4 pb-3">{renderRow(item)}</View>}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <AppText tone="muted" className="p-8 text-center">
            No line has those words. Try fewer of them.
          </AppText>
        }
      />
    </>
  );
}
