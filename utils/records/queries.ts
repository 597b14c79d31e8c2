import type { Diff } from "./diff";
import type { Affirmation, BoardItem, Fulfillment, Notebook } from "./schema";
import type { Records } from "./tables";

/** A photo on a board or in the album. */
export type PhotoItem = BoardItem | Fulfillment["item"];

export function getSortedNotebooks(notebooks: Records["notebooks"]): Notebook[] {
  return [...notebooks.values()].sort((a, b) => a.sortOrder - b.sortOrder || compareStrings(a.id, b.id));
}

/** Returns a notebook's items from back to front. */
export function getNotebookItems(items: Records["items"], notebookId: string): BoardItem[] {
  return [...items.values()]
    .filter((item) => item.notebookId === notebookId)
    .sort((a, b) => a.z - b.z || compareStrings(a.id, b.id));
}

export function getPageItems(notebookItems: readonly BoardItem[], page: number): BoardItem[] {
  return notebookItems.filter((item) => item.page === page);
}

/** Counts pages up to the last one that holds an item. */
export function countUsedPages(notebookItems: readonly BoardItem[]): number {
  return Math.max(-1, ...notebookItems.map((item) => item.page)) + 1;
}

export function getPhotos(items: Iterable<BoardItem>): BoardItem[] {
  return [...items].filter((item) => item.kind === "photo");
}

export function findPhotoItem(records: Records, itemId: string | null): PhotoItem | undefined {
  if (itemId === null) return undefined;
  return records.items.get(itemId) ?? records.fulfillments.get(itemId)?.item;
}

export function getLinkedAffirmations(affirmations: Records["affirmations"], itemId: string): Affirmation[] {
  return sortByCreation([...affirmations.values()].filter(({ photoItemId }) => photoItemId === itemId));
}

/** Returns a copy of `rows`, oldest first. */
export function sortByCreation<Row extends { id: string; createdAt: string }>(rows: Iterable<Row>): Row[] {
  return [...rows].sort((a, b) => compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id));
}

/** Compares by code unit, so the order is the same in every locale. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

function getPhotoIds(items: Iterable<BoardItem | null>, fulfillments: Iterable<Fulfillment | null>): Set<string> {
  const photoIds = new Set<string>();
  for (const item of items) if (item?.kind === "photo") photoIds.add(item.assetRef);
  for (const fulfillment of fulfillments) if (fulfillment !== null) photoIds.add(fulfillment.item.assetRef);
  return photoIds;
}

export function getRecordPhotoIds(records: Records): Set<string> {
  return getPhotoIds(records.items.values(), records.fulfillments.values());
}

export function getDiffPhotoIds(diff: Diff, side: "before" | "after"): Set<string> {
  return getPhotoIds(
    diff.items.map((change) => change[side]),
    diff.fulfillments.map((change) => change[side]),
  );
}
