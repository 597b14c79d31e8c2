import type { BackupOperation, BackupPhase, BackupStep } from "@/store/backup-job";
import { BackupError, getErrorReason } from "@/utils/backup/errors";
import type { RestorePreview } from "@/utils/backup/restore-plan";

import type { Runtime } from "./runtime";

/** File calls may resolve without returning to the event loop, which would starve rendering and the Cancel button. */
const YIELD_INTERVAL_BYTES = 2_000_000;

/** `processFiles` and `requestConfirmation` reject with the reason "cancelled" once the job is dismissed. */
export interface JobContext {
  /** Processes `files` in sequence and shows the progress. `processFile` resolves with the bytes that it handled. */
  processFiles<File>(
    phase: BackupPhase,
    files: readonly File[],
    processFile: (file: File) => Promise<number>,
  ): Promise<void>;
  requestConfirmation(preview: RestorePreview): Promise<void>;
}

function createJobContext(signal: AbortSignal, setStep: (step: BackupStep) => void): JobContext {
  function assertNotCancelled(): void {
    if (signal.aborted) throw new BackupError("cancelled", "The job was dismissed");
  }
  return {
    async processFiles(phase, files, processFile) {
      const filesPerPercent = Math.ceil(files.length / 100);
      let bytesSinceYield = 0;
      for (const [index, file] of files.entries()) {
        assertNotCancelled();
        if (index % filesPerPercent === 0)
          setStep({ status: "running", phase, completedFraction: index / files.length });
        bytesSinceYield += await processFile(file);
        if (bytesSinceYield < YIELD_INTERVAL_BYTES) continue;
        bytesSinceYield = 0;
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
      assertNotCancelled();
      setStep({ status: "running", phase, completedFraction: 1 });
    },
    async requestConfirmation(preview) {
      assertNotCancelled();
      await new Promise<void>((resolve) => {
        const resume = (): void => resolve();
        signal.addEventListener("abort", resume);
        setStep({ status: "preview", preview, confirm: resume });
      });
      assertNotCancelled();
      setStep({ status: "running", phase: "restoring", completedFraction: 0 });
    },
  };
}

/** Runs `task` as the store's `backupJob`, in place of any earlier job. Never rejects. */
export async function runBackupJob(
  { store }: Runtime,
  operation: BackupOperation,
  task: (context: JobContext) => Promise<BackupStep>,
): Promise<void> {
  const controller = new AbortController();
  function dismiss(): void {
    if (controller.signal.aborted) return;
    controller.abort();
    store.setState({ backupJob: null });
  }
  function setStep(step: BackupStep): void {
    if (!controller.signal.aborted) store.setState({ backupJob: { operation, step, dismiss } });
  }

  store.getState().backupJob?.dismiss();
  setStep({ status: "running", phase: operation === "save" ? "saving" : "checking", completedFraction: 0 });
  try {
    setStep(await task(createJobContext(controller.signal, setStep)));
  } catch (error) {
    const reason = getErrorReason(error);
    if (reason !== "cancelled") setStep({ status: "failed", reason });
  }
}

export function dismissBackupJob({ store }: Runtime): void {
  store.getState().backupJob?.dismiss();
}
