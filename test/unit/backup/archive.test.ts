import { readFileSync } from "node:fs";

import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { createArchive, editDocument, editDocumentText, restoreArchive } from "@/test/support/backup";
import { jsonMutationArbitrary } from "@/test/support/json-mutation";
import { launchRuntime, launchSeededRuntime } from "@/test/support/persistence";
import { MAX_FILE_BYTES } from "@/utils/backup/layout";
import { EMPTY_RECORDS } from "@/utils/records/tables";

const EMPTY_CONTENT = { records: EMPTY_RECORDS, files: new Map() };
/** Offsets and widths in a central directory header. */
const HEADER_FIELDS = { flags: [8, 2], method: [10, 2], crc: [16, 4], size: [24, 4] };

let archive;
let fullContent;
beforeAll(async () => {
  archive = await createArchive();
  fullContent = getContent(await launchSeededRuntime());
});

function getContent({ store, services }) {
  return { records: store.getState().records, files: services.photoStore.files };
}

async function restoreOnEmptyInstall(bytes) {
  const runtime = await launchRuntime();
  const step = await restoreArchive(runtime, bytes);
  const relaunched = await launchRuntime(runtime.services);
  expect(relaunched.store.getState().loadStatus).toBe("ready");
  return { step, content: getContent(relaunched) };
}

/** Deflates the entries again in reverse order. */
function rezipArchive(mapPath = (path) => path, extraFiles = {}) {
  const entries = Object.entries(unzipSync(archive)).map(([path, bytes]) => [mapPath(path), bytes]);
  return zipSync({ ...Object.fromEntries(entries.reverse()), ...extraFiles }, { mtime: "2025-04-08" });
}

function appendEntry(path, bytes = strToU8("text")) {
  return rezipArchive(undefined, { [path]: bytes });
}

function patchLastHeader(bytes, field, value) {
  const buffer = Buffer.from(bytes);
  const [offset, width] = HEADER_FIELDS[field];
  buffer.writeUIntLE(value, buffer.lastIndexOf("PK\x01\x02") + offset, width);
  return buffer;
}

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ["deflated in another order", () => rezipArchive()],
  ["wrapped in two directories", () => rezipArchive((path) => `願い事/my backup/${path}`)],
  [
    "with Finder's metadata",
    () =>
      rezipArchive((path) => `backup/${path}`, {
        "backup/": new Uint8Array(),
        "backup/photos/": new Uint8Array(),
        "backup/.DS_Store": strToU8("Bud1"),
        "__MACOSX/backup/._backup.json": strToU8("resource fork"),
      }),
  ],
  ["with backslashes", () => rezipArchive((path) => `backup/${path}`.replaceAll("/", "\\"))],
  ["with ./ prefixes", () => rezipArchive((path) => `./${path}`)],
  ["with a byte-order mark", () => editDocumentText(archive, (text) => `\uFEFF${text}`)],
  ["with CRLF line ends", () => editDocumentText(archive, (text) => text.replaceAll("\n", "\r\n"))],
  ["with reordered keys", () => editDocumentText(archive, (text) => JSON.stringify(JSON.parse(text), reverseKeys))],
])("an archive %s restores the same", async (_name, createBytes) => {
  expect((await restoreOnEmptyInstall(createBytes())).content).toEqual(fullContent);
});

test.each([
  ["an empty file", "notBackup", () => new Uint8Array()],
  ["a text file", "notBackup", () => readFileSync(__filename)],
  ["another zip", "notBackup", () => zipSync({ "notes.txt": strToU8("text") })],
  ["another app's backup.json", "notBackup", () => editDocument(archive, () => ({ version: 9 }))],
  ["two backups in one zip", "multipleBackups", () => appendEntry("older/backup.json")],
  ["half a file", "truncated", () => archive.slice(0, archive.length / 2)],
  ["a file without its last byte", "truncated", () => archive.slice(0, -1)],
  ["a newer format", "newerVersion", () => editDocument(archive, ({ format }) => ({ format, version: 2 }))],
  ["a parent path", "unsafePath", () => appendEntry("photos/../../photo.jpg")],
  ["an absolute path", "unsafePath", () => appendEntry("/photo.jpg")],
  ["a drive path", "unsafePath", () => appendEntry("C:\\photo.jpg")],
  ["an oversized entry", "tooLarge", () => patchLastHeader(archive, "size", MAX_FILE_BYTES + 1)],
  [
    "an entry that inflates past its declared size",
    "corrupt",
    () => patchLastHeader(appendEntry("photos/zeros.jpg", new Uint8Array(1_000_000)), "size", 100),
  ],
  ["a wrong CRC on the last photo", "corrupt", () => patchLastHeader(archive, "crc", 1)],
  ["a password", "encrypted", () => patchLastHeader(archive, "flags", 1)],
  ["LZMA", "unsupportedCompression", () => patchLastHeader(archive, "method", 14)],
  ["malformed JSON", "invalidRecords", () => editDocumentText(archive, (text) => text.slice(0, -9))],
  ["a path as a photo id", "invalidRecords", () => editDocumentText(archive, (text) => text.replace("file-", "../"))],
  [
    "a duplicated id",
    "invalidRecords",
    () => editDocumentText(archive, (text) => text.replace("affirmation-1", "affirmation-2")),
  ],
])("%s fails as %s and changes nothing", async (_name, reason, createBytes) => {
  expect(await restoreOnEmptyInstall(createBytes())).toEqual({
    step: { status: "failed", reason },
    content: EMPTY_CONTENT,
  });
});

test("an archive with changed bytes restores fully, or fails with a known cause and changes nothing", async () => {
  const changes = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(fc.constantFrom(archive, rezipArchive()), changes, async (original, edits) => {
    const bytes = original.slice();
    for (const [position, value] of edits) bytes[position % bytes.length] = value;
    const { step, content } = await restoreOnEmptyInstall(bytes);
    expect(step.reason).not.toBe("readFailed");
    expect(content).toEqual(step.status === "restored" ? fullContent : EMPTY_CONTENT);
  });
  await fc.assert(property, { seed: 7, numRuns: 600 });
});

test("a document with a changed value restores every item and file, or nothing", async () => {
  const property = fc.asyncProperty(jsonMutationArbitrary, async (mutate) => {
    const { step, content } = await restoreOnEmptyInstall(editDocumentText(archive, mutate));
    const expected = step.status === "restored" ? fullContent : EMPTY_CONTENT;
    expect(step.reason).not.toBe("readFailed");
    expect(content.records.items.size).toBe(expected.records.items.size);
    expect(content.files).toEqual(expected.files);
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});
