/** expo-image's loader and expo-image-manipulator on sharp, whose JPEG encoder turns transparency black like Android's. */

import { randomUUID } from "node:crypto";
import sharp from "sharp";

import { File, writeCacheFile } from "./file-system";

/** The native objects that have not been released. */
export const liveObjects = new Set<object>();

function createSharedObject<Fields extends object>(fields: Fields) {
  const sharedObject = { ...fields, release: () => void liveObjects.delete(sharedObject) };
  liveObjects.add(sharedObject);
  return sharedObject;
}

export const Image = {
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const image = sharp(new File(uri).bytesSync()).autoOrient();
    const png = await image.resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true }).png().toBuffer();
    return createSharedObject({ png, isAnimated: false });
  },
  clearDiskCache: async () => true,
};

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

export const ImageManipulator = {
  manipulate({ png }) {
    const pipeline = sharp(png);
    const context = createSharedObject({
      resize({ width, height }) {
        pipeline.resize(width, height, { fit: "fill" });
        return context;
      },
      async renderAsync() {
        const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
        const saveAsync = async ({ format }) => ({
          uri: writeCacheFile(`ImageManipulator/${randomUUID()}`, await sharp(data).toFormat(format).toBuffer()),
        });
        return createSharedObject({ png: data, width: info.width, height: info.height, saveAsync });
      },
    });
    return context;
  },
};
