import { router } from "expo-router";
import type { ReactNode } from "react";

import { pickAndAddPhotos } from "@/components/photos/pick-photos";
import { checkCapacity } from "@/components/premium/limit-guard";
import { BottomBar, BottomBarItem } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import type { ItemKind } from "@/utils/records/schema";

interface BoardToolbarProps {
  readonly notebookId: string;
  readonly isLocked: boolean;
}

export function BoardToolbar({ notebookId, isLocked }: BoardToolbarProps): ReactNode {
  const runtime = useRuntime();
  const isImporting = useAppStore((state) => state.importProgress !== null);

  const openAddSheet = (pathname: "/pictures" | "/decorations" | "/affirmation", kind: ItemKind): void => {
    if (checkCapacity(runtime, { kind, notebookId })) router.navigate({ pathname, params: { notebookId } });
  };

  return (
    <BottomBar role="toolbar">
      <BottomBarItem
        icon="photo"
        caption="Photo"
        aria-label="Add photo"
        isHighlighted
        disabled={isLocked || isImporting}
        onPress={() => void pickAndAddPhotos(runtime, notebookId)}
      />
      <BottomBarItem
        icon="picture"
        caption="Picture"
        aria-label="Add picture"
        disabled={isLocked}
        onPress={() => openAddSheet("/pictures", "picture")}
      />
      <BottomBarItem
        icon="decoration"
        caption="Decoration"
        aria-label="Add decoration"
        disabled={isLocked}
        onPress={() => openAddSheet("/decorations", "sticker")}
      />
      <BottomBarItem
        icon="edit"
        caption="Affirmation"
        aria-label="Add affirmation"
        disabled={isLocked}
        onPress={() => openAddSheet("/affirmation", "card")}
      />
      <BottomBarItem
        icon="grid"
        caption="Background"
        disabled={isLocked}
        onPress={() => router.navigate({ pathname: "/background", params: { notebookId } })}
      />
    </BottomBar>
  );
}
