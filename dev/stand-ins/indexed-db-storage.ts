import { createStore, del, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "@/store/key-value-storage";

/** Record storage for libraries that exceed the 5 MB that AsyncStorage holds in a browser. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore("moonpress-records", "values");
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
