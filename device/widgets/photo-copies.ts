import { type Directory, File } from "expo-file-system";

import type { PhotoStore } from "@/services/types";

import { deleteTemporaryEntry } from "../cache-files";
import { decodePhoto, encodePhoto } from "../photo-encoder";

/** A widget extension has about 30 MB, and WidgetKit renders the whole timeline at once. */
const MAX_COPY_EDGE_PX = 320;

async function writeCopy(sourceUri: string, destination: File): Promise<void> {
  const photo = await decodePhoto(sourceUri);
  try {
    const { width, height } = photo.image;
    const scale = Math.min(1, MAX_COPY_EDGE_PX / Math.max(width, height));
    const file = await encodePhoto(photo, { width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
    await file.move(destination);
  } finally {
    photo.image.release();
  }
}

/**
 * Leaves `directory` with a small copy of each of `fileNames` and nothing else. Resolves with the copies' URIs by file
 * name, without those that could not be written.
 */
export async function syncPhotoCopies(
  photoStore: PhotoStore,
  directory: Directory,
  fileNames: ReadonlySet<string>,
): Promise<Map<string, string>> {
  for (const entry of directory.list()) {
    if (!fileNames.has(entry.name)) deleteTemporaryEntry(entry);
  }

  const uris = new Map<string, string>();
  for (const fileName of fileNames) {
    const sourceUri = photoStore.getUri(fileName);
    if (sourceUri === undefined) continue;
    const copy = new File(directory, fileName);
    try {
      if (!copy.exists) await writeCopy(sourceUri, copy);
      uris.set(fileName, copy.uri);
    } catch (error) {
      console.warn(`Copying ${fileName} to the widget directory failed`, error);
    }
  }
  return uris;
}
