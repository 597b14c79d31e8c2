import { getPhotos, getSortedNotebooks } from "@/utils/records/queries";
import type { Records } from "@/utils/records/tables";

export interface RecordSummary {
  readonly notebookTitles: readonly string[];
  readonly photoCount: number;
  /** Pictures, decorations and cards. */
  readonly otherItemCount: number;
  readonly affirmationCount: number;
  readonly fulfillmentCount: number;
}

export function summarizeRecords({ notebooks, items, affirmations, fulfillments }: Records): RecordSummary {
  const photoCount = getPhotos(items.values()).length;
  return {
    notebookTitles: getSortedNotebooks(notebooks).map(({ title }) => title),
    photoCount,
    otherItemCount: items.size - photoCount,
    affirmationCount: affirmations.size,
    fulfillmentCount: fulfillments.size,
  };
}

export function countRows({ notebooks, items, affirmations, fulfillments }: Records): number {
  return notebooks.size + items.size + affirmations.size + fulfillments.size;
}
