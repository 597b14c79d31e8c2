import { getMoon, type Moon } from "@/utils/almanac/moon";
import { createRange } from "@/utils/array";
import { addDays, type LocalDate } from "@/utils/date";
import type { Affirmation, DailyPick } from "@/utils/records/schema";

import { pickEveningAffirmation, pickMorningAffirmation } from "./pick";
import { type PickState, resolveTodayAffirmation } from "./stored-picks";

/** `morning` and `evening` are null when there are no affirmations. */
export interface ForecastDay {
  readonly date: LocalDate;
  readonly morning: Affirmation | null;
  readonly evening: Affirmation | null;
  readonly moon: Moon;
}

export const FORECAST_HORIZON_DAYS = 90;
/** Past picks are retained so that a date keeps its line when the clock or the zone moves backwards. */
const PICK_RETENTION_DAYS = 7;

/** Returns today and the 90 dates after it, so an index is an offset in days. */
export function buildForecast(state: PickState): ForecastDay[] {
  const { records, dailyPicks, now } = state;
  const { affirmations } = records;
  const seenAffirmations = new Map(
    dailyPicks.filter(({ seen }) => seen).map(({ date, affirmationId }) => [date, affirmations.get(affirmationId)]),
  );
  const resolveMorning = (date: LocalDate): Affirmation | null => {
    if (date === now.date) return resolveTodayAffirmation(state);
    return seenAffirmations.get(date) ?? pickMorningAffirmation(affirmations, date);
  };

  return createRange(FORECAST_HORIZON_DAYS + 1).map((dayOffset) => {
    const date = addDays(now.date, dayOffset);
    return {
      date,
      morning: resolveMorning(date),
      evening: pickEveningAffirmation(affirmations, date),
      moon: getMoon(date, now.timeZone),
    };
  });
}

/** Returns the picks to store when `forecast` is published. An unchanged pick keeps its identity. */
export function mergeForecastPicks({ dailyPicks, now }: PickState, forecast: readonly ForecastDay[]): DailyPick[] {
  const oldestDate = addDays(now.date, -PICK_RETENTION_DAYS);
  const pastPicks = dailyPicks.filter(({ date }) => date >= oldestDate && date < now.date);
  const picksByDate = new Map(dailyPicks.map((pick) => [pick.date, pick]));
  const forecastPicks = forecast.flatMap(({ date, morning }) => {
    if (morning === null) return [];
    const stored = picksByDate.get(date);
    if (stored?.affirmationId === morning.id) return [stored];
    return [{ date, affirmationId: morning.id, seen: false, reminderAt: null }];
  });
  return [...pastPicks, ...forecastPicks];
}
