import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row, RowGroup } from "@/components/ui";
import { openRestoreSheet, useRestorePicker, useTimestampFormatter } from "@/hooks/use-backup";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { saveBackup } from "@/services/backup-save";

export function BackupSettingsGroup(): ReactNode {
  const runtime = useRuntime();
  const lastBackupAt = useAppStore((state) => state.settings.lastBackupAt);
  const formatTimestamp = useTimestampFormatter();
  const { isPicking, pickBackup } = useRestorePicker(openRestoreSheet);

  function startBackup(): void {
    void saveBackup(runtime);
    router.navigate("/backup");
  }

  const status = lastBackupAt === null ? "No backup yet" : `Last backup: ${formatTimestamp(lastBackupAt)}`;
  return (
    <RowGroup
      title="Backup"
      footer={`${status}. Your wishes live only on this phone, and a backup file takes them to a new one.`}
    >
      <Row icon="share" label="Save a backup" onPress={startBackup} />
      <Row
        icon="download"
        label="Restore a backup"
        description={isPicking ? "Opening the file…" : undefined}
        disabled={isPicking}
        onPress={pickBackup}
      />
    </RowGroup>
  );
}
