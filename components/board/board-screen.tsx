import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { NotFoundScreen } from "@/components/navigation/not-found";
import { addPendingPhotos } from "@/components/photos/pick-photos";
import { IconButton, Screen, StackHeader } from "@/components/ui";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useNotebookItems, useRecord } from "@/hooks/use-records";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { resetBoardSession, toggleLock, undoBoardEdit } from "@/services/board";
import { selectIsLocked, selectOpenPage } from "@/store/selectors";
import { countUsedPages, getPageItems } from "@/utils/records/queries";
import type { Notebook } from "@/utils/records/schema";

import { BoardCanvas } from "./board-canvas";
import { BoardToolbar } from "./board-toolbar";
import { PageControls } from "./page-controls";

interface BoardProps {
  readonly notebook: Notebook;
}

function BoardHeader({ notebook: { id, title }, isLocked }: BoardProps & { readonly isLocked: boolean }): ReactNode {
  const runtime = useRuntime();
  const canUndo = useAppStore((state) => (state.undoStacks.get(id)?.length ?? 0) > 0);
  return (
    <StackHeader title={title}>
      <IconButton
        icon="wallpaper"
        label="Save as wallpaper"
        onPress={() => router.navigate({ pathname: "/wallpaper", params: { notebookId: id } })}
      />
      <IconButton
        icon="undo"
        label="Undo"
        isRepeatable
        disabled={isLocked || !canUndo}
        onPress={() => undoBoardEdit(runtime, id)}
      />
      <IconButton
        icon={isLocked ? "lock" : "unlock"}
        label={isLocked ? "Unlock" : "Lock"}
        isRepeatable
        tone={isLocked ? "primary" : "default"}
        className={isLocked ? "bg-card" : undefined}
        onPress={() => toggleLock(runtime, id)}
      />
    </StackHeader>
  );
}

function Board({ notebook }: BoardProps): ReactNode {
  const { id } = notebook;
  const runtime = useRuntime();
  const items = useNotebookItems(id);
  const page = useAppStore((state) => selectOpenPage(state, id));
  const isLocked = useAppStore((state) => selectIsLocked(state, id));
  const [area, layoutProps] = useLayoutSize();

  useEffect(() => {
    void addPendingPhotos(runtime, id);
    return () => resetBoardSession(runtime);
  }, [runtime, id]);

  return (
    <Screen isFullWidth>
      <BoardHeader notebook={notebook} isLocked={isLocked} />
      <View className="flex-1" {...layoutProps}>
        {area && <BoardCanvas notebook={notebook} items={getPageItems(items, page)} area={area} isLocked={isLocked} />}
      </View>
      <PageControls notebookId={id} page={page} usedPageCount={countUsedPages(items)} isLocked={isLocked} />
      <BoardToolbar notebookId={id} isLocked={isLocked} />
    </Screen>
  );
}

export function BoardScreen(): ReactNode {
  const notebook = useRecord("notebooks", useLocalSearchParams<{ id: string }>().id);
  return notebook ? <Board key={notebook.id} notebook={notebook} /> : <NotFoundScreen subject="notebook" />;
}
