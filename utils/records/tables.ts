import type { Affirmation, BoardItem, Fulfillment, Notebook } from "./schema";

export interface RowByTable {
  notebooks: Notebook;
  /** Active items only. A fulfilled item lives in its fulfillment. */
  items: BoardItem;
  affirmations: Affirmation;
  fulfillments: Fulfillment;
}

export type TableName = keyof RowByTable;

export const TABLE_NAMES: readonly TableName[] = ["notebooks", "items", "affirmations", "fulfillments"];

/** Immutable tables keyed by id. An unchanged table or row keeps its identity across edits. */
export type Records = { readonly [Table in TableName]: ReadonlyMap<string, RowByTable[Table]> };

export const EMPTY_RECORDS: Records = {
  notebooks: new Map(),
  items: new Map(),
  affirmations: new Map(),
  fulfillments: new Map(),
};
