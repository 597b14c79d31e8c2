import { BackupError } from "./errors";
import type { ZipEntry } from "./zip-directory";

export const DOCUMENT_PATH = "backup.json";
export const UNREADABLE_DATA_PATH = "unreadable-data.json";
export const PHOTO_DIRECTORY = "photos/";

/** A restore holds one file in memory at a time. A stored photo takes under 3 MB, and 10,000 album entries 8 MB. */
export const MAX_FILE_BYTES = 50_000_000;
export const MAX_BACKUP_BYTES = 20_000_000_000;

export interface BackupLayout {
  readonly documentEntry: ZipEntry;
  /** By file name. */
  readonly photoEntries: ReadonlyMap<string, ZipEntry>;
}

/** Saving and restoring apply the same limits, so that no saved backup is refused later. */
export function assertSizeLimits(path: string, fileBytes: number, totalBytes: number): void {
  if (fileBytes > MAX_FILE_BYTES || totalBytes > MAX_BACKUP_BYTES) {
    throw new BackupError("tooLarge", `"${path}" has ${fileBytes} bytes, and brings the total to ${totalBytes}`);
  }
}

/** Some Windows tools separate with backslashes, and tar prefixes "./". */
function normalizePath(path: string): string {
  const segments = path.split(/[/\\]/);
  const isAbsolute = /^([/\\]|[A-Za-z]:)/.test(path);
  if (isAbsolute || segments.includes("..")) throw new BackupError("unsafePath", `"${path}" leaves the archive's root`);
  return segments.filter((segment) => segment !== ".").join("/");
}

/** Finds the backup's files under any wrapping directories, and ignores other entries such as those of `__MACOSX`. */
export function resolveLayout(entries: readonly ZipEntry[]): BackupLayout {
  const entriesByPath = new Map<string, ZipEntry>();
  let totalBytes = 0;
  for (const entry of entries) {
    totalBytes += entry.sizeBytes;
    assertSizeLimits(entry.path, Math.max(entry.sizeBytes, entry.compressedBytes), totalBytes);
    // Dropbox adds an entry for the root directory itself.
    if (entry.path !== "/") entriesByPath.set(normalizePath(entry.path), entry);
  }

  const [match, ...otherMatches] = [...entriesByPath].filter(([path]) => `/${path}`.endsWith(`/${DOCUMENT_PATH}`));
  if (match === undefined) throw new BackupError("notBackup", `The archive has no ${DOCUMENT_PATH}`);
  if (otherMatches.length > 0) throw new BackupError("multipleBackups", `The archive has several ${DOCUMENT_PATH}`);

  const [documentPath, documentEntry] = match;
  const photoPrefix = documentPath.slice(0, -DOCUMENT_PATH.length) + PHOTO_DIRECTORY;
  const photoEntries = new Map<string, ZipEntry>();
  for (const [path, entry] of entriesByPath) {
    if (path.startsWith(photoPrefix)) photoEntries.set(path.slice(photoPrefix.length), entry);
  }
  return { documentEntry, photoEntries };
}
