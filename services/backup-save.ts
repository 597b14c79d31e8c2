import { strToU8 } from "fflate";

import { type BackupDocument, serializeDocument } from "@/utils/backup/document";
import { rethrowAs } from "@/utils/backup/errors";
import { assertSizeLimits, DOCUMENT_PATH, PHOTO_DIRECTORY, UNREADABLE_DATA_PATH } from "@/utils/backup/layout";
import { summarizeRecords } from "@/utils/backup/summary";
import { createZipWriter } from "@/utils/backup/zip";
import { getPhotoFileNames } from "@/utils/photo-files";
import { getRecordPhotoIds } from "@/utils/records/queries";

import { type JobContext, runBackupJob } from "./backup-job";
import { getTimestamp, type Runtime } from "./runtime";
import type { OutputFile } from "./types";

/** Lists every photo file that the user has not deleted, including those whose records are unreadable. */
async function listRetainedFiles({ services, store }: Runtime): Promise<string[]> {
  const orphanFiles = new Set(store.getState().orphanPhotoIds.flatMap(getPhotoFileNames));
  return (await services.photoStore.listFiles()).filter((fileName) => !orphanFiles.has(fileName));
}

/** Resolves with the number of the document's photos that have no readable file. */
async function writeArchive(
  runtime: Runtime,
  job: JobContext,
  document: BackupDocument,
  output: OutputFile,
): Promise<number> {
  const { services, store, database } = runtime;
  const zip = createZipWriter((chunk) => output.append(chunk).catch(rethrowAs("storageFull")), document.createdAt);
  let totalBytes = 0;
  async function addFile(path: string, bytes: Uint8Array): Promise<void> {
    totalBytes += bytes.length;
    assertSizeLimits(path, bytes.length, totalBytes);
    await zip.addEntry(path, bytes);
  }

  await addFile(DOCUMENT_PATH, serializeDocument(document));
  const unreadableValues = await database.readQuarantinedValues();
  const hasDamage = store.getState().loadStatus === "damaged" || Object.keys(unreadableValues).length > 0;
  if (hasDamage) await addFile(UNREADABLE_DATA_PATH, strToU8(JSON.stringify(unreadableValues, null, 2)));

  const filesByPhoto = [...getRecordPhotoIds(document.records)].map(getPhotoFileNames);
  const fileNames = hasDamage ? await listRetainedFiles(runtime) : filesByPhoto.flat();
  const archivedFiles = new Set<string>();
  await job.processFiles("saving", fileNames, async (fileName) => {
    // One unreadable photo must not block the backup of all the others. The result counts it as missing.
    const bytes = await services.photoStore.readFile(fileName).catch(() => null);
    if (bytes === null) return 0;
    await addFile(PHOTO_DIRECTORY + fileName, bytes);
    archivedFiles.add(fileName);
    return bytes.length;
  });
  await zip.finish();
  return filesByPhoto.filter((variants) => !variants.some((fileName) => archivedFiles.has(fileName))).length;
}

/** Streams the records and photos into a zip and offers it through the share sheet. `backupJob` shows the outcome. */
export function saveBackup(runtime: Runtime): Promise<void> {
  const { services, store } = runtime;
  return runBackupJob(runtime, "save", async (job) => {
    const { records, settings, now } = store.getState();
    const createdAt = getTimestamp(runtime);
    const document = { createdAt, records, settings: { ...settings, lastBackupAt: createdAt } };
    const output = await services.fileSharing
      .createFile(`moonpress-backup-${now.date}.zip`, "application/zip")
      .catch(rethrowAs("storageFull"));
    try {
      const missingPhotoCount = await writeArchive(runtime, job, document, output);
      await output.share().catch(rethrowAs("shareFailed"));
      store.setState((state) => ({ settings: { ...state.settings, lastBackupAt: createdAt } }));
      return { status: "saved", summary: summarizeRecords(records), missingPhotoCount };
    } catch (error) {
      await Promise.allSettled([output.discard()]);
      throw error;
    }
  });
}
