import type { KeyValueStorage } from "../key-value-storage";
import { EMPTY_PERSISTENT_STATE, type LoadFailure, type PersistentState } from "../state";
import { runWithReadTimeout } from "./bounded-reader";
import { parseKeys } from "./keys";
import { readSnapshot } from "./reader";
import { createStateWriter, type StateWriter } from "./writer";

export { hasPersistentChange } from "./sharded-state";

interface LoadResult {
  /** Everything that was readable. After a failure, its rows may refer to missing ones. */
  readonly state: PersistentState;
  readonly failure: LoadFailure | null;
}

export interface Database {
  /** Never rejects and never writes. */
  load(): Promise<LoadResult>;
  /** Stores `state` atomically. Rejects if storage holds data that `load` has not seen. Calls must not overlap. */
  save(state: PersistentState): Promise<void>;
  /** Returns the state that a relaunch would load. */
  getStoredState(): PersistentState;
  /** Returns whether the last load left shards that the next one will try again. */
  hasUnreadableShards(): boolean;
  /** Returns the raw text of the values that failed validation, by key. */
  readQuarantinedValues(): Promise<Record<string, string>>;
}

async function createEmptyStorageWriter(storage: KeyValueStorage): Promise<StateWriter> {
  const result = await runWithReadTimeout(storage, readSnapshot);
  if (typeof result === "string" || result.allKeys.length > 0) {
    throw new Error("Database.save requires a successful load unless storage is empty");
  }
  return createStateWriter(storage, result);
}

export function createDatabase(storage: KeyValueStorage): Database {
  let writeState: StateWriter | null = null;
  let storedState = EMPTY_PERSISTENT_STATE;
  let hasUnreadableShards = false;
  /** Null after a load that understood nothing, which leaves every key quarantined. */
  let quarantinedKeys: readonly string[] | null = [];

  return {
    async load() {
      writeState = null;
      quarantinedKeys = null;
      const result = await runWithReadTimeout(storage, readSnapshot);
      if (typeof result === "string") return { state: EMPTY_PERSISTENT_STATE, failure: result };
      writeState = createStateWriter(storage, result);
      storedState = result.shardedState.getState();
      quarantinedKeys = result.quarantinedKeys;
      hasUnreadableShards = result.retryShards.length > 0;
      return { state: result.state, failure: result.isDamaged ? "unreadable" : null };
    },

    async save(state) {
      writeState ??= await createEmptyStorageWriter(storage);
      await writeState(state);
      storedState = state;
    },

    getStoredState: () => storedState,

    hasUnreadableShards: () => hasUnreadableShards,

    readQuarantinedValues: () =>
      runWithReadTimeout(storage, async (reader) => {
        const values: Record<string, string> = {};
        const keys = quarantinedKeys ?? parseKeys((await reader.getAllKeys()) ?? []).map(({ key }) => key);
        for (const key of keys) {
          const value = await reader.getItem(key);
          if (value !== null) values[key] = value;
        }
        return values;
      }),
  };
}
