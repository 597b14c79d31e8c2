import * as v from "valibot";

import {
  affirmationSchema,
  boardItemSchema,
  fulfillmentSchema,
  notebookSchema,
  type Settings,
  settingsSchema,
} from "./schema";
import type { RowByTable, TableName } from "./tables";

const ROW_SCHEMAS: { readonly [Table in TableName]: v.GenericSchema<unknown, RowByTable[Table]> } = {
  notebooks: notebookSchema,
  items: boardItemSchema,
  affirmations: affirmationSchema,
  fulfillments: fulfillmentSchema,
};

/** Returns the elements of `values` that are valid rows of the table. */
export function parseRows<Table extends TableName>(tableName: Table, values: readonly unknown[]): RowByTable[Table][] {
  const schema: v.GenericSchema<unknown, RowByTable[Table]> = ROW_SCHEMAS[tableName];
  const rows: RowByTable[Table][] = [];
  for (const value of values) {
    const result = v.safeParse(schema, value);
    if (result.success) rows.push(result.output);
  }
  return rows;
}

/** Takes missing and invalid fields from `defaults`. A missing field is valid, so a new setting needs no migration. */
export function parseSettings(value: unknown, defaults: Settings): { settings: Settings; isValid: boolean } {
  if (typeof value !== "object" || value === null || Array.isArray(value)) {
    return { settings: defaults, isValid: false };
  }
  const result = v.safeParse(settingsSchema, { ...defaults, ...value });
  if (result.success) return { settings: result.output, isValid: true };

  const invalidFields = new Set(result.issues.map((issue) => issue.path?.[0].key));
  const validEntries = Object.entries(value).filter(([field]) => !invalidFields.has(field));
  return { settings: v.parse(settingsSchema, { ...defaults, ...Object.fromEntries(validEntries) }), isValid: false };
}
