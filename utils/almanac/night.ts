import { addDays, type LocalDate, type LocalTime, type ZonedTime } from "@/utils/date";
import type { Settings } from "@/utils/records/schema";

import { getMoon } from "./moon";

export type ThemeMode = "day" | "night" | "sky";

export const NIGHT_END: LocalTime = "06:00";

/** Returns the date on which the current night started, or null by day. */
function getNightStartDate({ date, time }: ZonedTime, nightStart: LocalTime): LocalDate | null {
  const startsAfterMidnight = nightStart < NIGHT_END;
  if (startsAfterMidnight) return time >= nightStart && time < NIGHT_END ? date : null;
  if (time >= nightStart) return date;
  return time < NIGHT_END ? addDays(date, -1) : null;
}

/** The event that Today prompts for. It holds from midnight to midnight, whatever the night settings. */
export function getMoonEvent({ date, timeZone }: Pick<ZonedTime, "date" | "timeZone">): "new" | "full" | null {
  const { phaseId } = getMoon(date, timeZone);
  return phaseId === "new" || phaseId === "full" ? phaseId : null;
}

/** The app-wide theme. A night that starts on the date of a new or full moon is "sky" until it ends. */
export function getThemeMode(now: ZonedTime, settings: Pick<Settings, "nightOn" | "nightStart">): ThemeMode {
  const startDate = settings.nightOn ? getNightStartDate(now, settings.nightStart) : null;
  if (startDate === null) return "day";
  return getMoonEvent({ date: startDate, timeZone: now.timeZone }) === null ? "night" : "sky";
}
