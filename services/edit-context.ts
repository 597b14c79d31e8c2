import type { EditContext } from "@/utils/edits/context";

import { getTimestamp, type Runtime } from "./runtime";

export function createEditContext(runtime: Runtime): EditContext {
  const { createId, random } = runtime.services;
  return { records: runtime.store.getState().records, timestamp: getTimestamp(runtime), createId, random };
}
