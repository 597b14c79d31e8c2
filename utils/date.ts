import { memoize } from "./memoize";

/** "YYYY-MM-DD". String order is chronological order. */
export type LocalDate = string;
/** "HH:mm". String order is chronological order. */
export type LocalTime = string;

/** An instant, with the wall-clock fields that it has in `timeZone`. */
export interface ZonedTime {
  readonly epochMs: number;
  readonly timeZone: string;
  readonly date: LocalDate;
  readonly time: LocalTime;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Shorter than the interval between any two offset transitions of one zone. */
const OFFSET_SAMPLE_INTERVAL_MS = 4 * DAY_MS;

const getZoneFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    }),
);

function readOffsetMs(epochMs: number, timeZone: string): number {
  const parts = getZoneFormatter(timeZone).formatToParts(epochMs);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines format the hour after midnight as 24.
  const hour = getField("hour") % 24;
  const wallClockMs = Date.UTC(getField("year"), getField("month") - 1, getField("day"), hour, getField("minute"));
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

const getSampledOffsetMs = memoize((sampleIndex: number, timeZone: string) =>
  readOffsetMs(sampleIndex * OFFSET_SAMPLE_INTERVAL_MS, timeZone),
);

/** Intl calls are slow on Hermes, so `epochMs` itself is read only when the cached samples around it differ. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const sampleIndex = Math.floor(epochMs / OFFSET_SAMPLE_INTERVAL_MS);
  const offsetMs = getSampledOffsetMs(sampleIndex, timeZone);
  return offsetMs === getSampledOffsetMs(sampleIndex + 1, timeZone) ? offsetMs : readOffsetMs(epochMs, timeZone);
}

/** Returns a Date whose UTC fields are `date` and `time`. */
export function toUtcDate(date: LocalDate, time: LocalTime = "00:00"): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function getZonedTime(epochMs: number, timeZone: string): ZonedTime {
  const wallClock = new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
  return { epochMs, timeZone, date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/** A skipped time moves forward by the length of the gap. A repeated time resolves to its first occurrence. */
export function resolveLocalTime(date: LocalDate, time: LocalTime, timeZone: string): ZonedTime {
  const wallClockMs = toUtcDate(date, time).getTime();
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (offsetBeforeMs === offsetAfterMs) return { epochMs: wallClockMs - offsetBeforeMs, timeZone, date, time };

  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return getZonedTime(wallClockMs - (validOffsetMs ?? offsetBeforeMs), timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(toUtcDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (toUtcDate(to).getTime() - toUtcDate(from).getTime()) / DAY_MS;
}
