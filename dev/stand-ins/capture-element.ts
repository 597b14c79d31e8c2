import { domToCanvas } from "modern-screenshot";

import type { Size } from "@/utils/board/page";

import { drawOpaqueImage } from "./photo-encoder";

/** Renders `element` as a PNG of exactly `sizePx`. Like a native snapshot, it ignores the transforms of ancestors. */
export async function captureElement(element: HTMLElement, sizePx: Size): Promise<Blob> {
  const style = getComputedStyle(element);
  const width = Number.parseFloat(style.width);
  const height = Number.parseFloat(style.height);
  const canvas = await domToCanvas(element, { width, height, scale: sizePx.width / width });
  // The library rounds its canvas size down, which can lose a pixel.
  return drawOpaqueImage(canvas, sizePx).convertToBlob({ type: "image/png" });
}
