import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { BackupJobView, type FrameProps } from "@/components/backup/backup-job-view";
import { AppText, Button, EmptyView, IconButton, Notice, ScrollScreen } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { dismissBackupJob } from "@/services/backup-job";
import { loadState } from "@/services/persistence";
import type { LoadFailure } from "@/store/state";

import { RecoveryActions } from "./recovery-actions";

const FAILURE_TEXT: Record<LoadFailure, { title: string; message: string }> = {
  unreadable: {
    title: "Some things won't open",
    message: "Part of what Moonpress keeps on this phone looks damaged. Nothing has been deleted.",
  },
  unavailable: {
    title: "Your shelf won't open",
    message: "This phone's storage isn't answering. Nothing has been deleted, and restarting the phone often helps.",
  },
  newerVersion: {
    title: "Please update the app",
    message:
      "Your notebooks were saved by a newer version of Moonpress. Update it and they will open as you left them.",
  },
};

function JobFrame({ title, footer, children }: FrameProps): ReactNode {
  const runtime = useRuntime();
  return (
    <ScrollScreen hasBottomBar={false}>
      <View className="flex-row items-center gap-2 pt-3 pl-1">
        <AppText role="heading" variant="subtitle" className="flex-1 font-serif">
          {title}
        </AppText>
        <IconButton icon="close" label="Close" tone="muted" onPress={() => dismissBackupJob(runtime)} />
      </View>
      {children}
      <View className="grow justify-end">{footer}</View>
    </ScrollScreen>
  );
}

/** Replaces the navigator while `loadStatus` is "damaged". Nothing is written until the user continues or restores. */
export function RecoveryScreen(): ReactNode {
  const runtime = useRuntime();
  const failure = useAppStore((state) => state.loadFailure ?? "unreadable");
  const operation = useAppStore((state) => state.backupJob?.operation);
  const [retryStatus, setRetryStatus] = useState<"idle" | "running" | "failed">("idle");

  async function retryLoad(): Promise<void> {
    setRetryStatus("running");
    await loadState(runtime);
    // A successful load has unmounted this screen.
    setRetryStatus("failed");
  }

  if (operation !== undefined) {
    return <BackupJobView operation={operation} Frame={JobFrame} onClose={() => dismissBackupJob(runtime)} />;
  }
  return (
    <ScrollScreen hasBottomBar={false}>
      <EmptyView {...FAILURE_TEXT[failure]}>
        <Button label="Try again" isBusy={retryStatus === "running"} onPress={() => void retryLoad()} />
      </EmptyView>
      {retryStatus === "failed" && <Notice message="It still can't be read." />}
      <RecoveryActions isWritable={failure === "unreadable"} disabled={retryStatus === "running"} />
    </ScrollScreen>
  );
}
