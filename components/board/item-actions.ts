import { router } from "expo-router";

import type { IconName } from "@/components/ui";
import { deleteItem, fulfillPhoto, transformItem, undoBoardEdit } from "@/services/board";
import type { Runtime } from "@/services/runtime";
import { selectGuide } from "@/store/selectors";
import type { Banner } from "@/store/state";
import { POSE_STEPS, type PoseStep } from "@/utils/board/pose-steps";
import type { BoardItem, ItemKind } from "@/utils/records/schema";

export const ITEM_KIND_NAMES: Record<ItemKind, string> = {
  photo: "Photo",
  picture: "Picture",
  tape: "Tape",
  sticker: "Sticker",
  note: "Sticky note",
  card: "Card",
};

/** Something to do with an item. The long-press menu and screen readers offer the same ones. */
export interface ItemAction {
  readonly label: string;
  readonly icon: IconName;
  readonly isDestructive?: boolean;
  readonly perform: (runtime: Runtime, item: BoardItem) => void;
}

/** Plays the item's exit animation and offers the way back. */
function startExitAnimation(runtime: Runtime, item: BoardItem, banner: Banner): void {
  const action = { label: "Put back", onPress: () => undoBoardEdit(runtime, item.notebookId) };
  runtime.store.setState({ exitingItem: item, banner: { ...banner, action, isUndoOffer: true } });
}

export function openItemEditor(item: BoardItem): void {
  if (item.kind === "card") router.navigate({ pathname: "/affirmation", params: { id: item.affirmationId } });
  if (item.kind === "note")
    router.navigate({ pathname: "/note", params: { id: item.id, notebookId: item.notebookId } });
}

const ENLARGE: ItemAction = {
  label: "Enlarge",
  icon: "expand",
  perform: (_runtime, { id }) => router.navigate({ pathname: "/viewer", params: { id } }),
};

const FULFILL: ItemAction = {
  label: "Mark fulfilled",
  icon: "flower",
  perform: (runtime, item) => {
    fulfillPhoto(runtime, item);
    startExitAnimation(runtime, item, {
      tone: "guide",
      message: selectGuide(runtime.store.getState()).messages.fulfilled,
    });
  },
};

const EDIT: ItemAction = { label: "Edit words", icon: "edit", perform: (_runtime, item) => openItemEditor(item) };

const ARRANGE: ItemAction = {
  label: "Nudge, turn or resize",
  icon: "move",
  perform: (_runtime, { id }) => router.navigate({ pathname: "/arrange-item", params: { id } }),
};

const MOVE_TO_PAGE: ItemAction = {
  label: "Move to another page",
  icon: "pages",
  perform: (_runtime, { id }) => router.navigate({ pathname: "/move-item", params: { id } }),
};

const DELETE: ItemAction = {
  label: "Peel off",
  icon: "trash",
  isDestructive: true,
  perform: (runtime, item) => {
    deleteItem(runtime, item);
    startExitAnimation(runtime, item, { tone: "info", message: `${ITEM_KIND_NAMES[item.kind]} peeled off.` });
  },
};

const ACTIONS_BY_KIND: Partial<Record<ItemKind, readonly ItemAction[]>> = {
  photo: [FULFILL],
  note: [EDIT],
  card: [EDIT],
};

export function getMenuActions(kind: ItemKind, isLocked: boolean): ItemAction[] {
  return isLocked ? [ENLARGE] : [ENLARGE, ...(ACTIONS_BY_KIND[kind] ?? []), ARRANGE, MOVE_TO_PAGE, DELETE];
}

function createPoseAction(step: PoseStep, label: string, icon: IconName): ItemAction {
  return { label, icon, perform: (runtime, item) => transformItem(runtime, item.id, POSE_STEPS[step](item)) };
}

export const POSE_ACTIONS: readonly ItemAction[] = [
  createPoseAction("moveLeft", "Move left", "arrowLeft"),
  createPoseAction("moveUp", "Move up", "arrowUp"),
  createPoseAction("moveDown", "Move down", "arrowDown"),
  createPoseAction("moveRight", "Move right", "arrowRight"),
  createPoseAction("rotateLeft", "Turn left", "rotateLeft"),
  createPoseAction("rotateRight", "Turn right", "rotateRight"),
  createPoseAction("scaleDown", "Smaller", "contract"),
  createPoseAction("scaleUp", "Larger", "expand"),
];
