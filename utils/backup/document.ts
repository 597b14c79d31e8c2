import { strFromU8, strToU8 } from "fflate";
import * as v from "valibot";

import { parseJson } from "@/utils/json";
import { parseRows, parseSettings } from "@/utils/records/parse";
import { repairReferences } from "@/utils/records/repair";
import { notebookSchema, type Settings } from "@/utils/records/schema";
import type { Records, RowByTable, TableName } from "@/utils/records/tables";

import { BackupError } from "./errors";

const BACKUP_FORMAT = "moonpress-backup";
const BACKUP_VERSION = 1;

/** The content of backup.json. The entitlement is left out, so that a backup never carries Premium. */
export interface BackupDocument {
  readonly createdAt: string;
  readonly records: Records;
  readonly settings: Settings;
}

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });
const rowsSchema = v.array(v.unknown());
const documentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: notebookSchema.entries.createdAt,
  notebooks: rowsSchema,
  items: rowsSchema,
  affirmations: rowsSchema,
  fulfillments: rowsSchema,
  settings: v.optional(v.unknown()),
});

export function serializeDocument({ createdAt, records, settings }: BackupDocument): Uint8Array {
  const document = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    notebooks: [...records.notebooks.values()],
    affirmations: [...records.affirmations.values()],
    items: [...records.items.values()],
    fulfillments: [...records.fulfillments.values()],
    settings,
  };
  return strToU8(`${JSON.stringify(document, null, 2)}\n`);
}

function parseTable<Table extends TableName>(name: Table, values: readonly unknown[]): Map<string, RowByTable[Table]> {
  const table = new Map(parseRows(name, values).map((row) => [row.id, row]));
  if (table.size < values.length) {
    throw new BackupError("invalidRecords", `${values.length - table.size} rows of ${name} are invalid or duplicated`);
  }
  return table;
}

/** Returns a document whose references are all valid. One invalid row rejects the whole document. */
export function parseDocument(bytes: Uint8Array, defaultSettings: Settings): BackupDocument {
  const value = parseJson(strFromU8(bytes));
  if (value === undefined) throw new BackupError("invalidRecords", "The document is malformed JSON");
  if (!v.is(headerSchema, value)) throw new BackupError("notBackup", `format is not "${BACKUP_FORMAT}"`);
  if (value.version > BACKUP_VERSION) throw new BackupError("newerVersion", `version is ${value.version}`);

  const result = v.safeParse(documentSchema, value);
  if (!result.success) throw new BackupError("invalidRecords", v.summarize(result.issues));
  const { createdAt, notebooks, items, affirmations, fulfillments, settings } = result.output;
  const records: Records = {
    notebooks: parseTable("notebooks", notebooks),
    items: parseTable("items", items),
    affirmations: parseTable("affirmations", affirmations),
    fulfillments: parseTable("fulfillments", fulfillments),
  };
  return {
    createdAt,
    records: repairReferences(records),
    settings: parseSettings(settings, defaultSettings).settings,
  };
}
