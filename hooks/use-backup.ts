import { router } from "expo-router";
import { useState } from "react";

import { restoreBackup } from "@/services/backup-restore";
import { getZonedTime } from "@/utils/date";
import { formatDate } from "@/utils/date-format";

import { useRuntime } from "./use-runtime";
import { useLocale, useToday } from "./use-today";

/** Returns a function that formats a timestamp as its local date, such as "14 April 2027". */
export function useTimestampFormatter(): (timestamp: string) => string {
  const locale = useLocale();
  const { timeZone } = useToday();
  return (timestamp) => formatDate(getZonedTime(Date.parse(timestamp), timeZone).date, locale, "full");
}

export function openRestoreSheet(): void {
  router.navigate("/restore");
}

/** `isPicking` stays true while the picker copies the file, which takes a while for a large one. */
export function useRestorePicker(onStart?: () => void): {
  readonly isPicking: boolean;
  readonly pickBackup: () => void;
} {
  const runtime = useRuntime();
  const [isPicking, setIsPicking] = useState(false);

  async function runRestore(): Promise<void> {
    setIsPicking(true);
    await restoreBackup(runtime, () => {
      setIsPicking(false);
      onStart?.();
    });
    setIsPicking(false);
  }
  return { isPicking, pickBackup: () => void runRestore() };
}
