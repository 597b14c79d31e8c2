import { createStore, type StoreApi } from "zustand/vanilla";

import type { Widgets } from "@/services/types";
import type { WidgetPayload } from "@/utils/widgets/payload";

interface WidgetLog {
  /** The last published payload, or null before the first one. */
  readonly payload: WidgetPayload | null;
}

export interface RecordingWidgets extends Widgets {
  readonly log: StoreApi<WidgetLog>;
}

export function createRecordingWidgets(): RecordingWidgets {
  const log = createStore<WidgetLog>(() => ({ payload: null }));
  return { log, publish: async (payload) => log.setState({ payload }) };
}
