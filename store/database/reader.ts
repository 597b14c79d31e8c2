import * as v from "valibot";

import { parseJson } from "@/utils/json";

import type { KeyValueStorage } from "../key-value-storage";
import { groupLatestKeys, parseKeys } from "./keys";
import { MANIFEST_NAME, manifestSchema, newerManifestSchema } from "./manifest";
import { isCacheShard, isKnownShard, ShardedState } from "./sharded-state";

const LOAD_TIMEOUT_MS = 6000;

/** What a load found in storage. */
export interface Snapshot {
  readonly shardedState: ShardedState;
  /** Every key of the database, including those left by an interrupted save. */
  readonly allKeys: readonly string[];
  readonly highestGeneration: number;
  /** The keys of the shards that read completely, by shard name. */
  readonly keysByShard: ReadonlyMap<string, readonly string[]>;
  readonly unreadableShards: readonly string[];
  readonly quarantinedKeys: readonly string[];
  readonly hasManifest: boolean;
  /** True when records or settings may be missing from the state. */
  readonly isDamaged: boolean;
}

type ReadResult = Snapshot | "unavailable" | "newerVersion";

/** Both calls resolve with null when they fail or time out. */
interface BoundedReader {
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

/** Resolves with undefined when a chunk is unreadable or the text is malformed. */
async function readJson(reader: BoundedReader, keys: readonly string[]): Promise<unknown> {
  const chunks = await Promise.all(keys.map((key) => reader.getItem(key)));
  return chunks.includes(null) ? undefined : parseJson(chunks.join(""));
}

export async function readSnapshot(reader: BoundedReader): Promise<ReadResult> {
  const storageKeys = await reader.getAllKeys();
  if (storageKeys === null) return "unavailable";
  const parsedKeys = parseKeys(storageKeys);
  const allKeys = parsedKeys.map(({ key }) => key);

  const manifestValue = await readJson(reader, groupLatestKeys(parsedKeys).get(MANIFEST_NAME) ?? []);
  if (v.is(newerManifestSchema, manifestValue)) return "newerVersion";
  const manifest = v.is(manifestSchema, manifestValue) ? manifestValue : null;

  // Without a manifest, the highest generation of each shard is the best evidence of the last state.
  const candidateKeys = manifest?.keys ?? allKeys;
  const shards = await Promise.all(
    [...groupLatestKeys(parseKeys(candidateKeys))]
      .filter(([name]) => isKnownShard(name))
      .map(async ([name, keys]) => ({ name, keys, value: await readJson(reader, keys) })),
  );

  const shardedState = new ShardedState();
  const keysByShard = new Map<string, readonly string[]>();
  const unreadableShards: string[] = [];
  for (const { name, keys, value } of shards) {
    if (shardedState.loadShard(name, value)) keysByShard.set(name, keys);
    else unreadableShards.push(name);
  }

  const hasUnknownKeys = shards.flatMap(({ keys }) => keys).length < candidateKeys.length;
  const isManifestDamaged = manifest === null ? allKeys.length > 0 : hasUnknownKeys;
  const readableKeys = new Set([...keysByShard.values()].flat());
  // After any read failure, an unlisted key may be the only copy of its rows, so none is treated as garbage.
  const isIntact = manifest !== null && !isManifestDamaged && unreadableShards.length === 0;
  return {
    shardedState,
    allKeys,
    highestGeneration: parsedKeys.reduce((max, { generation }) => Math.max(max, generation), 0),
    keysByShard,
    unreadableShards,
    quarantinedKeys: isIntact ? manifest.quarantinedKeys : allKeys.filter((key) => !readableKeys.has(key)),
    hasManifest: manifest !== null && !isManifestDamaged,
    isDamaged: isManifestDamaged || !unreadableShards.every(isCacheShard),
  };
}
