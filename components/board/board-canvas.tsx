import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { PageView } from "@/components/page/page-view";
import { useRuntime } from "@/hooks/use-runtime";
import { selectItem, transformItem, turnPage } from "@/services/board";
import type { Runtime } from "@/services/runtime";
import { updateSettings } from "@/services/settings";
import { getFitScale, PAGE_HEIGHT, PAGE_SIZE, PAGE_WIDTH, type Size } from "@/utils/board/page";
import { sortByCreation } from "@/utils/records/queries";
import type { BoardItem, Notebook } from "@/utils/records/schema";

import { BoardItemView, openItemMenu } from "./board-item";
import { ExitingItem } from "./exiting-item";
import { openItemEditor } from "./item-actions";
import { useLivePage } from "./live-page";
import { PageStatus } from "./page-status";
import { SelectionFrame } from "./selection-frame";
import { type PageGestureHandlers, usePageGesture } from "./use-page-gesture";

const PAGE_GUTTER_PT = 10;

function createGestureHandlers(runtime: Runtime, notebookId: string): PageGestureHandlers {
  return {
    onItemRelease: (itemId, pose, isTap) => {
      const { records, selectedItemId, settings } = runtime.store.getState();
      const item = records.items.get(itemId);
      transformItem(runtime, itemId, pose);
      if (!isTap && !settings.gestureHintSeen) updateSettings(runtime, { gestureHintSeen: true });
      if (isTap && item && selectedItemId === itemId) openItemEditor(item);
    },
    onItemLongPress: (itemId) => {
      runtime.services.feedback.playHaptic("longPress");
      openItemMenu(itemId);
    },
    onPaperTap: () => selectItem(runtime, null),
    onSwipe: (direction) => turnPage(runtime, notebookId, direction),
  };
}

interface BoardCanvasProps {
  readonly notebook: Notebook;
  /** The items of the open page. */
  readonly items: readonly BoardItem[];
  readonly area: Size;
  readonly isLocked: boolean;
}

/** The open page, fitted into `area`. The margin around it takes touches too, so a second finger may land there. */
export function BoardCanvas({ notebook, items, area, isLocked }: BoardCanvasProps): ReactNode {
  const runtime = useRuntime();
  const livePage = useLivePage();
  const pageScale = getFitScale(PAGE_SIZE, { width: area.width - 2 * PAGE_GUTTER_PT, height: area.height });
  const pageOrigin = { x: (area.width - PAGE_WIDTH * pageScale) / 2, y: (area.height - PAGE_HEIGHT * pageScale) / 2 };
  const gesture = usePageGesture({
    livePage,
    isLocked,
    pageScale,
    pageOrigin,
    ...createGestureHandlers(runtime, notebook.id),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <PageView notebook={notebook} pageScale={pageScale}>
          {/* Items stack by zIndex, which the UI thread can change without a render. */}
          <View testID="board-page" collapsable={false} className="absolute inset-0">
            {sortByCreation(items).map((item) => (
              <BoardItemView
                key={item.id}
                item={item}
                liveItems={livePage.items}
                pageScale={pageScale}
                isLocked={isLocked}
              />
            ))}
          </View>
          <SelectionFrame items={items} selection={livePage.selection} pageScale={pageScale} />
          <View pointerEvents="none" className="absolute inset-0">
            <ExitingItem pageScale={pageScale} />
            <PageStatus itemCount={items.length} isLocked={isLocked} />
          </View>
        </PageView>
      </View>
    </GestureDetector>
  );
}
