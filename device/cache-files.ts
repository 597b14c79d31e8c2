import { Directory, type File, Paths } from "expo-file-system";

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Never throws: a failed cleanup must not fail the operation that it follows. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    deleteIfExists(entry);
  } catch (error) {
    console.warn(`Deleting ${entry.uri} failed`, error);
  }
}

/** Deletes what an earlier process left in these subdirectories of the cache. Call it only at launch. */
export function clearCacheDirectories(directoryNames: readonly string[]): void {
  for (const name of directoryNames) deleteTemporaryEntry(new Directory(Paths.cache, name));
}
