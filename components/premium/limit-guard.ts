import { router } from "expo-router";

import type { CommitResult } from "@/services/commit";
import { showBanner } from "@/services/messages";
import type { Runtime } from "@/services/runtime";
import { selectTier } from "@/store/selectors";
import { getCapacity, type InsertTarget, isRaisedByPremium, type LimitName } from "@/utils/plan/limits";

import { describeLimit, type PartialBatch } from "./limit-messages";

/** Opens the Premium sheet when Premium would help, and otherwise says what is full. */
export function reportLimit(runtime: Runtime, limit: LimitName, batch?: PartialBatch): void {
  if (selectTier(runtime.store.getState()) === "free" && isRaisedByPremium(limit)) {
    router.navigate({ pathname: "/premium", params: { limit, ...batch } });
  } else {
    showBanner(runtime, { tone: "info", message: describeLimit(limit, "premium", batch) });
  }
}

/** Returns whether there is room for `target`, and reports the limit when there is not. */
export function checkCapacity(runtime: Runtime, target: InsertTarget): boolean {
  const state = runtime.store.getState();
  const { limit, remaining } = getCapacity(state.records, selectTier(state), target);
  if (remaining <= 0) reportLimit(runtime, limit);
  return remaining > 0;
}

/** Returns whether an edit was committed, and reports the limit that blocked it otherwise. */
export function checkCommit(runtime: Runtime, result: CommitResult): boolean {
  if (result.status === "limited") reportLimit(runtime, result.limit);
  return result.status === "committed";
}
