import { getRandomBetween, type RandomSource } from "@/utils/random";

import { getArea, getIntersectionArea, getOverlapShare } from "../geometry";
import { type Box, PAGE_HEIGHT, PAGE_WIDTH, type Size } from "../page";
import {
  createCandidate,
  createCandidateRound,
  findCheapestCandidate,
  isImage,
  isText,
  type PlacedItem,
} from "./candidates";

const MIN_OVERLAP = 0.05;
const MAX_OVERLAP = 0.25;
const MAX_COVERED = 0.3;
const ROUNDS_PER_SCALE = 3;

/** Steps of 10%, from 0.36 of the page width down to 0.21. */
const SCALES = [1, 0.9, 0.81, 0.73, 0.66, 0.59];

interface Neighbor {
  readonly box: Box;
  /** The area that may still be covered before the image is MAX_COVERED hidden. */
  readonly coverableArea: number;
}

function getNeighbors(images: readonly Box[]): Neighbor[] {
  return images.map((box, index) => ({
    box,
    coverableArea: Math.max(0, MAX_COVERED - getOverlapShare(box, images.slice(index + 1))) * getArea(box),
  }));
}

/**
 * Returns the share of `candidate` that lies on `neighbors`, or Infinity when it breaks a rule. The true share lies
 * between the largest intersection and the sum of all, so holding both inside the band needs no polygon union.
 */
function getOverlapCost(candidate: Box, neighbors: readonly Neighbor[], texts: readonly Box[]): number {
  const area = getArea(candidate);
  let totalShare = 0;
  let largestShare = 0;
  for (const { box, coverableArea } of neighbors) {
    const intersection = getIntersectionArea(candidate, box);
    totalShare += intersection / area;
    largestShare = Math.max(largestShare, intersection / area);
    if (intersection > coverableArea || totalShare > MAX_OVERLAP) return Infinity;
  }
  if (neighbors.length > 0 && largestShare < MIN_OVERLAP) return Infinity;
  return getOverlapShare(candidate, texts) > 0 ? Infinity : totalShare;
}

/** Finds a pose for a photo or picture among `pageItems` (back to front), or null when the page has no room. */
export function placeImage(random: RandomSource, size: Size, pageItems: readonly PlacedItem[]): Box | null {
  const images = pageItems.filter(isImage);
  const texts = pageItems.filter(isText);
  const neighbors = getNeighbors(images);
  const getCost = (candidate: Box): number => getOverlapCost(candidate, neighbors, texts);

  if (images.length === 0) {
    const upperMiddle = {
      x: PAGE_WIDTH * getRandomBetween(random, 0.42, 0.58),
      y: PAGE_HEIGHT * getRandomBetween(random, 0.2, 0.28),
    };
    const candidate = createCandidate(random, { ...size, scale: 1 }, upperMiddle);
    if (getCost(candidate) === 0) return candidate;
  }

  for (const scale of SCALES) {
    for (let round = 0; round < ROUNDS_PER_SCALE; round += 1) {
      const best = findCheapestCandidate(createCandidateRound(random, { ...size, scale }, images), getCost);
      if (best !== null) return best;
    }
  }
  return null;
}
