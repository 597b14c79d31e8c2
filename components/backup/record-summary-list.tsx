import type { ReactNode } from "react";

import { type IconName, Row, RowGroup } from "@/components/ui";
import type { RecordSummary } from "@/utils/backup/summary";
import { formatCount } from "@/utils/text";

interface SummaryRow {
  readonly icon: IconName;
  readonly count: number;
  readonly singular: string;
  readonly plural?: string;
  readonly description?: string;
}

interface RecordSummaryListProps {
  readonly title: string;
  readonly summary: RecordSummary;
  readonly repairedPhotoCount?: number;
}

/** Lists the counts that are not zero, and renders nothing when all are. */
export function RecordSummaryList({ title, summary, repairedPhotoCount = 0 }: RecordSummaryListProps): ReactNode {
  const { notebookTitles, photoCount, affirmationCount, fulfillmentCount, otherItemCount } = summary;
  const rows: SummaryRow[] = [
    { icon: "shelf", count: notebookTitles.length, singular: "notebook", description: notebookTitles.join(" · ") },
    { icon: "photo", count: photoCount, singular: "photo" },
    { icon: "edit", count: affirmationCount, singular: "affirmation" },
    { icon: "flower", count: fulfillmentCount, singular: "fulfilled wish", plural: "fulfilled wishes" },
    { icon: "decoration", count: otherItemCount, singular: "other pasted item" },
    { icon: "refresh", count: repairedPhotoCount, singular: "missing photo" },
  ];
  const visibleRows = rows.filter(({ count }) => count > 0);
  if (visibleRows.length === 0) return null;
  return (
    <RowGroup title={title}>
      {visibleRows.map(({ icon, count, singular, plural, description }) => (
        <Row key={singular} icon={icon} label={formatCount(count, singular, plural)} description={description} />
      ))}
    </RowGroup>
  );
}
