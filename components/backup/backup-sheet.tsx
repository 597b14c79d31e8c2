import type { ReactNode } from "react";

import { goBack } from "@/components/navigation/go-back";
import { Sheet } from "@/components/ui";

import { BackupJobView } from "./backup-job-view";

export function SaveBackupSheet(): ReactNode {
  return <BackupJobView operation="save" Frame={Sheet} onClose={goBack} />;
}

export function RestoreBackupSheet(): ReactNode {
  return <BackupJobView operation="restore" Frame={Sheet} onClose={goBack} />;
}
