import { getCardSize } from "@/utils/board/sizes";
import { createDiff, deleteRow, type Diff, insertRow, updateRow } from "@/utils/records/diff";
import type { Affirmation } from "@/utils/records/schema";

import type { EditContext } from "./context";

export type AffirmationDraft = Pick<Affirmation, "text" | "photoItemId" | "important">;

export function buildAddAffirmationEdit({ createId, timestamp }: EditContext, draft: AffirmationDraft): Diff {
  const affirmation: Affirmation = {
    id: createId(),
    ...draft,
    text: draft.text.trim(),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return createDiff({ affirmations: [insertRow(affirmation)] });
}

/** Also resizes the affirmation's cards to its new text. */
export function buildUpdateAffirmationEdit(
  { records, timestamp }: EditContext,
  affirmation: Affirmation,
  draft: Partial<AffirmationDraft>,
): Diff {
  const text = (draft.text ?? affirmation.text).trim();
  const cardSize = getCardSize(text);
  const cards = [...records.items.values()].filter(
    (item) => item.kind === "card" && item.affirmationId === affirmation.id,
  );
  return createDiff({
    affirmations: [updateRow(affirmation, { ...draft, text, updatedAt: timestamp })],
    items: cards.map((card) => updateRow(card, cardSize)),
  });
}

export function buildDeleteAffirmationEdit(affirmation: Affirmation): Diff {
  return createDiff({ affirmations: [deleteRow(affirmation)] });
}
