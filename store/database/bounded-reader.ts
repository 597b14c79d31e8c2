import type { KeyValueStorage } from "../key-value-storage";

const LOAD_TIMEOUT_MS = 6000;

/** Both calls resolve with null when they fail or time out. */
export interface BoundedReader {
  getAllKeys(): Promise<readonly string[] | null>;
  getItem(key: string): Promise<string | null>;
}

/** Runs `task` with a reader whose calls share one timeout. */
export async function runWithReadTimeout<Result>(
  storage: KeyValueStorage,
  task: (reader: BoundedReader) => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
  });
  const attemptRead = async <Value>(read: () => Promise<Value>): Promise<Value | null> => {
    try {
      return await Promise.race([read(), timeout]);
    } catch {
      return null;
    }
  };
  try {
    return await task({
      getAllKeys: () => attemptRead(() => storage.getAllKeys()),
      getItem: (key) => attemptRead(() => storage.getItem(key)),
    });
  } finally {
    clearTimeout(timer);
  }
}
