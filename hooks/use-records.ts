import { useState } from "react";
import { useShallow } from "zustand/react/shallow";

import type { GuideMessageKey } from "@/data/guides";
import { selectGuide, selectTier } from "@/store/selectors";
import { resolveChoice } from "@/utils/plan/catalogs";
import { getNotebookItems } from "@/utils/records/queries";
import type { BackgroundKind, BoardItem } from "@/utils/records/schema";
import type { RowByTable, TableName } from "@/utils/records/tables";

import { useAppStore } from "./use-runtime";

/** Returns a notebook's items from back to front. */
export function useNotebookItems(notebookId: string): readonly BoardItem[] {
  return useAppStore(useShallow((state) => getNotebookItems(state.records.items, notebookId)));
}

export function useRecord<Table extends TableName>(
  table: Table,
  id: string | undefined,
): RowByTable[Table] | undefined {
  return useAppStore((state) => (id === undefined ? undefined : state.records[table].get(id)));
}

/** Like `useRecord`, but keeps the row after its deletion, so that the sheet which deleted it can close undisturbed. */
export function useRetainedRecord<Table extends TableName>(
  table: Table,
  id: string | undefined,
): RowByTable[Table] | undefined {
  const row = useRecord(table, id);
  const [initialRow] = useState(row);
  return row ?? initialRow;
}

/** Returns the background to draw for a stored choice. */
export function useBackgroundKind(storedKind: BackgroundKind): BackgroundKind {
  return resolveChoice("backgrounds", storedKind, useAppStore(selectTier)).id;
}

export function useGuideMessage(key: GuideMessageKey): string {
  return useAppStore(selectGuide).messages[key];
}
