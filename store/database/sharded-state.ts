import * as v from "valibot";

import { parseRows, parseSettings } from "@/utils/records/parse";
import { dailyPickSchema, entitlementSchema, idSchema } from "@/utils/records/schema";
import { type RowByTable, TABLE_NAMES, type TableName } from "@/utils/records/tables";

import { DEFAULT_SETTINGS, EMPTY_PERSISTENT_STATE, type PersistentState } from "../state";
import { Partition } from "./partition";

/** The app works without these values, so an unreadable one needs no recovery. */
const CACHE_SCHEMAS = {
  entitlement: v.nullable(entitlementSchema),
  dailyPicks: v.array(dailyPickSchema),
  orphanPhotoIds: v.array(idSchema),
};

/** The fields of `PersistentState` that are each stored whole, in the shard of the same name. */
const VALUE_FIELDS = ["settings", "entitlement", "dailyPicks", "orphanPhotoIds"] as const;

export function isCacheShard(shardName: string): shardName is keyof typeof CACHE_SCHEMAS {
  return Object.keys(CACHE_SCHEMAS).includes(shardName);
}

export function hasPersistentChange(before: PersistentState, after: PersistentState): boolean {
  return before.records !== after.records || VALUE_FIELDS.some((field) => before[field] !== after[field]);
}

function findTableName(shardName: string): TableName | undefined {
  return TABLE_NAMES.find((tableName) => shardName.startsWith(`${tableName}.`));
}

/** Converts between a `PersistentState` and the JSON values of its shards. */
export class ShardedState {
  private readonly loadedRecords: { [Table in TableName]: Map<string, RowByTable[Table]> } = {
    notebooks: new Map(),
    items: new Map(),
    affirmations: new Map(),
    fulfillments: new Map(),
  };
  private readonly partitions: Record<TableName, Partition> = {
    notebooks: new Partition("notebooks"),
    items: new Partition("items"),
    affirmations: new Partition("affirmations"),
    fulfillments: new Partition("fulfillments"),
  };
  private state: PersistentState = { ...EMPTY_PERSISTENT_STATE, records: this.loadedRecords };

  getState(): PersistentState {
    return this.state;
  }

  /** Adds the valid part of `value` to the state, and returns whether all of it was valid. */
  loadShard(shardName: string, value: unknown): boolean {
    if (shardName === "settings") {
      const { settings, isValid } = parseSettings(value, DEFAULT_SETTINGS);
      this.state = { ...this.state, settings };
      return isValid;
    }
    if (isCacheShard(shardName)) {
      const result = v.safeParse(CACHE_SCHEMAS[shardName], value);
      if (result.success) this.state = { ...this.state, [shardName]: result.output };
      return result.success;
    }
    const tableName = findTableName(shardName);
    return tableName !== undefined && Array.isArray(value) && this.loadRows(tableName, shardName, value);
  }

  /** Replaces the state, and returns the names of the shards that changed. */
  setState({ records, settings, entitlement, dailyPicks, orphanPhotoIds }: PersistentState): string[] {
    const before = this.state;
    this.state = { records, settings, entitlement, dailyPicks, orphanPhotoIds };
    return [
      ...TABLE_NAMES.flatMap((name) => [...this.partitions[name].applyChanges(before.records[name], records[name])]),
      ...VALUE_FIELDS.filter((field) => before[field] !== this.state[field]),
    ];
  }

  serializeShard(shardName: string): string {
    const field = VALUE_FIELDS.find((name) => name === shardName);
    if (field !== undefined) return JSON.stringify(this.state[field]);
    const tableName = findTableName(shardName);
    if (tableName === undefined) throw new RangeError(`shardName "${shardName}" names no table or field`);
    return JSON.stringify(this.partitions[tableName].getRows(shardName));
  }

  private loadRows<Table extends TableName>(tableName: Table, shardName: string, values: readonly unknown[]): boolean {
    const table = this.loadedRecords[tableName];
    const expectedSize = table.size + values.length;
    for (const row of parseRows(tableName, values)) {
      if (table.has(row.id)) continue;
      table.set(row.id, row);
      this.partitions[tableName].setRow(shardName, row.id, row);
    }
    return table.size === expectedSize;
  }
}

export function isKnownShard(shardName: string): boolean {
  return findTableName(shardName) !== undefined || VALUE_FIELDS.some((field) => field === shardName);
}
