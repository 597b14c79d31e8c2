import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { goBack } from "@/components/navigation/go-back";
import { checkCommit } from "@/components/premium/limit-guard";
import { describeLimit } from "@/components/premium/limit-messages";
import { Button, Notice, Row, RowGroup, Sheet, TextField } from "@/components/ui";
import { useDraft } from "@/hooks/use-draft";
import { useRecord } from "@/hooks/use-records";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { addCard, createAffirmation, updateAffirmation } from "@/services/affirmations";
import type { Runtime } from "@/services/runtime";
import { selectTier } from "@/store/selectors";
import type { AppState } from "@/store/state";
import type { AffirmationDraft } from "@/utils/edits/affirmations";
import { getCapacity } from "@/utils/plan/limits";
import type { Affirmation } from "@/utils/records/schema";
import { MAX_TEXT_LENGTH, validateText } from "@/utils/text";

import { offerMorningReminder, offerUseToday } from "./affirmation-actions";
import { PhotoLinkPicker } from "./photo-link-picker";

/** A new line starts out linked to the photo that is selected on the board. */
function createDraft({ records, selectedItemId }: AppState, affirmation?: Affirmation): AffirmationDraft {
  if (affirmation)
    return { text: affirmation.text, photoItemId: affirmation.photoItemId, important: affirmation.important };
  const isPhotoSelected = selectedItemId !== null && records.items.get(selectedItemId)?.kind === "photo";
  return { text: "", photoItemId: isPhotoSelected ? selectedItemId : null, important: false };
}

/** Returns the saved affirmation's id, or null when a limit blocked it. */
function saveDraft(
  runtime: Runtime,
  draft: AffirmationDraft,
  existing?: Affirmation,
  notebookId?: string,
): string | null {
  if (existing) {
    updateAffirmation(runtime, existing, draft);
    return existing.id;
  }
  const result = createAffirmation(runtime, draft);
  if (!checkCommit(runtime, result)) return null;
  if (notebookId !== undefined) checkCommit(runtime, addCard(runtime, notebookId, result.affirmation));
  return result.affirmation.id;
}

/** Edits the line that the route names, or writes a new one. With a `notebookId`, a new line also becomes a card. */
export function AffirmationSheet(): ReactNode {
  const runtime = useRuntime();
  const params = useLocalSearchParams<{ id?: string; notebookId?: string; source?: "moon" }>();
  const existing = useRecord("affirmations", params.id);
  const notebookId = useRecord("notebooks", params.notebookId)?.id;
  const tier = useAppStore(selectTier);
  const [initialState] = useState(() => runtime.store.getState());
  const initial = createDraft(initialState, existing);
  const { draft, updateDraft, markSaved } = useDraft(`affirmation/${existing?.id ?? "new"}`, initial);

  const isFull = !existing && getCapacity(initialState.records, tier, { kind: "affirmation" }).remaining <= 0;
  const canPasteExisting = notebookId !== undefined && initialState.records.affirmations.size > 0;

  const handleSave = (): void => {
    const savedId = saveDraft(runtime, draft, existing, notebookId);
    if (savedId === null) return;
    if (params.source === "moon") runtime.services.feedback.showToast("Saved with your affirmations");
    if (initialState.records.affirmations.size === 0) offerMorningReminder(runtime);
    if (draft.important && !initial.important) offerUseToday(runtime, savedId);
    markSaved();
    goBack();
  };

  return (
    <Sheet
      title={existing ? "Edit your line" : "Write a line"}
      footer={
        <Button label="Save" disabled={validateText(draft.text, MAX_TEXT_LENGTH) !== null} onPress={handleSave} />
      }
    >
      {isFull && <Notice message={describeLimit("affirmations", tier)} />}
      <TextField
        label="Affirmation"
        placeholder="Say it as if it were already true."
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        maxCharacters={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
      <PhotoLinkPicker
        photoItemId={draft.photoItemId}
        notebookId={notebookId}
        onChange={(photoItemId) => updateDraft({ photoItemId })}
      />
      <RowGroup footer={draft.important ? "Your mornings will show starred lines only." : undefined}>
        <Row
          icon="star"
          label="Most important"

          isChecked={draft.important}
          onPress={() => updateDraft({ important: !draft.important })}
        />
        {canPasteExisting && (
          <Row
            icon="pages"
            label="Paste an existing line"
            hasChevron
            onPress={() => router.replace({ pathname: "/paste-affirmation", params: { notebookId } })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
