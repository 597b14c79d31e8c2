import { createEmitter } from "@/dev/stand-ins/emitter";
import type { PickedPhoto } from "@/services/types";
import type { Size } from "@/utils/board/page";
import { getPhotoFileName, getVariantSize, PHOTO_VARIANTS } from "@/utils/photo-files";

/** `values` exposes the stored strings. */
export function createMemoryStorage(entries: Record<string, string> = {}) {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** A clock that moves only through `setTime` and `setTimeZone`. A time is epoch ms or an ISO string with an offset. */
export function createManualClock(initialTime: string | number, initialTimeZone: string) {
  const { subscribe, emit } = createEmitter();
  let epochMs = new Date(initialTime).getTime();
  let timeZone = initialTimeZone;
  return {
    subscribe,
    getEpochMs: () => epochMs,
    getTimeZone: () => timeZone,
    setTime(time: string | number) {
      epochMs = new Date(time).getTime();
      emit();
    },
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone;
      emit();
    },
  };
}

/** Returns a photo that the memory photo store can import. It reports any other URI as unreadable. */
export function createPickedPhoto({ width = 1600, height = 1200, name = "photo.jpg", sizeBytes = 500_000 } = {}) {
  return { uri: `memory://picked/${width}x${height}/${name}`, name, sizeBytes };
}

/** `files` exposes the stored bytes by file name. */
export function createMemoryPhotoStore() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    async importPhoto({ uri }: PickedPhoto, photoId: string) {
      const match = /^memory:\/\/picked\/(\d+)x(\d+)\//.exec(uri);
      if (match === null) return { status: "unreadable" } as const;
      for (const variant of PHOTO_VARIANTS) {
        const fileName = getPhotoFileName(photoId, variant);
        // The JPEG start and end markers around bytes that differ for each file.
        files.set(fileName, Uint8Array.of(0xff, 0xd8, 0xff, ...Buffer.from(fileName), 0xff, 0xd9));
      }
      const sizePx = getVariantSize({ width: Number(match[1]), height: Number(match[2]) }, "full");
      return { status: "stored", sizePx } as const;
    },
    getUri: (fileName: string) => `memory://photos/${fileName}`,
    subscribe: () => () => {},
    listFiles: async () => [...files.keys()],
    hasFile: async (fileName: string) => files.has(fileName),
    readFile: async (fileName: string) => files.get(fileName) ?? null,
    writeFile: async (fileName: string, bytes: Uint8Array) => void files.set(fileName, Uint8Array.from(bytes)),
    deleteFile: async (fileName: string) => void files.delete(fileName),
    getFreeBytes: async () => 64e9,
  };
}

/** The next pick returns the photos pushed to `selection`, and is cancelled when there are none. */
export function createMemoryPhotoPicker() {
  const selection: PickedPhoto[] = [];
  const pendingPhotos: PickedPhoto[] = [];
  const releasedPhotos: PickedPhoto[] = [];
  return {
    selection,
    pendingPhotos,
    releasedPhotos,
    async pickPhotos() {
      if (selection.length === 0) return { status: "cancelled" } as const;
      return { status: "picked", photos: selection.splice(0) } as const;
    },
    recoverPendingPhotos: async () => pendingPhotos.splice(0),
    releasePhoto: async (photo: PickedPhoto) => void releasedPhotos.push(photo),
  };
}

/** Records what is shared. Each `pickFile` takes the first bytes pushed to `selection`, or is cancelled. */
export function createMemoryFileSharing() {
  const sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  const sharedImages: { fileName: string; sizePx: Size }[] = [];
  const selection: Uint8Array[] = [];
  return {
    sharedFiles,
    sharedImages,
    selection,
    async createFile(fileName: string, mimeType: string) {
      const chunks: Buffer[] = [];
      return {
        append: async (chunk: Uint8Array) => void chunks.push(Buffer.from(chunk)),
        share: async () => void sharedFiles.push({ fileName, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) }),
        discard: async () => void chunks.splice(0),
      };
    },
    async pickFile() {
      const bytes = selection.shift();
      if (bytes === undefined) return null;
      return {
        sizeBytes: bytes.length,
        read: async (offset: number, length: number) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    shareViewImage: async (_view: unknown, sizePx: Size, fileName: string) =>
      void sharedImages.push({ fileName, sizePx }),
  };
}

export function createRecordingFeedback() {
  const haptics: string[] = [];
  const toasts: string[] = [];
  return {
    haptics,
    toasts,
    playHaptic: (event: string) => void haptics.push(event),
    showToast: (message: string) => void toasts.push(message),
  };
}
