import { clamp } from "@/utils/math";
import { createRange } from "@/utils/array";
import { getRandomBetween, getRandomElement, getRandomSign, type RandomSource } from "@/utils/random";
import type { ItemKind } from "@/utils/records/schema";

import { getBoundingSize } from "../geometry";
import { type Box, PAGE_HEIGHT, PAGE_WIDTH, type Point, type Size } from "../page";

const CANDIDATES_PER_ROUND = 20;
const EDGE_CANDIDATES_PER_ROUND = 16;
const PAGE_MARGIN = 14;
const MIN_TILT_RAD = (2 * Math.PI) / 180;
const MAX_TILT_RAD = (6 * Math.PI) / 180;

export type PlacedItem = Box & { readonly kind: ItemKind };
type ScaledSize = Size & { readonly scale: number };

export function isImage({ kind }: { readonly kind: ItemKind }): boolean {
  return kind === "photo" || kind === "picture";
}

export function isText({ kind }: { readonly kind: ItemKind }): boolean {
  return kind === "card" || kind === "note";
}

/** The tilt is never near zero, so that it always shows. */
export function getRandomTilt(random: RandomSource): number {
  return getRandomSign(random) * getRandomBetween(random, MIN_TILT_RAD, MAX_TILT_RAD);
}

function clampCenter(center: number, extent: number, pageExtent: number): number {
  const inset = Math.min(extent / 2 + PAGE_MARGIN, pageExtent / 2);
  return clamp(center, inset, pageExtent - inset);
}

/** Returns a tilted box as near to `center` as the page's margins allow. */
export function createCandidate(random: RandomSource, { width, height, scale }: ScaledSize, center: Point): Box {
  const rotation = getRandomTilt(random);
  const bounds = getBoundingSize({ width, height, scale, rotation });
  const x = clampCenter(center.x, bounds.width, PAGE_WIDTH);
  const y = clampCenter(center.y, bounds.height, PAGE_HEIGHT);
  return { x, y, width, height, scale, rotation };
}

/** Returns a centre at which `size` reaches slightly over a random edge of `neighbor`. */
function getEdgeCenter(random: RandomSource, size: ScaledSize, neighbor: Box): Point {
  const bounds = getBoundingSize(neighbor);
  const getOffsetAcross = (extent: number, neighborExtent: number): number =>
    getRandomSign(random) * (neighborExtent / 2 + extent * size.scale * getRandomBetween(random, 0.22, 0.44));
  const getOffsetAlong = (neighborExtent: number): number => neighborExtent * getRandomBetween(random, -0.6, 0.6);

  return random() < 0.5
    ? { x: neighbor.x + getOffsetAcross(size.width, bounds.width), y: neighbor.y + getOffsetAlong(bounds.height) }
    : { x: neighbor.x + getOffsetAlong(bounds.width), y: neighbor.y + getOffsetAcross(size.height, bounds.height) };
}

function createEdgeCandidates(random: RandomSource, size: ScaledSize, neighbors: readonly Box[]): Box[] {
  return createRange(neighbors.length === 0 ? 0 : EDGE_CANDIDATES_PER_ROUND).map(() =>
    createCandidate(random, size, getEdgeCenter(random, size, getRandomElement(random, neighbors))),
  );
}

/** Returns one round of 20 candidates: most along an edge of one of `neighbors`, the rest anywhere. */
export function createCandidateRound(random: RandomSource, size: ScaledSize, neighbors: readonly Box[]): Box[] {
  const edgeCandidates = createEdgeCandidates(random, size, neighbors);
  const freeCandidates = createRange(CANDIDATES_PER_ROUND - edgeCandidates.length).map(() =>
    createCandidate(random, size, { x: random() * PAGE_WIDTH, y: random() * PAGE_HEIGHT }),
  );
  return [...edgeCandidates, ...freeCandidates];
}

/** Returns the candidate of least cost, or null when every cost is Infinity. */
export function findCheapestCandidate(candidates: readonly Box[], getCost: (candidate: Box) => number): Box | null {
  const costs = candidates.map(getCost);
  const minCost = Math.min(...costs);
  return minCost === Infinity ? null : (candidates[costs.indexOf(minCost)] ?? null);
}
