import { getElement } from "@/utils/array";

import type { KeyValueStorage } from "../key-value-storage";
import type { PersistentState } from "../state";
import { formatKey, splitIntoChunks } from "./keys";
import { type Manifest, MANIFEST_NAME, STORAGE_VERSION } from "./manifest";
import type { Snapshot } from "./reader";

interface SerializedShard {
  readonly name: string;
  readonly chunks: readonly string[];
}

/** Stores `state` atomically, or rejects and leaves the stored state as it was. Calls must not overlap. */
export type StateWriter = (state: PersistentState) => Promise<void>;

export function createStateWriter(storage: KeyValueStorage, snapshot: Snapshot): StateWriter {
  const { shardedState, quarantinedKeys, retryShards } = snapshot;
  const existingKeys = new Set(snapshot.allKeys);
  /** Survives a failed save, so that the next one writes these shards too. */
  const dirtyShards = new Set(snapshot.invalidShardNames);
  let keysByShard = snapshot.keysByShard;
  let generation = snapshot.highestGeneration;
  let isManifestCurrent = snapshot.isManifestCurrent;
  let isStorageEmpty = snapshot.allKeys.length === 0;

  async function writeValue(key: string, value: string): Promise<void> {
    existingKeys.add(key);
    await storage.setItem(key, value);
  }

  async function writeManifest(keys: string[]): Promise<string> {
    const manifest: Manifest = { version: STORAGE_VERSION, keys, quarantinedKeys, retryShards };
    const key = formatKey(MANIFEST_NAME, generation, 0);
    await writeValue(key, JSON.stringify(manifest));
    isStorageEmpty = false;
    return key;
  }

  async function removeKeysExcept(retainedKeys: ReadonlySet<string>): Promise<void> {
    const obsoleteKeys = [...existingKeys].filter((key) => !retainedKeys.has(key));
    // The state is already stored. A key that fails to be removed is retried after the next manifest.
    await Promise.allSettled(
      obsoleteKeys.map(async (key) => {
        await storage.removeItem(key);
        existingKeys.delete(key);
      }),
    );
  }

  /** Writes `shards` to unused keys. They take effect together, when the manifest that lists them is written. */
  async function writeGeneration(shards: readonly SerializedShard[]): Promise<void> {
    generation += 1;
    isManifestCurrent = false;
    // Shards with no manifest read as damage, which an interrupted first save must not resemble.
    if (isStorageEmpty) await writeManifest([]);

    const nextKeysByShard = new Map(keysByShard);
    for (const { name, chunks } of shards) {
      const keys = chunks.map((_, index) => formatKey(name, generation, index));
      for (const [index, key] of keys.entries()) await writeValue(key, getElement(chunks, index));
      nextKeysByShard.set(name, keys);
    }
    const liveKeys = [...nextKeysByShard.values()].flat();
    const manifestKey = await writeManifest(liveKeys);
    keysByShard = nextKeysByShard;
    isManifestCurrent = true;
    await removeKeysExcept(new Set([manifestKey, ...liveKeys, ...quarantinedKeys]));
  }

  /** A single `setItem` is atomic, so a change confined to one existing key needs no new manifest. */
  function findInPlaceWrite(shards: readonly SerializedShard[]): { key: string; value: string } | null {
    if (!isManifestCurrent || shards.length !== 1) return null;
    const { name, chunks } = getElement(shards, 0);
    const keys = keysByShard.get(name) ?? [];
    return keys.length === 1 && chunks.length === 1 ? { key: getElement(keys, 0), value: getElement(chunks, 0) } : null;
  }

  return async (state) => {
    for (const name of shardedState.setState(state)) dirtyShards.add(name);
    if (dirtyShards.size === 0) return;

    const shards = [...dirtyShards].map((name) => ({
      name,
      chunks: splitIntoChunks(shardedState.serializeShard(name)),
    }));
    const inPlaceWrite = findInPlaceWrite(shards);
    if (inPlaceWrite === null) await writeGeneration(shards);
    else await writeValue(inPlaceWrite.key, inPlaceWrite.value);
    dirtyShards.clear();
  };
}
