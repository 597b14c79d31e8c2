import type { FileSharing } from "@/services/types";

import { openFileDialog } from "./file-dialog";

/** No event reports that a download has opened its object URL. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

/** A download replaces the share sheet, and a file input replaces the document picker. */
export const browserFileSharing: FileSharing = {
  async createFile(fileName, mimeType) {
    // The bytes of a Blob live outside the JavaScript heap, and the browser pages them to disk.
    const parts: Blob[] = [];
    return {
      async append(chunk) {
        parts.push(new Blob([chunk.slice()]));
      },
      async share() {
        downloadBlob(new Blob(parts.splice(0), { type: mimeType }), fileName);
      },
      async discard() {
        parts.length = 0;
      },
    };
  },
  async pickFile() {
    const [file] = await openFileDialog({ accept: ".zip", multiple: false });
    if (file === undefined) return null;
    return {
      sizeBytes: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      // A file input reads the original, so there is no cached copy to delete.
      close: async () => {},
    };
  },
  async shareViewImage(view, sizePx, fileName) {
    const { captureElement } = await import("./capture-element");
    // In react-native-web, the ref of a View is its DOM element.
    downloadBlob(await captureElement(view as unknown as HTMLElement, sizePx), fileName);
  },
};
