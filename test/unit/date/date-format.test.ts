import { formatDate, formatDateRange, formatElapsed, formatTime } from "@/utils/date-format";

function createLocale(languageTag, uses24HourClock = null) {
  return { languageTag, regionCode: null, uses24HourClock };
}

test.each([
  ["en-GB", "weekday", "Wednesday 14 April"],
  ["en-GB", "dayMonth", "14 April"],
  ["en-GB", "full", "14 April 2027"],
  ["en-US", "full", "April 14, 2027"],
  ["ja-JP", "full", "2027年4月14日"],
])("formatDate in %s with style %s gives %s", (languageTag, style, expected) => {
  expect(formatDate("2027-04-14", createLocale(languageTag), style)).toBe(expected);
});

test("formatDateRange abbreviates the months", () => {
  expect(formatDateRange("2027-03-31", "2027-04-04", createLocale("en-GB"))).toBe("31 Mar – 4 Apr");
});

test.each([
  ["00:30", "en-US", true, /^00:30$/],
  ["12:30", "en-GB", false, /^12:30\spm$/],
  ["22:00", "en-US", null, /^10:00\sPM$/],
  ["22:00", "en-GB", null, /^22:00$/],
])("formatTime(%s) in %s with uses24HourClock %s matches %s", (time, languageTag, uses24HourClock, expected) => {
  expect(formatTime(time, createLocale(languageTag, uses24HourClock))).toMatch(expected);
});

test.each([
  ["2027-01-14", "the same day"],
  ["2027-01-15", "the same day"],
  ["2027-01-16", "1 day"],
  ["2027-02-14", "30 days"],
  ["2027-02-15", "1 month"],
  ["2028-01-14", "11 months"],
  ["2028-03-20", "1 year, 2 months"],
  ["2029-01-15", "2 years"],
])("formatElapsed from 2027-01-15 to %s gives %s", (to, expected) => {
  expect(formatElapsed("2027-01-15", to)).toBe(expected);
});
