import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { Runtime } from "@/services/runtime";
import type { AppState } from "@/store/state";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime requires a RuntimeContext provider, which the entry mounts");
  return runtime;
}

/** `selector` must return a primitive or a reference that is stable while its inputs are unchanged. */
export function useAppStore<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useRuntime().store, selector);
}
