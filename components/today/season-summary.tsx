import type { ReactNode } from "react";
import { View } from "react-native";

import { SolarTermName } from "@/components/almanac/season-names";
import { PressedFlower } from "@/components/photos/pressed-flower";
import { AppText } from "@/components/ui";
import { MICRO_SEASONS } from "@/data/micro-seasons";
import { useAppStore } from "@/hooks/use-runtime";
import { useToday } from "@/hooks/use-today";
import { selectTier } from "@/store/selectors";
import { getMicroSeasonIndex, getSolarTermIndex } from "@/utils/almanac/seasons";
import { getElement } from "@/utils/array";
import { getFlowerForTerm } from "@/utils/plan/catalogs";

/** Today's micro-season and solar term, with the flower that a wish fulfilled today would earn. */
export function SeasonSummary(): ReactNode {
  const { date, timeZone } = useToday();
  const tier = useAppStore(selectTier);
  const seasonIndex = getMicroSeasonIndex(date, timeZone);
  const termIndex = getSolarTermIndex(seasonIndex);
  const { kanji, name } = getElement(MICRO_SEASONS, seasonIndex);
  return (
    <View className="flex-row items-center gap-2 py-3">
      <View className="flex-1">
        <AppText accessibilityLanguage="ja" variant="subtitle" className="font-serif">
          {kanji}
        </AppText>
        <AppText>{name}</AppText>
        <SolarTermName index={termIndex} />
      </View>
      <PressedFlower flowerId={getFlowerForTerm(termIndex, tier).id} height={80} />
    </View>
  );
}
