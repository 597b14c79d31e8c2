import { applyDiff, type Change, createDiff, deleteRow, insertRow, updateRow } from "./diff";
import { findPhotoItem, type PhotoItem } from "./queries";
import type { Notebook } from "./schema";
import type { Records } from "./tables";

/** No real notebook has this creation time. */
const PLACEHOLDER_FIELDS = {
  title: "Recovered",
  backgroundKind: "grid",
  createdAt: new Date(0).toISOString(),
} as const;

/** A placeholder gives way to the real notebook when that is recovered, unless the user has renamed it. */
export function isPlaceholderNotebook({ title, createdAt }: Notebook): boolean {
  return title === PLACEHOLDER_FIELDS.title && createdAt === PLACEHOLDER_FIELDS.createdAt;
}

function buildPlaceholders(notebooks: Records["notebooks"], items: readonly PhotoItem[]): Change<Notebook>[] {
  const lastSortOrder = [...notebooks.values()].reduce((max, { sortOrder }) => Math.max(max, sortOrder), -1);
  const missingIds = new Set(items.flatMap(({ notebookId: id }) => (id === null || notebooks.has(id) ? [] : id)));
  return [...missingIds].map((id, index) =>
    insertRow({ id, ...PLACEHOLDER_FIELDS, sortOrder: lastSortOrder + 1 + index }),
  );
}

/** Gives every item a notebook and discards nothing, for records whose missing rows may still be recovered. */
export function addPlaceholderNotebooks(records: Records): Records {
  const items = [...records.items.values(), ...[...records.fulfillments.values()].map(({ item }) => item)];
  return applyDiff(records, createDiff({ notebooks: buildPlaceholders(records.notebooks, items) }));
}

/**
 * Makes every reference valid. It deletes only rows with no content of their own: a card whose affirmation is missing,
 * and the active copy of an item that is also in the album.
 */
export function repairReferences(records: Records): Records {
  const { notebooks, items, affirmations, fulfillments } = records;
  const diff = createDiff({
    notebooks: buildPlaceholders(notebooks, [...items.values()]),
    items: [...items.values()]
      .filter((item) => fulfillments.has(item.id) || (item.kind === "card" && !affirmations.has(item.affirmationId)))
      .map(deleteRow),
    affirmations: [...affirmations.values()]
      .filter(({ photoItemId }) => photoItemId !== null && findPhotoItem(records, photoItemId) === undefined)
      .map((row) => updateRow(row, { photoItemId: null })),
    fulfillments: [...fulfillments.values()]
      .filter(({ item }) => item.notebookId !== null && !notebooks.has(item.notebookId))
      .map((row) => updateRow(row, { item: { ...row.item, notebookId: null } })),
  });
  return applyDiff(records, diff);
}
