import { type Diff, invertDiff } from "@/utils/records/diff";
import { rebaseUndoEntry } from "@/utils/records/undo";

import { commitUncheckedEdit } from "./commit";
import { forceSaveState } from "./persistence";
import type { Runtime } from "./runtime";

export type TransactionOutcome<Reason> =
  | { readonly status: "committed"; readonly diff: Diff; readonly onRollback?: () => void }
  | { readonly status: "aborted"; readonly reason: Reason };

const STORAGE_FULL = { status: "aborted", reason: "storageFull" } as const;

/** Reverts `diff` alone, keeping the edits made since. Its undo entry no longer changes anything, and is dropped. */
function rollBackEdit(runtime: Runtime, diff: Diff): void {
  commitUncheckedEdit(runtime, rebaseUndoEntry(runtime.store.getState().records, invertDiff(diff)));
}

/**
 * Adds photo files together with their records, so that a stop at any point leaves neither a record without its files
 * nor, after a relaunch, a file without its record:
 *
 * 1. `photoIds` are stored as orphans, which the next launch would delete.
 * 2. `writeAndCommit` writes the files, then commits the diff that refers to them.
 * 3. One atomic save stores the records and unlists the orphans. If it fails, the diff is rolled back.
 *
 * The files that no record refers to are deleted before this settles, also when `writeAndCommit` aborts or rejects.
 */
export async function runPhotoTransaction<Reason>(
  runtime: Runtime,
  photoIds: readonly string[],
  writeAndCommit: () => Promise<TransactionOutcome<Reason>>,
): Promise<TransactionOutcome<Reason | "storageFull">> {
  const { store } = runtime;
  store.setState(({ orphanPhotoIds, pendingPhotoIds }) => ({
    orphanPhotoIds: [...new Set([...orphanPhotoIds, ...photoIds])],
    pendingPhotoIds: [...pendingPhotoIds, photoIds],
  }));
  try {
    if (!(await forceSaveState(runtime))) return STORAGE_FULL;
    const outcome = await writeAndCommit();
    if (outcome.status === "aborted" || (await forceSaveState(runtime))) return outcome;
    rollBackEdit(runtime, outcome.diff);
    outcome.onRollback?.();
    return STORAGE_FULL;
  } finally {
    store.setState(({ pendingPhotoIds }) => ({ pendingPhotoIds: pendingPhotoIds.filter((ids) => ids !== photoIds) }));
    await forceSaveState(runtime);
  }
}
