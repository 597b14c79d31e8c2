import { MICRO_SEASONS } from "@/data/micro-seasons";
import { SOLAR_TERMS } from "@/data/solar-terms";
import { getMicroSeasonIndex, getSeasonSpans, getSolarTermIndex, getTraditionalNumber } from "@/utils/almanac/seasons";
import { createRange } from "@/utils/array";
import { addDays } from "@/utils/date";

/** Published by the Hong Kong Observatory and, for Tokyo, the National Astronomical Observatory of Japan. */
const REFERENCE_TERMS = [
  ["小寒", "2025-01-05", "Asia/Hong_Kong"],
  ["立春", "2025-02-03", "Asia/Hong_Kong"],
  ["春分", "2025-03-20", "Asia/Hong_Kong"],
  ["清明", "2025-04-04", "Asia/Hong_Kong"],
  ["小雪", "2026-11-22", "Asia/Tokyo"],
  ["冬至", "2026-12-22", "Asia/Tokyo"],
];

function getTermKanji(date, timeZone) {
  return SOLAR_TERMS[getSolarTermIndex(getMicroSeasonIndex(date, timeZone))].kanji;
}

test.each(REFERENCE_TERMS)("%s starts on %s in %s", (kanji, date, timeZone) => {
  expect(getTermKanji(addDays(date, -1), timeZone)).not.toBe(kanji);
  expect(getTermKanji(date, timeZone)).toBe(kanji);
});

test("the December solstice of 2026 falls a date earlier in London than in Tokyo", () => {
  expect(getTermKanji("2026-12-21", "Europe/London")).toBe("冬至");
});

test.each([
  ["東風解凍", 1],
  ["雀始巣", 10],
  ["鶏始乳", 72],
])("%s has the traditional number %i", (kanji, expected) => {
  expect(getTraditionalNumber(MICRO_SEASONS.findIndex((season) => season.kanji === kanji))).toBe(expected);
});

test.each(["kanji", "kana", "romaji", "name", "description"])("72 micro-seasons have a distinct %s", (field) => {
  expect(new Set(MICRO_SEASONS.map((season) => season[field])).size).toBe(72);
});

describe.each(["Asia/Tokyo", "America/Santiago"])("getSeasonSpans in %s", (timeZone) => {
  const spans = getSeasonSpans("2025-03-22", timeZone, 144);

  test("starts at the first date of the current micro-season", () => {
    expect(spans[0]).toMatchObject({ index: 0, startDate: "2025-03-20" });
  });

  test("lists the micro-seasons in order and wraps after the last", () => {
    expect(spans.map(({ index }) => index)).toEqual([...createRange(72), ...createRange(72)]);
  });

  test("leaves no gap between spans", () => {
    const datesAfterEnd = spans.slice(0, -1).map(({ endDate }) => addDays(endDate, 1));

    expect(spans.slice(1).map(({ startDate }) => startDate)).toEqual(datesAfterEnd);
  });

  test("ends each span on a date of its own micro-season", () => {
    expect(spans.filter(({ index, endDate }) => getMicroSeasonIndex(endDate, timeZone) !== index)).toEqual([]);
  });
});
