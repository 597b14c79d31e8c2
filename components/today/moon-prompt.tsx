import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { openNewAffirmation } from "@/components/affirmations/affirmation-actions";
import { MoonDisc } from "@/components/almanac/moon-disc";
import { AppText, Button, GuidePortrait } from "@/components/ui";
import { MOON_PHASES } from "@/data/moon-phases";
import { useGuideMessage } from "@/hooks/use-records";
import { useRuntime } from "@/hooks/use-runtime";

export function MoonPrompt({ event }: { readonly event: "new" | "full" }): ReactNode {
  const runtime = useRuntime();
  const isNew = event === "new";
  const message = useGuideMessage(isNew ? "newMoon" : "fullMoon");
  return (
    <View className="-mt-4 grow items-center justify-center gap-2 pb-2">
      <MoonDisc cycleFraction={isNew ? 0 : 0.5} size={176} hasHalo />
      <AppText role="heading" aria-level={2} variant="title" className="-mt-4 font-serif">
        {MOON_PHASES[event].name}
      </AppText>
      <View className="w-full max-w-80 flex-row items-center gap-2 pb-1">
        <GuidePortrait size={52} />
        <AppText variant="note" tone="muted" className="flex-1">
          {message}
        </AppText>
      </View>
      {isNew ? (
        <Button label="Write a wish" onPress={() => openNewAffirmation(runtime, { source: "moon" })} />
      ) : (
        <Button label="See what came true" onPress={() => router.navigate("/review")} />
      )}
    </View>
  );
}
