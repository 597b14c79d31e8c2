import type { LocalDate, ZonedTime } from "@/utils/date";
import { compareStrings } from "@/utils/records/queries";
import type { Affirmation, DailyPick } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

import { pickMorningAffirmation } from "./pick";

/** The part of the app's state that determines the daily line. */
export interface PickState {
  readonly records: Pick<Records, "affirmations">;
  readonly dailyPicks: readonly DailyPick[];
  readonly now: ZonedTime;
}

function isSeen({ seen, reminderAt }: DailyPick, now: ZonedTime): boolean {
  return seen || (reminderAt !== null && Date.parse(reminderAt) <= now.epochMs);
}

/** Ignores a pick whose affirmation has been deleted. */
function findTodayPick({ records, dailyPicks, now }: PickState): DailyPick | undefined {
  return dailyPicks.find(({ date, affirmationId }) => date === now.date && records.affirmations.has(affirmationId));
}

/** True once Today has shown today's pick or the morning reminder has carried it. */
export function isTodayPickSeen(state: PickState): boolean {
  const pick = findTodayPick(state);
  return pick !== undefined && isSeen(pick, state.now);
}

/** The stored pick holds, except that an unseen pick without a star yields to a starred affirmation. */
export function resolveTodayAffirmation(state: PickState): Affirmation | null {
  const { affirmations } = state.records;
  const pick = findTodayPick(state);
  const stored = pick && affirmations.get(pick.affirmationId);
  if (stored !== undefined && (stored.important || isTodayPickSeen(state))) return stored;

  const computed = pickMorningAffirmation(affirmations, state.now.date);
  return stored === undefined || computed?.important ? computed : stored;
}

/** Returns the picks with `affirmationId` as today's, marked as seen. */
export function pinTodayPick({ dailyPicks, now }: PickState, affirmationId: string): DailyPick[] {
  const todayPick = { date: now.date, affirmationId, seen: true, reminderAt: null };
  const otherPicks = dailyPicks.filter(({ date }) => date !== now.date);
  return [...otherPicks, todayPick].sort((a, b) => compareStrings(a.date, b.date));
}

/**
 * Drops the picks that an edit of the affirmations invalidates: today's, if it is unseen and the edit added a star,
 * and those of later dates that were seen before the clock moved backwards.
 */
export function dropInvalidatedPicks(state: PickState, previousAffirmations: Records["affirmations"]): DailyPick[] {
  const { records, dailyPicks, now } = state;
  const hasNewStar = [...records.affirmations.values()].some(
    ({ id, important }) => important && !previousAffirmations.get(id)?.important,
  );
  const isInvalidated = (pick: DailyPick): boolean =>
    pick.date === now.date ? hasNewStar && !isSeen(pick, now) : pick.date > now.date && pick.seen;
  return dailyPicks.filter((pick) => !isInvalidated(pick));
}

/** Sets each `reminderAt` from `pendingTimes`. A pick whose previous reminder has fired stays seen. */
export function setReminderTimes(
  { dailyPicks, now }: PickState,
  pendingTimes: ReadonlyMap<LocalDate, ZonedTime>,
): DailyPick[] {
  return dailyPicks.map((pick) => {
    const time = pendingTimes.get(pick.date);
    const reminderAt = time === undefined ? null : new Date(time.epochMs).toISOString();
    return reminderAt === pick.reminderAt ? pick : { ...pick, seen: isSeen(pick, now), reminderAt };
  });
}
