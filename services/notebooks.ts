import { selectTier } from "@/store/selectors";
import { getElement } from "@/utils/array";
import { buildAddNotebookEdit, buildDeleteNotebookEdit } from "@/utils/edits/notebooks";
import { resolveChoice } from "@/utils/plan/catalogs";
import type { Notebook } from "@/utils/records/schema";

import { setLocked } from "./board";
import { commitEdit, type CommitResult } from "./commit";
import { createEditContext } from "./edit-context";
import type { Runtime } from "./runtime";

export function createNotebook(runtime: Runtime, title: string): CommitResult & { readonly id: string } {
  const state = runtime.store.getState();
  const background = resolveChoice("backgrounds", state.settings.defaultBackground, selectTier(state));
  const edit = buildAddNotebookEdit(createEditContext(runtime), title, background.id);
  return { ...commitEdit(runtime, edit), id: getElement(edit.notebooks, 0).id };
}

export function deleteNotebook(runtime: Runtime, notebook: Notebook): void {
  commitEdit(runtime, buildDeleteNotebookEdit(notebook));
  setLocked(runtime, notebook.id, false);
}
