// Writes the bundled font subsets and their licences to assets/fonts. Run it again after adding Japanese text to data/.
// Usage: npx tsx scripts/subset-fonts.ts
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import subsetFont from "subset-font";

const ROOT_DIRECTORY = path.join(__dirname, "..");
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, "data");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets/fonts");
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules/@expo-google-fonts");

const KLEE_ONE_PATH = "klee-one/400Regular/KleeOne_400Regular.ttf";
const NOTO_SERIF_PATH = "noto-serif-jp/500Medium/NotoSerifJP_500Medium.ttf";

/** Only the layout features that horizontal text applies by default; the others pull in unused alternate glyphs. */
const SUBSET_OPTIONS = { targetFormat: "sfnt", keepFeatures: ["ccmp", "kern", "liga", "mark"] } as const;
/** The checksum that OpenType requires of a whole font file. */
const FONT_CHECKSUM = 0xb1b0afba;

const EUC_JP_BYTE_OFFSET = 0xa0;
const JIS_CELLS_PER_ROW = 94;

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getUnicodeCharacters(firstCodePoint: number, lastCodePoint: number): string {
  return String.fromCodePoint(...createRange(firstCodePoint, lastCodePoint));
}

/** Returns the characters of an inclusive range of JIS X 0208 rows. Unassigned cells decode to U+FFFD and are dropped. */
function getJisCharacters(firstRow: number, lastRow: number): string {
  const bytes = createRange(firstRow, lastRow).flatMap((row) =>
    createRange(1, JIS_CELLS_PER_ROW).flatMap((cell) => [EUC_JP_BYTE_OFFSET + row, EUC_JP_BYTE_OFFSET + cell]),
  );
  return new TextDecoder("euc-jp").decode(Uint8Array.from(bytes)).replaceAll("\ufffd", "");
}

function readDataSources(): string {
  return readdirSync(DATA_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".ts"))
    .map((fileName) => readFileSync(path.join(DATA_DIRECTORY, fileName), "utf8"))
    .join("");
}

function createSubset(sourcePath: string, characters: string): Promise<Buffer> {
  return subsetFont(readFileSync(path.join(SOURCE_DIRECTORY, sourcePath)), characters, SUBSET_OPTIONS);
}

/** Returns the OpenType checksum of `bytes`, whose length must be a multiple of 4. */
function computeChecksum(bytes: Buffer): number {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) {
    checksum = (checksum + bytes.readUInt32BE(offset)) >>> 0;
  }
  return checksum;
}

/** Returns views of a table's directory record (tag, checksum, offset, length) and of its data, with the padding. */
function getTable(font: Buffer, tag: string): { record: Buffer; data: Buffer } {
  const record = font.subarray(font.indexOf(tag));
  const offset = record.readUInt32BE(8);
  const paddedLength = Math.ceil(record.readUInt32BE(12) / 4) * 4;
  return { record, data: font.subarray(offset, offset + paddedLength) };
}

/**
 * Renames "Klee One" to "Klee Jis" in place. iOS resolves fonts by PostScript name and ignores a duplicate, so under
 * the original name the Japanese subset would resolve to the Latin one. Equal name lengths keep every offset valid.
 */
function renameJapaneseSubset(font: Buffer): void {
  const nameTable = getTable(font, "name");
  const stringStorage = nameTable.data.subarray(nameTable.data.readUInt16BE(4));
  const names = new TextDecoder("utf-16be").decode(stringStorage).replaceAll(/(?<=Klee ?)One/g, "Jis");
  Buffer.from(names, "utf16le").swap16().copy(stringStorage);
  nameTable.record.writeUInt32BE(computeChecksum(nameTable.data), 4);

  const checksumAdjustment = getTable(font, "head").data.subarray(8);
  checksumAdjustment.writeUInt32BE(0);
  checksumAdjustment.writeUInt32BE((FONT_CHECKSUM - computeChecksum(font)) >>> 0);
}

function writeFont(fileName: string, font: Buffer): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), font);
  console.log(`${fileName}: ${font.length} bytes`);
}

async function writeFonts(): Promise<void> {
  // Basic Latin, Latin-1, Latin Extended-A (which has the macron vowels) and General Punctuation.
  const latin =
    getUnicodeCharacters(0x20, 0x7e) + getUnicodeCharacters(0xa0, 0x17f) + getUnicodeCharacters(0x2010, 0x203a) + "€";
  // Latin Extended-B, combining diacritics and Latin Extended Additional.
  const extendedLatin =
    getUnicodeCharacters(0x180, 0x24f) + getUnicodeCharacters(0x300, 0x36f) + getUnicodeCharacters(0x1e00, 0x1eff);
  const kana = getUnicodeCharacters(0x3041, 0x30ff);
  const japanesePunctuation = getUnicodeCharacters(0x3000, 0x303f);
  const fullWidthForms = getUnicodeCharacters(0xff01, 0xffe6);
  const levelOneKanji = getJisCharacters(16, 47);

  writeFont("klee-one-latin.ttf", await createSubset(KLEE_ONE_PATH, latin + extendedLatin));

  const japaneseSubset = await createSubset(
    KLEE_ONE_PATH,
    latin + extendedLatin + kana + japanesePunctuation + fullWidthForms + levelOneKanji,
  );
  renameJapaneseSubset(japaneseSubset);
  writeFont("klee-one-japanese.ttf", japaneseSubset);

  const serifCharacters = latin + kana + "、。「」々〜" + readDataSources();
  writeFont("noto-serif-jp.ttf", await createSubset(NOTO_SERIF_PATH, serifCharacters));

  for (const family of ["klee-one", "noto-serif-jp"]) {
    copyFileSync(path.join(SOURCE_DIRECTORY, family, "LICENSE_FONT"), path.join(OUTPUT_DIRECTORY, `${family}-ofl.txt`));
  }
}

void writeFonts();
