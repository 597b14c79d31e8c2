import type { ReactNode } from "react";

import { RecordSummaryList } from "@/components/backup/record-summary-list";
import { Row, RowGroup } from "@/components/ui";
import { useRestorePicker } from "@/hooks/use-backup";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { saveBackup } from "@/services/backup-save";
import { acceptLoadedState } from "@/services/persistence";
import { summarizeRecords } from "@/utils/backup/summary";

interface RecoveryActionsProps {
  /** False when storage cannot take a restore or further edits, so that only saving a copy is offered. */
  readonly isWritable: boolean;
  readonly disabled: boolean;
}

export function RecoveryActions({ isWritable, disabled }: RecoveryActionsProps): ReactNode {
  const runtime = useRuntime();
  const records = useAppStore((state) => state.records);
  const { isPicking, pickBackup } = useRestorePicker();
  return (
    <>
      <RowGroup>
        <Row
          hasChevron
          icon="share"
          label="Save what is there"
          description="One file, with every photo"
          disabled={disabled}
          onPress={() => void saveBackup(runtime)}
        />
        {isWritable && (
          <Row
            hasChevron
            icon="download"
            label="Restore a backup"
            description={isPicking ? "Opening the file…" : "Fills in what is missing"}
            disabled={disabled || isPicking}
            onPress={pickBackup}
          />
        )}
        {isWritable && (
          <Row
            hasChevron
            icon="shelf"
            label="Continue anyway"
            description="Opens what can be read"
            disabled={disabled || isPicking}
            onPress={() => void acceptLoadedState(runtime)}
          />
        )}
      </RowGroup>
      <RecordSummaryList title="Still readable" summary={summarizeRecords(records)} />
    </>
  );
}
