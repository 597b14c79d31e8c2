import { selectIsLocked, selectOpenPage, selectTier } from "@/store/selectors";
import type { Pose } from "@/utils/board/page";
import { buildFulfillEdit } from "@/utils/edits/fulfillments";
import { buildDeleteItemEdit, buildTransformItemEdit, type Destination } from "@/utils/edits/items";
import type { Diff } from "@/utils/records/diff";
import type { BoardItem } from "@/utils/records/schema";

import { commitEdit, type CommitResult, undoLastEdit } from "./commit";
import { createEditContext } from "./edit-context";
import { readClock, type Runtime } from "./runtime";
import { updateSettings } from "./settings";

export function selectItem({ store }: Runtime, selectedItemId: string | null): void {
  store.setState({ selectedItemId });
}

export function openPage({ store }: Runtime, notebookId: string, page: number): void {
  const state = store.getState();
  if (selectOpenPage(state, notebookId) === page) return;
  store.setState({ openPages: new Map(state.openPages).set(notebookId, page), selectedItemId: null });
}

/** Turns to the page on which `diff` took effect, so that no edit happens out of sight. */
export function revealEdit(runtime: Runtime, diff: Diff): void {
  const change = diff.items[0];
  const item = change?.after ?? change?.before;
  if (item) openPage(runtime, item.notebookId, item.page);
}

/** Returns where a new item goes: on the open page, beside the selected item. */
export function getDestination({ store }: Runtime, notebookId: string): Destination {
  const state = store.getState();
  return { notebookId, page: selectOpenPage(state, notebookId), anchorId: state.selectedItemId };
}

export function commitBoardEdit(runtime: Runtime, notebookId: string, diff: Diff): CommitResult {
  const result = commitEdit(runtime, diff, notebookId);
  if (result.status === "committed") revealEdit(runtime, diff);
  return result;
}

export function undoBoardEdit(runtime: Runtime, notebookId: string): void {
  const diff = undoLastEdit(runtime, notebookId);
  if (diff === null) return;
  revealEdit(runtime, diff);
  runtime.store.setState({ exitingItem: null, banner: null });
}

/** Takes an id because the item may have changed, or gone, while the fingers were down. */
export function transformItem(runtime: Runtime, itemId: string, pose: Pose): void {
  const { records } = runtime.store.getState();
  const item = records.items.get(itemId);
  if (item === undefined) return;
  commitEdit(runtime, buildTransformItemEdit(records, item, pose), item.notebookId);
  selectItem(runtime, itemId);
}

export function deleteItem(runtime: Runtime, item: BoardItem): void {
  commitEdit(runtime, buildDeleteItemEdit(item), item.notebookId);
  runtime.services.feedback.playHaptic("delete");
}

export function fulfillPhoto(runtime: Runtime, photo: BoardItem): void {
  const tier = selectTier(runtime.store.getState());
  const edit = buildFulfillEdit(createEditContext(runtime), photo, readClock(runtime.services.clock), tier);
  commitEdit(runtime, edit, photo.notebookId);
  runtime.services.feedback.playHaptic("fulfill");
}

export function setLocked(runtime: Runtime, notebookId: string, isLocked: boolean): void {
  const { [notebookId]: _previous, ...others } = runtime.store.getState().settings.locked;
  updateSettings(runtime, { locked: isLocked ? { ...others, [notebookId]: true } : others });
}

export function toggleLock(runtime: Runtime, notebookId: string): void {
  setLocked(runtime, notebookId, !selectIsLocked(runtime.store.getState(), notebookId));
  runtime.store.setState({ selectedItemId: null, banner: null });
  runtime.services.feedback.playHaptic("lock");
}
