import { strFromU8 } from "fflate";

import { BackupError } from "./errors";

// fflate lists only archives that are whole in memory. Offsets follow PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, sizeBytes: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32_000_000;

export interface ByteSource {
  readonly sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  readonly path: string;
  readonly isEncrypted: boolean;
  readonly compressionMethod: number;
  /** Signed, as crc-32 returns it. */
  readonly crc: number;
  readonly sizeBytes: number;
  readonly compressedBytes: number;
  readonly headerOffset: number;
}

export async function readBytes(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.sizeBytes) {
    throw new BackupError("corrupt", `${length} bytes at offset ${offset} exceed sizeBytes ${source.sizeBytes}`);
  }
  return length === 0 ? new Uint8Array() : source.read(offset, length);
}

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  const bytes = await readBytes(source, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(view: DataView, offset: number, { signature, sizeBytes }: typeof LOCAL_HEADER): boolean {
  return offset >= 0 && offset + sizeBytes <= view.byteLength && view.getUint32(offset, true) === signature;
}

async function readRecord(source: ByteSource, offset: number, record: typeof LOCAL_HEADER): Promise<DataView> {
  const view = await readView(source, offset, record.sizeBytes);
  if (!hasRecord(view, 0, record)) throw new BackupError("corrupt", `Unexpected signature at offset ${offset}`);
  return view;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Latin-1 decodes any bytes. The backup's own names are ASCII, and a wrapping directory's name is only compared. */
function getPath(view: DataView, offset: number, length: number): string {
  return strFromU8(new Uint8Array(view.buffer, view.byteOffset + offset, length), true);
}

async function locateDirectory(source: ByteSource): Promise<{ entryCount: number; sizeBytes: number; offset: number }> {
  const tailBytes = Math.min(source.sizeBytes, ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES);
  const tail = await readView(source, source.sizeBytes - tailBytes, tailBytes);
  let endOffset = tailBytes - END_RECORD.sizeBytes;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) {
    const head = await readView(source, 0, Math.min(source.sizeBytes, LOCAL_HEADER.sizeBytes));
    throw new BackupError(hasRecord(head, 0, LOCAL_HEADER) ? "truncated" : "notBackup", "No end of central directory");
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      entryCount: tail.getUint16(endOffset + 10, true),
      sizeBytes: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const zip64End = await readRecord(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
  return { entryCount: getUint64(zip64End, 32), sizeBytes: getUint64(zip64End, 40), offset: getUint64(zip64End, 48) };
}

/** Returns the 64-bit values among the extra fields in [start, end). */
function parseZip64Values(view: DataView, start: number, end: number): number[] {
  const values: number[] = [];
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    const fieldEnd = Math.min(end, offset + 4 + view.getUint16(offset + 2, true));
    for (let valueOffset = offset + 4; valueOffset + 8 <= fieldEnd; valueOffset += 8) {
      values.push(getUint64(view, valueOffset));
    }
  }
  return values;
}

function parseDirectoryHeader(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  if (!hasRecord(view, offset, DIRECTORY_HEADER)) throw new BackupError("corrupt", `No directory header at ${offset}`);
  const pathOffset = offset + DIRECTORY_HEADER.sizeBytes;
  const extraOffset = pathOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = commentOffset + view.getUint16(offset + 32, true);
  if (nextOffset > view.byteLength) throw new BackupError("corrupt", `The directory header at ${offset} overruns`);

  // The zip64 field holds a value for each placeholder, in the order of the calls below.
  const zip64Values = parseZip64Values(view, extraOffset, commentOffset);
  const resolveValue = (value: number): number =>
    value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  const entry: ZipEntry = {
    path: getPath(view, pathOffset, extraOffset - pathOffset),
    isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
    sizeBytes: resolveValue(view.getUint32(offset + 24, true)),
    compressedBytes: resolveValue(view.getUint32(offset + 20, true)),
    headerOffset: resolveValue(view.getUint32(offset + 42, true)),
  };
  return { entry, nextOffset };
}

/** Lists an archive from its central directory, without reading any entry's data. */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { entryCount, sizeBytes, offset } = await locateDirectory(source);
  if (sizeBytes > MAX_DIRECTORY_BYTES) throw new BackupError("tooLarge", `The directory has ${sizeBytes} bytes`);
  const directory = await readView(source, offset, sizeBytes);
  const entries: ZipEntry[] = [];
  let headerOffset = 0;
  while (headerOffset < sizeBytes) {
    const { entry, nextOffset } = parseDirectoryHeader(directory, headerOffset);
    entries.push(entry);
    headerOffset = nextOffset;
  }
  if (entries.length < entryCount) throw new BackupError("corrupt", `Found ${entries.length} of ${entryCount} entries`);

  // Entries that share their data would let a small file expand without bound.
  const compressedBytes = entries.reduce((sum, entry) => sum + entry.compressedBytes, 0);
  if (compressedBytes > source.sizeBytes) throw new BackupError("corrupt", `Entries declare ${compressedBytes} bytes`);
  return entries;
}

/** No CRC covers an entry's path, so this compares it with the copy in the local header. */
export async function readDataOffset(source: ByteSource, { path, headerOffset }: ZipEntry): Promise<number> {
  const header = await readRecord(source, headerOffset, LOCAL_HEADER);
  const pathOffset = headerOffset + LOCAL_HEADER.sizeBytes;
  const pathLength = header.getUint16(26, true);
  const localPath = getPath(await readView(source, pathOffset, pathLength), 0, pathLength);
  if (localPath !== path) throw new BackupError("corrupt", `The local header of "${path}" names "${localPath}"`);
  return pathOffset + pathLength + header.getUint16(28, true);
}
