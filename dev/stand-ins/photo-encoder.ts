import type { Size } from "@/utils/board/page";
import { getVariantSize, PHOTO_QUALITY, type PhotoVariant } from "@/utils/photo-files";

export interface EncodedPhoto {
  readonly sizePx: Size;
  readonly blobs: Record<PhotoVariant, Blob>;
}

/** Draws `source` over white, because the JPEG encoder turns transparent pixels black. */
export function drawOpaqueImage(source: CanvasImageSource, { width, height }: Size): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (context === null) throw new Error(`No 2d context for a ${width}x${height} canvas`);
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

function encodeJpeg(canvas: OffscreenCanvas): Promise<Blob> {
  return canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_QUALITY });
}

/** Applies the EXIF orientation. Rejects when `uri` is not a decodable image. */
export async function decodeImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** Encodes `bitmap` into every variant, and closes it. A canvas carries no metadata over. */
export async function encodePhoto(bitmap: ImageBitmap): Promise<EncodedPhoto> {
  const sizePx = getVariantSize(bitmap, "full");
  const fullCanvas = drawOpaqueImage(bitmap, sizePx);
  bitmap.close();
  const thumbnailCanvas = drawOpaqueImage(fullCanvas, getVariantSize(sizePx, "thumbnail"));
  const [full, thumbnail] = await Promise.all([encodeJpeg(fullCanvas), encodeJpeg(thumbnailCanvas)]);
  return { sizePx, blobs: { full, thumbnail } };
}
