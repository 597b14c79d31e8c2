import { strFromU8, unzipSync } from "fflate";

import { saveBackup } from "@/services/backup-save";
import { deleteItem } from "@/services/board";
import { getTimestamp } from "@/services/runtime";
import { saveArchive } from "@/test/support/backup";
import {
  createSmallLibrary,
  findShardKey,
  getReferencedFiles,
  launchRuntime,
  launchSeededRuntime,
  PHOTO_FILE_NAMES,
  PHOTO_ITEM_ID,
} from "@/test/support/persistence";
import { MAX_FILE_BYTES } from "@/utils/backup/layout";

const PHOTO_PATHS = getReferencedFiles(createSmallLibrary()).map((name) => `photos/${name}`);

let runtime;
beforeEach(async () => {
  runtime = await launchSeededRuntime();
});

function mockOutputFile(append = async () => {}) {
  const output = { append, share: jest.fn(async () => {}), discard: jest.fn(async () => {}) };
  jest.spyOn(runtime.services.fileSharing, "createFile").mockResolvedValue(output);
  return output;
}

test("a backup is a dated zip of the document and the photos", async () => {
  const paths = Object.keys(unzipSync(await saveArchive(runtime)));
  expect(paths.sort()).toEqual(["backup.json", ...PHOTO_PATHS]);
  expect(runtime.services.fileSharing.sharedFiles[0].fileName).toBe("moonpress-backup-2025-04-08.zip");
});

test("a backup records its time in the settings", async () => {
  await saveBackup(runtime);
  expect(runtime.store.getState().settings.lastBackupAt).toBe(getTimestamp(runtime));
});

test("a deleted photo stays out while undo still holds its files", async () => {
  deleteItem(runtime, runtime.store.getState().records.items.get(PHOTO_ITEM_ID));
  expect(Object.keys(unzipSync(await saveArchive(runtime)))).not.toContain(`photos/${PHOTO_FILE_NAMES[0]}`);
});

test("a missing photo is counted and does not block the backup", async () => {
  for (const name of PHOTO_FILE_NAMES) runtime.services.photoStore.files.delete(name);
  await saveBackup(runtime);
  expect(runtime.store.getState().backupJob.step).toMatchObject({ status: "saved", missingPhotoCount: 1 });
});

test("a backup of damaged storage holds the unreadable text and the photos of the lost rows", async () => {
  const key = findShardKey(runtime.services.storage, "items.0");
  runtime.services.storage.values.set(key, '[{"id":');
  const files = unzipSync(await saveArchive(await launchRuntime(runtime.services)));
  expect(JSON.parse(strFromU8(files["unreadable-data.json"]))[key]).toBe('[{"id":');
  expect(Object.keys(files)).toEqual(expect.arrayContaining(PHOTO_PATHS));
});

test("cancelling discards the partial file", async () => {
  const output = mockOutputFile(async () => runtime.store.getState().backupJob?.dismiss());
  await saveBackup(runtime);
  expect(output.share).not.toHaveBeenCalled();
  expect(output.discard).toHaveBeenCalled();
  expect(runtime.store.getState().settings.lastBackupAt).toBeNull();
});

test("a full disk discards the partial file", async () => {
  const output = mockOutputFile(() => Promise.reject(new Error("Disk full")));
  await saveBackup(runtime);
  expect(runtime.store.getState().backupJob.step).toEqual({ status: "failed", reason: "storageFull" });
  expect(output.discard).toHaveBeenCalled();
});

test("a backup that a restore would refuse is never shared", async () => {
  runtime.services.photoStore.files.set(PHOTO_FILE_NAMES[0], new Uint8Array(MAX_FILE_BYTES + 1));
  await saveBackup(runtime);
  expect(runtime.store.getState().backupJob.step).toEqual({ status: "failed", reason: "tooLarge" });
  expect(runtime.services.fileSharing.sharedFiles).toEqual([]);
});
