import { goBack } from "@/components/navigation/go-back";
import { checkCommit } from "@/components/premium/limit-guard";
import { commitBoardEdit } from "@/services/board";
import type { Runtime } from "@/services/runtime";
import type { Diff } from "@/utils/records/diff";

/** Commits a sheet's edit and closes the sheet. At a limit the sheet stays open under the Premium sheet. */
export function submitBoardEdit(runtime: Runtime, notebookId: string, edit: Diff, onCommit?: () => void): void {
  if (!checkCommit(runtime, commitBoardEdit(runtime, notebookId, edit))) return;
  onCommit?.();
  goBack();
}
