import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StoredPhoto } from "@/components/photos/stored-photo";
import { AppText, Card, IconButton, UserText } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { updateAffirmation } from "@/services/affirmations";
import { findPhotoItem } from "@/utils/records/queries";
import type { Affirmation } from "@/utils/records/schema";

import { confirmDeleteAffirmation, offerUseToday } from "./affirmation-actions";

/** A line with the thumbnail of its linked photo. */
export function AffirmationSummary({ affirmation }: { readonly affirmation: Affirmation }): ReactNode {
  const photo = useAppStore((state) => findPhotoItem(state.records, affirmation.photoItemId));
  return (
    <View className="flex-row items-center gap-3">
      {photo && (
        <View className="size-12 overflow-hidden rounded-lg">
          <StoredPhoto photoId={photo.assetRef} variant="thumbnail" />
        </View>
      )}
      <UserText className="flex-1 text-[1.1875rem] leading-[1.75rem]">{affirmation.text}</UserText>
    </View>
  );
}

interface AffirmationRowProps {
  readonly affirmation: Affirmation;
  readonly isDailyPick: boolean;
}

export function AffirmationRow({ affirmation, isDailyPick }: AffirmationRowProps): ReactNode {
  const runtime = useRuntime();
  const { id, text, important } = affirmation;

  const toggleStar = (): void => {
    updateAffirmation(runtime, affirmation, { important: !important });
    if (!important) offerUseToday(runtime, id);
  };

  return (
    <Card testID="affirmation-row" className="pb-0">
      <AffirmationSummary affirmation={affirmation} />
      <View className="-mr-3 flex-row items-center">
        <AppText variant="caption" tone="primary" className="flex-1 font-semibold">
          {isDailyPick ? "Today's line" : ""}
        </AppText>
        <IconButton
          icon={important ? "starFilled" : "star"}
          label={important ? "Unstar" : "Star"}
          accessibilityHint={text}
          tone={important ? "primary" : "muted"}
          onPress={toggleStar}
        />
        <IconButton
          icon="edit"
          label="Edit"
          accessibilityHint={text}
          tone="muted"
          onPress={() => router.navigate({ pathname: "/affirmation", params: { id } })}
        />
        <IconButton
          icon="trash"
          label="Delete"
          accessibilityHint={text}
          tone="muted"
          onPress={() => confirmDeleteAffirmation(runtime, affirmation)}
        />
      </View>
    </Card>
  );
}
