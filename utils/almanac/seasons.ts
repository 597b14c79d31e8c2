import { SunPosition } from "astronomy-engine";

import { addDays, type LocalDate, resolveLocalTime } from "@/utils/date";
import { memoize } from "@/utils/memoize";

export interface SeasonSpan {
  readonly index: number;
  readonly startDate: LocalDate;
  /** Inclusive. */
  readonly endDate: LocalDate;
}

const MICRO_SEASON_COUNT = 72;
const MICRO_SEASON_DEGREES = 5;
const MICRO_SEASONS_PER_TERM = 3;
/** Traditional lists start at 立春, nine micro-seasons before the spring equinox. */
const TRADITIONAL_INDEX_OFFSET = 9;
/** The sun takes 4.9 to 5.3 days to move 5 degrees, so a span holds 4 to 6 dates. */
const MIN_SPAN_DAYS = 4;

const getEndOfDateLongitude = memoize((date: LocalDate, timeZone: string) => {
  const nextMidnight = resolveLocalTime(addDays(date, 1), "00:00", timeZone);
  return SunPosition(new Date(nextMidnight.epochMs)).elon;
});

/** A date belongs to the micro-season that holds at its end, as in printed almanacs. */
export function getMicroSeasonIndex(date: LocalDate, timeZone: string): number {
  return Math.floor(getEndOfDateLongitude(date, timeZone) / MICRO_SEASON_DEGREES);
}

export function getSolarTermIndex(microSeasonIndex: number): number {
  return Math.floor(microSeasonIndex / MICRO_SEASONS_PER_TERM);
}

/** Returns the number from 1 to 72 that traditional lists give the micro-season. */
export function getTraditionalNumber(microSeasonIndex: number): number {
  return ((microSeasonIndex + TRADITIONAL_INDEX_OFFSET) % MICRO_SEASON_COUNT) + 1;
}

/** Steps from `date`, which is in micro-season `index`, to the last date in that direction that is still in it. */
function findSpanBoundary(date: LocalDate, index: number, stepDays: 1 | -1, timeZone: string): LocalDate {
  let boundary = date;
  while (getMicroSeasonIndex(addDays(boundary, stepDays), timeZone) === index) boundary = addDays(boundary, stepDays);
  return boundary;
}

/** Returns `count` consecutive spans. The first one contains `date`. */
export function getSeasonSpans(date: LocalDate, timeZone: string, count: number): SeasonSpan[] {
  const spans: SeasonSpan[] = [];
  let startDate = findSpanBoundary(date, getMicroSeasonIndex(date, timeZone), -1, timeZone);
  while (spans.length < count) {
    const index = getMicroSeasonIndex(startDate, timeZone);
    const endDate = findSpanBoundary(addDays(startDate, MIN_SPAN_DAYS - 1), index, 1, timeZone);
    spans.push({ index, startDate, endDate });
    startDate = addDays(endDate, 1);
  }
  return spans;
}
