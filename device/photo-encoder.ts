import { File, FileMode } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { Size } from "@/utils/board/page";
import { MAX_PHOTO_EDGE_PX, PHOTO_QUALITY } from "@/utils/photo-files";

/** The file signatures of PNG, GIF, WebP and AVIF. */
const ALPHA_FORMAT_PATTERN = /^(.PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi)/s;
const SIGNATURE_LENGTH_BYTES = 12;

export interface DecodedPhoto {
  /** Upright pixels without metadata. The caller releases it. */
  readonly image: ImageRef;
  readonly outputFormat: SaveFormat;
}

/**
 * Android's JPEG encoder turns transparent pixels black, and the manipulator cannot draw a background, so a source
 * that may have an alpha channel stays PNG. The signature decides, because the picker's file extensions are unreliable.
 */
function chooseOutputFormat(uri: string): SaveFormat {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const signature = String.fromCharCode(...handle.readBytes(SIGNATURE_LENGTH_BYTES));
    return ALPHA_FORMAT_PATTERN.test(signature) ? SaveFormat.PNG : SaveFormat.JPEG;
  } finally {
    handle.close();
  }
}

function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Downsamples while decoding, since 48 MP at full size takes 192 MB. Rejects when `uri` is not a decodable image. */
export async function decodePhoto(uri: string): Promise<DecodedPhoto> {
  const outputFormat = chooseOutputFormat(uri);
  const source = await Image.loadAsync(
    { uri },
    { maxWidth: MAX_PHOTO_EDGE_PX.full, maxHeight: MAX_PHOTO_EDGE_PX.full },
  );
  try {
    // On Android the manipulator rejects an animated drawable, but decodes the first frame from the URI.
    const image = await renderAndRelease(ImageManipulator.manipulate(source.isAnimated ? uri : source));
    return { image, outputFormat };
  } finally {
    source.release();
    // `loadAsync` has no cache option, and may write the original, with its GPS data, to the disk cache.
    await Image.clearDiskCache();
  }
}

/** Resolves with a new file in the cache directory. */
export async function encodePhoto({ image, outputFormat }: DecodedPhoto, sizePx: Size): Promise<File> {
  const resized = await renderAndRelease(ImageManipulator.manipulate(image).resize(sizePx));
  try {
    const { uri } = await resized.saveAsync({ format: outputFormat, compress: PHOTO_QUALITY });
    return new File(uri);
  } finally {
    resized.release();
  }
}
