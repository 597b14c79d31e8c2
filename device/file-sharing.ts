import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import type { FileSharing } from "@/services/types";
import { MINUTE_MS } from "@/utils/date";

import { clearCacheDirectories, deleteTemporaryEntry } from "./cache-files";

const TEMPORARY_DIRECTORY_NAME = "file-sharing";
const ANDROID_SHARED_FILE_LIFETIME_MS = 30 * MINUTE_MS;

/** Returns a path in a new directory, so that two transfers with one `fileName` cannot collide. */
function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function deleteTemporaryFile(file: File): void {
  deleteTemporaryEntry(file.parentDirectory);
}

async function shareAndDelete(file: File, mimeType: string): Promise<void> {
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    // iOS resolves when the receiver has finished. Android resolves when the receiver's activity closes, and the
    // receiver may go on reading the file in the background.
    if (Platform.OS === "android") setTimeout(() => deleteTemporaryFile(file), ANDROID_SHARED_FILE_LIFETIME_MS);
    else deleteTemporaryFile(file);
  }
}

async function cachePickedFile(source: File): Promise<File> {
  const file = allocateTemporaryFile("picked");
  try {
    // iOS returns a copy that the app owns. Android returns the original's content URI, which may not be seekable.
    await (Platform.OS === "ios" ? source.move(file) : source.copy(file));
    return file;
  } catch (error) {
    deleteTemporaryFile(file);
    throw error;
  }
}

export function createDeviceFileSharing(): FileSharing {
  clearCacheDirectories([TEMPORARY_DIRECTORY_NAME]);

  return {
    async createFile(fileName, mimeType) {
      const file = allocateTemporaryFile(fileName);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        append: async (chunk) => handle.writeBytes(chunk),
        async share() {
          handle.close();
          await shareAndDelete(file, mimeType);
        },
        async discard() {
          handle.close();
          deleteTemporaryFile(file);
        },
      };
    },
    async pickFile() {
      // Providers disagree on a zip's MIME type, so no type is filtered. The module's own copy blocks Android's UI thread.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (asset === undefined) return null;

      const file = await cachePickedFile(new File(asset.uri));
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        async close() {
          handle.close();
          deleteTemporaryFile(file);
        },
      };
    },
    async shareViewImage(view, sizePx, fileName) {
      // `captureRef` takes points and returns a path on iOS. On Android it takes pixels and returns a URI.
      const isIos = Platform.OS === "ios";
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const size = { width: sizePx.width / pixelsPerUnit, height: sizePx.height / pixelsPerUnit };
      const capture = await captureRef(view, { ...size, format: "png", result: "tmpfile" });
      try {
        const file = allocateTemporaryFile(fileName);
        await new File(isIos ? `file://${capture}` : capture).copy(file);
        await shareAndDelete(file, "image/png");
      } finally {
        releaseCapture(capture);
      }
    },
  };
}
