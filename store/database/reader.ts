import * as v from "valibot";

import { parseJson } from "@/utils/json";
import { mergeRecords } from "@/utils/records/merge";

import type { PersistentState } from "../state";
import type { BoundedReader } from "./bounded-reader";
import { groupLatestKeys, parseKeys } from "./keys";
import { MANIFEST_NAME, manifestSchema, newerManifestSchema, type ShardLocation } from "./manifest";
import { FALLBACK_SETTINGS, mergeSettings } from "./recovered-settings";
import { isCacheShard, isKnownShard, ShardedState } from "./sharded-state";

/** What a load found in storage. */
export interface Snapshot {
  readonly shardedState: ShardedState;
  /** The stored state, plus the shards that an earlier launch could not read and this one could. */
  readonly state: PersistentState;
  /** Every key of the database, including those left by an interrupted save. */
  readonly allKeys: readonly string[];
  readonly highestGeneration: number;
  /** The keys of the shards that read completely, by shard name. */
  readonly keysByShard: ReadonlyMap<string, readonly string[]>;
  /** The shards whose valid part the next save copies to new keys. */
  readonly invalidShardNames: readonly string[];
  readonly quarantinedKeys: string[];
  readonly retryShards: ShardLocation[];
  /** False when the next save must write a manifest, even for a change to one shard. */
  readonly isManifestCurrent: boolean;
  /** True when records or settings may be missing from the state. */
  readonly isDamaged: boolean;
}

interface ShardResult extends ShardLocation {
  readonly status: "valid" | "partlyValid" | "unreadable";
}

interface ReadResult {
  readonly shardedState: ShardedState;
  readonly shards: readonly ShardResult[];
}

/** Resolves with undefined when a chunk is unreadable or the text is malformed. */
async function readJson(reader: BoundedReader, keys: readonly string[]): Promise<unknown> {
  const chunks = await Promise.all(keys.map((key) => reader.getItem(key)));
  return chunks.includes(null) ? undefined : parseJson(chunks.join(""));
}

async function readShards(reader: BoundedReader, locations: readonly ShardLocation[]): Promise<ReadResult> {
  const values = await Promise.all(locations.map(({ keys }) => readJson(reader, keys)));
  const shardedState = new ShardedState();
  const shards = locations.map(({ name, keys }, index): ShardResult => {
    if (values[index] === undefined) return { name, keys, status: "unreadable" };
    return { name, keys, status: shardedState.loadShard(name, values[index]) ? "valid" : "partlyValid" };
  });
  return { shardedState, shards };
}

function isValidShard({ status }: ShardResult): boolean {
  return status === "valid";
}

function mergeStates(current: ReadResult, retried: ReadResult): PersistentState {
  const stored = current.shardedState.getState();
  const recovered = retried.shardedState.getState();
  const areSettingsUnreadable = current.shards.some(
    ({ name, status }) => name === "settings" && status === "unreadable",
  );
  const areSettingsRecovered = retried.shards.some(
    ({ name, status }) => name === "settings" && status !== "unreadable",
  );
  const settings = areSettingsUnreadable ? FALLBACK_SETTINGS : stored.settings;
  return {
    ...stored,
    records: mergeRecords(stored.records, recovered.records),
    settings: areSettingsRecovered ? mergeSettings(settings, recovered.settings) : settings,
  };
}

export async function readSnapshot(reader: BoundedReader): Promise<Snapshot | "unavailable" | "newerVersion"> {
  const storageKeys = await reader.getAllKeys();
  if (storageKeys === null) return "unavailable";
  const parsedKeys = parseKeys(storageKeys);
  const allKeys = parsedKeys.map(({ key }) => key);

  const manifestValue = await readJson(reader, groupLatestKeys(parsedKeys).get(MANIFEST_NAME) ?? []);
  if (v.is(newerManifestSchema, manifestValue)) return "newerVersion";
  const manifest = v.is(manifestSchema, manifestValue) ? manifestValue : null;

  // Without a manifest, the highest generation of each shard is the best evidence of the last state.
  const listedKeys = manifest?.keys ?? allKeys;
  const locations = [...groupLatestKeys(parseKeys(listedKeys))]
    .map(([name, keys]) => ({ name, keys }))
    .filter(({ name }) => isKnownShard(name));
  const hasUnknownKeys = locations.flatMap(({ keys }) => keys).length < listedKeys.length;
  const isManifestDamaged = manifest === null ? allKeys.length > 0 : hasUnknownKeys;

  const current = await readShards(reader, locations);
  const retried = await readShards(reader, manifest?.retryShards ?? []);
  const allShards = [...current.shards, ...retried.shards];
  const validKeys = new Set(allShards.filter(isValidShard).flatMap(({ keys }) => keys));
  const invalidShardNames = current.shards.filter((shard) => !isValidShard(shard)).map(({ name }) => name);
  const isIntact = manifest !== null && !isManifestDamaged && invalidShardNames.length === 0;
  return {
    shardedState: current.shardedState,
    state: mergeStates(current, retried),
    allKeys,
    highestGeneration: parsedKeys.reduce((max, { generation }) => Math.max(max, generation), 0),
    keysByShard: new Map(current.shards.filter(isValidShard).map(({ name, keys }) => [name, keys])),
    invalidShardNames,
    // After any read failure, an unlisted key may be the only copy of its rows, so none is treated as garbage.
    quarantinedKeys: (isIntact ? manifest.quarantinedKeys : allKeys).filter((key) => !validKeys.has(key)),
    retryShards: allShards
      .filter(({ name, status }) => status === "unreadable" && !isCacheShard(name))
      .map(({ name, keys }) => ({ name, keys })),
    isManifestCurrent: isIntact && retried.shards.every(({ status }) => status === "unreadable"),
    isDamaged: isManifestDamaged || !invalidShardNames.every(isCacheShard),
  };
}
