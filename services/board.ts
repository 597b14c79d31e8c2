import { selectIsLocked, selectNonUndoBanner, selectOpenPage, selectTier } from "@/store/selectors";
import type { Pose } from "@/utils/board/page";
import { buildFulfillEdit } from "@/utils/edits/fulfillments";
import { buildDeleteItemEdit, buildTransformItemEdit, type Destination } from "@/utils/edits/items";
import type { Diff } from "@/utils/records/diff";
import { countUsedPages, getNotebookItems } from "@/utils/records/queries";
import type { BoardItem } from "@/utils/records/schema";

import { commitEdit, type CommitResult, undoLastEdit } from "./commit";
import { createEditContext } from "./edit-context";
import { readClock, type Runtime } from "./runtime";
import { updateSettings } from "./settings";

export function selectItem({ store }: Runtime, selectedItemId: string | null): void {
  if (store.getState().selectedItemId !== selectedItemId) store.setState({ selectedItemId });
}

function openPage({ store }: Runtime, notebookId: string, page: number): void {
  const state = store.getState();
  if (selectOpenPage(state, notebookId) === page) return;
  store.setState({
    openPages: new Map(state.openPages).set(notebookId, page),
    selectedItemId: null,
    exitingItem: null,
  });
}

/** An unlocked notebook always offers one blank page after its last used one. */
export function getLastOpenablePage(usedPageCount: number, isLocked: boolean): number {
  return isLocked ? usedPageCount - 1 : usedPageCount;
}

/** `direction` is 1 for the next page and -1 for the previous one. */
export function turnPage(runtime: Runtime, notebookId: string, direction: number): void {
  const state = runtime.store.getState();
  const usedPageCount = countUsedPages(getNotebookItems(state.records.items, notebookId));
  const page = selectOpenPage(state, notebookId) + direction;
  const isPastEnd = direction > 0 && page > getLastOpenablePage(usedPageCount, selectIsLocked(state, notebookId));
  if (page >= 0 && !isPastEnd) openPage(runtime, notebookId, page);
}

/** Turns to the page on which `diff` took effect, so that no edit happens out of sight. */
function revealEdit(runtime: Runtime, diff: Diff): void {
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
  if (result.status === "committed") {
    revealEdit(runtime, diff);
    selectItem(runtime, null);
  }
  return result;
}

export function undoBoardEdit(runtime: Runtime, notebookId: string): void {
  const diff = undoLastEdit(runtime, notebookId);
  if (diff === null) return;
  revealEdit(runtime, diff);
  runtime.store.setState({ exitingItem: null });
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

/** Clears what only makes sense while a board is open and unlocked. */
export function resetBoardSession({ store }: Runtime): void {
  store.setState((state) => ({ selectedItemId: null, exitingItem: null, banner: selectNonUndoBanner(state) }));
}

export function setLocked(runtime: Runtime, notebookId: string, isLocked: boolean): void {
  const { [notebookId]: _previous, ...others } = runtime.store.getState().settings.locked;
  updateSettings(runtime, { locked: isLocked ? { ...others, [notebookId]: true } : others });
}

export function toggleLock(runtime: Runtime, notebookId: string): void {
  setLocked(runtime, notebookId, !selectIsLocked(runtime.store.getState(), notebookId));
  resetBoardSession(runtime);
  runtime.services.feedback.playHaptic("lock");
}
