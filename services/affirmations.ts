import { getElement } from "@/utils/array";
import { type AffirmationDraft, buildAddAffirmationEdit, buildUpdateAffirmationEdit } from "@/utils/edits/affirmations";
import { buildAddCardEdit } from "@/utils/edits/items";
import { getInsertedRows } from "@/utils/records/diff";
import type { Affirmation } from "@/utils/records/schema";

import { commitBoardEdit, getDestination } from "./board";
import { commitEdit, type CommitResult } from "./commit";
import { createEditContext } from "./edit-context";
import type { Runtime } from "./runtime";

export function createAffirmation(
  runtime: Runtime,
  draft: AffirmationDraft,
): CommitResult & { readonly affirmation: Affirmation } {
  const edit = buildAddAffirmationEdit(createEditContext(runtime), draft);
  return { ...commitEdit(runtime, edit), affirmation: getElement(getInsertedRows(edit.affirmations), 0) };
}

export function updateAffirmation(runtime: Runtime, affirmation: Affirmation, draft: Partial<AffirmationDraft>): void {
  commitEdit(runtime, buildUpdateAffirmationEdit(createEditContext(runtime), affirmation, draft));
}

/** Only the card goes on the undo stack, so undoing it keeps the affirmation. */
export function addCard(runtime: Runtime, notebookId: string, affirmation: Affirmation): CommitResult {
  const edit = buildAddCardEdit(createEditContext(runtime), getDestination(runtime, notebookId), affirmation);
  return commitBoardEdit(runtime, notebookId, edit);
}
