import { type ComponentProps, type ComponentType, type ReactNode, useEffect } from "react";

import { PermissionNotice } from "@/components/settings/permission-notice";
import { AppText, Button, Notice, ProgressBar, type Sheet } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRestorePicker } from "@/hooks/use-backup";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { dismissBackupJob } from "@/services/backup-job";
import { saveBackup } from "@/services/backup-save";
import type { BackupOperation, BackupPhase } from "@/store/backup-job";
import { formatCount } from "@/utils/text";

import { getFailureMessage } from "./failure-messages";
import { RecordSummaryList } from "./record-summary-list";
import { RestorePreviewDetails } from "./restore-preview-details";

const PHASE_TITLES: Record<BackupPhase, string> = {
  saving: "Saving your backup",
  checking: "Checking the backup",
  restoring: "Bringing it all back",
};

const OPERATION_TEXT = {
  save: {
    title: "Save a backup",
    introduction: "One file holds your notebooks, photos, affirmations and album.",
    startLabel: "Save a backup",
    failureTitle: "No backup was saved",
    retryLabel: "Try again",
  },
  restore: {
    title: "Restore a backup",
    introduction: "You'll see what is in the backup before anything is added to this phone.",
    startLabel: "Choose a file",
    failureTitle: "Nothing was restored",
    retryLabel: "Choose another file",
  },
};

function Explanation({ children }: { readonly children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <AppText variant="note" tone="muted" aria-live="polite" className="px-1">
      {children}
    </AppText>
  );
}

export type FrameProps = ComponentProps<typeof Sheet>;

interface BackupJobViewProps {
  readonly operation: BackupOperation;
  /** A sheet inside the navigator, and a full screen during recovery, where there is no navigator. */
  readonly Frame: ComponentType<FrameProps>;
  readonly onClose: () => void;
}

/** Shows the current step of the store's `backupJob`. Unmounting cancels a job that has not finished. */
export function BackupJobView({ operation, Frame, onClose }: BackupJobViewProps): ReactNode {
  const runtime = useRuntime();
  const step = useAppStore((state) => state.backupJob?.step);
  const isDamaged = useAppStore((state) => state.loadStatus === "damaged");
  const { isPicking, pickBackup } = useRestorePicker();
  useEffect(() => () => dismissBackupJob(runtime), [runtime]);

  const text = OPERATION_TEXT[operation];
  const startJob = operation === "save" ? () => void saveBackup(runtime) : pickBackup;
  const doneButton = <Button label="Done" onPress={onClose} />;

  switch (step?.status) {
    // A link can open the sheet with no job.
    case undefined:
      return (
        <Frame title={text.title} footer={<Button label={text.startLabel} isBusy={isPicking} onPress={startJob} />}>
          <Explanation>{text.introduction}</Explanation>
        </Frame>
      );
    case "running":
      return (
        <Frame
          title={PHASE_TITLES[step.phase]}
          footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
        >
          <Explanation>Keep Moonpress open until it's done.</Explanation>
          <ProgressBar label={PHASE_TITLES[step.phase]} fraction={step.completedFraction} />
        </Frame>
      );
    case "preview":
      return (
        <Frame
          title={step.preview.hasChanges ? "Restore this backup?" : "Nothing to bring back"}
          footer={step.preview.hasChanges ? <Button label="Restore" onPress={step.confirm} /> : doneButton}
        >
          <RestorePreviewDetails preview={step.preview} />
        </Frame>
      );
    case "saved":
      return (
        <Frame title="Your backup is made" footer={doneButton}>
          <Explanation>
            Keep the file somewhere private, away from this phone. Anyone who has it can open it.
          </Explanation>
          {isDamaged && <Notice message="It restores only what could be read, so keep your earlier backups too." />}
          {step.missingPhotoCount > 0 && (
            <Notice message={`${formatCount(step.missingPhotoCount, "photo")} couldn't be found on this phone.`} />
          )}
          <RecordSummaryList title="In this backup" summary={step.summary} />
        </Frame>
      );
    case "restored":
      return (
        <Frame title="Backup restored" footer={doneButton}>
          <Explanation>
            Your wishes are back on the shelf. If you had Premium, restore your purchases in Settings.
          </Explanation>
          <PermissionNotice />
        </Frame>
      );
    case "failed":
      return (
        <Frame
          title={text.failureTitle}
          footer={<Button label={text.retryLabel} isBusy={isPicking} onPress={startJob} />}
        >
          <Notice isError message={getFailureMessage(operation, step.reason)} />
        </Frame>
      );
  }
}
