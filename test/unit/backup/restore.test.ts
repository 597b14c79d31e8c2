import { unzipSync, zipSync } from "fflate";

import { generateRecords } from "@/dev/sample-data/generate-records";
import { restoreBackup } from "@/services/backup-restore";
import { deleteItem, fulfillPhoto, transformItem } from "@/services/board";
import { commitEdit } from "@/services/commit";
import { createEditContext } from "@/services/edit-context";
import { DEFAULT_SETTINGS } from "@/store/state";
import { createArchive, editDocument, restoreArchive, saveArchive } from "@/test/support/backup";
import {
  createSeededServices,
  createSmallLibrary,
  findShardKey,
  getReferencedFiles,
  getStoredFiles,
  launchRuntime,
  launchSeededRuntime,
  NOTEBOOK_ID,
  PHOTO_FILE_NAMES,
  PHOTO_ITEM_ID,
} from "@/test/support/persistence";
import { buildUnfulfillEdit } from "@/utils/edits/fulfillments";
import { buildDeleteNotebookEdit } from "@/utils/edits/notebooks";
import { EMPTY_RECORDS } from "@/utils/records/tables";

const library = createSmallLibrary();

let archive;
beforeAll(async () => {
  archive = await createArchive({ settings: { ...DEFAULT_SETTINGS, nightStart: "21:30" } });
});

async function expectLibraryStored({ services }, records) {
  const relaunched = await launchRuntime(services);
  expect(relaunched.store.getState().loadStatus).toBe("ready");
  expect(relaunched.store.getState().records).toEqual(records);
  expect(getStoredFiles(relaunched)).toEqual(getReferencedFiles(records));
}

function omitPhotoFiles(fileNames) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => !fileNames.includes(name.replace("photos/", "")) }));
}

test("the premium maximum with 1,000 album entries restores exactly on a free install", async () => {
  const records = generateRecords({ fulfillmentCount: 1000 });
  const source = await launchSeededRuntime({ records });
  const target = await launchRuntime();
  await restoreArchive(target, await saveArchive(source));
  await expectLibraryStored(target, records);
  expect(target.services.photoStore.files).toEqual(source.services.photoStore.files);
});

test("restoring twice doubles nothing", async () => {
  const runtime = await launchRuntime();
  await restoreArchive(runtime, archive);
  expect((await restoreArchive(runtime, archive)).preview.hasChanges).toBe(false);
  await expectLibraryStored(runtime, library);
});

test.each([
  ["moved", (runtime) => transformItem(runtime, PHOTO_ITEM_ID, { x: 5, y: 5, rotation: 1, scale: 2 })],
  ["fulfilled", (runtime) => fulfillPhoto(runtime, library.items.get(PHOTO_ITEM_ID))],
  [
    "unfulfilled",
    (runtime) => {
      const fulfillment = library.fulfillments.get("fulfilled-0");
      commitEdit(runtime, buildUnfulfillEdit(createEditContext(runtime), fulfillment, NOTEBOOK_ID));
    },
  ],
])("the local record wins for an item %s since the backup", async (_name, edit) => {
  const runtime = await launchSeededRuntime();
  edit(runtime);
  const { records } = runtime.store.getState();
  expect((await restoreArchive(runtime, archive)).status).toBe("restored");
  await expectLibraryStored(runtime, records);
});

test("the preview lists only what comes back", async () => {
  const runtime = await launchSeededRuntime();
  commitEdit(runtime, buildDeleteNotebookEdit(library.notebooks.get(NOTEBOOK_ID)));
  expect((await restoreArchive(runtime, archive)).preview.added).toEqual({
    notebookTitles: ["Notebook 1"],
    photoCount: 2,
    otherItemCount: 3,
    affirmationCount: 0,
    fulfillmentCount: 0,
  });
});

test("a deleted photo that undo still holds comes back with its files", async () => {
  const runtime = await launchSeededRuntime();
  deleteItem(runtime, library.items.get("notebook-0-photo-1"));
  expect((await restoreArchive(runtime, archive)).preview.added.photoCount).toBe(1);
  await expectLibraryStored(runtime, library);
});

test.each([
  ["an empty install", launchRuntime, "21:30"],
  ["an install with records", launchSeededRuntime, DEFAULT_SETTINGS.nightStart],
])("settings after a restore on %s", async (_name, launch, expected) => {
  const runtime = await launch();
  await restoreArchive(runtime, archive);
  expect(runtime.store.getState().settings.nightStart).toBe(expected);
});

test("a backup never carries Premium", async () => {
  const entitlement = { isPremium: true, plan: "lifetime", expiresAt: null, lastCheckedAt: "2025-01-01T00:00:00Z" };
  const edited = editDocument(await createArchive({ entitlement }), (document) => ({ ...document, entitlement }));
  const runtime = await launchRuntime();
  await restoreArchive(runtime, edited);
  expect(runtime.store.getState()).toMatchObject({ records: library, entitlement: null });
});

test("the missing files of an existing record come back", async () => {
  const runtime = await launchSeededRuntime();
  for (const name of PHOTO_FILE_NAMES) runtime.services.photoStore.files.delete(name);
  expect((await restoreArchive(runtime, archive)).preview.repairedPhotoCount).toBe(1);
  await expectLibraryStored(runtime, library);
});

test("the full photo stands in for a thumbnail that the archive lacks", async () => {
  const [fullName, thumbnailName] = PHOTO_FILE_NAMES;
  const runtime = await launchRuntime();
  await restoreArchive(runtime, omitPhotoFiles([thumbnailName]));
  expect(Buffer.from(runtime.services.photoStore.files.get(thumbnailName)).toString()).toBe(fullName);
});

test("a photo that the archive lacks is counted, and its record is restored", async () => {
  const runtime = await launchRuntime();
  expect((await restoreArchive(runtime, omitPhotoFiles(PHOTO_FILE_NAMES))).preview.missingPhotoCount).toBe(1);
  expect(runtime.store.getState().records).toEqual(library);
});

test.each(["manifest", "notebooks.0", "items.0"])("a restore recovers from an unreadable %s", async (shardName) => {
  const services = await createSeededServices();
  services.storage.values.set(findShardKey(services.storage, shardName), "{");
  const runtime = await launchRuntime(services);
  await restoreArchive(runtime, archive);
  expect(runtime.store.getState().loadStatus).toBe("ready");
  await expectLibraryStored(runtime, library);
});

test("dismissing the preview writes nothing and closes the file", async () => {
  const runtime = await launchRuntime();
  const { fileSharing, storage } = runtime.services;
  fileSharing.selection.push(archive);
  const file = { ...(await fileSharing.pickFile()), close: jest.fn() };
  jest.spyOn(fileSharing, "pickFile").mockResolvedValue(file);
  runtime.store.subscribe(({ backupJob }) => backupJob?.step.status === "preview" && backupJob.dismiss());
  await restoreBackup(runtime);
  expect(storage.values.size).toBe(0);
  expect(file.close).toHaveBeenCalled();
});

test("cancelling halfway removes the copied files", async () => {
  const runtime = await launchRuntime();
  runtime.store.subscribe(({ backupJob }) => getStoredFiles(runtime).length === 5 && backupJob?.dismiss());
  expect(await restoreArchive(runtime, archive)).toBeUndefined();
  expect(getStoredFiles(runtime)).toEqual([]);
  await expectLibraryStored(runtime, EMPTY_RECORDS);
});

test("a failed restore keeps the files that had no records before it", async () => {
  const services = await createSeededServices();
  services.storage.values.clear();
  services.photoStore.files.delete(PHOTO_FILE_NAMES[0]);
  const expected = getStoredFiles({ services });
  jest.spyOn(services.photoStore, "writeFile").mockRejectedValue(new Error("Disk full"));
  expect((await restoreArchive(await launchRuntime(services), archive)).reason).toBe("storageFull");
  expect(getStoredFiles(await launchRuntime(services))).toEqual(expected);
});

test("too little free space is reported before anything is written", async () => {
  const runtime = await launchRuntime();
  jest.spyOn(runtime.services.photoStore, "getFreeBytes").mockResolvedValue(10);
  expect((await restoreArchive(runtime, archive)).reason).toBe("storageFull");
  expect(runtime.services.storage.values.size).toBe(0);
});
