import { Directory, File, Paths } from "expo-file-system";

import type { PhotoStore, PhotoWriteResult } from "@/services/types";
import { getPhotoFileName, getVariantSize, PHOTO_VARIANTS } from "@/utils/photo-files";

import { clearCacheDirectories, deleteIfExists, deleteTemporaryEntry } from "./cache-files";
import { type DecodedPhoto, decodePhoto, encodePhoto } from "./photo-encoder";

const STAGING_DIRECTORY_NAME = "photo-staging";

/** Exceeds the largest pair of copies. On a full disk, Android's encoder truncates its output without an error. */
const MIN_FREE_BYTES = 25 * 1000 * 1000;

/** Keeps photos in Documents/photos. Each file is written to the cache and then moved, so none is ever partial. */
export function createDevicePhotoStore(): PhotoStore {
  const directory = new Directory(Paths.document, "photos");
  clearCacheDirectories(["ImagePicker", "ImageManipulator", STAGING_DIRECTORY_NAME]);

  async function moveIntoDirectory(file: File, fileName: string): Promise<void> {
    try {
      directory.create({ idempotent: true });
      await file.move(new File(directory, fileName), { overwrite: true });
    } catch (error) {
      deleteTemporaryEntry(file);
      throw error;
    }
  }

  async function writeVariants(photo: DecodedPhoto, photoId: string): Promise<PhotoWriteResult> {
    try {
      for (const variant of PHOTO_VARIANTS) {
        const file = await encodePhoto(photo, getVariantSize(photo.image, variant));
        await moveIntoDirectory(file, getPhotoFileName(photoId, variant));
      }
      return { status: "stored", sizePx: getVariantSize(photo.image, "full") };
    } catch {
      // The modules have no error code for a full disk, so any failed write counts as one.
      for (const variant of PHOTO_VARIANTS)
        deleteTemporaryEntry(new File(directory, getPhotoFileName(photoId, variant)));
      return { status: "storageFull" };
    }
  }

  return {
    async importPhoto({ uri }, photoId) {
      if (Paths.availableDiskSpace < MIN_FREE_BYTES) return { status: "storageFull" };
      const photo = await decodePhoto(uri).catch(() => null);
      if (photo === null) return { status: "unreadable" };
      return writeVariants(photo, photoId).finally(() => photo.image.release());
    },
    getUri: (fileName) => Paths.join(directory, fileName),
    // A file's URI is constant within a launch.
    subscribe: () => () => {},
    listFiles: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    hasFile: async (fileName) => new File(directory, fileName).exists,
    async readFile(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(fileName, bytes) {
      const file = new File(Paths.cache, STAGING_DIRECTORY_NAME, fileName);
      try {
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
        // Android makes a single `FileChannel.write` call, which a full disk cuts short without an error.
        if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${fileName}`);
      } catch (error) {
        deleteTemporaryEntry(file);
        throw error;
      }
      await moveIntoDirectory(file, fileName);
    },
    deleteFile: async (fileName) => deleteIfExists(new File(directory, fileName)),
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
