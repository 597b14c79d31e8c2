import type { ReactNode } from "react";

import { AppText, Notice } from "@/components/ui";
import { useTimestampFormatter } from "@/hooks/use-backup";
import type { RestorePreview } from "@/utils/backup/restore-plan";
import { formatCount } from "@/utils/text";

import { RecordSummaryList } from "./record-summary-list";

function describeEffect({ hasChanges, includesSettings }: RestorePreview): string {
  if (!hasChanges) return "Everything in it is already on this phone.";
  if (includesSettings) return "Your settings will come back with it.";
  return "Everything already on this phone stays as it is.";
}

export function RestorePreviewDetails({ preview }: { readonly preview: RestorePreview }): ReactNode {
  const formatTimestamp = useTimestampFormatter();
  const { createdAt, added, repairedPhotoCount, missingPhotoCount } = preview;
  return (
    <>
      <AppText variant="note" tone="muted" className="px-1">
        {`This backup was made on ${formatTimestamp(createdAt)}. ${describeEffect(preview)}`}
      </AppText>
      {missingPhotoCount > 0 && (
        <Notice
          message={`It is missing ${formatCount(missingPhotoCount, "photo")}. You can fill each gap afterwards.`}
        />
      )}
      <RecordSummaryList title="What will come back" summary={added} repairedPhotoCount={repairedPhotoCount} />
    </>
  );
}
