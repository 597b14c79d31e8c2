import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PressedFlower } from "@/components/photos/pressed-flower";
import { AppText, Card, Screen, StackHeader } from "@/components/ui";
import { MICRO_SEASONS } from "@/data/micro-seasons";
import { useLocale, useToday } from "@/hooks/use-today";
import { getSeasonSpans, getSolarTermIndex, getTraditionalNumber, type SeasonSpan } from "@/utils/almanac/seasons";
import { getElement } from "@/utils/array";
import { mergeClasses } from "@/utils/class-names";
import { formatDateRange } from "@/utils/date-format";
import { getFlowerForTerm } from "@/utils/plan/catalogs";

import { SolarTermName } from "./season-names";

interface SeasonCardProps {
  readonly span: SeasonSpan;
  readonly previousSpan: SeasonSpan | undefined;
}

function SeasonCard({ span, previousSpan }: SeasonCardProps): ReactNode {
  const locale = useLocale();
  const { kanji, kana, romaji, name, description } = getElement(MICRO_SEASONS, span.index);
  const termIndex = getSolarTermIndex(span.index);
  const isCurrent = previousSpan === undefined;
  const startsTerm = isCurrent || getSolarTermIndex(previousSpan.index) !== termIndex;
  return (
    <View className="gap-2 px-4 pb-3">
      {startsTerm && (
        <View className="flex-row flex-wrap items-center gap-2 pt-1">
          <PressedFlower flowerId={getFlowerForTerm(termIndex, "premium").id} height={52} />
          <SolarTermName index={termIndex} />
        </View>
      )}
      <Card accessible className={mergeClasses("gap-1 border", isCurrent ? "border-primary" : "border-transparent")}>
        <AppText variant="caption" tone={isCurrent ? "primary" : "muted"}>
          {`${isCurrent ? "Now · " : ""}No. ${getTraditionalNumber(span.index)} · ${formatDateRange(span.startDate, span.endDate, locale)}`}
        </AppText>
        <AppText accessibilityLanguage="ja" variant="title" className="font-serif">
          {kanji}
        </AppText>
        <AppText variant="caption" tone="muted" className="font-serif">
          {`${kana}\n${romaji}`}
        </AppText>
        <AppText className="pt-1 font-semibold">{name}</AppText>
        <AppText variant="note" tone="muted">
          {description}
        </AppText>
      </Card>
    </View>
  );
}

/** The year ahead, starting with the current micro-season. */
export function SeasonsScreen(): ReactNode {
  const { date, timeZone } = useToday();
  const spans = getSeasonSpans(date, timeZone, MICRO_SEASONS.length);
  return (
    <Screen hasBottomBar={false}>
      <StackHeader title="72 micro-seasons" />
      <FlashList
        tabIndex={0}
        data={spans}
        keyExtractor={(span) => span.startDate}
        renderItem={({ item, index }) => <SeasonCard span={item} previousSpan={spans[index - 1]} />}
      />
    </Screen>
  );
}
