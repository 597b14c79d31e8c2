import { deleteItem, transformItem, undoBoardEdit } from "@/services/board";
import { saveState } from "@/services/persistence";
import {
  createSeededServices,
  getStoredFiles,
  launchRuntime,
  launchSeededRuntime,
  NOTEBOOK_ID,
  PHOTO_FILE_NAMES,
  PHOTO_ITEM_ID,
  waitForSaves,
} from "@/test/support/persistence";
import { MAX_UNDO_ENTRIES } from "@/utils/records/undo";

function moveItem(runtime, x) {
  transformItem(runtime, "notebook-0-photo-1", { x, y: 20, rotation: 0, scale: 1 });
}

async function deletePhoto(runtime) {
  deleteItem(runtime, runtime.store.getState().records.items.get(PHOTO_ITEM_ID));
  await waitForSaves();
}

async function expectRecordsStored(runtime) {
  const relaunched = await launchRuntime(runtime.services);
  expect(relaunched.store.getState().records).toEqual(runtime.store.getState().records);
}

let runtime;
beforeEach(async () => {
  runtime = await launchSeededRuntime();
});

test("a launch writes nothing", async () => {
  const services = await createSeededServices();
  const setItem = jest.spyOn(services.storage, "setItem");
  await launchRuntime(services);
  expect(setItem).not.toHaveBeenCalled();
});

test("edits made in one tick share one write", async () => {
  const setItem = jest.spyOn(runtime.services.storage, "setItem");
  for (const x of [10, 20, 30]) moveItem(runtime, x);
  await waitForSaves();
  expect(setItem).toHaveBeenCalledTimes(1);
  await expectRecordsStored(runtime);
});

test("an edit made during a write is stored by the next write", async () => {
  const { storage } = runtime.services;
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
    moveItem(runtime, 20);
    storage.values.set(key, value);
  });
  moveItem(runtime, 10);
  await waitForSaves();
  expect(storage.setItem).toHaveBeenCalledTimes(2);
  await expectRecordsStored(runtime);
});

test("a failed save is flagged until a retry stores the edit", async () => {
  jest.spyOn(runtime.services.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
  moveItem(runtime, 10);
  await waitForSaves();
  expect(runtime.store.getState().hasSaveFailed).toBe(true);

  expect(await saveState(runtime)).toBe(true);
  expect(runtime.store.getState().hasSaveFailed).toBe(false);
  await expectRecordsStored(runtime);
});

describe("the files of a deleted photo", () => {
  test("survive an undo and a relaunch", async () => {
    await deletePhoto(runtime);
    undoBoardEdit(runtime, NOTEBOOK_ID);
    await waitForSaves();
    expect(getStoredFiles(await launchRuntime(runtime.services))).toContain(PHOTO_FILE_NAMES[0]);
  });

  test("are deleted when the undo entry falls off the stack", async () => {
    await deletePhoto(runtime);
    for (let x = 1; x <= MAX_UNDO_ENTRIES; x += 1) moveItem(runtime, x);
    await waitForSaves();
    expect(getStoredFiles(runtime)).not.toContain(PHOTO_FILE_NAMES[0]);
    expect(runtime.store.getState().orphanPhotoIds).toEqual([]);
  });

  test("are deleted by the next launch", async () => {
    await deletePhoto(runtime);
    expect(getStoredFiles(await launchRuntime(runtime.services))).not.toContain(PHOTO_FILE_NAMES[0]);
  });
});
