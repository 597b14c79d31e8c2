import { clamp } from "@/utils/math";

import { containsPoint, getBoxPoint, getDistance } from "./geometry";
import { type Box, PAGE_HEIGHT, PAGE_WIDTH, type Point } from "./page";

const HANDLE_PAGE_INSET = 28;

export type HitTarget = Box & { readonly id: string; readonly z: number };

/** The handle sits on the bottom right corner, and stays on the page when that corner does not. */
export function getHandlePoint(box: Box): Point {
  "worklet";
  const corner = getBoxPoint(box, 1, 1);
  return {
    x: clamp(corner.x, HANDLE_PAGE_INSET, PAGE_WIDTH - HANDLE_PAGE_INSET),
    y: clamp(corner.y, HANDLE_PAGE_INSET, PAGE_HEIGHT - HANDLE_PAGE_INSET),
  };
}

/** A point nearer to the centre than to the handle misses it, so that a tiny item can still be dragged. */
export function isOnHandle(box: Box, point: Point, touchSize: number): boolean {
  "worklet";
  return getDistance(point, getHandlePoint(box)) < Math.min(touchSize / 2, getDistance(point, box));
}

/** Returns the frontmost target under `point`. Targets smaller than `touchSize` are padded where nothing else is hit. */
export function findTargetAt(targets: readonly HitTarget[], point: Point, touchSize: number): HitTarget | undefined {
  "worklet";
  const frontToBack = targets.slice().sort((a, b) => b.z - a.z);
  return (
    frontToBack.find((target) => containsPoint(target, point, 0)) ??
    frontToBack.find((target) => containsPoint(target, point, touchSize))
  );
}
