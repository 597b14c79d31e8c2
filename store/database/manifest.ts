import * as v from "valibot";

export const STORAGE_VERSION = 1;
export const MANIFEST_NAME = "manifest";

export const manifestSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  /** The keys that hold the current state. */
  keys: v.array(v.string()),
  /** Keys that failed to read. They are never overwritten or removed. */
  quarantinedKeys: v.array(v.string()),
  /** Quarantined shards of which nothing read. The fault may pass, so each load tries them again. */
  retryShards: v.array(v.object({ name: v.string(), keys: v.array(v.string()) })),
});

export const newerManifestSchema = v.object({ version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)) });

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type ShardLocation = Manifest["retryShards"][number];
