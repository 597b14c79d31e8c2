import { createMemoryStorage } from "./memory-services";

/** Android writes a larger value, but cannot read it back. */
const MAX_READABLE_VALUE_BYTES = 2_000_000;
/** Android's limit unless `AsyncStorage_db_size_in_MB` raises it. */
const DEFAULT_MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** AsyncStorage with the limits of Android. Values pass through UTF-8, which replaces a lone surrogate. */
export function createFakeStorage(entries: Record<string, string> = {}, maxTotalBytes = DEFAULT_MAX_TOTAL_BYTES) {
  const storage = createMemoryStorage(entries);
  return {
    ...storage,
    async getItem(key: string) {
      const value = await storage.getItem(key);
      if (Buffer.byteLength(value ?? "") > MAX_READABLE_VALUE_BYTES) throw new Error("Row too big for CursorWindow");
      return value;
    },
    async setItem(key: string, value: string) {
      const nextValues = [...new Map(storage.values).set(key, value).values()];
      const totalBytes = nextValues.reduce((sum, text) => sum + Buffer.byteLength(text), 0);
      if (totalBytes > maxTotalBytes) throw new Error("Database or disk is full");
      await storage.setItem(key, Buffer.from(value).toString());
    },
  };
}
