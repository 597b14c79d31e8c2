export const PHOTO_VARIANTS = ["full", "thumbnail"] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The longest edge of each stored copy. */
export const MAX_PHOTO_EDGE_PX: Record<PhotoVariant, number> = { full: 2048, thumbnail: 560 };

export const MAX_SOURCE_PHOTO_BYTES = 100 * 1000 * 1000;

/** Records hold photo ids and never paths, because the iOS container path changes with each update. */
export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return variant === "full" ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}
