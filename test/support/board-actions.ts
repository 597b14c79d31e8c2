import { createAffirmation } from "@/services/affirmations";
import { commitBoardEdit, getDestination } from "@/services/board";
import { commitEdit } from "@/services/commit";
import { createEditContext } from "@/services/edit-context";
import { buildDeleteAffirmationEdit } from "@/utils/edits/affirmations";
import { buildUnfulfillEdit } from "@/utils/edits/fulfillments";
import { buildAddArtEdit, buildAddNoteEdit, buildAddPhotoEdit } from "@/utils/edits/items";

export function getRecords(runtime) {
  return runtime.store.getState().records;
}

export function getUndoStack(runtime, notebookId) {
  return runtime.store.getState().undoStacks.get(notebookId) ?? [];
}

/** Returns the commit result together with the item that the edit inserts. */
function addItem(runtime, notebookId, buildEdit, ...args) {
  const edit = buildEdit(createEditContext(runtime), getDestination(runtime, notebookId), ...args);
  return { ...commitBoardEdit(runtime, notebookId, edit), item: edit.items[0].after };
}

/** Adds the record alone, with no file. */
export function addPhoto(runtime, notebookId, sizePx = { width: 1600, height: 1200 }) {
  return addItem(runtime, notebookId, buildAddPhotoEdit, runtime.services.createId(), sizePx);
}

export function addArt(runtime, notebookId, kind, assetRef) {
  return addItem(runtime, notebookId, buildAddArtEdit, kind, assetRef);
}

export function addNote(runtime, notebookId, text = "a lemon tree") {
  return addItem(runtime, notebookId, buildAddNoteEdit, { text, colorId: "yellow" });
}

export function addAffirmation(runtime, fields = {}) {
  return createAffirmation(runtime, { text: "I live by the sea.", photoItemId: null, important: false, ...fields });
}

export function deleteAffirmation(runtime, id) {
  return commitEdit(runtime, buildDeleteAffirmationEdit(getRecords(runtime).affirmations.get(id)));
}

export function unfulfillPhoto(runtime, id, notebookId) {
  return commitEdit(
    runtime,
    buildUnfulfillEdit(createEditContext(runtime), getRecords(runtime).fulfillments.get(id), notebookId),
  );
}
