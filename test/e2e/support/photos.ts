import sharp, { type Sharp } from "sharp";

/** The colours of a test image's quadrants: top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = [
  { r: 200, g: 60, b: 60 },
  { r: 60, g: 160, b: 80 },
  { r: 60, g: 90, b: 170 },
  { r: 230, g: 200, b: 70 },
];

/** Returns an image of four flat quadrants, which show any rotation or mirroring. */
export function createQuadrantImage(width: number, height: number): Sharp {
  const pixels = Buffer.from(QUADRANT_COLORS.flatMap(({ r, g, b }) => [r, g, b]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: "fill",
    kernel: "nearest",
  });
}

/** Encodes `image`, which names its output format, as a file for Playwright's file chooser. */
export async function encodePhotoFile(image: Sharp, baseName = "photo") {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { name: `${baseName}.${info.format}`, mimeType: `image/${info.format}`, buffer: data };
}

/** Returns `count` JPEG files, alternately landscape and portrait. */
export function createPhotoFiles(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => {
      const image = index % 2 === 0 ? createQuadrantImage(800, 600) : createQuadrantImage(600, 800);
      return encodePhotoFile(image.jpeg(), `photo-${index + 1}`);
    }),
  );
}
