import type { PhotoPicker } from "@/services/types";

import { openFileDialog } from "./file-dialog";

/** Replaces expo-image-picker, whose web version rejects the whole selection when one file is not an image. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos() {
    const files = await openFileDialog({ accept: "image/*", multiple: true });
    if (files.length === 0) return { status: "cancelled" };
    const photos = files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size }));
    return { status: "picked", photos };
  },
  recoverPendingPhotos: async () => [],
  releasePhoto: async ({ uri }) => URL.revokeObjectURL(uri),
};
