import { MOON_PHASES } from "@/data/moon-phases";
import { getMoonGlyph } from "@/utils/almanac/moon";
import { getElement } from "@/utils/array";
import { resolveLocalTime, type ZonedTime } from "@/utils/date";
import type { Hemisphere, Settings } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

import type { ForecastDay } from "./forecast";

type ReminderKind = "morning" | "evening";

export interface PlannedReminder {
  /** The same for one kind and date, so scheduling it again replaces the pending one. */
  readonly id: string;
  readonly kind: ReminderKind;
  readonly time: ZonedTime;
  readonly title: string;
  readonly body: string;
}

interface ReminderPlanInput {
  readonly forecast: readonly ForecastDay[];
  readonly settings: Settings;
  readonly hemisphere: Hemisphere;
  readonly now: ZonedTime;
}

/** 30 mornings, 30 evenings and 4 follow-up mornings total 64, the most that iOS keeps pending. */
const CONSECUTIVE_DAY_COUNT = 30;
const FOLLOW_UP_DAY_OFFSETS: Record<ReminderKind, readonly number[]> = { morning: [37, 45, 60, 90], evening: [] };

const TITLES: Record<ReminderKind, string> = { morning: "Today’s line", evening: "Before you sleep" };
const INVITATION_BODY = "Write your first line, and it will meet you here.";
const HIDDEN_TEXT_BODY = "Your line is waiting in Moonpress.";

function getContent(
  day: ForecastDay,
  kind: ReminderKind,
  { settings, hemisphere }: ReminderPlanInput,
): Pick<PlannedReminder, "title" | "body"> {
  const affirmation = day[kind];
  if (affirmation === null) return { title: TITLES[kind], body: INVITATION_BODY };
  if (!settings.hideLockScreenText) return { title: TITLES[kind], body: affirmation.text };

  const { phaseId } = day.moon;
  return { title: `${getMoonGlyph(phaseId, hemisphere)} ${MOON_PHASES[phaseId].name}`, body: HIDDEN_TEXT_BODY };
}

function planSeries(kind: ReminderKind, input: ReminderPlanInput): PlannedReminder[] {
  const { forecast, settings, now } = input;
  if (!settings[`${kind}On`]) return [];

  const localTime = settings[`${kind}Time`];
  const firstDayOffset = resolveLocalTime(now.date, localTime, now.timeZone).epochMs > now.epochMs ? 0 : 1;
  const days = [
    ...forecast.slice(firstDayOffset, firstDayOffset + CONSECUTIVE_DAY_COUNT),
    ...FOLLOW_UP_DAY_OFFSETS[kind].map((dayOffset) => getElement(forecast, dayOffset)),
  ];
  return days.map((day) => ({
    id: `${kind}-${day.date}`,
    kind,
    time: resolveLocalTime(day.date, localTime, now.timeZone),
    ...getContent(day, kind, input),
  }));
}

/** Returns every reminder that should be pending at `input.now`, earliest first. */
export function planReminders(input: ReminderPlanInput): PlannedReminder[] {
  const reminders = [...planSeries("morning", input), ...planSeries("evening", input)];
  return reminders.sort((a, b) => a.time.epochMs - b.time.epochMs);
}

/** Returns the bodies that a delivered reminder may still show. Any other was deleted, edited or hidden. */
export function getAllowedBodies(affirmations: Records["affirmations"], hideText: boolean): Set<string> {
  const texts = hideText ? [] : [...affirmations.values()].map(({ text }) => text);
  return new Set([INVITATION_BODY, HIDDEN_TEXT_BODY, ...texts]);
}
