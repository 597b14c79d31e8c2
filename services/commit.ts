import { selectNonUndoBanner, selectTier } from "@/store/selectors";
import type { AppState } from "@/store/state";
import { isUnlocked } from "@/utils/plan/catalogs";
import { findExceededLimit, type LimitName } from "@/utils/plan/limits";
import { cascadeDeletes } from "@/utils/records/cascade";
import { applyDiff, type Diff, getInsertedRows, isEmptyDiff } from "@/utils/records/diff";
import { getDiffPhotoIds } from "@/utils/records/queries";
import { pushUndoEntry, rebaseUndoEntry, rebaseUndoStack, type UndoStack } from "@/utils/records/undo";

import type { Runtime } from "./runtime";

export type CommitResult = { readonly status: "committed" } | { readonly status: "limited"; readonly limit: LimitName };

function applyToState(state: AppState, diff: Diff): Pick<AppState, "records" | "orphanPhotoIds" | "banner"> {
  const referencedIds = getDiffPhotoIds(diff, "after");
  const releasedIds = [...getDiffPhotoIds(diff, "before")].filter((id) => !referencedIds.has(id));
  const remainingIds = state.orphanPhotoIds.filter((id) => !referencedIds.has(id));
  const isUnchanged = releasedIds.length === 0 && remainingIds.length === state.orphanPhotoIds.length;
  return {
    records: applyDiff(state.records, diff),
    orphanPhotoIds: isUnchanged ? state.orphanPhotoIds : [...remainingIds, ...releasedIds],
    banner: selectNonUndoBanner(state),
  };
}

function findBlockingLimit(state: AppState, diff: Diff): LimitName | undefined {
  const tier = selectTier(state);
  const hasLockedPicture = getInsertedRows(diff.items).some(
    (item) => item.kind === "picture" && !isUnlocked("pictures", item.assetRef, tier),
  );
  return hasLockedPicture ? "pictures" : findExceededLimit(state.records, tier, diff);
}

/**
 * Applies `edit` whatever the limits, with no undo entry, and drops the undo entries that it invalidates.
 * Restoring a backup calls this directly.
 */
export function commitUncheckedEdit({ store }: Runtime, edit: Diff): void {
  const state = store.getState();
  const next = applyToState(state, cascadeDeletes(state.records, edit));
  const undoStacks = new Map<string, UndoStack>();
  for (const [notebookId, stack] of state.undoStacks) {
    if (next.records.notebooks.has(notebookId)) undoStacks.set(notebookId, rebaseUndoStack(next.records, stack));
  }
  store.setState({ ...next, undoStacks });
}

function commitUndoableEdit({ store }: Runtime, edit: Diff, notebookId: string): void {
  const state = store.getState();
  const diff = cascadeDeletes(state.records, edit);
  const stack = pushUndoEntry(state.undoStacks.get(notebookId) ?? [], diff);
  store.setState({ ...applyToState(state, diff), undoStacks: new Map(state.undoStacks).set(notebookId, stack) });
}

/**
 * Checks `edit` against the limits and applies it. With `undoNotebookId`, its inverse goes on that notebook's undo
 * stack. Autosave writes the result.
 */
export function commitEdit(runtime: Runtime, edit: Diff, undoNotebookId: string | null = null): CommitResult {
  if (isEmptyDiff(edit)) return { status: "committed" };
  const limit = findBlockingLimit(runtime.store.getState(), edit);
  if (limit !== undefined) return { status: "limited", limit };

  if (undoNotebookId === null) commitUncheckedEdit(runtime, edit);
  else commitUndoableEdit(runtime, edit, undoNotebookId);
  return { status: "committed" };
}

/** Reverts the notebook's last edit, whatever the limits. Returns the applied diff, or null for an empty stack. */
export function undoLastEdit({ store }: Runtime, notebookId: string): Diff | null {
  const state = store.getState();
  const stack = state.undoStacks.get(notebookId) ?? [];
  const entry = stack.at(-1);
  if (entry === undefined) return null;

  const diff = rebaseUndoEntry(state.records, entry);
  const undoStacks = new Map(state.undoStacks).set(notebookId, stack.slice(0, -1));
  store.setState({ ...applyToState(state, diff), undoStacks });
  return diff;
}
