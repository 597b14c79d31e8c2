import { type Records, type RowByTable, TABLE_NAMES, type TableName } from "./tables";

/** `before` is null for an insert and `after` is null for a delete. */
export interface Change<Row> {
  readonly id: string;
  readonly before: Row | null;
  readonly after: Row | null;
}

export type Diff = { readonly [Table in TableName]: readonly Change<RowByTable[Table]>[] };

interface Identified {
  readonly id: string;
}

export function insertRow<Row extends Identified>(row: Row): Change<Row> {
  return { id: row.id, before: null, after: row };
}

export function updateRow<Row extends Identified>(row: Row, fields: Partial<Row>): Change<Row> {
  return { id: row.id, before: row, after: { ...row, ...fields } };
}

export function deleteRow<Row extends Identified>(row: Row): Change<Row> {
  return { id: row.id, before: row, after: null };
}

/** Lists the fields whose values differ by identity. */
export function getChangedFields<Row extends object>(before: Row, after: Row): (keyof Row)[] {
  return (Object.keys(after) as (keyof Row)[]).filter((field) => before[field] !== after[field]);
}

function hasEffect<Row extends object>({ before, after }: Change<Row>): boolean {
  return before === null || after === null || getChangedFields(before, after).length > 0;
}

/** Builds a diff from the tables that an edit touches, without the updates that change nothing. */
export function createDiff({ notebooks = [], items = [], affirmations = [], fulfillments = [] }: Partial<Diff>): Diff {
  return {
    notebooks: notebooks.filter(hasEffect),
    items: items.filter(hasEffect),
    affirmations: affirmations.filter(hasEffect),
    fulfillments: fulfillments.filter(hasEffect),
  };
}

export function isEmptyDiff(diff: Diff): boolean {
  return TABLE_NAMES.every((table) => diff[table].length === 0);
}

function invertChange<Row>({ id, before, after }: Change<Row>): Change<Row> {
  return { id, before: after, after: before };
}

export function invertDiff(diff: Diff): Diff {
  return {
    notebooks: diff.notebooks.map(invertChange),
    items: diff.items.map(invertChange),
    affirmations: diff.affirmations.map(invertChange),
    fulfillments: diff.fulfillments.map(invertChange),
  };
}

function applyChanges<Row>(table: ReadonlyMap<string, Row>, changes: readonly Change<Row>[]): ReadonlyMap<string, Row> {
  if (changes.length === 0) return table;
  const updated = new Map(table);
  for (const { id, after } of changes) {
    if (after === null) updated.delete(id);
    else updated.set(id, after);
  }
  return updated;
}

export function applyDiff(records: Records, diff: Diff): Records {
  return {
    notebooks: applyChanges(records.notebooks, diff.notebooks),
    items: applyChanges(records.items, diff.items),
    affirmations: applyChanges(records.affirmations, diff.affirmations),
    fulfillments: applyChanges(records.fulfillments, diff.fulfillments),
  };
}

export function getInsertedRows<Row>(changes: readonly Change<Row>[]): Row[] {
  return changes.flatMap(({ before, after }) => (before === null && after !== null ? [after] : []));
}
