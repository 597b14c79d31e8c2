import { getCardSize } from "@/utils/board/sizes";

import { cascadeDeletes } from "./cascade";
import {
  applyDiff,
  type Change,
  createDiff,
  deleteRow,
  type Diff,
  getChangedFields,
  invertDiff,
  isEmptyDiff,
  updateRow,
} from "./diff";
import type { BoardItem } from "./schema";
import type { Records } from "./tables";

export const MAX_UNDO_ENTRIES = 50;

/** The inverse diffs of one notebook's edits, oldest first. */
export type UndoStack = readonly Diff[];

export function pushUndoEntry(stack: UndoStack, diff: Diff): UndoStack {
  return [...stack, invertDiff(diff)].slice(-MAX_UNDO_ENTRIES);
}

function rebaseChanges<Row extends { readonly id: string }>(
  table: ReadonlyMap<string, Row>,
  changes: readonly Change<Row>[],
): Change<Row>[] {
  return changes.flatMap((change) => {
    const { id, before, after } = change;
    const current = table.get(id);
    if (before === null) return current === undefined ? [change] : [];
    if (current === undefined) return [];
    if (after === null) return [deleteRow(current)];

    const fields: Partial<Row> = {};
    for (const field of getChangedFields(before, after)) {
      if (current[field] === before[field]) fields[field] = after[field];
    }
    return [updateRow(current, fields)];
  });
}

/** The affirmation's text may have changed while its card was deleted. */
function resizeRestoredCard(records: Records, change: Change<BoardItem>): Change<BoardItem> {
  const { before, after } = change;
  if (before !== null || after?.kind !== "card") return change;
  return { ...change, after: { ...after, ...getCardSize(records.affirmations.get(after.affirmationId)?.text ?? "") } };
}

/**
 * Restates an undo entry against the current records. It reverts only the fields that its own edit changed and that
 * nothing has changed since, so undoing a photo's deletion restores a link without reverting the text beside it.
 */
export function rebaseUndoEntry(records: Records, entry: Diff): Diff {
  const fulfillments = rebaseChanges(records.fulfillments, entry.fulfillments);
  const isApplicable = ({ id, after }: Change<BoardItem>): boolean => {
    if (after?.kind === "card") return records.affirmations.has(after.affirmationId);
    return !records.fulfillments.has(id) || fulfillments.some((change) => change.id === id);
  };
  const rebased = createDiff({
    notebooks: rebaseChanges(records.notebooks, entry.notebooks),
    items: rebaseChanges(records.items, entry.items)
      .filter(isApplicable)
      .map((change) => resizeRestoredCard(records, change)),
    affirmations: rebaseChanges(records.affirmations, entry.affirmations),
    fulfillments,
  });
  return cascadeDeletes(records, rebased);
}

/** Replays `stack` from the top against `records`, and drops the entries that no longer change anything. */
export function rebaseUndoStack(records: Records, stack: UndoStack): UndoStack {
  const entries: Diff[] = [];
  let replayed = records;
  for (const entry of [...stack].reverse()) {
    const rebased = rebaseUndoEntry(replayed, entry);
    if (isEmptyDiff(rebased)) continue;
    entries.unshift(rebased);
    replayed = applyDiff(replayed, rebased);
  }
  return entries;
}
