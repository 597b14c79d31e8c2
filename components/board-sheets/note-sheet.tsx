import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { RouteRecord } from "@/components/navigation/route-record";
import { Button, Sheet, TextField } from "@/components/ui";
import { NOTE_COLORS } from "@/data/decorations";
import { useDraftGuard } from "@/hooks/use-draft-guard";
import { useRecord } from "@/hooks/use-records";
import { useRuntime } from "@/hooks/use-runtime";
import { getDestination } from "@/services/board";
import { createEditContext } from "@/services/edit-context";
import { buildAddNoteEdit, buildUpdateNoteEdit } from "@/utils/edits/items";
import { MAX_TEXT_LENGTH, validateText } from "@/utils/text";

import { NoteColorGrid } from "./note-color-grid";
import { submitBoardEdit } from "./submit-edit";

function NoteForm({ notebookId }: { readonly notebookId: string }): ReactNode {
  const runtime = useRuntime();
  const params = useLocalSearchParams<{ id?: string; colorId?: string }>();
  const item = useRecord("items", params.id);
  const note = item?.kind === "note" ? item : undefined;

  const initialText = note?.text ?? "";
  const initialColor = NOTE_COLORS.find(({ id }) => id === (note?.assetRef ?? params.colorId)) ?? NOTE_COLORS[0];
  const [text, setText] = useState(initialText);
  const [colorId, setColorId] = useState<string>(initialColor.id);
  const markSaved = useDraftGuard(text.trim() !== initialText);

  const handleSave = (): void => {
    const draft = { text, colorId };
    const edit = note
      ? buildUpdateNoteEdit(note, draft)
      : buildAddNoteEdit(createEditContext(runtime), getDestination(runtime, notebookId), draft);
    submitBoardEdit(runtime, notebookId, edit, markSaved);
  };

  return (
    <Sheet
      title="Sticky note"
      footer={<Button label="Save" disabled={validateText(text, MAX_TEXT_LENGTH) !== null} onPress={handleSave} />}
    >
      <TextField
        label="Note"
        placeholder="a garden with one lemon tree"
        value={text}
        onChangeText={setText}
        maxCharacters={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
      <NoteColorGrid selectedId={colorId} onSelect={setColorId} />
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
