import type { BackupErrorReason } from "@/utils/backup/errors";
import type { RestorePreview } from "@/utils/backup/restore-plan";
import type { RecordSummary } from "@/utils/backup/summary";

export type BackupOperation = "save" | "restore";
export type BackupPhase = "saving" | "checking" | "restoring";
export type BackupFailureReason = Exclude<BackupErrorReason, "cancelled">;

export type BackupStep =
  | { readonly status: "running"; readonly phase: BackupPhase; readonly completedFraction: number }
  | { readonly status: "preview"; readonly preview: RestorePreview; readonly confirm: () => void }
  | { readonly status: "saved"; readonly summary: RecordSummary; readonly missingPhotoCount: number }
  | { readonly status: "restored"; readonly preview: RestorePreview }
  | { readonly status: "failed"; readonly reason: BackupFailureReason };

export interface BackupJob {
  readonly operation: BackupOperation;
  readonly step: BackupStep;
  /** Cancels the job unless it has finished, and removes it from the store. */
  readonly dismiss: () => void;
}
