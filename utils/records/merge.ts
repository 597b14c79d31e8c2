import { applyDiff, type Diff, insertRow } from "./diff";
import { findPhotoItem } from "./queries";
import type { Records } from "./tables";

function omitRows<Row>(table: ReadonlyMap<string, Row>, isOmitted: (id: string) => boolean): Map<string, Row> {
  return new Map([...table].filter(([id]) => !isOmitted(id)));
}

/** Returns the rows of `incoming` that `local` lacks. An active item and its fulfillment are the same record. */
export function subtractRecords(incoming: Records, local: Records): Records {
  const hasItem = (id: string): boolean => findPhotoItem(local, id) !== undefined;
  return {
    notebooks: omitRows(incoming.notebooks, (id) => local.notebooks.has(id)),
    items: omitRows(incoming.items, hasItem),
    affirmations: omitRows(incoming.affirmations, (id) => local.affirmations.has(id)),
    fulfillments: omitRows(incoming.fulfillments, hasItem),
  };
}

export function buildInsertEdit({ notebooks, items, affirmations, fulfillments }: Records): Diff {
  return {
    notebooks: [...notebooks.values()].map(insertRow),
    items: [...items.values()].map(insertRow),
    affirmations: [...affirmations.values()].map(insertRow),
    fulfillments: [...fulfillments.values()].map(insertRow),
  };
}

/** Where both hold a record, that of `local` wins. */
export function mergeRecords(local: Records, incoming: Records): Records {
  return applyDiff(local, buildInsertEdit(subtractRecords(incoming, local)));
}
