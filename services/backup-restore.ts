import { DEFAULT_SETTINGS } from "@/store/state";
import { parseDocument } from "@/utils/backup/document";
import { BackupError, rethrowAs } from "@/utils/backup/errors";
import { resolveLayout } from "@/utils/backup/layout";
import { type BackupContents, planRestore, type RestorePlan, type RestorePreview } from "@/utils/backup/restore-plan";
import { readVerifiedZipEntry, readZipEntry } from "@/utils/backup/zip";
import { readZipDirectory, type ZipEntry } from "@/utils/backup/zip-directory";

import { type JobContext, runBackupJob } from "./backup-job";
import { commitUncheckedEdit } from "./commit";
import { acceptLoadedState } from "./persistence";
import { runPhotoTransaction } from "./photo-transaction";
import type { Runtime } from "./runtime";
import type { InputFile } from "./types";

async function readContents(file: InputFile, entries: readonly ZipEntry[]): Promise<BackupContents> {
  const { documentEntry, photoEntries } = resolveLayout(entries);
  return { ...parseDocument(await readVerifiedZipEntry(file, documentEntry), DEFAULT_SETTINGS), photoEntries };
}

async function createPlan({ services, store }: Runtime, backup: BackupContents): Promise<RestorePlan> {
  const localFiles = new Set(await services.photoStore.listFiles());
  return planRestore(backup, store.getState().records, localFiles);
}

async function assertFreeSpace({ services }: Runtime, { copies }: RestorePlan): Promise<void> {
  const requiredBytes = copies.reduce((sum, { entry }) => sum + entry.sizeBytes, 0);
  const freeBytes = await services.photoStore.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new BackupError("storageFull", `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
  }
}

async function applyBackup(runtime: Runtime, job: JobContext, file: InputFile, backup: BackupContents): Promise<void> {
  const { services, store } = runtime;
  // The backup may bring back a photo whose files are orphans now, so the transaction holds those too.
  const photoIds = [...(await createPlan(runtime, backup)).newPhotoIds, ...store.getState().orphanPhotoIds];

  const outcome = await runPhotoTransaction<never>(runtime, photoIds, async () => {
    const { copies } = await createPlan(runtime, backup);
    await job.processFiles("restoring", copies, async ({ fileName, entry }) => {
      // The checking phase has verified the CRC, which is most of the cost of a read.
      const bytes = await readZipEntry(file, entry);
      await services.photoStore.writeFile(fileName, bytes).catch(rethrowAs("storageFull"));
      return bytes.length;
    });

    // Planned again, because the records may have changed while the files were copied.
    const { diff, preview } = await createPlan(runtime, backup);
    const { settings } = store.getState();
    commitUncheckedEdit(runtime, diff);
    if (!preview.includesSettings) return { status: "committed", diff };
    store.setState({ settings: backup.settings });
    return { status: "committed", diff, onRollback: () => store.setState({ settings }) };
  });
  if (outcome.status === "aborted") throw new BackupError(outcome.reason, "Saving the restored records failed");
}

async function verifyAndApply(runtime: Runtime, job: JobContext, file: InputFile): Promise<RestorePreview> {
  const entries = await readZipDirectory(file);
  const backup = await readContents(file, entries);
  const plan = await createPlan(runtime, backup);
  await assertFreeSpace(runtime, plan);
  await job.processFiles("checking", entries, async (entry) => (await readVerifiedZipEntry(file, entry)).length);

  await job.requestConfirmation(plan.preview);
  await applyBackup(runtime, job, file, backup);
  if (runtime.store.getState().loadStatus === "damaged") await acceptLoadedState(runtime);
  return plan.preview;
}

/**
 * Opens the file picker. Unless the user cancels it, starts a `backupJob` and calls `onStart`. The job verifies the
 * whole file, waits for confirmation, and then adds all that the device lacks or nothing. Never rejects.
 */
export async function restoreBackup(runtime: Runtime, onStart?: () => void): Promise<void> {
  const [pick] = await Promise.allSettled([runtime.services.fileSharing.pickFile()]);
  const file = pick.status === "fulfilled" ? pick.value : undefined;
  if (file === null) return;

  const completion = runBackupJob(runtime, "restore", async (job) => {
    if (file === undefined) throw new BackupError("readFailed", "pickFile rejected");
    return { status: "restored", preview: await verifyAndApply(runtime, job, file) };
  });
  onStart?.();
  await completion;
  await Promise.allSettled([file?.close()]);
}
