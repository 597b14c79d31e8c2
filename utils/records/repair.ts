import { applyDiff, type Change, createDiff, deleteRow, insertRow, updateRow } from "./diff";
import { findPhotoItem } from "./queries";
import type { Notebook } from "./schema";
import type { Records } from "./tables";

const RECOVERED_NOTEBOOK_TITLE = "Recovered";

function buildMissingNotebooks({ notebooks, items }: Records): Change<Notebook>[] {
  const lastSortOrder = [...notebooks.values()].reduce((max, { sortOrder }) => Math.max(max, sortOrder), -1);
  const missing = new Map<string, Notebook>();
  items.forEach(({ notebookId: id, createdAt }) => {
    if (notebooks.has(id) || missing.has(id)) return;
    const sortOrder = lastSortOrder + 1 + missing.size;
    missing.set(id, { id, title: RECOVERED_NOTEBOOK_TITLE, backgroundKind: "grid", createdAt, sortOrder });
  });
  return [...missing.values()].map(insertRow);
}

/**
 * Makes every reference valid. It deletes only rows with no content of their own: a card whose affirmation is missing,
 * and the active copy of an item that is also in the album.
 */
export function repairReferences(records: Records): Records {
  const { notebooks, items, affirmations, fulfillments } = records;
  const diff = createDiff({
    notebooks: buildMissingNotebooks(records),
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
