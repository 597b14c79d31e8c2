import fc from "fast-check";

import { createWidgetPayload } from "@/test/support/widget-payload";
import { DAY_MS, getZonedTime } from "@/utils/date";
import { buildTimeline, selectWidgetContent } from "@/utils/widgets/payload";

const EXPIRED_CONTENT = { text: "Open Moonpress for today’s line", moonGlyph: "", moonName: "", photoFileName: "" };
const FULL_MOON_DATE = "2025-04-13";

const getContent = (options, date = "2025-04-08") => selectWidgetContent(createWidgetPayload(options), date);

describe("buildWidgetPayload", () => {
  test("covers 90 dates from today", () => {
    const dates = createWidgetPayload().entries.map(({ date }) => date);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([90, "2025-04-08", "2025-07-06"]);
  });

  test("gives a date its line, photo and moon", () => {
    expect(getContent({ photoId: "sea" }, FULL_MOON_DATE)).toEqual({
      text: "I live by the sea.",
      lockScreenText: "I live by the sea.",
      moonGlyph: "🌕",
      moonName: "Full moon",
      photoFileName: "sea.thumbnail.jpg",
    });
  });

  test.each([
    ["north", "🌔"],
    ["south", "🌖"],
  ])("draws a waxing gibbous moon in the %s as %s", (hemisphere, expectedGlyph) => {
    expect(getContent({ hemisphere }).moonGlyph).toBe(expectedGlyph);
  });

  test.each([false, true])("invites a first line when there is none and hideText is %p", (hideText) => {
    const invitation = "Write your first line in Moonpress";
    expect(getContent({ text: null, hideText })).toMatchObject({ text: invitation, lockScreenText: invitation });
  });

  test("puts the moon's name on the lock screen when the text is hidden", () => {
    expect(getContent({ hideText: true }, FULL_MOON_DATE).lockScreenText).toBe("Full moon");
  });

  test.each([
    ["keeps 72 characters", "海".repeat(72), "海".repeat(72)],
    ["truncates 73 characters", "海".repeat(73), `${"海".repeat(71)}…`],
    ["keeps emoji sequences whole", "👩‍👩‍👧".repeat(80), `${"👩‍👩‍👧".repeat(71)}…`],
    ["joins lines", "I rest.\n\nI rise.", "I rest. I rise."],
  ])("%s on the lock screen", (_name, text, expectedText) => {
    expect(getContent({ text }).lockScreenText).toBe(expectedText);
  });
});

describe("selectWidgetContent", () => {
  test.each(["2025-04-07", "2025-07-07"])("shows an invitation and no moon on %s, outside the payload", (date) => {
    expect(getContent({ photoId: "sea" }, date)).toMatchObject(EXPIRED_CONTENT);
  });

  test("shows an invitation before the first payload", () => {
    expect(selectWidgetContent(null, "2025-04-08")).toMatchObject(EXPIRED_CONTENT);
  });
});

describe("buildTimeline", () => {
  // Santiago and Havana change their clocks at midnight.
  test.each(["Asia/Tokyo", "Europe/London", "America/Santiago", "America/Havana", "Australia/Lord_Howe"])(
    "changes entry exactly when the date changes in %s",
    (timeZone) => {
      const property = fc.property(fc.nat(365), (dayOffset) => {
        const time = new Date(Date.UTC(2025, 0, 1) + dayOffset * DAY_MS).toISOString();
        const payload = createWidgetPayload({ time, timeZone });
        const selectContentAt = (epochMs) => selectWidgetContent(payload, getZonedTime(epochMs, timeZone).date);
        for (const { startsAtMs, content } of buildTimeline(payload)) {
          expect(selectContentAt(startsAtMs)).toBe(content);
          expect(selectContentAt(startsAtMs - 1)).not.toBe(content);
        }
      });
      fc.assert(property, { seed: 1, numRuns: 20 });
    },
  );
});
