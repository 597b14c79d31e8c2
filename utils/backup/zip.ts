import { buf as computeCrc } from "crc-32";
import { Inflate, Zip, type ZipInputFile } from "fflate";

import { BackupError } from "./errors";
import { type ByteSource, readBytes, readDataOffset, type ZipEntry } from "./zip-directory";

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands about 1,000-fold at most, so an entry that understates its size is stopped within 33 MB. */
const INFLATE_CHUNK_BYTES = 32_000;

function inflateEntry(compressed: Uint8Array, { path, sizeBytes }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError when the output passes the declared size.
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(compressed.subarray(start, end), end >= compressed.length);
    }
  } catch (error) {
    throw new BackupError("corrupt", `Inflating "${path}" failed: ${String(error)}`);
  }
  return bytes.subarray(0, length);
}

/** Reads one entry whole. The caller bounds the entry's declared sizes. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { path, compressionMethod } = entry;
  if (entry.isEncrypted) throw new BackupError("encrypted", `"${path}" is encrypted`);
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError("unsupportedCompression", `"${path}" uses compression method ${compressionMethod}`);
  }
  const data = await readBytes(source, await readDataOffset(source, entry), entry.compressedBytes);
  return compressionMethod === STORED_METHOD ? data : inflateEntry(data, entry);
}

export async function readVerifiedZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await readZipEntry(source, entry);
  if (computeCrc(bytes) !== entry.crc) throw new BackupError("corrupt", `"${entry.path}" fails its CRC check`);
  return bytes;
}

interface ZipWriter {
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

/** Passes each entry to `append` before it takes the next. Entries are stored, since JPEG does not deflate. */
export function createZipWriter(append: (chunk: Uint8Array) => Promise<void>, modifiedAt: string): ZipWriter {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    chunks.push(chunk);
  });
  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await append(chunk);
  }
  return {
    async addEntry(path, bytes) {
      const file: ZipInputFile = {
        filename: path,
        size: bytes.length,
        crc: computeCrc(bytes),
        compression: STORED_METHOD,
        mtime: modifiedAt,
      };
      zip.add(file);
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
