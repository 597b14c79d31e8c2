import { undoBoardEdit } from "@/services/board";
import { commitEdit } from "@/services/commit";
import { importPhotos, replacePhoto } from "@/services/photo-import";
import { createPickedPhoto } from "@/test/support/memory-services";
import {
  createSmallLibrary,
  getReferencedFiles,
  getStoredFiles,
  launchSeededRuntime,
  NOTEBOOK_ID,
  PHOTO_ITEM_ID,
} from "@/test/support/persistence";
import { createRange } from "@/utils/array";
import { buildDeleteNotebookEdit } from "@/utils/edits/notebooks";
import { MAX_SOURCE_PHOTO_BYTES } from "@/utils/photo-files";

let runtime;
beforeEach(async () => {
  runtime = await launchSeededRuntime();
});

function createPhotos(count) {
  return createRange(count).map((index) => createPickedPhoto({ name: `${index}.jpg` }));
}

function expectNoStrayFiles() {
  expect(getStoredFiles(runtime)).toEqual(getReferencedFiles(runtime.store.getState().records));
}

/** Runs `callback` when the first photo starts to decode. */
function interceptImport(callback) {
  const { photoStore } = runtime.services;
  const { importPhoto } = photoStore;
  jest.spyOn(photoStore, "importPhoto").mockImplementationOnce((...args) => {
    callback();
    return importPhoto(...args);
  });
}

test("each photo is its own undo entry", async () => {
  await importPhotos(runtime, NOTEBOOK_ID, createPhotos(3));
  expect(runtime.store.getState().undoStacks.get(NOTEBOOK_ID)).toHaveLength(3);
});

test("progress counts the photos and then clears", async () => {
  const values = new Set();
  runtime.store.subscribe(({ importProgress }) => values.add(importProgress));
  await importPhotos(runtime, NOTEBOOK_ID, createPhotos(2));
  expect([...values]).toEqual([{ completed: 0, total: 2 }, { completed: 1, total: 2 }, null]);
});

test.each([
  ["empty", { sizeBytes: 0 }],
  ["tooLarge", { sizeBytes: MAX_SOURCE_PHOTO_BYTES + 1 }],
  ["unreadable", { uri: "memory://notes.txt" }],
])("a file that is %s does not stop the batch", async (reason, fields) => {
  const photos = [{ ...createPickedPhoto({ name: "bad.jpg" }), ...fields }, createPickedPhoto()];
  const summary = await importPhotos(runtime, NOTEBOOK_ID, photos);
  expect(summary).toEqual({ addedCount: 1, limit: null, failures: [{ name: "bad.jpg", reason }] });
  expectNoStrayFiles();
});

test("photos past the limit are released without being decoded", async () => {
  const importPhoto = jest.spyOn(runtime.services.photoStore, "importPhoto");
  const photos = createPhotos(11);
  expect(await importPhotos(runtime, NOTEBOOK_ID, photos)).toEqual({ addedCount: 8, limit: "photos", failures: [] });
  expect(importPhoto).toHaveBeenCalledTimes(8);
  expect(runtime.services.photoPicker.releasedPhotos).toEqual(photos);
});

test("a batch that exactly fills the notebook reports no limit", async () => {
  expect((await importPhotos(runtime, NOTEBOOK_ID, createPhotos(8))).limit).toBeNull();
});

test("deleting the notebook during an import leaves no item and no file", async () => {
  const notebook = runtime.store.getState().records.notebooks.get(NOTEBOOK_ID);
  interceptImport(() => commitEdit(runtime, buildDeleteNotebookEdit(notebook)));
  expect(await importPhotos(runtime, NOTEBOOK_ID, createPhotos(2))).toEqual({
    addedCount: 0,
    limit: null,
    failures: [],
  });
  expectNoStrayFiles();
});

test("a failed save rolls back the item, its undo entry and its files", async () => {
  interceptImport(() => jest.spyOn(runtime.services.storage, "setItem").mockRejectedValue(new Error("Disk full")));
  const { failures } = await importPhotos(runtime, NOTEBOOK_ID, createPhotos(1));
  expect(failures).toEqual([{ name: "0.jpg", reason: "storageFull" }]);
  expect(runtime.store.getState().records).toEqual(createSmallLibrary());
  expect(runtime.store.getState().undoStacks.get(NOTEBOOK_ID)).toEqual([]);
  expectNoStrayFiles();
});

test("an import onto a full disk does not report unsaved changes", async () => {
  jest.spyOn(runtime.services.storage, "setItem").mockRejectedValue(new Error("Disk full"));
  await importPhotos(runtime, NOTEBOOK_ID, createPhotos(1));
  expect(runtime.store.getState().hasSaveFailed).toBe(false);
});

test("replacing a board photo can be undone", async () => {
  expect(await replacePhoto(runtime, PHOTO_ITEM_ID, createPickedPhoto())).toBeNull();
  expect(runtime.store.getState().records).not.toEqual(createSmallLibrary());
  undoBoardEdit(runtime, NOTEBOOK_ID);
  expect(runtime.store.getState().records).toEqual(createSmallLibrary());
});
