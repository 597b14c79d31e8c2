import { generateRecords } from "@/dev/sample-data/generate-records";
import { updateAffirmation } from "@/services/affirmations";
import { transformItem } from "@/services/board";
import { purchasePlan } from "@/services/billing";
import { createNotebook } from "@/services/notebooks";
import { updateSettings } from "@/services/settings";
import { selectAccentColor, selectGuide } from "@/store/selectors";
import { addAffirmation, addArt, addNote, addPhoto, getRecords } from "@/test/support/board-actions";
import { createTestRuntime } from "@/test/support/test-runtime";
import { createRange } from "@/utils/array";
import { getCatalog, isUnlocked } from "@/utils/plan/catalogs";

const ADD_RECORD = {
  notebooks: (runtime) => createNotebook(runtime, "Another"),
  photos: (runtime, notebookId) => addPhoto(runtime, notebookId),
  affirmations: (runtime) => addAffirmation(runtime),
  decorations: (runtime, notebookId) => addArt(runtime, notebookId, "sticker", "moon"),
  items: (runtime, notebookId) => addArt(runtime, notebookId, "picture", "home"),
};

test.each([
  ["notebooks", "free", 1],
  ["notebooks", "premium", 12],
  ["photos", "free", 10],
  ["photos", "premium", 50],
  ["affirmations", "free", 20],
  ["affirmations", "premium", 300],
  ["decorations", "free", 5],
  ["decorations", "premium", 30],
  ["items", "free", 500],
  ["items", "premium", 500],
])("%s on the %s tier: adding works one under %i and is blocked at it", (limit, tier, maxCount) => {
  const runtime = createTestRuntime({ isPremium: tier === "premium" });
  const notebookId = limit === "notebooks" ? null : createNotebook(runtime, "This year").id;
  createRange(maxCount - 1).forEach(() => ADD_RECORD[limit](runtime, notebookId));

  expect(ADD_RECORD[limit](runtime, notebookId).status).toBe("committed");
  const recordsAtLimit = getRecords(runtime);
  expect(ADD_RECORD[limit](runtime, notebookId)).toMatchObject({ status: "limited", limit });
  expect(getRecords(runtime)).toBe(recordsAtLimit);
});

test.each([
  ["pictures", "free", 3],
  ["pictures", "premium", 18],
  ["backgrounds", "free", 1],
  ["backgrounds", "premium", 3],
  ["colors", "free", 3],
  ["colors", "premium", 8],
  ["guides", "free", 1],
  ["guides", "premium", 4],
])("%s on the %s tier: %i are offered", (catalog, tier, expectedCount) => {
  expect(getCatalog(catalog).filter(({ id }) => isUnlocked(catalog, id, tier))).toHaveLength(expectedCount);
});

test("the free tier cannot paste a locked picture", () => {
  const runtime = createTestRuntime();
  expect(addArt(runtime, createNotebook(runtime, "This year").id, "picture", "summit").limit).toBe("pictures");
});

test("notes, tape and stickers share the decoration limit", () => {
  const runtime = createTestRuntime();
  const notebookId = createNotebook(runtime, "This year").id;
  createRange(3).forEach(() => addArt(runtime, notebookId, "tape", "dots"));
  createRange(2).forEach(() => addNote(runtime, notebookId));
  expect(addArt(runtime, notebookId, "sticker", "moon").limit).toBe("decorations");
});

describe("after a downgrade with 12 full notebooks", () => {
  const records = generateRecords();
  const [notebookId] = records.notebooks.keys();
  let runtime;

  beforeEach(() => {
    runtime = createTestRuntime({ state: { records } });
    updateSettings(runtime, { colorId: "teal", guideId: "fox" });
  });

  function getCosmeticIds() {
    return [selectAccentColor, selectGuide].map((select) => select(runtime.store.getState()).id);
  }

  test.each(["notebooks", "photos", "affirmations", "decorations"])("no more %s can be added", (limit) => {
    expect(ADD_RECORD[limit](runtime, notebookId).limit).toBe(limit);
  });

  test("every item can still be moved", () => {
    for (const item of records.items.values()) transformItem(runtime, item.id, { ...item, x: 1 });
    expect([...getRecords(runtime).items.values()].filter(({ x }) => x === 1)).toHaveLength(records.items.size);
  });

  test("affirmations can still be edited", () => {
    const [affirmation] = records.affirmations.values();
    updateAffirmation(runtime, affirmation, { text: "Edited" });
    expect(getRecords(runtime).affirmations.get(affirmation.id).text).toBe("Edited");
  });

  test("cosmetics show their defaults", () => {
    expect(getCosmeticIds()).toEqual(["madder", "rabbit"]);
  });

  test("buying again brings the chosen cosmetics back", async () => {
    await purchasePlan(runtime, "monthly");
    expect(getCosmeticIds()).toEqual(["teal", "fox"]);
  });
});
