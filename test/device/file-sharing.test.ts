import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createDeviceFileSharing } from "@/device/file-sharing";
import { disk, File, listCacheFiles, resetDisk } from "@/test/support/expo-fakes/file-system";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("@/test/support/expo-fakes/file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.useFakeTimers();

const isAndroid = Platform.OS === "android";
const PICKED_URI = isAndroid ? "content://documents/backup" : "file:///tmp/Inbox/backup.zip";
const CAPTURE_RESULT = isAndroid ? "file:///tmp/capture.png" : "/tmp/capture.png";
const SIZE_PX = { width: 1170, height: 2532 };

let sharedFiles;

beforeEach(() => {
  resetDisk();
  jest.clearAllMocks();
  sharedFiles = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, mimeType, bytes: [...file.bytesSync()] });
  });
  disk.files.set(PICKED_URI, Uint8Array.of(1, 2, 3, 4, 5));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
});

async function writeOutputFile() {
  const file = await createDeviceFileSharing().createFile("backup.zip", "application/zip");
  await file.append(Uint8Array.of(1, 2));
  await file.append(Uint8Array.of(3));
  return file;
}

describe("createFile", () => {
  test("shares the appended chunks under the file's name", async () => {
    await (await writeOutputFile()).share();

    expect(sharedFiles).toEqual([{ name: "backup.zip", mimeType: "application/zip", bytes: [1, 2, 3] }]);
  });

  test("keeps a shared file for its receiver on Android only", async () => {
    await (await writeOutputFile()).share();

    expect(listCacheFiles()).toHaveLength(isAndroid ? 1 : 0);
  });

  test("has deleted a shared file once its lifetime ends", async () => {
    await (await writeOutputFile()).share();
    jest.runAllTimers();

    expect(listCacheFiles()).toEqual([]);
  });

  test("deletes a discarded file", async () => {
    await (await writeOutputFile()).discard();

    expect(listCacheFiles()).toEqual([]);
  });

  test("deletes an abandoned file at the next launch", async () => {
    await writeOutputFile();
    createDeviceFileSharing();

    expect(listCacheFiles()).toEqual([]);
  });
});

describe("pickFile", () => {
  test("resolves with null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceFileSharing().pickFile()).toBeNull();
  });

  test("reads ranges in any order", async () => {
    const file = await createDeviceFileSharing().pickFile();

    expect([...(await file.read(file.sizeBytes - 2, 2)), ...(await file.read(0, 1))]).toEqual([4, 5, 1]);
  });

  test("deletes every copy on close, and keeps the user's original", async () => {
    await (await createDeviceFileSharing().pickFile()).close();

    expect([...disk.files.keys()]).toEqual(isAndroid ? [PICKED_URI] : []);
  });
});

describe("shareViewImage", () => {
  beforeEach(() => {
    disk.files.set("file:///tmp/capture.png", Uint8Array.of(7));
    captureRef.mockResolvedValue(CAPTURE_RESULT);
  });

  test("passes the size in pixels on Android and in points on iOS", async () => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(3);

    await createDeviceFileSharing().shareViewImage({}, SIZE_PX, "wallpaper.png");

    const expectedSize = isAndroid ? SIZE_PX : { width: 390, height: 844 };
    expect(captureRef).toHaveBeenCalledWith({}, expect.objectContaining(expectedSize));
  });

  test("shares the capture under the file's name", async () => {
    await createDeviceFileSharing().shareViewImage({}, SIZE_PX, "wallpaper.png");

    expect(sharedFiles).toEqual([{ name: "wallpaper.png", mimeType: "image/png", bytes: [7] }]);
  });

  test("releases the capture when sharing fails", async () => {
    shareAsync.mockRejectedValue(new Error("Failed to share the file"));

    await expect(createDeviceFileSharing().shareViewImage({}, SIZE_PX, "wallpaper.png")).rejects.toThrow("Failed");

    expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_RESULT);
  });
});
