/**
 * Renders each SVG master in assets/art/<set>/ to a WebP file beside it, at the master's width and height.
 * The app shows the WebP files because the phones' SVG decoders do not support filters.
 *
 * Usage: npx tsx scripts/render-art.ts [set...]   (default: every set)
 */
import { createHash } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

import { getElement } from "@/utils/array";

const ART_DIRECTORY = path.join(__dirname, "..", "assets", "art");
/** Sparse texture overlays: they get no gouache treatment, and lossless encoding makes them smaller. */
const UNTREATED_SETS = new Set(["papers"]);

const SVG_DENSITY_DPI = 72;
/** Displacement moves whole pixels, so it runs on an enlarged raster whose reduction antialiases the edges. */
const SUPERSAMPLING_FACTOR = 2;
const CHANNEL_COUNT = 4;
const COLOR_CHANNEL_COUNT = 3;
const GOUACHE_WEBP_OPTIONS = { quality: 80, alphaQuality: 100, effort: 5, smartSubsample: true };

type Size = { width: number; height: number };
type NoiseOctave = { wavelengthPx: number; amplitude: number };

/** Edge displacement; amplitudes are in output pixels. */
const DISPLACEMENT_OCTAVES: NoiseOctave[] = [
  { wavelengthPx: 34, amplitude: 1.5 },
  { wavelengthPx: 8, amplitude: 0.55 },
  { wavelengthPx: 2.5, amplitude: 0.45 },
];
/** Pigment grain; amplitudes are in 8-bit colour levels. */
const GRAIN_OCTAVES: NoiseOctave[] = [
  { wavelengthPx: 70, amplitude: 2 },
  { wavelengthPx: 12, amplitude: 1.3 },
  { wavelengthPx: 2, amplitude: 4.5 },
];

/** Returns one zero-centred value per pixel. Equal arguments give equal noise, so renders are reproducible. */
async function createNoise(seed: string, { width, height }: Size, octaves: NoiseOctave[]): Promise<Float32Array> {
  const noise = new Float32Array(width * height);
  for (const { wavelengthPx, amplitude } of octaves) {
    const columnCount = Math.ceil(width / (wavelengthPx * SUPERSAMPLING_FACTOR));
    const rowCount = Math.ceil(height / (wavelengthPx * SUPERSAMPLING_FACTOR));
    const grid = createHash("shake256", { outputLength: columnCount * rowCount })
      .update(`${seed}:${wavelengthPx}`)
      .digest();
    const samples = await sharp(grid, { raw: { width: columnCount, height: rowCount, channels: 1 } })
      .resize(width, height, { fit: "fill", kernel: "cubic" })
      .extractChannel(0)
      .raw()
      .toBuffer();
    for (let index = 0; index < noise.length; index++) {
      noise[index] = getElement(noise, index) + (getElement(samples, index) / 127.5 - 1) * amplitude;
    }
  }
  return noise;
}

function clampCoordinate(coordinate: number, length: number): number {
  return Math.min(length - 1, Math.max(0, Math.round(coordinate)));
}

/** Rasterises `svgPath` with displaced edges and pigment grain. The grain leaves the alpha channel unchanged. */
async function renderGouache(svgPath: string): Promise<Sharp> {
  const { data: source, info } = await sharp(svgPath, { density: SVG_DENSITY_DPI * SUPERSAMPLING_FACTOR })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const seed = path.basename(svgPath);
  const [offsetsX, offsetsY, grain] = await Promise.all([
    createNoise(`${seed}:x`, info, DISPLACEMENT_OCTAVES),
    createNoise(`${seed}:y`, info, DISPLACEMENT_OCTAVES),
    createNoise(`${seed}:grain`, info, GRAIN_OCTAVES),
  ]);

  const output = new Uint8ClampedArray(source.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixelIndex = y * width + x;
      // Clamping to the raster keeps the borders of full-bleed pictures opaque.
      const sourceX = clampCoordinate(x + getElement(offsetsX, pixelIndex) * SUPERSAMPLING_FACTOR, width);
      const sourceY = clampCoordinate(y + getElement(offsetsY, pixelIndex) * SUPERSAMPLING_FACTOR, height);
      const sourceOffset = (sourceY * width + sourceX) * CHANNEL_COUNT;
      const outputOffset = pixelIndex * CHANNEL_COUNT;
      for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
        output[outputOffset + channel] = getElement(source, sourceOffset + channel) + getElement(grain, pixelIndex);
      }
      output[outputOffset + COLOR_CHANNEL_COUNT] = getElement(source, sourceOffset + COLOR_CHANNEL_COUNT);
    }
  }
  return sharp(output, { raw: { width, height, channels: CHANNEL_COUNT } }).resize(
    Math.round(width / SUPERSAMPLING_FACTOR),
    Math.round(height / SUPERSAMPLING_FACTOR),
  );
}

async function renderSet(setName: string): Promise<void> {
  const setDirectory = path.join(ART_DIRECTORY, setName);
  const svgFileNames = (await readdir(setDirectory)).filter((fileName) => fileName.endsWith(".svg"));
  for (const fileName of svgFileNames) {
    const svgPath = path.join(setDirectory, fileName);
    const outputPath = svgPath.replace(/\.svg$/, ".webp");
    const image = UNTREATED_SETS.has(setName)
      ? sharp(svgPath).webp({ lossless: true })
      : (await renderGouache(svgPath)).webp(GOUACHE_WEBP_OPTIONS);
    const { size } = await image.toFile(outputPath);
    console.log(`${path.relative(ART_DIRECTORY, outputPath)}: ${Math.round(size / 1000)} KB`);
  }
}

async function renderSets(requestedSets: string[]): Promise<void> {
  const entries = await readdir(ART_DIRECTORY, { withFileTypes: true });
  const availableSets = entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
  const unknownSet = requestedSets.find((setName) => !availableSets.includes(setName));
  if (unknownSet !== undefined) {
    throw new Error(`Unknown set "${unknownSet}"; expected one of: ${availableSets.join(", ")}`);
  }
  for (const setName of requestedSets.length > 0 ? requestedSets : availableSets) {
    await renderSet(setName);
  }
}

renderSets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
