import { getMoonEvent, getThemeMode } from "@/utils/almanac/night";
import { resolveLocalTime } from "@/utils/date";

const ORDINARY_DATE = "2025-01-20";
const NEW_MOON_DATE = "2025-01-29";
const FULL_MOON_DATE = "2025-02-12";

describe.each(["Asia/Tokyo", "Europe/London", "America/New_York", "America/Los_Angeles"])("in %s", (timeZone) => {
  test.each([
    [ORDINARY_DATE, "19:59", "20:00", "day"],
    [ORDINARY_DATE, "20:00", "20:00", "night"],
    [ORDINARY_DATE, "05:59", "20:00", "night"],
    [ORDINARY_DATE, "06:00", "20:00", "day"],
    [ORDINARY_DATE, "23:00", "01:00", "day"],
    [ORDINARY_DATE, "00:59", "01:00", "day"],
    [ORDINARY_DATE, "01:00", "01:00", "night"],
    [ORDINARY_DATE, "06:00", "01:00", "day"],
    [NEW_MOON_DATE, "03:00", "20:00", "night"],
    [NEW_MOON_DATE, "12:00", "20:00", "day"],
    [NEW_MOON_DATE, "21:00", "20:00", "sky"],
    [NEW_MOON_DATE, "01:00", "01:00", "sky"],
    ["2025-01-30", "05:59", "20:00", "sky"],
    ["2025-01-30", "21:00", "20:00", "night"],
    [FULL_MOON_DATE, "20:00", "20:00", "sky"],
  ])("the theme on %s at %s with nightStart %s is %s", (date, time, nightStart, expected) => {
    expect(getThemeMode(resolveLocalTime(date, time, timeZone), { nightOn: true, nightStart })).toBe(expected);
  });

  test("the theme of a moon night is day when nightOn is false", () => {
    const now = resolveLocalTime(NEW_MOON_DATE, "21:00", timeZone);

    expect(getThemeMode(now, { nightOn: false, nightStart: "20:00" })).toBe("day");
  });

  test.each([
    ["2025-01-28", "23:59", null],
    [NEW_MOON_DATE, "00:00", "new"],
    [NEW_MOON_DATE, "12:00", "new"],
    [NEW_MOON_DATE, "21:00", "new"],
    ["2025-01-30", "00:00", null],
    [FULL_MOON_DATE, "12:00", "full"],
  ])("the moon event on %s at %s is %s", (date, time, expected) => {
    expect(getMoonEvent(resolveLocalTime(date, time, timeZone))).toBe(expected);
  });
});
