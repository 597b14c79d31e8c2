import { domToCanvas } from "modern-screenshot";

import type { Size } from "@/utils/board/page";

import { loadInlineFonts } from "../inline-fonts";
import { drawOpaqueImage } from "./photo-encoder";

/** Reads built-in art from the document's image cache, which works offline. False leaves `url` to the library. */
async function inlineImage(url: string): Promise<string | false> {
  if (url.startsWith("blob:")) return false;
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), { width: image.width, height: image.height });
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  return canvas.toDataURL();
}

/** Renders `element` as a PNG of exactly `sizePx`. Like a native snapshot, it ignores the transforms of ancestors. */
export async function captureElement(element: HTMLElement, sizePx: Size): Promise<Blob> {
  const style = getComputedStyle(element);
  const width = Number.parseFloat(style.width);
  const height = Number.parseFloat(style.height);
  const fonts = await loadInlineFonts();
  const cssText = fonts
    .map(({ family, source }) => `@font-face { font-family: "${family}"; src: ${source}; }`)
    .join("\n");
  const canvas = await domToCanvas(element, {
    width,
    height,
    scale: sizePx.width / width,
    font: { cssText },
    fetchFn: inlineImage,
  });
  // The library rounds its canvas size down, which can lose a pixel.
  return drawOpaqueImage(canvas, sizePx).convertToBlob({ type: "image/png" });
}
