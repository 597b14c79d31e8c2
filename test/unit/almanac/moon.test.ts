import { SearchMoonQuarter } from "astronomy-engine";
import fc from "fast-check";

import { MOON_PHASES } from "@/data/moon-phases";
import { resolveHemisphere } from "@/utils/almanac/hemisphere";
import { getMoon, getMoonGlyph, getNextMoonDate } from "@/utils/almanac/moon";
import { createRange } from "@/utils/array";
import { addDays, getZonedTime } from "@/utils/date";

const TIME_ZONES = ["Asia/Tokyo", "Europe/London", "America/New_York", "America/Los_Angeles"];
const PHASE_IDS = Object.keys(MOON_PHASES);

/** Published by the US Naval Observatory. */
const REFERENCE_MOONS = [
  ["2025-01-13T22:27Z", "full"],
  ["2025-01-29T12:36Z", "new"],
  ["2025-02-28T00:45Z", "new"],
  ["2025-03-14T06:55Z", "full"],
  ["2035-12-15T00:33Z", "full"],
  ["2035-12-29T14:31Z", "new"],
];

describe.each(TIME_ZONES)("getMoon in %s", (timeZone) => {
  const moons = createRange(3 * 365).map((dayOffset) => getMoon(addDays("2025-01-29", dayOffset), timeZone));

  test.each(REFERENCE_MOONS)("names only the local date of %s as %s", (instant, phaseId) => {
    const { date } = getZonedTime(Date.parse(instant), timeZone);
    const nearbyDates = [addDays(date, -1), date, addDays(date, 1)];

    expect(nearbyDates.filter((nearbyDate) => getMoon(nearbyDate, timeZone).phaseId === phaseId)).toEqual([date]);
  });

  test("passes through all eight phases in order", () => {
    const sequence = moons.map(({ phaseId }) => phaseId).filter((id, index, ids) => id !== ids[index - 1]);

    expect(sequence).toEqual(sequence.map((_, index) => PHASE_IDS[index % PHASE_IDS.length]));
  });

  test.each([
    ["new", 0, 0],
    ["waxingCrescent", 1, 8],
    ["firstQuarter", 6, 9],
    ["full", 14, 16],
    ["lastQuarter", 21, 23],
    ["waningCrescent", 22, 29],
  ])("gives a %s moon an age from %i to %i days", (phaseId, minAgeDays, maxAgeDays) => {
    const ages = moons.filter((moon) => moon.phaseId === phaseId).map(({ ageDays }) => ageDays);

    expect(ages.filter((ageDays) => ageDays < minAgeDays || ageDays > maxAgeDays)).toEqual([]);
  });

  test("draws the phase that it names", () => {
    const drawnPhaseIds = moons.map(({ cycleFraction }) => {
      const quarterCount = cycleFraction * 4;
      return PHASE_IDS[2 * Math.floor(quarterCount) + (Number.isInteger(quarterCount) ? 0 : 1)];
    });

    expect(drawnPhaseIds).toEqual(moons.map(({ phaseId }) => phaseId));
  });
});

test("getMoon agrees with a full search for the instant, from 1990 to 2100 in any zone", () => {
  const startArbitrary = fc.date({ min: new Date("1990-01-01"), max: new Date("2100-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(startArbitrary, fc.constantFrom(...Intl.supportedValuesOf("timeZone")), (start, timeZone) => {
      const { quarter, time } = SearchMoonQuarter(start);
      const { date } = getZonedTime(time.date.getTime(), timeZone);
      expect(getMoon(date, timeZone).phaseId).toBe(PHASE_IDS[2 * quarter]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("getMoon dates the new moon of 29 January 2025 on the 30th in Auckland", () => {
  expect(getMoon("2025-01-30", "Pacific/Auckland").phaseId).toBe("new");
});

test("getMoon follows the mean age between principal phases, in UTC", () => {
  const noonJulianDate = 2460709;
  const meanAgeDays = (noonJulianDate - 2451550.1) % 29.530588853;

  expect(getMoon("2025-02-02", "UTC")).toEqual({
    phaseId: "waxingCrescent",
    ageDays: Math.round(meanAgeDays),
    cycleFraction: expect.closeTo(meanAgeDays / 29.530588853, 6),
  });
});

test.each([
  ["new", "2025-01-28", "2025-01-29"],
  ["new", "2025-01-29", "2025-02-28"],
  ["full", "2025-01-29", "2025-02-12"],
])("the next %s moon after %s is on %s in London", (phaseId, afterDate, expectedDate) => {
  expect(getNextMoonDate(phaseId, afterDate, "Europe/London")).toBe(expectedDate);
});

test.each([
  ["north", "🌑🌒🌓🌔🌕🌖🌗🌘"],
  ["south", "🌑🌘🌗🌖🌕🌔🌓🌒"],
])("the glyphs of a lunation in the %s are %s", (hemisphere, expected) => {
  expect(PHASE_IDS.map((phaseId) => getMoonGlyph(phaseId, hemisphere)).join("")).toBe(expected);
});

test.each([
  [null, "AU", "south"],
  [null, "JP", "north"],
  [null, null, "north"],
  ["north", "AU", "north"],
  ["south", "JP", "south"],
])("resolveHemisphere(%s, %s) is %s", (setting, regionCode, expected) => {
  expect(resolveHemisphere(setting, regionCode)).toBe(expected);
});
