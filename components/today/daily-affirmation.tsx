import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { PhotoPrint } from "@/components/photos/photo-print";
import { GuidePortrait, UserText } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { useToday } from "@/hooks/use-today";
import { markDailyPickSeen } from "@/services/daily-pick";
import { findPhotoItem } from "@/utils/records/queries";
import type { Affirmation } from "@/utils/records/schema";
import { countCharacters } from "@/utils/text";

const MAX_CHARACTERS_AT_TITLE_SIZE = 60;

interface DailyAffirmationProps {
  readonly affirmation: Affirmation;
  /** Leaves the middle of the screen to the moon. */
  readonly isCompact?: boolean;
}

/** The day's line with its photo. Showing it on the focused screen is what makes it hold for the day. */
export function DailyAffirmation({ affirmation, isCompact }: DailyAffirmationProps): ReactNode {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const { date } = useToday();
  const photo = useAppStore((state) => findPhotoItem(state.records, affirmation.photoItemId));
  const isLarge = !isCompact && countCharacters(affirmation.text) <= MAX_CHARACTERS_AT_TITLE_SIZE;

  useEffect(() => {
    if (isFocused) markDailyPickSeen(runtime);
  }, [runtime, isFocused, date, affirmation.id]);

  const line = (
    <UserText testID="daily-line" variant={isLarge ? "title" : "subtitle"} className="px-2 text-center">
      {affirmation.text}
    </UserText>
  );

  if (isCompact) {
    return (
      <View className="gap-3 py-4">
        {line}
        {photo && <PhotoPrint photo={photo} className="h-32" />}
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center gap-4 pb-2">
      {photo ? <PhotoPrint photo={photo} className="max-h-96 min-h-44 w-full grow" /> : <GuidePortrait size={112} />}
      {line}
    </View>
  );
}
