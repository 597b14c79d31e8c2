/** A page is a fixed 3:5 sheet in page units, so a board looks the same on every screen. */
export const PAGE_WIDTH = 600;
export const PAGE_HEIGHT = 1000;

export const MIN_SCALE = 0.3;
export const MAX_SCALE = 4;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** An item's centre, its rotation in radians and its scale. */
export interface Pose extends Point {
  readonly rotation: number;
  readonly scale: number;
}

/** A rotated rectangle. */
export type Box = Pose & Size;

export const PAGE_SIZE: Size = { width: PAGE_WIDTH, height: PAGE_HEIGHT };

/** Returns the largest scale at which all of `content` fits in `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}
