import type { ImageStyle } from "expo-image";
import type { ReactNode } from "react";

import { ART_CATALOGS } from "@/components/board/item-labels";
import { ART_IMAGES } from "@/components/page/item-content";
import { Choice, ChoiceGrid, LocalImage } from "@/components/ui";
import { PICTURE_ASPECT_RATIO } from "@/data/pictures";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { getDestination } from "@/services/board";
import { createEditContext } from "@/services/edit-context";
import { selectTier } from "@/store/selectors";
import { type ArtKind, buildAddArtEdit } from "@/utils/edits/items";
import { isUnlocked } from "@/utils/plan/catalogs";

import { submitBoardEdit } from "./submit-edit";

const GRID_LAYOUTS: Record<ArtKind, { columnCount: number; imageStyle: ImageStyle }> = {
  picture: { columnCount: 3, imageStyle: { width: "100%", aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: 10 } },
  tape: {
    columnCount: 5,
    imageStyle: { width: 72, height: 52, marginHorizontal: -16, transform: [{ rotate: "-35deg" }] },
  },
  sticker: { columnCount: 4, imageStyle: { width: "100%", height: 60 } },
};

/** One catalogue of built-in art. Pressing a piece pastes it. */
export function ArtGrid({ kind, notebookId }: { readonly kind: ArtKind; readonly notebookId: string }): ReactNode {
  const runtime = useRuntime();
  const tier = useAppStore(selectTier);
  const { columnCount, imageStyle } = GRID_LAYOUTS[kind];
  const addArt = (id: string): void => {
    submitBoardEdit(
      runtime,
      notebookId,
      buildAddArtEdit(createEditContext(runtime), getDestination(runtime, notebookId), kind, id),
    );
  };

  return (
    <ChoiceGrid columnCount={columnCount}>
      {ART_CATALOGS[kind].map(({ id, name }) => (
        <Choice
          key={id}
          label={kind === "picture" ? name : `${name} ${kind}`}
          hasCaption={kind === "picture"}
          isLocked={kind === "picture" && !isUnlocked("pictures", id, tier)}
          onPress={() => addArt(id)}
        >
          <LocalImage source={ART_IMAGES[kind][id]} contentFit="contain" pointerEvents="none" style={imageStyle} />
        </Choice>
      ))}
    </ChoiceGrid>
  );
}
