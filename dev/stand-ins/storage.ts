import AsyncStorage from "@react-native-async-storage/async-storage";
import { clear, createStore, del, get, keys, set, setMany } from "idb-keyval";

import type { KeyValueStorage } from "@/store/key-value-storage";

import type { SwitchStore } from "../switches";

/** The database opens on first use. */
const store = createStore("moonpress-records", "values");

const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};

/** AsyncStorage, as on a phone, or IndexedDB for a library over the 5 MB that AsyncStorage holds in a browser. */
export function createBrowserStorage(switches: SwitchStore): KeyValueStorage {
  const getBackend = (): KeyValueStorage =>
    switches.getState().storageBackend === "indexedDb" ? indexedDbStorage : AsyncStorage;
  return {
    getAllKeys: () => getBackend().getAllKeys(),
    getItem: (key) => getBackend().getItem(key),
    setItem: (key, value) => getBackend().setItem(key, value),
    removeItem: (key) => getBackend().removeItem(key),
  };
}

/** Copies AsyncStorage to IndexedDB and selects that backend. No save may be in flight. */
export async function migrateToIndexedDb(switches: SwitchStore): Promise<void> {
  if (switches.getState().storageBackend === "indexedDb") return;
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clear(store);
  await setMany(
    entries.map(([key, value]) => [key, value]),
    store,
  );
  switches.setState({ storageBackend: "indexedDb" });
}
