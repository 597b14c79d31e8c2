import { getElement } from "@/utils/array";

import type { Box, Point, Size } from "./page";

export function rotatePoint({ x, y }: Point, angle: number): Point {
  "worklet";
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function subtractPoints(a: Point, b: Point): Point {
  "worklet";
  return { x: a.x - b.x, y: a.y - b.y };
}

export function getDistance(a: Point, b: Point): number {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Maps box coordinates, where (-1, -1) is the top left corner and (1, 1) the bottom right, to the page. */
export function getBoxPoint(box: Box, u: number, v: number): Point {
  "worklet";
  const offset = rotatePoint({ x: (u * box.width * box.scale) / 2, y: (v * box.height * box.scale) / 2 }, box.rotation);
  return { x: box.x + offset.x, y: box.y + offset.y };
}

/** Treats an edge shorter than `minEdge` as that long. */
export function containsPoint(box: Box, point: Point, minEdge: number): boolean {
  "worklet";
  const local = rotatePoint(subtractPoints(point, box), -box.rotation);
  return (
    Math.abs(local.x) <= Math.max(box.width * box.scale, minEdge) / 2 &&
    Math.abs(local.y) <= Math.max(box.height * box.scale, minEdge) / 2
  );
}

export function getArea(box: Box): number {
  return box.width * box.height * box.scale ** 2;
}

/** Returns the size of the axis-aligned bounding box. */
export function getBoundingSize({ width, height, rotation, scale }: Omit<Box, "x" | "y">): Size {
  const cos = Math.abs(Math.cos(rotation));
  const sin = Math.abs(Math.sin(rotation));
  return { width: (width * cos + height * sin) * scale, height: (width * sin + height * cos) * scale };
}

/** Returns the corners clockwise on screen. */
function getCorners(box: Box): Point[] {
  return [getBoxPoint(box, -1, -1), getBoxPoint(box, 1, -1), getBoxPoint(box, 1, 1), getBoxPoint(box, -1, 1)];
}

/** One Sutherland-Hodgman step: keeps the part of `polygon` on the inner side of the edge from `start` to `end`. */
function clipPolygon(polygon: readonly Point[], start: Point, end: Point): Point[] {
  const getSide = ({ x, y }: Point): number => (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  const clipped: Point[] = [];
  polygon.forEach((point, index) => {
    const next = getElement(polygon, (index + 1) % polygon.length);
    const side = getSide(point);
    const nextSide = getSide(next);
    if (side >= 0) clipped.push(point);
    if (side * nextSide < 0) {
      const fraction = side / (side - nextSide);
      clipped.push({ x: point.x + (next.x - point.x) * fraction, y: point.y + (next.y - point.y) * fraction });
    }
  });
  return clipped;
}

function getPolygonArea(polygon: readonly Point[]): number {
  const doubledArea = polygon.reduce((sum, point, index) => {
    const next = getElement(polygon, (index + 1) % polygon.length);
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

export function getIntersectionArea(a: Box, b: Box): number {
  const boundsA = getBoundingSize(a);
  const boundsB = getBoundingSize(b);
  const areBoundsApart =
    Math.abs(a.x - b.x) * 2 >= boundsA.width + boundsB.width ||
    Math.abs(a.y - b.y) * 2 >= boundsA.height + boundsB.height;
  if (areBoundsApart) return 0;

  const clipCorners = getCorners(b);
  let polygon = getCorners(a);
  clipCorners.forEach((corner, index) => {
    polygon = clipPolygon(polygon, corner, getElement(clipCorners, (index + 1) % clipCorners.length));
  });
  return getPolygonArea(polygon);
}

/** Returns an upper bound of the share of `box` that `others` cover: doubly covered parts count twice. */
export function getOverlapShare(box: Box, others: readonly Box[]): number {
  return others.reduce((sum, other) => sum + getIntersectionArea(box, other), 0) / getArea(box);
}
