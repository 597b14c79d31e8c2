import type { RandomSource } from "@/utils/random";
import { getPageItems } from "@/utils/records/queries";
import type { BoardItem, ItemKind } from "@/utils/records/schema";

import type { Box, Size } from "../page";
import { isImage } from "./candidates";
import { placeImage } from "./image";
import { placeOverlay, placeTape } from "./overlay";

export type Placement = Box & { readonly page: number; readonly z: number };

type Shape = Size & { readonly kind: ItemKind };

/** Returns a z above every item of `pageItems`. */
export function getTopZ(pageItems: readonly BoardItem[]): number {
  return Math.max(0, ...pageItems.map((item) => item.z)) + 1;
}

/** Finds a pose among `pageItems` (back to front) without moving any of them, or null when there is no room. */
export function placeOnPage(
  random: RandomSource,
  shape: Shape,
  pageItems: readonly BoardItem[],
  anchorId?: string | null,
): Box | null {
  const size = { width: shape.width, height: shape.height };
  if (isImage(shape)) return placeImage(random, size, pageItems);
  const anchor = pageItems.find((item) => item.id === anchorId);
  return (shape.kind === "tape" ? placeTape : placeOverlay)(random, size, pageItems, anchor);
}

/** Places on the first page from `firstPage` on that has room. An empty page always has. */
export function placeInNotebook(
  random: RandomSource,
  shape: Shape,
  notebookItems: readonly BoardItem[],
  firstPage: number,
  anchorId?: string | null,
): Placement {
  for (let page = firstPage; ; page += 1) {
    const pageItems = getPageItems(notebookItems, page);
    const box = placeOnPage(random, shape, pageItems, anchorId);
    if (box !== null) return { ...box, page, z: getTopZ(pageItems) };
  }
}
