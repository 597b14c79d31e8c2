import { useEffect, useState } from "react";

import { loadPlans } from "@/services/billing";
import type { StorePlan } from "@/services/types";

import { useRuntime } from "./use-runtime";

type PlansState =
  | { readonly status: "loading" | "unreachable" }
  | { readonly status: "loaded"; readonly plans: readonly StorePlan[] };

/** Loads the app store's plans. The returned function loads them again. */
export function useStorePlans(): [PlansState, () => void] {
  const runtime = useRuntime();
  const [state, setState] = useState<PlansState>({ status: "loading" });

  useEffect(() => {
    if (state.status !== "loading") return;
    void loadPlans(runtime).then((plans) =>
      setState(plans?.length ? { status: "loaded", plans } : { status: "unreachable" }),
    );
  }, [runtime, state.status]);

  return [state, () => setState({ status: "loading" })];
}
