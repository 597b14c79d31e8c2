import { clamp } from "@/utils/math";
import { createRange } from "@/utils/array";
import { getRandomBetween, type RandomSource } from "@/utils/random";

import { getBoxPoint, getDistance, getOverlapShare } from "../geometry";
import { type Box, PAGE_HEIGHT, PAGE_WIDTH, type Point, type Size } from "../page";
import {
  createCandidateRound,
  findCheapestCandidate,
  getRandomTilt,
  isImage,
  isText,
  type PlacedItem,
} from "./candidates";

const ROUND_COUNT = 5;
const SCALES = [1, 0.85, 0.7];
const MAX_IMAGE_SHARE_COVERED = 0.15;
const DEFAULT_ANCHOR: Point = { x: PAGE_WIDTH / 2, y: PAGE_HEIGHT * 0.35 };

/** The distance from the anchor that costs as much as lying wholly on other items. */
const FULL_COST_DISTANCE = { anchored: PAGE_HEIGHT / 2, free: PAGE_HEIGHT * 5 };

/**
 * Finds the emptiest spot for a card, note or sticker, close to `anchor` when there is one.
 * Returns null when every candidate would hide text or too much of an image, even when shrunk.
 */
export function placeOverlay(
  random: RandomSource,
  size: Size,
  pageItems: readonly PlacedItem[],
  anchor?: Box,
): Box | null {
  const images = pageItems.filter(isImage);
  const texts = pageItems.filter(isText);
  const neighbors = anchor === undefined ? [] : [anchor];
  const fullCostDistance = anchor === undefined ? FULL_COST_DISTANCE.free : FULL_COST_DISTANCE.anchored;
  const getCost = (candidate: Box): number => {
    if (getOverlapShare(candidate, texts) > 0) return Infinity;
    if (images.some((image) => getOverlapShare(image, [candidate]) > MAX_IMAGE_SHARE_COVERED)) return Infinity;
    return getOverlapShare(candidate, pageItems) + getDistance(candidate, anchor ?? DEFAULT_ANCHOR) / fullCostDistance;
  };

  for (const scale of SCALES) {
    const candidates = createRange(ROUND_COUNT).flatMap(() =>
      createCandidateRound(random, { ...size, scale }, neighbors),
    );
    const best = findCheapestCandidate(candidates, getCost);
    if (best !== null) return best;
  }
  return null;
}

/** Lays tape across the top edge of `anchor`, or else of the frontmost image that has none. */
export function placeTape(
  random: RandomSource,
  size: Size,
  pageItems: readonly PlacedItem[],
  anchor?: Box,
): Box | null {
  const obstacles = pageItems.filter((item) => item !== anchor && (item.kind === "tape" || isText(item)));
  const targets = [...(anchor === undefined ? [] : [anchor]), ...pageItems.filter(isImage).reverse()];
  const candidates = targets.map((target): Box => {
    const { x, y } = getBoxPoint(target, getRandomBetween(random, -0.15, 0.15), -1);
    const rotation = target.rotation + getRandomTilt(random);
    return { ...size, x: clamp(x, 0, PAGE_WIDTH), y: clamp(y, 0, PAGE_HEIGHT), rotation, scale: 1 };
  });
  return (
    candidates.find((candidate) => getOverlapShare(candidate, obstacles) === 0) ?? placeOverlay(random, size, pageItems)
  );
}
