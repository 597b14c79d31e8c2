import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { PhotoPicker, PickedPhoto } from "@/services/types";

import { deleteTemporaryEntry } from "./cache-files";

/** The module has no error code for a refusal by the system, which it reports in the message. */
const ACCESS_DENIED_PATTERN = /permission|SecurityException/i;

function toPickedPhoto({ uri, fileName, fileSize }: ImagePickerAsset): PickedPhoto {
  return { uri, name: fileName ?? null, sizeBytes: fileSize ?? new File(uri).size };
}

/** The system picker runs in its own process, so the app requests no permission. */
export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: maxCount > 1,
        // A `selectionLimit` of 0 means unlimited.
        selectionLimit: Math.max(1, maxCount),
        orderedSelection: true,
        // With these two values the module copies each file. Any other makes it decode the photo at full size.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return result.canceled ? { status: "cancelled" } : { status: "picked", photos: result.assets.map(toPickedPhoto) };
    } catch (error) {
      return { status: ACCESS_DENIED_PATTERN.test(String(error)) ? "denied" : "failed" };
    }
  },
  async recoverPendingPhotos() {
    try {
      const result = await getPendingResultAsync();
      return result !== null && "assets" in result ? (result.assets ?? []).map(toPickedPhoto) : [];
    } catch (error) {
      console.warn("getPendingResultAsync failed", error);
      return [];
    }
  },
  async releasePhoto({ uri }) {
    // For a file of unknown type, Android returns the content URI of the user's original instead of a copy.
    if (uri.startsWith("file:")) deleteTemporaryEntry(new File(uri));
  },
};
