import fc from "fast-check";

import { generateRecords, indexById } from "@/dev/sample-data/generate-records";
import { transformItem } from "@/services/board";
import { createDatabase } from "@/store/database";
import { splitIntoChunks } from "@/store/database/keys";
import { EMPTY_PERSISTENT_STATE } from "@/store/state";
import { createFakeStorage } from "@/test/support/fake-storage";
import {
  createSeededServices,
  createSmallLibrary,
  launchSeededRuntime,
  PHOTO_ITEM_ID,
  waitForSaves,
} from "@/test/support/persistence";
import { createRange } from "@/utils/array";

const LONGEST_TEXT = "👨‍👩‍👧‍👦".repeat(140);
const library = createSmallLibrary();

function repeatRow(row, count) {
  return indexById(createRange(count).map((index) => ({ ...row, id: `copy-${index}` })));
}

const note = { ...library.items.get("notebook-0-decoration-2"), text: LONGEST_TEXT };
const affirmation = { ...library.affirmations.get("affirmation-1"), text: LONGEST_TEXT };
const fulfillment = { ...library.fulfillments.get("fulfilled-0"), captions: Array(300).fill(LONGEST_TEXT) };

describe.each([
  ["300 affirmations of 140 family emoji", { affirmations: repeatRow(affirmation, 300) }],
  ["500 such notes in one notebook", { items: repeatRow(note, 500) }],
  ["one album entry with 300 such captions", { fulfillments: indexById([fulfillment]) }],
  ["10,000 album entries", generateRecords({ fulfillmentCount: 10_000 })],
])("%s", (_name, tables) => {
  const state = { ...EMPTY_PERSISTENT_STATE, records: { ...library, ...tables } };
  const storage = createFakeStorage();
  beforeAll(() => createDatabase(storage).save(state));

  test("no value passes 300 kB", () => {
    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(300_000);
  });

  test("the state loads unchanged", async () => {
    const { records } = (await createDatabase(storage).load()).state;
    for (const [name, table] of Object.entries(state.records)) {
      expect(Object.fromEntries(records[name])).toEqual(Object.fromEntries(table));
    }
  });
});

test("a chunk never ends inside a surrogate pair", () => {
  const text = `a${"🌙".repeat(120_000)}`;
  const decoded = splitIntoChunks(text).map((chunk) => Buffer.from(chunk).toString());
  expect(decoded.join("")).toBe(text);
});

test("a move writes one small value, whatever the size of the library", async () => {
  async function recordMoveWrites(options) {
    const runtime = await launchSeededRuntime({ records: generateRecords(options) });
    const setItem = jest.spyOn(runtime.services.storage, "setItem");
    transformItem(runtime, PHOTO_ITEM_ID, { x: 10, y: 20, rotation: 1, scale: 2 });
    await waitForSaves();
    return setItem.mock.calls.map(([, value]) => value.length);
  }
  const sizes = await recordMoveWrites({ notebookCount: 12, fulfillmentCount: 1000 });
  expect(sizes).toEqual(await recordMoveWrites({ notebookCount: 1 }));
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(10_000);
});

test("any sequence of inserts, updates, deletes and relaunches loads as it was saved", async () => {
  const row = library.affirmations.get("affirmation-1");
  const rows = [...repeatRow(row, 80).values()];
  const versions = [...rows, ...rows.map((original) => ({ ...original, important: true }))];
  const steps = fc.array(fc.tuple(fc.shuffledSubarray(versions), fc.boolean()), { minLength: 1 });
  const property = fc.asyncProperty(steps, async (sequence) => {
    const storage = createFakeStorage();
    const database = createDatabase(storage);
    for (const [affirmations, shouldRelaunch] of sequence) {
      const state = { ...EMPTY_PERSISTENT_STATE, records: { ...library, affirmations: indexById(affirmations) } };
      if (shouldRelaunch) await database.load();
      await database.save(state);
      expect(await createDatabase(storage).load()).toEqual({ state, failure: null });
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test("a save removes the keys that it supersedes", async () => {
  const { storage } = await createSeededServices();
  const keyCount = storage.values.size;
  const database = createDatabase(storage);
  await database.save({ ...(await database.load()).state, records: createSmallLibrary() });
  expect(storage.values.size).toBe(keyCount);
});

test("a save is refused over data that was never loaded", async () => {
  const { storage } = await createSeededServices();
  await expect(createDatabase(storage).save(EMPTY_PERSISTENT_STATE)).rejects.toThrow("requires a successful load");
});

test("keys outside the prefix are left alone", async () => {
  const storage = createFakeStorage({ "other-library": "{" });
  await createDatabase(storage).save({ ...EMPTY_PERSISTENT_STATE, records: library });
  expect(storage.values.get("other-library")).toBe("{");
});
