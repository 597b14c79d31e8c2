import { resolveObjectURL } from "node:buffer";
import sharp from "sharp";

/** Tracks the canvas size only. The browser tests check the pixels. */
class FakeOffscreenCanvas {
  width: number;
  height: number;

  constructor(width: number, height: number) {
    this.width = width;
    this.height = height;
  }

  getContext() {
    return { fillRect: () => {}, drawImage: () => {} };
  }

  async convertToBlob() {
    const image = sharp({ create: { width: this.width, height: this.height, channels: 3, background: "white" } });
    return new Blob([await image.jpeg().toBuffer()]);
  }
}

/** Defines the browser globals that the IndexedDB photo store decodes and encodes with. */
export function installCanvasFakes() {
  Object.assign(globalThis, {
    OffscreenCanvas: FakeOffscreenCanvas,
    fetch: async (uri: string) => ({ blob: async () => resolveObjectURL(uri) }),
    async createImageBitmap(blob: Blob) {
      const { autoOrient } = await sharp(Buffer.from(await blob.arrayBuffer())).metadata();
      return { ...autoOrient, close: () => {} };
    },
  });
}
