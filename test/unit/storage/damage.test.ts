import fc from "fast-check";

import { deleteItem } from "@/services/board";
import { acceptLoadedState, loadState, saveState } from "@/services/persistence";
import { updateSettings } from "@/services/settings";
import { DEFAULT_SETTINGS } from "@/store/state";
import { jsonMutationArbitrary } from "@/test/support/json-mutation";
import {
  createSeededServices,
  createSmallLibrary,
  findShardKey,
  getReferencedFiles,
  getStoredFiles,
  launchRuntime,
  NOTEBOOK_ID,
  PHOTO_ITEM_ID,
  waitForSaves,
} from "@/test/support/persistence";
import { createTestRuntime } from "@/test/support/test-runtime";

const library = createSmallLibrary();
const settings = { ...DEFAULT_SETTINGS, morningTime: "06:15", nightOn: false };
const dailyPicks = [{ date: "2025-04-08", affirmationId: "affirmation-0", seen: true, reminderAt: null }];

let services;
beforeEach(async () => {
  services = await createSeededServices({ settings, dailyPicks });
});

function damageShard(shardName, edit = (text) => text.slice(0, -5)) {
  const key = findShardKey(services.storage, shardName);
  const value = edit(services.storage.values.get(key));
  services.storage.values.set(key, value);
  return { key, value };
}

async function loadAppState() {
  return (await launchRuntime(services)).store.getState();
}

async function launchAndAccept() {
  const runtime = await launchRuntime(services);
  await acceptLoadedState(runtime);
  return runtime;
}

test("an invalid row costs that row alone", async () => {
  damageShard("items.0", (text) => text.replace('"scale":1', '"scale":"large"'));
  const { loadStatus, records } = await loadAppState();
  expect(loadStatus).toBe("damaged");
  expect([...records.items.keys()]).toEqual([...library.items.keys()].filter((id) => id !== PHOTO_ITEM_ID));
});

test("an invalid setting costs that setting alone", async () => {
  damageShard("settings", (text) => text.replace("06:15", "dawn"));
  expect((await loadAppState()).settings).toEqual({ ...settings, morningTime: DEFAULT_SETTINGS.morningTime });
});

test("an unreadable manifest costs no record", async () => {
  damageShard("manifest");
  expect(await loadAppState()).toMatchObject({ loadStatus: "damaged", records: library });
});

test("an unreadable cache needs no recovery", async () => {
  damageShard("dailyPicks");
  expect(await loadAppState()).toMatchObject({ loadStatus: "ready", dailyPicks: [] });
});

test("the items of an unreadable notebook get a recovered notebook", async () => {
  damageShard("notebooks.0");
  const { records } = (await launchAndAccept()).store.getState();
  expect(records.items).toEqual(library.items);
  expect(records.notebooks.get(NOTEBOOK_ID).title).toBe("Recovered");
});

test.each(["manifest", "settings", "dailyPicks", "notebooks.0", "affirmations.0"])(
  "the bytes of an unreadable %s survive later saves and launches",
  async (shardName) => {
    const { key, value } = damageShard(shardName);
    await launchAndAccept();
    const runtime = await launchRuntime(services);
    deleteItem(runtime, runtime.store.getState().records.items.get(PHOTO_ITEM_ID));
    expect(await saveState(runtime)).toBe(true);
    expect(services.storage.values.get(key)).toBe(value);
  },
);

test.each([
  ["unreadable", () => jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("I/O error"))],
  ["unavailable", () => jest.spyOn(services.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))],
  ["newerVersion", () => damageShard("manifest", () => '{"version":2}')],
])("nothing is written after the load failure %s", async (loadFailure, injectFault) => {
  injectFault();
  const expected = new Map(services.storage.values);
  const runtime = await launchRuntime(services);
  updateSettings(runtime, { nightStart: "21:00" });
  expect(await saveState(runtime)).toBe(false);
  expect(runtime.store.getState()).toMatchObject({ loadStatus: "damaged", loadFailure });
  expect(services.storage.values).toEqual(expected);
});

test("a retry after a transient failure loads everything", async () => {
  const getItem = jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("I/O error"));
  const runtime = await launchRuntime(services);
  getItem.mockRestore();
  await loadState(runtime);
  expect(runtime.store.getState()).toMatchObject({ loadStatus: "ready", records: library, settings });
});

test.each(["settings", "notebooks.0", "items.0", "affirmations.0", "fulfillments.0"])(
  "continuing past a transient fault in %s alone loses nothing",
  async (shardName) => {
    const key = findShardKey(services.storage, shardName);
    const value = services.storage.values.get(key);
    damageShard(shardName);
    await launchAndAccept();
    await launchRuntime(services);
    services.storage.values.set(key, value);
    const state = await loadAppState();
    expect(state.records).toEqual(library);
    expect(state.settings).toEqual(settings);
  },
);

test("unreadable settings keep affirmation text off the lock screen", async () => {
  damageShard("settings");
  expect((await launchAndAccept()).store.getState().settings.hideLockScreenText).toBe(true);
});

describe("after continuing past a fault that later passes", () => {
  beforeEach(async () => {
    const getItem = jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("I/O error"));
    await launchAndAccept();
    getItem.mockRestore();
  });

  test("the next launch brings the records back", async () => {
    expect(await loadAppState()).toMatchObject({ loadStatus: "ready", records: library });
  });

  test("a record that came back and was deleted stays deleted", async () => {
    deleteItem(await launchRuntime(services), library.items.get(PHOTO_ITEM_ID));
    await waitForSaves();
    expect((await loadAppState()).records.items.size).toBe(library.items.size - 1);
  });
});

test.each(["getAllKeys", "getItem"])("a %s that never settles times out", async (method) => {
  jest.useFakeTimers();
  jest.spyOn(services.storage, method).mockReturnValue(new Promise(() => {}));
  const runtime = createTestRuntime({ services, state: { loadStatus: "loading" } });
  await Promise.all([loadState(runtime), jest.runAllTimersAsync()]);
  jest.useRealTimers();
  expect(runtime.store.getState().loadStatus).toBe("damaged");
});

test.each([
  ["missing", () => services.storage.values.clear()],
  ["unreadable", () => damageShard("items.0")],
])("no file is deleted when the records are %s", async (_name, injectFault) => {
  injectFault();
  updateSettings(await launchAndAccept(), { nightStart: "21:00" });
  await waitForSaves();
  expect(getStoredFiles(await launchRuntime(services))).toEqual(getReferencedFiles(library));
});

test("after any damage to any value, the accepted state relaunches cleanly with every file", async () => {
  const truncation = fc.nat().map((length) => (text) => text.slice(0, length % text.length));
  const shardName = fc.constantFrom(...[...services.storage.values.keys()].map((key) => key.split("/")[2]));
  const property = fc.asyncProperty(shardName, fc.oneof(jsonMutationArbitrary, truncation), async (name, mutate) => {
    services = await createSeededServices({ settings, dailyPicks });
    damageShard(name, mutate);
    const { records } = (await launchAndAccept()).store.getState();
    expect(await loadAppState()).toMatchObject({ loadStatus: "ready", records });
    expect(getStoredFiles({ services })).toEqual(getReferencedFiles(library));
  });
  await fc.assert(property, { seed: 7, numRuns: 400 });
});
