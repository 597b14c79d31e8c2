import { createDiff, deleteRow, type Diff, insertRow, updateRow } from "@/utils/records/diff";
import type { BackgroundKind, Notebook } from "@/utils/records/schema";

import type { EditContext } from "./context";

export function buildAddNotebookEdit(context: EditContext, title: string, backgroundKind: BackgroundKind): Diff {
  const sortOrders = [...context.records.notebooks.values()].map((notebook) => notebook.sortOrder);
  const notebook: Notebook = {
    id: context.createId(),
    title: title.trim(),
    backgroundKind,
    createdAt: context.timestamp,
    sortOrder: Math.max(-1, ...sortOrders) + 1,
  };
  return createDiff({ notebooks: [insertRow(notebook)] });
}

export function buildRenameNotebookEdit(notebook: Notebook, title: string): Diff {
  return createDiff({ notebooks: [updateRow(notebook, { title: title.trim() })] });
}

export function buildSetBackgroundEdit(notebook: Notebook, backgroundKind: BackgroundKind): Diff {
  return createDiff({ notebooks: [updateRow(notebook, { backgroundKind })] });
}

export function buildDeleteNotebookEdit(notebook: Notebook): Diff {
  return createDiff({ notebooks: [deleteRow(notebook)] });
}
