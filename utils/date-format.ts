import { countDaysBetween, type LocalDate, type LocalTime, toUtcDate } from "./date";
import { memoize } from "./memoize";
import { formatCount } from "./text";

export interface DeviceLocale {
  readonly languageTag: string;
  readonly regionCode: string | null;
  /** Null follows the convention of `languageTag`. */
  readonly uses24HourClock: boolean | null;
}

const MONTHS_PER_YEAR = 12;

const FORMAT_OPTIONS = {
  weekday: { weekday: "long", day: "numeric", month: "long" },
  dayMonth: { day: "numeric", month: "long" },
  full: { day: "numeric", month: "long", year: "numeric" },
  short: { day: "numeric", month: "short" },
  localeTime: { hour: "numeric", minute: "2-digit" },
  twelveHourTime: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const getFormatter = memoize(
  (languageTag: string, style: keyof typeof FORMAT_OPTIONS) =>
    new Intl.DateTimeFormat(languageTag, { ...FORMAT_OPTIONS[style], timeZone: "UTC" }),
);

/** In en-GB, the styles give "Wednesday 14 April", "14 April" and "14 April 2027". */
export function formatDate(date: LocalDate, locale: DeviceLocale, style: "weekday" | "dayMonth" | "full"): string {
  return getFormatter(locale.languageTag, style).format(toUtcDate(date));
}

/** Returns "14 Apr – 19 Apr" in en-GB. Hermes has no `formatRange`. */
export function formatDateRange(start: LocalDate, end: LocalDate, locale: DeviceLocale): string {
  const formatter = getFormatter(locale.languageTag, "short");
  return `${formatter.format(toUtcDate(start))} – ${formatter.format(toUtcDate(end))}`;
}

export function formatTime(time: LocalTime, locale: DeviceLocale): string {
  if (locale.uses24HourClock) return time;
  const style = locale.uses24HourClock === null ? "localeTime" : "twelveHourTime";
  return getFormatter(locale.languageTag, style).format(toUtcDate("2000-01-01", time));
}

function countWholeMonthsBetween(from: LocalDate, to: LocalDate): number {
  const start = toUtcDate(from);
  const end = toUtcDate(to);
  const yearCount = end.getUTCFullYear() - start.getUTCFullYear();
  const monthCount = yearCount * MONTHS_PER_YEAR + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? monthCount - 1 : monthCount;
}

/** Returns "12 days", "3 months" or "1 year, 2 months", and "the same day" unless `to` follows `from`. */
export function formatElapsed(from: LocalDate, to: LocalDate): string {
  if (to <= from) return "the same day";
  const totalMonthCount = countWholeMonthsBetween(from, to);
  if (totalMonthCount === 0) return formatCount(countDaysBetween(from, to), "day");
  if (totalMonthCount < MONTHS_PER_YEAR) return formatCount(totalMonthCount, "month");

  const years = formatCount(Math.floor(totalMonthCount / MONTHS_PER_YEAR), "year");
  const monthCount = totalMonthCount % MONTHS_PER_YEAR;
  return monthCount === 0 ? years : `${years}, ${formatCount(monthCount, "month")}`;
}
