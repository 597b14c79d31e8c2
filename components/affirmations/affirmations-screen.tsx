import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Button, EmptyView, IconButton, Screen, StackHeader } from "@/components/ui";
import { useGuideMessage } from "@/hooks/use-records";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { selectDailyAffirmation } from "@/services/daily-pick";

import { openNewAffirmation } from "./affirmation-actions";
import { AffirmationList } from "./affirmation-list";
import { AffirmationRow } from "./affirmation-row";

export function AffirmationsScreen(): ReactNode {
  const runtime = useRuntime();
  const dailyAffirmation = useAppStore(selectDailyAffirmation);
  const isEmpty = useAppStore((state) => state.records.affirmations.size === 0);
  const emptyMessage = useGuideMessage("emptyAffirmations");

  return (
    <Screen hasBottomBar={false}>
      <StackHeader title="Affirmations">
        {!isEmpty && (
          <IconButton
            icon="add"
            label="New affirmation"
            tone="primary"
            className="my-2 mr-3 bg-card"
            onPress={() => openNewAffirmation(runtime)}
          />
        )}
      </StackHeader>
      {isEmpty ? (
        <ScrollView contentContainerClassName="grow p-4">
          <EmptyView title="Your own words" message={emptyMessage}>
            <Button label="Write your first line" onPress={() => openNewAffirmation(runtime)} />
          </EmptyView>
        </ScrollView>
      ) : (
        <AffirmationList
          renderRow={(affirmation) => (
            <AffirmationRow affirmation={affirmation} isDailyPick={affirmation === dailyAffirmation} />
          )}
        />
      )}
    </Screen>
  );
}
