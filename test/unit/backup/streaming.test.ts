import { saveBackup } from "@/services/backup-save";
import { restorePickedFile, saveArchive } from "@/test/support/backup";
import { launchRuntime, launchSeededRuntime } from "@/test/support/persistence";

const PHOTO_BYTES = 500_000;

let source;
beforeEach(async () => {
  source = await launchSeededRuntime();
  const { files } = source.services.photoStore;
  for (const name of files.keys()) files.set(name, new Uint8Array(PHOTO_BYTES));
});

test("a save writes each photo before it reads the next", async () => {
  const { photoStore, fileSharing } = source.services;
  const readFile = jest.spyOn(photoStore, "readFile");
  const readCounts = [];
  jest.spyOn(fileSharing, "createFile").mockResolvedValue({
    append: async (chunk) => chunk.length === PHOTO_BYTES && readCounts.push(readFile.mock.calls.length),
    share: async () => {},
  });
  await saveBackup(source);
  expect(readCounts).toEqual([...photoStore.files].map((_, index) => index + 1));
});

test("a restore verifies every photo, then reads each again just before it writes it", async () => {
  const archive = await saveArchive(source);
  const fileCount = source.services.photoStore.files.size;
  const target = await launchRuntime();
  const read = jest.fn(async (offset, length) => archive.slice(offset, offset + length));
  const readCounts = [];
  jest
    .spyOn(target.services.fileSharing, "pickFile")
    .mockResolvedValue({ sizeBytes: archive.length, read, close() {} });
  jest.spyOn(target.services.photoStore, "writeFile").mockImplementation(async () => {
    readCounts.push(read.mock.calls.filter(([, length]) => length === PHOTO_BYTES).length);
  });
  await restorePickedFile(target);
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBe(PHOTO_BYTES);
  expect(readCounts).toEqual(Array.from({ length: fileCount }, (_, index) => fileCount + index + 1));
});

test("a save returns to the event loop, so that a tap can cancel it", async () => {
  setTimeout(() => source.store.getState().backupJob.dismiss(), 0);
  await saveBackup(source);
  expect(source.services.fileSharing.sharedFiles).toHaveLength(0);
});
