import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RouteRecord } from "@/components/navigation/route-record";
import { Button, Sheet, TextField } from "@/components/ui";
import { NOTE_COLORS } from "@/data/decorations";
import { useDraft } from "@/hooks/use-draft";
import { useRecord } from "@/hooks/use-records";
import { useRuntime } from "@/hooks/use-runtime";
import { getDestination } from "@/services/board";
import { createEditContext } from "@/services/edit-context";
import { buildAddNoteEdit, buildUpdateNoteEdit, type NoteDraft } from "@/utils/edits/items";
import { MAX_TEXT_LENGTH, validateText } from "@/utils/text";

import { NoteColorGrid } from "./note-color-grid";
import { submitBoardEdit } from "./submit-edit";

function NoteForm({ notebookId }: { readonly notebookId: string }): ReactNode {
  const runtime = useRuntime();
  const params = useLocalSearchParams<{ id?: string; colorId?: string }>();
  const item = useRecord("items", params.id);
  const note = item?.kind === "note" ? item : undefined;

  const initialColor = NOTE_COLORS.find(({ id }) => id === (note?.assetRef ?? params.colorId)) ?? NOTE_COLORS[0];
  const initial: NoteDraft = { text: note?.text ?? "", colorId: initialColor.id };
  const { draft, updateDraft, markSaved } = useDraft(`note/${note?.id ?? "new"}`, initial);

  const handleSave = (): void => {
    const edit = note
      ? buildUpdateNoteEdit(note, draft)
      : buildAddNoteEdit(createEditContext(runtime), getDestination(runtime, notebookId), draft);
    submitBoardEdit(runtime, notebookId, edit, markSaved);
  };

  return (
    <Sheet
      title="Sticky note"
      footer={
        <Button label="Save" disabled={validateText(draft.text, MAX_TEXT_LENGTH) !== null} onPress={handleSave} />
      }
    >
      <TextField
        label="Note"
        placeholder="a garden with one lemon tree"
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        maxCharacters={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
      <NoteColorGrid selectedId={draft.colorId} onSelect={(colorId) => updateDraft({ colorId })} />
    </Sheet>
  );
}

export function NoteSheet(): ReactNode {
  return (
    <RouteRecord table="notebooks" param="notebookId">
      {({ id }) => <NoteForm notebookId={id} />}
    </RouteRecord>
  );
}
