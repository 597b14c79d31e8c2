import "fake-indexeddb/auto";

import { IDBFactory, IDBObjectStore } from "fake-indexeddb";
import { resolveObjectURL } from "node:buffer";
import sharp from "sharp";

import { createBrowserPhotoStore } from "@/dev/stand-ins/photo-store";
import { createDevicePhotoStore } from "@/device/photo-store";
import { createQuadrantImage } from "@/test/e2e/support/photos";
import { installCanvasFakes } from "@/test/support/canvas-fakes";
import { disk, listCacheFiles, moveContainer, resetDisk, writeCacheFile } from "@/test/support/expo-fakes/file-system";
import { liveObjects } from "@/test/support/expo-fakes/images";

jest.mock("expo-file-system", () => require("@/test/support/expo-fakes/file-system"));
jest.mock("expo-image", () => require("@/test/support/expo-fakes/images"));
jest.mock("expo-image-manipulator", () => require("@/test/support/expo-fakes/images"));

const BYTES = Uint8Array.of(1, 2, 3, 4);

const device = {
  name: "device",
  createStore: createDevicePhotoStore,
  createSourceUri: (bytes) => writeCacheFile("ImagePicker/source.jpeg", bytes),
  readUri: async (uri) => disk.files.get(uri),
  failWrites(pattern) {
    disk.failingUriPattern = pattern;
  },
};

const browser = {
  name: "browser",
  createStore: createBrowserPhotoStore,
  createSourceUri: (bytes) => URL.createObjectURL(new Blob([bytes])),
  async readUri(uri) {
    const blob = resolveObjectURL(uri);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  // An exceeded quota aborts the transaction after `put` has returned.
  failWrites(pattern) {
    const { put } = IDBObjectStore.prototype;
    jest.spyOn(IDBObjectStore.prototype, "put").mockImplementation(function (value, key) {
      if (pattern.test(key)) queueMicrotask(() => this.transaction.abort());
      return put.call(this, value, key);
    });
  },
};

function importBytes(platform, store, bytes) {
  return store.importPhoto({ uri: platform.createSourceUri(bytes), name: null, sizeBytes: bytes.length }, "a");
}

function createJpeg(width, height) {
  return createQuadrantImage(width, height).jpeg().toBuffer();
}

async function waitForUri(store, fileName) {
  if (store.getUri(fileName) === undefined) await new Promise((resolve) => store.subscribe(resolve));
  return store.getUri(fileName);
}

beforeEach(() => {
  jest.restoreAllMocks();
  resetDisk();
  installCanvasFakes();
  globalThis.indexedDB = new IDBFactory();
});

describe.each([device, browser])("PhotoStore contract: $name", (platform) => {
  let store;

  beforeEach(() => {
    store = platform.createStore();
  });

  test.each([
    { source: [4000, 3000], full: [2048, 1536], thumbnail: [560, 420] },
    { source: [500, 5000], full: [205, 2048], thumbnail: [56, 560] },
    { source: [800, 600], full: [800, 600], thumbnail: [560, 420] },
    { source: [1, 1], full: [1, 1], thumbnail: [1, 1] },
    { source: [2000, 1], full: [2000, 1], thumbnail: [560, 1] },
  ])("stores $source as $full and $thumbnail", async ({ source, full, thumbnail }) => {
    const toSize = ([width, height]) => ({ width, height });

    const result = await importBytes(platform, store, await createJpeg(...source));

    expect(result).toEqual({ status: "stored", sizePx: toSize(full) });
    expect(await sharp(await store.readFile("a.jpg")).metadata()).toMatchObject(toSize(full));
    expect(await sharp(await store.readFile("a.thumbnail.jpg")).metadata()).toMatchObject(toSize(thumbnail));
  });

  test.each(["", "not an image"])("reports the content %j as unreadable, and stores nothing", async (content) => {
    expect(await importBytes(platform, store, Buffer.from(content))).toEqual({ status: "unreadable" });
    expect(await store.listFiles()).toEqual([]);
  });

  test("leaves no variant when the second one cannot be written", async () => {
    platform.failWrites(/thumbnail/);

    expect(await importBytes(platform, store, await createJpeg(80, 60))).toEqual({ status: "storageFull" });
    expect(await store.listFiles()).toEqual([]);
  });

  test("rejects a failed write, and leaves no partial file", async () => {
    platform.failWrites(/a\.jpg/);

    const [{ status }] = await Promise.allSettled([store.writeFile("a.jpg", BYTES)]);

    expect(status).toBe("rejected");
    expect(await store.listFiles()).toEqual([]);
  });

  test("replaces an existing file", async () => {
    await store.writeFile("a.jpg", Uint8Array.of(9));
    await store.writeFile("a.jpg", BYTES);

    expect(await store.readFile("a.jpg")).toEqual(BYTES);
  });

  test("reports whether a file exists", async () => {
    await store.writeFile("a.jpg", BYTES);

    expect(await store.hasFile("a.jpg")).toBe(true);
    expect(await store.hasFile("b.jpg")).toBe(false);
  });

  test("reads a deleted file as null", async () => {
    await store.writeFile("a.jpg", BYTES);
    await store.deleteFile("a.jpg");

    expect(await store.readFile("a.jpg")).toBeNull();
  });

  test("deletes a missing file without an error", async () => {
    await expect(store.deleteFile("a.jpg")).resolves.toBeUndefined();
  });

  test("gives a missing file a URI that does not load", async () => {
    const uri = await waitForUri(store, "a.jpg");

    expect(uri).toMatch(/^(file|data):/);
    expect(await platform.readUri(uri)).toBeUndefined();
  });

  test("serves a file after a relaunch with a moved container root", async () => {
    await store.writeFile("a.jpg", BYTES);
    moveContainer("file:///containers/second");

    const uri = await waitForUri(platform.createStore(), "a.jpg");

    expect(await platform.readUri(uri)).toEqual(BYTES);
  });
});

describe("device photo store", () => {
  test.each(["png", "webp", "gif", "avif"])("keeps the transparency of a %s that is named .jpeg", async (format) => {
    const store = createDevicePhotoStore();
    const source = sharp({ create: { width: 16, height: 16, channels: 4, background: "transparent" } });

    await importBytes(device, store, await source.toFormat(format).toBuffer());

    expect(await sharp(await store.readFile("a.jpg")).stats()).toMatchObject({ isOpaque: false });
  });

  test("encodes a JPEG source as JPEG", async () => {
    const store = createDevicePhotoStore();

    await importBytes(device, store, await createJpeg(80, 60));

    expect(await sharp(await store.readFile("a.jpg")).metadata()).toMatchObject({ format: "jpeg" });
  });

  test("reports a nearly full disk as full", async () => {
    disk.freeBytes = 1_000_000;

    const result = await importBytes(device, createDevicePhotoStore(), await createJpeg(80, 60));

    expect(result).toEqual({ status: "storageFull" });
  });

  test.each([null, /thumbnail/])("releases every native object when writes to %s fail", async (pattern) => {
    device.failWrites(pattern);

    await importBytes(device, createDevicePhotoStore(), await createJpeg(80, 60));

    expect(liveObjects.size).toBe(0);
  });

  test.each([null, /thumbnail/])("leaves only the source in the cache when writes to %s fail", async (pattern) => {
    device.failWrites(pattern);

    await importBytes(device, createDevicePhotoStore(), await createJpeg(80, 60));

    expect(listCacheFiles()).toEqual([expect.stringContaining("source.jpeg")]);
  });

  test("deletes at launch the originals that an interrupted import left", () => {
    device.createSourceUri(BYTES);

    createDevicePhotoStore();

    expect(listCacheFiles()).toEqual([]);
  });
});

test("the browser photo store notifies once for the lookups of one render", async () => {
  const store = createBrowserPhotoStore();
  const listener = jest.fn();
  store.subscribe(listener);

  await Promise.all(["a.jpg", "b.jpg", "c.jpg"].map((fileName) => waitForUri(store, fileName)));

  expect(listener).toHaveBeenCalledTimes(1);
});
