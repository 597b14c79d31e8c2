import { router } from "expo-router";
import type { ReactNode } from "react";

import { MoonRow } from "@/components/almanac/moon-row";
import { SkyScope } from "@/components/theme/sky-scope";
import { Button, EmptyView, RowGroup, ScrollScreen, TabHeader } from "@/components/ui";
import { useGuideMessage } from "@/hooks/use-records";
import { useAppStore } from "@/hooks/use-runtime";
import { useLocale, useToday } from "@/hooks/use-today";
import { selectDailyAffirmation } from "@/services/daily-pick";
import { getMoonEvent } from "@/utils/almanac/night";
import { formatDate } from "@/utils/date-format";

import { DailyAffirmation } from "./daily-affirmation";
import { MoonPrompt } from "./moon-prompt";
import { SeasonSummary } from "./season-summary";

/** Opens the editor over the list. Saving then lands where more lines can be written and starred before Today picks one. */
function openFirstAffirmation(): void {
  router.navigate("/affirmations");
  router.navigate("/affirmation");
}

export function TodayScreen(): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const moonEvent = getMoonEvent(today);
  const affirmation = useAppStore(selectDailyAffirmation);
  const emptyMessage = useGuideMessage("emptyToday");

  return (
    <SkyScope isEnabled={moonEvent !== null}>
      <ScrollScreen>
        <TabHeader
          title="Today"
          subtitle={formatDate(today.date, locale, "weekday")}
          action={{ icon: "edit", label: "Affirmations", onPress: () => router.navigate("/affirmations") }}
        />
        {moonEvent !== null && <MoonPrompt event={moonEvent} />}
        {moonEvent === null && affirmation !== null && <DailyAffirmation affirmation={affirmation} />}
        {moonEvent === null && affirmation === null && (
          <EmptyView title="A line for each day" message={emptyMessage}>
            <Button label="Write your first line" onPress={openFirstAffirmation} />
          </EmptyView>
        )}
        {moonEvent === null ? (
          <RowGroup>
            <SeasonSummary />
            <MoonRow />
          </RowGroup>
        ) : (
          <RowGroup>
            {affirmation !== null && <DailyAffirmation affirmation={affirmation} isCompact />}
            <SeasonSummary />
          </RowGroup>
        )}
      </ScrollScreen>
    </SkyScope>
  );
}
