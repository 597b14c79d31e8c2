import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useRetainedRecord } from "@/hooks/use-records";
import type { RowByTable, TableName } from "@/utils/records/tables";

import { NotFoundScreen } from "./not-found";

const SUBJECTS: Record<TableName, string> = {
  notebooks: "notebook",
  items: "item",
  affirmations: "line",
  fulfillments: "wish",
};

interface RouteRecordProps<Table extends TableName> {
  readonly table: Table;
  /** The route parameter that holds the id. */
  readonly param?: "id" | "notebookId";
  readonly children: (row: RowByTable[Table]) => ReactNode;
}

/** Looks up the record that the route names, and shows a real screen when there is none. */
export function RouteRecord<Table extends TableName>({
  table,
  param = "id",
  children,
}: RouteRecordProps<Table>): ReactNode {
  const row = useRetainedRecord(table, useLocalSearchParams<{ id?: string; notebookId?: string }>()[param]);
  return row ? children(row) : <NotFoundScreen subject={SUBJECTS[table]} />;
}
