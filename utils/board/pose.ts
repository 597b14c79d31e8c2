import { clamp } from "@/utils/math";

import { getDistance, rotatePoint, subtractPoints } from "./geometry";
import { MAX_SCALE, MIN_SCALE, PAGE_HEIGHT, PAGE_WIDTH, type Point, type Pose } from "./page";

/** Below this span, in page units, the angle and ratio between two points are noise. */
const MIN_SPAN = 1;

export type Segment = readonly [Point, Point];

/** Keeps the centre on the page and the scale in range, and drops every field that is not part of a pose. */
export function clampPose({ x, y, rotation, scale }: Pose): Pose {
  "worklet";
  return {
    x: clamp(x, 0, PAGE_WIDTH),
    y: clamp(y, 0, PAGE_HEIGHT),
    rotation,
    scale: clamp(scale, MIN_SCALE, MAX_SCALE),
  };
}

export function translatePose(pose: Pose, from: Point, to: Point): Pose {
  "worklet";
  return clampPose({
    x: pose.x + (to.x - from.x),
    y: pose.y + (to.y - from.y),
    rotation: pose.rotation,
    scale: pose.scale,
  });
}

/** Turns and scales `pose` about its own centre, as the segment `from` turned and stretched into `to`. */
export function rotateAndScalePose(pose: Pose, from: Segment, to: Segment): Pose {
  "worklet";
  const fromSpan = getDistance(from[0], from[1]);
  if (fromSpan < MIN_SPAN) return pose;
  const a = subtractPoints(from[1], from[0]);
  const b = subtractPoints(to[1], to[0]);
  return clampPose({
    x: pose.x,
    y: pose.y,
    rotation: pose.rotation + Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y),
    scale: pose.scale * (getDistance(to[0], to[1]) / fromSpan),
  });
}

function getMidpoint(segment: Segment): Point {
  "worklet";
  return { x: (segment[0].x + segment[1].x) / 2, y: (segment[0].y + segment[1].y) / 2 };
}

/** Moves, turns and scales `pose` at once, so that the points under two fingers stay under them. */
export function pinchPose(pose: Pose, from: Segment, to: Segment): Pose {
  "worklet";
  const { rotation, scale } = rotateAndScalePose(pose, from, to);
  const offset = rotatePoint(subtractPoints(pose, getMidpoint(from)), rotation - pose.rotation);
  const pivot = getMidpoint(to);
  const ratio = scale / pose.scale;
  return clampPose({ x: pivot.x + offset.x * ratio, y: pivot.y + offset.y * ratio, rotation, scale });
}
