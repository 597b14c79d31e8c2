import { Platform } from "react-native";
import { Gesture, type GestureTouchEvent, type ManualGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { findTargetAt, type HitTarget, isOnHandle } from "@/utils/board/hit-test";
import type { Point, Pose } from "@/utils/board/page";
import { clampPose } from "@/utils/board/pose";
import {
  addTouches,
  type DragMode,
  getSwipeDirection,
  moveTouches,
  removeTouches,
  startSession,
  type Touch,
  type TouchSession,
} from "@/utils/board/touch-session";

import { type LivePage, readLiveItems } from "./live-page";

const LONG_PRESS_MS = 450;
const TOUCH_SIZE_PT = 44;
/** The iOS recognizer stays active after the system cancels its touches. */
const MUST_END_AFTER_CANCEL = Platform.OS === "ios";
const NO_POSE: Pose = { x: 0, y: 0, rotation: 0, scale: 1 };

interface ActiveGesture {
  readonly session: TouchSession;
  /** The touched item as it was picked up, with its raised z. Null on bare paper. */
  readonly target: HitTarget | null;
  readonly longPressTimeout: ReturnType<typeof setTimeout>;
}

export interface PageGestureHandlers {
  readonly onItemRelease: (itemId: string, pose: Pose, isTap: boolean) => void;
  readonly onItemLongPress: (itemId: string) => void;
  readonly onPaperTap: () => void;
  readonly onSwipe: (direction: number) => void;
}

interface PageGestureOptions extends PageGestureHandlers {
  readonly livePage: LivePage;
  readonly isLocked: boolean;
  readonly pageScale: number;
  /** The page's top left corner within the gesture's view, in points. */
  readonly pageOrigin: Point;
}

/**
 * One gesture for the whole page, working from raw touches on the UI thread. With a detector per item, a second finger
 * outside the item would drag another one. React state and storage are not updated until the last finger lifts.
 */
export function usePageGesture(options: PageGestureOptions): ManualGesture {
  const { livePage, isLocked, pageScale, pageOrigin, onItemRelease, onItemLongPress, onPaperTap, onSwipe } = options;
  const { items, selection } = livePage;
  const activeGesture = useSharedValue<ActiveGesture | null>(null);

  const getChangedTouches = ({ changedTouches }: GestureTouchEvent): Touch[] => {
    "worklet";
    return changedTouches.map(({ id, x, y }) => ({
      id,
      x: (x - pageOrigin.x) / pageScale,
      y: (y - pageOrigin.y) / pageScale,
    }));
  };

  const drawTarget = ({ target, session }: ActiveGesture, pose: Pose, isHeld: boolean): void => {
    "worklet";
    if (target === null || session.mode === "fixed") return;
    // An import can turn the page while the item is held.
    const sharedItem = items.get()[target.id];
    if (sharedItem === undefined) return;
    const liveItem = { ...target, ...pose, isHeld };
    sharedItem.set(liveItem);
    selection.set(isHeld && session.mode === "body" ? null : liveItem);
  };

  const finishGesture = (gesture: ActiveGesture, cause: "release" | "cancel" | "longPress"): void => {
    "worklet";
    const { session, target } = gesture;
    clearTimeout(gesture.longPressTimeout);
    activeGesture.set(null);

    if (target !== null && session.mode !== "fixed") {
      const pose = session.isTap ? clampPose(target) : session.pose;
      drawTarget(gesture, pose, false);
      scheduleOnRN(onItemRelease, target.id, pose, session.isTap && session.mode === "body" && cause === "release");
    } else if (cause === "release" && session.isTap) {
      scheduleOnRN(onPaperTap);
    } else if (cause === "release") {
      scheduleOnRN(onSwipe, getSwipeDirection(session));
    }
  };

  const handleLongPressTimeout = (): void => {
    "worklet";
    const gesture = activeGesture.get();
    if (!gesture?.target || !gesture.session.isTap || gesture.session.mode === "handle") return;
    finishGesture(gesture, "longPress");
    scheduleOnRN(onItemLongPress, gesture.target.id);
  };

  const startGesture = (touch: Touch): ActiveGesture => {
    "worklet";
    const touchSize = TOUCH_SIZE_PT / pageScale;
    const targets = readLiveItems(items);
    const selected = selection.get();
    const isHandle = selected !== null && isOnHandle(selected, touch, touchSize);
    const hit = isHandle ? selected : findTargetAt(targets, touch, touchSize);
    const movingMode: DragMode = isHandle ? "handle" : "body";
    return {
      session: startSession(hit && !isLocked ? movingMode : "fixed", clampPose(hit ?? NO_POSE), touch),
      target: hit ? { ...hit, z: Math.max(...targets.map(({ id, z }) => (id === hit.id ? z : z + 1))) } : null,
      longPressTimeout: setTimeout(handleLongPressTimeout, LONG_PRESS_MS),
    };
  };

  const updateGesture = (gesture: ActiveGesture, session: TouchSession): void => {
    "worklet";
    activeGesture.set({ ...gesture, session });
    drawTarget(gesture, session.pose, true);
  };

  return Gesture.Manual()
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event, manager) => {
      "worklet";
      const touches = getChangedTouches(event);
      if (touches[0] === undefined) return;
      const previous = activeGesture.get();
      const gesture = previous ?? startGesture(touches[0]);
      updateGesture(gesture, addTouches(gesture.session, touches));
      if (previous === null) manager.activate();
    })
    .onTouchesMove((event) => {
      "worklet";
      const gesture = activeGesture.get();
      if (gesture) updateGesture(gesture, moveTouches(gesture.session, getChangedTouches(event)));
    })
    .onTouchesUp((event, manager) => {
      "worklet";
      const gesture = activeGesture.get();
      if (gesture) {
        const touches = getChangedTouches(event);
        const session = moveTouches(gesture.session, touches);
        const remaining = removeTouches(session, touches);
        if (remaining.touches.length > 0) updateGesture(gesture, remaining);
        else finishGesture({ ...gesture, session }, "release");
      }
      if (event.numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((_event, manager) => {
      "worklet";
      const gesture = activeGesture.get();
      if (gesture === null) return;
      finishGesture(gesture, "cancel");
      if (MUST_END_AFTER_CANCEL) manager.end();
    });
}
