import fc from "fast-check";

import { addDays, countDaysBetween, getZonedTime, MINUTE_MS, resolveLocalTime } from "@/utils/date";

const zoneArbitrary = fc.constantFrom(
  "America/New_York",
  "America/Santiago",
  "Africa/Casablanca",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const epochMsArbitrary = fc
  .integer({ min: Date.UTC(2025, 0) / MINUTE_MS, max: Date.UTC(2036, 0) / MINUTE_MS })
  .map((minuteCount) => minuteCount * MINUTE_MS);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

describe("getZonedTime", () => {
  test("agrees with a direct Intl call", () => {
    fc.assert(
      fc.property(epochMsArbitrary, zoneArbitrary, (epochMs, timeZone) => {
        const { date, time } = getZonedTime(epochMs, timeZone);
        expect(`${date} ${time}:00`).toBe(new Date(epochMs).toLocaleString("sv-SE", { timeZone }));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ["2025-03-09T06:59:59.999Z", "01:59"],
    ["2025-03-09T07:00:00.000Z", "03:00"],
    ["2025-11-02T05:59:59.999Z", "01:59"],
    ["2025-11-02T06:00:00.000Z", "01:00"],
  ])("reads %s, beside a transition, as %s in New York", (instant, expectedTime) => {
    expect(getZonedTime(Date.parse(instant), "America/New_York").time).toBe(expectedTime);
  });
});

describe("resolveLocalTime", () => {
  test("returns an instant that has the requested fields, when they exist", () => {
    fc.assert(
      fc.property(epochMsArbitrary, zoneArbitrary, (epochMs, timeZone) => {
        const { date, time } = getZonedTime(epochMs, timeZone);
        expect(getZonedTime(resolveLocalTime(date, time, timeZone).epochMs, timeZone)).toMatchObject({ date, time });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ["America/New_York", "2025-03-09", "02:30", "03:30", "-04:00"],
    ["Australia/Lord_Howe", "2025-10-05", "02:15", "02:45", "+11:00"],
    ["America/Santiago", "2025-09-07", "00:00", "01:00", "-03:00"],
  ])("in %s on %s, moves the skipped %s forward to %s", (timeZone, date, skippedTime, time, offset) => {
    const epochMs = Date.parse(`${date}T${time}${offset}`);
    expect(resolveLocalTime(date, skippedTime, timeZone)).toEqual({ epochMs, timeZone, date, time });
  });

  test.each([
    ["America/New_York", "2025-11-02", "01:30", "-04:00"],
    ["Australia/Lord_Howe", "2025-04-06", "01:45", "+11:00"],
  ])("in %s on %s, takes the first occurrence of the repeated %s", (timeZone, date, time, offset) => {
    expect(resolveLocalTime(date, time, timeZone).epochMs).toBe(Date.parse(`${date}T${time}${offset}`));
  });
});

describe.each([
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-02-28", 1, "2027-03-01"],
  ["2027-01-01", -1, "2026-12-31"],
  ["2025-03-01", 90, "2025-05-30"],
])("%s plus %i days is %s", (from, dayCount, to) => {
  test("by addDays", () => expect(addDays(from, dayCount)).toBe(to));
  test("by countDaysBetween", () => expect(countDaysBetween(from, to)).toBe(dayCount));
});
