import type { Size } from "./board/page";

export const PHOTO_VARIANTS = ["full", "thumbnail"] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The longest edge of each stored copy. */
export const MAX_PHOTO_EDGE_PX: Record<PhotoVariant, number> = { full: 2048, thumbnail: 560 };

/** The JPEG quality of stored copies, from 0 to 1. */
export const PHOTO_QUALITY = 0.85;

export const MAX_SOURCE_PHOTO_BYTES = 100 * 1000 * 1000;

/**
 * Records hold photo ids and never paths, because the iOS container path changes with each update. The name does not
 * depend on the encoding: phones store a source that may be transparent as PNG, and decoders go by the file's signature.
 */
export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return variant === "full" ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}

/** Fits an upright source within the variant's longest edge. It never upscales, and no edge is under 1 px. */
export function getVariantSize({ width, height }: Size, variant: PhotoVariant): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX[variant] / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function getPhotoFileNames(photoId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => getPhotoFileName(photoId, variant));
}
