import { getDistance } from "./geometry";
import type { Point, Pose } from "./page";
import { pinchPose, rotateAndScalePose, translatePose } from "./pose";

/** Page units that a touch may move and still be a tap or a long press. */
const TAP_TOLERANCE = 11;
const MIN_SWIPE_DISTANCE = 90;

export interface Touch extends Point {
  readonly id: number;
}

/** "body" follows the fingers, "handle" turns and scales about the centre, and "fixed" leaves the pose alone. */
export type DragMode = "body" | "handle" | "fixed";

/** One gesture, from the first finger down to the last finger up. Coordinates are in page units. */
export interface TouchSession {
  readonly mode: DragMode;
  /** The fingers that are down, in the order in which they landed. The first two drive the pose. */
  readonly touches: readonly Touch[];
  readonly pose: Pose;
  /** `touches` and `pose` when a finger last landed or lifted. Measuring from there prevents a jump. */
  readonly baseTouches: readonly Touch[];
  readonly basePose: Pose;
  /** True until a finger travels past the tolerance or a second finger lands. */
  readonly isTap: boolean;
}

export function startSession(mode: DragMode, pose: Pose, touch: Touch): TouchSession {
  "worklet";
  return { mode, touches: [touch], pose, baseTouches: [touch], basePose: pose, isTap: true };
}

function rebaseSession(session: TouchSession, touches: readonly Touch[]): TouchSession {
  "worklet";
  return {
    ...session,
    touches,
    baseTouches: touches,
    basePose: session.pose,
    isTap: session.isTap && touches.length <= 1,
  };
}

function excludeTouches(touches: readonly Touch[], excluded: readonly Touch[]): Touch[] {
  "worklet";
  return touches.filter((touch) => !excluded.some(({ id }) => id === touch.id));
}

export function addTouches(session: TouchSession, added: readonly Touch[]): TouchSession {
  "worklet";
  return rebaseSession(session, session.touches.concat(excludeTouches(added, session.touches)));
}

export function removeTouches(session: TouchSession, removed: readonly Touch[]): TouchSession {
  "worklet";
  return rebaseSession(session, excludeTouches(session.touches, removed));
}

function computePose({ mode, basePose, baseTouches }: TouchSession, touches: readonly Touch[]): Pose {
  "worklet";
  const [fromFirst, fromSecond] = baseTouches;
  const [toFirst, toSecond] = touches;
  if (mode === "fixed" || !fromFirst || !toFirst) return basePose;
  if (fromSecond && toSecond) return pinchPose(basePose, [fromFirst, fromSecond], [toFirst, toSecond]);
  if (mode === "handle") return rotateAndScalePose(basePose, [basePose, fromFirst], [basePose, toFirst]);
  return translatePose(basePose, fromFirst, toFirst);
}

export function moveTouches(session: TouchSession, moved: readonly Touch[]): TouchSession {
  "worklet";
  const touches = session.touches.map((touch) => moved.find(({ id }) => id === touch.id) ?? touch);
  const isTap =
    session.isTap &&
    touches.every((touch, index) => getDistance(touch, session.baseTouches[index] ?? touch) <= TAP_TOLERANCE);
  return { ...session, touches, pose: computePose(session, touches), isTap };
}

/** Returns 1 for a swipe to the next page, -1 for one to the previous page, and 0 for any other movement. */
export function getSwipeDirection({ touches, baseTouches }: TouchSession): number {
  "worklet";
  const from = baseTouches[0];
  const to = touches[0];
  if (!from || !to) return 0;
  const distance = Math.abs(to.x - from.x);
  return distance >= MIN_SWIPE_DISTANCE && distance > 2 * Math.abs(to.y - from.y) ? Math.sign(from.x - to.x) : 0;
}
