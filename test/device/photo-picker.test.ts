import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { devicePhotoPicker } from "@/device/photo-picker";
import { disk, listCacheFiles, resetDisk, writeCacheFile } from "@/test/support/expo-fakes/file-system";

jest.mock("expo-file-system", () => require("@/test/support/expo-fakes/file-system"));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///a.heic", fileName: "a.heic", fileSize: 12 }] };
const PHOTO = { uri: "file:///a.heic", name: "a.heic", sizeBytes: 12 };

beforeEach(() => {
  resetDisk();
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

test("returns the picked photos", async () => {
  expect(await devicePhotoPicker.pickPhotos(3)).toEqual({ status: "picked", photos: [PHOTO] });
});

test("requests unmodified files, which the picker does not decode", async () => {
  await devicePhotoPicker.pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: "current" }),
  );
});

test.each([
  [0, 1],
  [1, 1],
  [7, 7],
])("maps maxCount %i to selectionLimit %i", async (maxCount, selectionLimit) => {
  await devicePhotoPicker.pickPhotos(maxCount);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit }));
});

test("reports a dismissed picker as cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhotos(3)).toEqual({ status: "cancelled" });
});

test.each([
  ["java.lang.SecurityException: Permission Denial", "denied"],
  ["Failed to read picked image", "failed"],
])("reports the error %j as %s", async (message, status) => {
  launchImageLibraryAsync.mockRejectedValue(new Error(message));

  expect(await devicePhotoPicker.pickPhotos(3)).toEqual({ status });
});

test.each([
  ["an interrupted pick", PICKER_RESULT, [PHOTO]],
  ["no pending pick", null, []],
  ["a failed pick", { code: "ERR", message: "Failed" }, []],
])("recovers the photos of %s", async (_name, pendingResult, expectedPhotos) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotoPicker.recoverPendingPhotos()).toEqual(expectedPhotos);
});

test("deletes the cached original on release", async () => {
  await devicePhotoPicker.releasePhoto({ ...PHOTO, uri: writeCacheFile("ImagePicker/a.heic", Uint8Array.of(1)) });

  expect(listCacheFiles()).toEqual([]);
});

test("never deletes a content URI", async () => {
  const uri = "content://media/1";
  disk.files.set(uri, Uint8Array.of(1));

  await devicePhotoPicker.releasePhoto({ ...PHOTO, uri });

  expect(disk.files.has(uri)).toBe(true);
});
