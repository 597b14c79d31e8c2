import { applyDiff, type Diff, insertRow } from "./diff";
import { findPhotoItem } from "./queries";
import { isPlaceholderNotebook } from "./repair";
import type { Records } from "./tables";

function omitRows<Row>(table: ReadonlyMap<string, Row>, isOmitted: (id: string) => boolean): Map<string, Row> {
  return new Map([...table].filter(([id]) => !isOmitted(id)));
}

/** Returns the rows of `incoming` that `local` lacks. An active item and its fulfillment are the same record. */
export function subtractRecords(incoming: Records, local: Records): Records {
  const hasItem = (id: string): boolean => findPhotoItem(local, id) !== undefined;
  const hasNotebook = (id: string): boolean => {
    const notebook = local.notebooks.get(id);
    return (
      notebook !== undefined &&
      (!isPlaceholderNotebook(notebook) || notebook.title === incoming.notebooks.get(id)?.title)
    );
  };
  return {
    notebooks: omitRows(incoming.notebooks, hasNotebook),
    items: omitRows(incoming.items, hasItem),
    affirmations: omitRows(incoming.affirmations, (id) => local.affirmations.has(id)),
    fulfillments: omitRows(incoming.fulfillments, hasItem),
  };
}

/** Inserts the result of `subtractRecords` into `local`. A notebook may replace its placeholder there. */
export function buildInsertEdit(local: Records, { notebooks, items, affirmations, fulfillments }: Records): Diff {
  return {
    notebooks: [...notebooks].map(([id, after]) => ({ id, before: local.notebooks.get(id) ?? null, after })),
    items: [...items.values()].map(insertRow),
    affirmations: [...affirmations.values()].map(insertRow),
    fulfillments: [...fulfillments.values()].map(insertRow),
  };
}

/** Where both hold a record, that of `local` wins. */
export function mergeRecords(local: Records, incoming: Records): Records {
  return applyDiff(local, buildInsertEdit(local, subtractRecords(incoming, local)));
}
