import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { goBack } from "@/components/navigation/go-back";
import { checkCommit } from "@/components/premium/limit-guard";
import { Button, Sheet, TextField } from "@/components/ui";
import { useDraft } from "@/hooks/use-draft";
import { useRecord } from "@/hooks/use-records";
import { useRuntime } from "@/hooks/use-runtime";
import { commitEdit } from "@/services/commit";
import { createNotebook } from "@/services/notebooks";
import { buildRenameNotebookEdit } from "@/utils/edits/notebooks";
import { MAX_TITLE_LENGTH, validateText } from "@/utils/text";

/** Creates a notebook, or renames the one that the route names. */
export function NotebookTitleSheet(): ReactNode {
  const runtime = useRuntime();
  const notebook = useRecord("notebooks", useLocalSearchParams<{ id?: string }>().id);
  const { draft, updateDraft, markSaved } = useDraft(`notebook/${notebook?.id ?? "new"}`, {
    text: notebook?.title ?? "",
  });
  const title = draft.text;
  const isValid = validateText(title, MAX_TITLE_LENGTH) === null;

  const handleSubmit = (): void => {
    if (!isValid) return;
    if (notebook) {
      commitEdit(runtime, buildRenameNotebookEdit(notebook, title));
      markSaved();
      goBack();
      return;
    }
    const result = createNotebook(runtime, title);
    if (!checkCommit(runtime, result)) return;
    markSaved();
    router.replace({ pathname: "/notebook/[id]", params: { id: result.id } });
  };

  return (
    <Sheet
      title={notebook ? "Rename notebook" : "Name your notebook"}
      footer={<Button label={notebook ? "Save" : "Create"} disabled={!isValid} onPress={handleSubmit} />}
    >
      <TextField
        label="Title"
        placeholder="This year"
        value={title}
        onChangeText={(text) => updateDraft({ text })}
        maxCharacters={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
        autoFocus
      />
    </Sheet>
  );
}
