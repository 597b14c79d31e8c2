import type { PhotoPicker, PhotoStore } from "@/services/types";
import type { KeyValueStorage } from "@/store/key-value-storage";

import type { SwitchStore } from "../switches";

/** An empty image, which fails to load without a network request. */
export const MISSING_FILE_URI = "data:image/jpeg;base64,";

function assertDiskSpace(switches: SwitchStore, name: string): void {
  if (switches.getState().isDiskFull) throw new Error(`No space left on device to write "${name}"`);
}

export function addStorageFaults(storage: KeyValueStorage, switches: SwitchStore): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    removeItem: (key) => storage.removeItem(key),
    async getItem(key) {
      const value = await storage.getItem(key);
      return value !== null && switches.getState().isStorageDamaged ? value.slice(0, value.length / 2) : value;
    },
    async setItem(key, value) {
      assertDiskSpace(switches, key);
      await storage.setItem(key, value);
    },
  };
}

export function addPhotoStoreFaults(photoStore: PhotoStore, switches: SwitchStore): PhotoStore {
  const isDiskFull = (): boolean => switches.getState().isDiskFull;
  const areFilesMissing = (): boolean => switches.getState().arePhotoFilesMissing;
  return {
    importPhoto: async (photo, photoId) =>
      isDiskFull() ? { status: "storageFull" } : photoStore.importPhoto(photo, photoId),
    getUri: (fileName) => (areFilesMissing() ? MISSING_FILE_URI : photoStore.getUri(fileName)),
    listFiles: async () => (areFilesMissing() ? [] : photoStore.listFiles()),
    hasFile: async (fileName) => !areFilesMissing() && photoStore.hasFile(fileName),
    readFile: async (fileName) => (areFilesMissing() ? null : photoStore.readFile(fileName)),
    deleteFile: (fileName) => photoStore.deleteFile(fileName),
    getFreeBytes: async () => (isDiskFull() ? 0 : photoStore.getFreeBytes()),
    async writeFile(fileName, bytes) {
      assertDiskSpace(switches, fileName);
      await photoStore.writeFile(fileName, bytes);
    },
    subscribe(listener) {
      const subscriptions = [photoStore.subscribe(listener), switches.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function addPhotoPickerFaults<Picker extends PhotoPicker>(picker: Picker, switches: SwitchStore): Picker {
  const pickPhotos: PhotoPicker["pickPhotos"] = async (maxCount) =>
    switches.getState().isPhotoAccessDenied ? { status: "denied" } : picker.pickPhotos(maxCount);
  return { ...picker, pickPhotos };
}
