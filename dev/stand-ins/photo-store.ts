import { createStore, del, get, getMany, keys, setMany } from "idb-keyval";

import type { PhotoStore } from "@/services/types";
import { getPhotoFileName, PHOTO_VARIANTS } from "@/utils/photo-files";

import { createEmitter } from "./emitter";
import { MISSING_FILE_URI } from "./faults";
import { decodeImage, encodePhoto } from "./photo-encoder";

/** Keeps photo files as blobs in IndexedDB, and serves them through object URLs. */
export function createBrowserPhotoStore(): PhotoStore {
  const store = createStore("moonpress-photos", "files");
  const { subscribe, emit } = createEmitter();
  /** Holds every requested file name. The value is undefined until its first lookup completes. */
  const uris = new Map<string, string | undefined>();
  const queuedFileNames: string[] = [];

  async function flushLookups(): Promise<void> {
    const fileNames = queuedFileNames.splice(0);
    const blobs = await getMany<Blob | undefined>(fileNames, store);
    fileNames.forEach((fileName, index) => {
      const previousUri = uris.get(fileName);
      if (previousUri !== undefined) URL.revokeObjectURL(previousUri);
      const blob = blobs[index];
      uris.set(fileName, blob === undefined ? MISSING_FILE_URI : URL.createObjectURL(blob));
    });
    emit();
  }

  /** The lookups of one render share one transaction and one notification. */
  function queueLookup(fileName: string): void {
    if (queuedFileNames.length === 0) queueMicrotask(() => void flushLookups());
    queuedFileNames.push(fileName);
  }

  function refreshUri(fileName: string): void {
    if (uris.has(fileName)) queueLookup(fileName);
  }

  /** Writes in one transaction, so a failure leaves none of the files. */
  async function writeBlobs(entries: [fileName: string, blob: Blob][]): Promise<void> {
    await setMany(entries, store);
    entries.forEach(([fileName]) => refreshUri(fileName));
  }

  return {
    subscribe,
    async importPhoto(photo, photoId) {
      const encoded = await decodeImage(photo.uri)
        .then(encodePhoto)
        .catch(() => null);
      if (encoded === null) return { status: "unreadable" };
      try {
        await writeBlobs(PHOTO_VARIANTS.map((variant) => [getPhotoFileName(photoId, variant), encoded.blobs[variant]]));
        return { status: "stored", sizePx: encoded.sizePx };
      } catch {
        return { status: "storageFull" };
      }
    },
    getUri(fileName) {
      if (!uris.has(fileName)) {
        uris.set(fileName, undefined);
        queueLookup(fileName);
      }
      return uris.get(fileName);
    },
    listFiles: () => keys<string>(store),
    hasFile: async (fileName) => (await get<Blob>(fileName, store)) !== undefined,
    async readFile(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob === undefined ? null : new Uint8Array(await blob.arrayBuffer());
    },
    writeFile: (fileName, bytes) => writeBlobs([[fileName, new Blob([bytes.slice()], { type: "image/jpeg" })]]),
    async deleteFile(fileName) {
      await del(fileName, store);
      refreshUri(fileName);
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
