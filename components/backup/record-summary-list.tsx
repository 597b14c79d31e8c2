import type { ReactNode } from "react";

import { Row, RowGroup } from "@/components/ui";
import type { RecordSummary } from "@/utils/backup/summary";

interface RecordSummaryListProps {
  readonly title: string;
  readonly summary: RecordSummary;
  readonly repairedPhotoCount?: number;
}

/** Lists the counts that are not zero, and renders nothing when all are. */
export function RecordSummaryList({ title, summary, repairedPhotoCount = 0 }: RecordSummaryListProps): ReactNode {
  const { notebookTitles, photoCount, affirmationCount, fulfillmentCount, otherItemCount } = summary;
  const rows = [
    { icon: "shelf", label: "Notebooks", count: notebookTitles.length, description: notebookTitles.join(" · ") },
    { icon: "photo", label: "Photos", count: photoCount },
    { icon: "edit", label: "Affirmations", count: affirmationCount },
    { icon: "flower", label: "Fulfilled wishes", count: fulfillmentCount },
    { icon: "decoration", label: "Other pasted items", count: otherItemCount },
    { icon: "refresh", label: "Missing photos found", count: repairedPhotoCount },
  ] as const;
  const visibleRows = rows.filter(({ count }) => count > 0);
  if (visibleRows.length === 0) return null;
  return (
    <RowGroup title={title}>
      {visibleRows.map(({ count, ...row }) => (
        <Row key={row.label} {...row}>
          {String(count)}
        </Row>
      ))}
    </RowGroup>
  );
}
