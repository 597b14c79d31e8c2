import type { Directory } from "expo-file-system";

import { backupExclusionModule } from "@/modules/backup-exclusion";

/** Keeps `directory` and its contents out of iOS backups. Android opts out in its manifest. */
export function excludeFromBackup(directory: Directory): void {
  backupExclusionModule
    ?.excludeDirectory(directory.uri)
    .catch((error: unknown) => console.warn(`excludeDirectory(${directory.uri}) failed`, error));
}
