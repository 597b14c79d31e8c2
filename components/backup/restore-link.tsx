import type { ReactNode } from "react";

import { Button } from "@/components/ui";
import { openRestoreSheet, useRestorePicker } from "@/hooks/use-backup";

export function RestoreLink(): ReactNode {
  const { isPicking, pickBackup } = useRestorePicker(openRestoreSheet);
  return <Button label="Restore a backup" variant="link" isBusy={isPicking} onPress={pickBackup} />;
}
