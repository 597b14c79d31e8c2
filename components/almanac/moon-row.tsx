import type { ReactNode } from "react";

import { Row } from "@/components/ui";
import { MOON_PHASES } from "@/data/moon-phases";
import { useToday } from "@/hooks/use-today";
import { getMoon } from "@/utils/almanac/moon";
import { formatCount } from "@/utils/text";

import { MoonDisc } from "./moon-disc";

/** Today's moon: its phase, its age and a drawing. */
export function MoonRow(): ReactNode {
  const { date, timeZone } = useToday();
  const { phaseId, ageDays, cycleFraction } = getMoon(date, timeZone);
  return (
    <Row label={MOON_PHASES[phaseId].name} description={`${formatCount(ageDays, "day")} old`}>
      <MoonDisc cycleFraction={cycleFraction} size={40} />
    </Row>
  );
}
