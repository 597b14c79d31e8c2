import { shallow } from "zustand/vanilla/shallow";

import type { AppState } from "@/store/state";
import { buildForecast, type ForecastDay, mergeForecastPicks } from "@/utils/daily/forecast";
import { isTodayPickSeen, pinTodayPick, resolveTodayAffirmation } from "@/utils/daily/stored-picks";
import type { Affirmation, DailyPick } from "@/utils/records/schema";

import type { Runtime } from "./runtime";

/** Returns a row of the affirmations table, so the reference is stable. It does not depend on a prior publish. */
export function selectDailyAffirmation(state: AppState): Affirmation | null {
  return resolveTodayAffirmation(state);
}

/** True for a starred affirmation that cannot lead today, because another line has already been seen. */
export function selectLeadsFromTomorrow(state: AppState, affirmationId: string): boolean {
  const isStarred = state.records.affirmations.get(affirmationId)?.important === true;
  return isStarred && isTodayPickSeen(state) && selectDailyAffirmation(state)?.id !== affirmationId;
}

/** Skips an update that changes no pick, which would cost a write to storage. */
export function storeDailyPicks({ store }: Runtime, dailyPicks: readonly DailyPick[]): void {
  if (!shallow(dailyPicks, store.getState().dailyPicks)) store.setState({ dailyPicks });
}

/** Builds the forecast for a surface and stores its picks, so that Today later shows the published lines. */
export function commitForecast(runtime: Runtime): ForecastDay[] {
  const state = runtime.store.getState();
  const forecast = buildForecast(state);
  storeDailyPicks(runtime, mergeForecastPicks(state, forecast));
  return forecast;
}

/** Makes `affirmationId` the line for the rest of today. Ignores an id that is not in the table. */
export function setDailyPick(runtime: Runtime, affirmationId: string): void {
  const state = runtime.store.getState();
  if (state.records.affirmations.has(affirmationId)) storeDailyPicks(runtime, pinTodayPick(state, affirmationId));
}

/** Idempotent. Call it only while Today is focused: a mounted but covered screen has shown nothing. */
export function markDailyPickSeen(runtime: Runtime): void {
  const state = runtime.store.getState();
  const affirmation = selectDailyAffirmation(state);
  if (affirmation !== null && !isTodayPickSeen(state)) setDailyPick(runtime, affirmation.id);
}
