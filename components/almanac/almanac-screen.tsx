import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AdBanner } from "@/components/ads/ad-banner";
import { AppText, Row, RowGroup, ScrollScreen, TabHeader } from "@/components/ui";
import { MICRO_SEASONS } from "@/data/micro-seasons";
import { useLocale, useToday } from "@/hooks/use-today";
import { getNextMoonDate } from "@/utils/almanac/moon";
import { getSeasonSpans, getSolarTermIndex, getTraditionalNumber, type SeasonSpan } from "@/utils/almanac/seasons";
import { getElement } from "@/utils/array";
import { formatDate, formatDateRange } from "@/utils/date-format";
import { compareStrings } from "@/utils/records/queries";

import { MoonRow } from "./moon-row";
import { BilingualName, SolarTermName } from "./season-names";
import { SeasonRing } from "./season-ring";

/** The ring has a fixed size, so only short texts sit inside it. The name below it scales freely. */
function CurrentSeason({ span }: { readonly span: SeasonSpan }): ReactNode {
  const locale = useLocale();
  const { kanji, romaji, name, description } = getElement(MICRO_SEASONS, span.index);
  const traditionalNumber = getTraditionalNumber(span.index);
  return (
    <View testID="micro-season" className="items-center gap-1">
      <View className="size-68 items-center justify-center gap-1 px-11">
        <SeasonRing traditionalNumber={traditionalNumber} />
        <AppText tone="muted" maxFontSizeMultiplier={1.3} className="text-[13px] leading-[18px]">
          {`${traditionalNumber} of ${MICRO_SEASONS.length}`}
        </AppText>
        <AppText accessibilityLanguage="ja" allowFontScaling={false} className="font-serif text-[40px] leading-[54px]">
          {kanji}
        </AppText>
        <AppText maxFontSizeMultiplier={1.3} className="text-center text-[13px] leading-[18px]">
          {romaji}
        </AppText>
        <AppText tone="muted" maxFontSizeMultiplier={1.3} className="text-[13px] leading-[18px]">
          {formatDateRange(span.startDate, span.endDate, locale)}
        </AppText>
      </View>
      <AppText variant="subtitle" className="pt-1 text-center font-serif">
        {name}
      </AppText>
      <AppText variant="note" tone="muted" className="px-2 text-center">
        {description}
      </AppText>
    </View>
  );
}

export function AlmanacScreen(): ReactNode {
  const { date, timeZone } = useToday();
  const locale = useLocale();
  const spans = getSeasonSpans(date, timeZone, 2);
  const current = getElement(spans, 0);
  const next = getElement(spans, 1);
  const nextSeason = getElement(MICRO_SEASONS, next.index);
  const nextMoons = (["new", "full"] as const)
    .map((phaseId) => ({ phaseId, moonDate: getNextMoonDate(phaseId, date, timeZone) }))
    .sort((a, b) => compareStrings(a.moonDate, b.moonDate));

  return (
    <ScrollScreen>
      <TabHeader title="Almanac" />
      <CurrentSeason span={current} />
      <RowGroup>
        <Row label="Solar term">
          <SolarTermName testID="solar-term" index={getSolarTermIndex(current.index)} />
        </Row>
        <Row label="Next" description={formatDateRange(next.startDate, next.endDate, locale)}>
          <BilingualName kanji={nextSeason.kanji} name={nextSeason.name} />
        </Row>
        <Row label="All 72 micro-seasons" hasChevron onPress={() => router.navigate("/seasons")} />
      </RowGroup>
      <RowGroup>
        <MoonRow />
        {nextMoons.map(({ phaseId, moonDate }) => (
          <Row key={phaseId} label={`Next ${phaseId} moon`}>
            {formatDate(moonDate, locale, "dayMonth")}
          </Row>
        ))}
      </RowGroup>
      <AdBanner />
    </ScrollScreen>
  );
}
