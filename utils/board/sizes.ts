import { TAPE_ASPECT_RATIO } from "@/data/decorations";

import { PAGE_WIDTH, type Size } from "./page";
import { estimateTextSize } from "./text-layout";

/** The white border of photos and pictures, in page units. An item's size includes it. */
export const FRAME_BORDER = 7;

const SQUARE_IMAGE_EDGE = 0.36 * PAGE_WIDTH - 2 * FRAME_BORDER;
const MAX_IMAGE_EDGE = 0.7 * PAGE_WIDTH;

const SHORT_CARD: Size = { width: 270, height: 170 };
const LONG_CARD: Size = { width: 340, height: 300 };

export const DECORATION_SIZES = {
  tape: { width: 135, height: 135 / TAPE_ASPECT_RATIO },
  sticker: { width: 105, height: 105 },
  note: { width: 175, height: 170 },
} as const satisfies Record<string, Size>;

/** Gives every aspect ratio the same area, so a portrait weighs as much on the page as a landscape. */
export function getFramedSize(aspectRatio: number): Size {
  const width = SQUARE_IMAGE_EDGE * Math.sqrt(aspectRatio);
  const height = width / aspectRatio;
  const fitScale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  const addBorder = (edge: number): number => Math.round(edge * fitScale * 10 + 20 * FRAME_BORDER) / 10;
  return { width: addBorder(width), height: addBorder(height) };
}

export function getCardSize(text: string): Size {
  const shortSize = estimateTextSize(text, SHORT_CARD.width);
  if (shortSize.height <= SHORT_CARD.height) return shortSize;
  const { width, height } = estimateTextSize(text, LONG_CARD.width);
  return height <= LONG_CARD.height ? { width, height } : LONG_CARD;
}
