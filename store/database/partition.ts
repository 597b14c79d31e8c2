import type { TableName } from "@/utils/records/tables";

/** Every gesture rewrites a shard of items, so those are small. Larger album shards mean fewer reads at launch. */
const MAX_ROWS_PER_SHARD: Record<TableName, number> = { notebooks: 50, items: 25, affirmations: 25, fulfillments: 100 };

type Table = ReadonlyMap<string, unknown>;

/** The assignment of one table's rows to shards. A row stays in its shard until it is deleted. */
export class Partition {
  private readonly tableName: TableName;
  private readonly rowsByShard = new Map<string, Map<string, unknown>>();
  private readonly shardByRowId = new Map<string, string>();

  constructor(tableName: TableName) {
    this.tableName = tableName;
  }

  getRows(shardName: string): unknown[] {
    return [...(this.rowsByShard.get(shardName)?.values() ?? [])];
  }

  setRow(shardName: string, id: string, row: unknown): void {
    const rows = this.rowsByShard.get(shardName) ?? new Map<string, unknown>();
    this.rowsByShard.set(shardName, rows.set(id, row));
    this.shardByRowId.set(id, shardName);
  }

  /** Compares the tables' rows by identity, applies the difference, and returns the names of the changed shards. */
  applyChanges(before: Table, after: Table): Set<string> {
    const changedShards = new Set<string>();
    if (before === after) return changedShards;

    after.forEach((row, id) => {
      if (before.get(id) === row) return;
      const shardName = this.shardByRowId.get(id) ?? this.findShardWithCapacity();
      this.setRow(shardName, id, row);
      changedShards.add(shardName);
    });
    const hasDeletedRows = this.shardByRowId.size > after.size;
    if (!hasDeletedRows) return changedShards;

    this.shardByRowId.forEach((shardName, id) => {
      if (after.has(id)) return;
      this.rowsByShard.get(shardName)?.delete(id);
      this.shardByRowId.delete(id);
      changedShards.add(shardName);
    });
    return changedShards;
  }

  private findShardWithCapacity(): string {
    for (let index = 0; ; index += 1) {
      const shardName = `${this.tableName}.${index}`;
      if ((this.rowsByShard.get(shardName)?.size ?? 0) < MAX_ROWS_PER_SHARD[this.tableName]) return shardName;
    }
  }
}
