import fc from "fast-check";

import { createAffirmations } from "@/test/support/publishing-harness";
import { createRange } from "@/utils/array";
import { pickEveningAffirmation, pickMorningAffirmation } from "@/utils/daily/pick";
import { addDays } from "@/utils/date";

const YEAR_DATES = createRange(365).map((dayOffset) => addDays("2027-01-01", dayOffset));

function pickYearIds(pickAffirmation, affirmations) {
  const table = new Map(affirmations.map((affirmation) => [affirmation.id, affirmation]));
  return YEAR_DATES.map((date) => pickAffirmation(table, date).id);
}

function starFirstTwo(affirmations) {
  return affirmations.map((affirmation, index) => ({ ...affirmation, important: index < 2 }));
}

test("an empty table has no pick", () => {
  expect(pickMorningAffirmation(new Map(), "2027-01-01")).toBeNull();
});

test("picks do not depend on insertion order", () => {
  const affirmations = createAffirmations(7);
  const expectedIds = pickYearIds(pickMorningAffirmation, affirmations);

  fc.assert(
    fc.property(fc.shuffledSubarray(affirmations, { minLength: 7 }), (shuffled) => {
      expect(pickYearIds(pickMorningAffirmation, shuffled)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test("mornings pick only starred affirmations when there are any", () => {
  const ids = pickYearIds(pickMorningAffirmation, starFirstTwo(createAffirmations(5)));

  expect(new Set(ids)).toEqual(new Set(["line-000", "line-001"]));
});

test("evenings pick among all affirmations, starred or not", () => {
  expect(new Set(pickYearIds(pickEveningAffirmation, starFirstTwo(createAffirmations(5)))).size).toBe(5);
});

test("evenings are independent of mornings", () => {
  const morningIds = pickYearIds(pickMorningAffirmation, createAffirmations(4));
  const eveningIds = pickYearIds(pickEveningAffirmation, createAffirmations(4));
  const matchCount = morningIds.filter((id, index) => id === eveningIds[index]).length;

  expect(matchCount / YEAR_DATES.length).toBeCloseTo(1 / 4, 1);
});

test("a year shows about as many of 300 affirmations as the 211 of a uniform draw", () => {
  expect(new Set(pickYearIds(pickMorningAffirmation, createAffirmations(300))).size).toBeGreaterThan(195);
});
