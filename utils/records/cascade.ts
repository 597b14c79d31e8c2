import { type Change, deleteRow, type Diff, getInsertedRows, updateRow } from "./diff";
import type { Records } from "./tables";

function getDeletedIds<Row>(changes: readonly Change<Row>[]): Set<string> {
  return new Set(changes.filter((change) => change.after === null).map((change) => change.id));
}

/** Returns the rows whose foreign key is in `ids`, and skips the table scan when there are no ids. */
function findDependents<Row>(
  table: ReadonlyMap<string, Row>,
  ids: ReadonlySet<string | null>,
  getForeignKey: (row: Row) => string | null,
): Row[] {
  return ids.size === 0 ? [] : [...table.values()].filter((row) => ids.has(getForeignKey(row)));
}

/** Skips the rows that `changes` deletes, which a later update would bring back. */
function appendChanges<Row>(changes: readonly Change<Row>[], cascaded: readonly Change<Row>[]): Change<Row>[] {
  const deletedIds = getDeletedIds(changes);
  return [...changes, ...cascaded.filter(({ id }) => !deletedIds.has(id))];
}

/** Extends `diff` with the changes that keep every reference valid after its deletes. */
export function cascadeDeletes(records: Records, diff: Diff): Diff {
  const notebookIds = getDeletedIds(diff.notebooks);
  const notebookItems = findDependents(records.items, notebookIds, (item) => item.notebookId);
  const detachedFulfillments = findDependents(records.fulfillments, notebookIds, ({ item }) => item.notebookId);
  const cards = findDependents(records.items, getDeletedIds(diff.affirmations), (item) =>
    item.kind === "card" ? item.affirmationId : null,
  );
  const items = appendChanges(diff.items, [...notebookItems, ...cards].map(deleteRow));

  // An item that only moves between the board and the album keeps its links.
  const itemIds = new Set([...getDeletedIds(items), ...getDeletedIds(diff.fulfillments)]);
  for (const { id } of [...getInsertedRows(items), ...getInsertedRows(diff.fulfillments)]) itemIds.delete(id);
  const unlinked = findDependents(records.affirmations, itemIds, (affirmation) => affirmation.photoItemId);

  return {
    notebooks: diff.notebooks,
    items,
    affirmations: appendChanges(
      diff.affirmations,
      unlinked.map((row) => updateRow(row, { photoItemId: null })),
    ),
    fulfillments: appendChanges(
      diff.fulfillments,
      detachedFulfillments.map((row) => updateRow(row, { item: { ...row.item, notebookId: null } })),
    ),
  };
}
