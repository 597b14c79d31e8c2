import type { AppState } from "@/store/state";
import { resolveHemisphere } from "@/utils/almanac/hemisphere";
import { createCoalescingQueue } from "@/utils/coalescing-queue";
import { getAllowedBodies, planReminders } from "@/utils/daily/reminder-plan";
import { dropInvalidatedPicks, setReminderTimes } from "@/utils/daily/stored-picks";
import { findPhotoItem } from "@/utils/records/queries";
import type { Hemisphere, Settings } from "@/utils/records/schema";
import { buildWidgetPayload } from "@/utils/widgets/payload";

import { commitForecast, selectDailyAffirmation, storeDailyPicks } from "./daily-pick";
import { createReminderSync, type ReminderSync } from "./reminder-sync";
import type { Runtime } from "./runtime";
import type { Unsubscribe } from "./types";

/** Keeps the first forecast and its native calls off the JavaScript thread while the first screen renders. */
const LAUNCH_DELAY_MS = 300;

const CONTENT_SETTINGS = ["hideLockScreenText", "hemisphere"] as const;
const SCHEDULE_SETTINGS = ["morningOn", "morningTime", "eveningOn", "eveningTime"] as const;

function getHemisphere({ services, store }: Runtime): Hemisphere {
  return resolveHemisphere(store.getState().settings.hemisphere, services.system.getLocale().regionCode);
}

async function publishWidgets(runtime: Runtime): Promise<void> {
  const { records, settings, now } = runtime.store.getState();
  const payload = buildWidgetPayload({
    forecast: commitForecast(runtime),
    records,
    hideText: settings.hideLockScreenText,
    hemisphere: getHemisphere(runtime),
    timeZone: now.timeZone,
  });
  await runtime.services.widgets.publish(payload);
}

async function publishReminders(runtime: Runtime, syncReminders: ReminderSync): Promise<void> {
  const { services, store } = runtime;
  // The store's `reminderPermission` is "undetermined" until its first refresh, which would cancel every reminder.
  const isGranted = (await services.reminders.permission()) === "granted";
  const { settings, now } = store.getState();
  const plan = isGranted
    ? planReminders({ forecast: commitForecast(runtime), settings, hemisphere: getHemisphere(runtime), now })
    : [];

  const mornings = (await syncReminders(plan)).filter(({ kind }) => kind === "morning");
  storeDailyPicks(runtime, setReminderTimes(store.getState(), new Map(mornings.map(({ time }) => [time.date, time]))));
}

async function dismissOutdatedReminders({ services, store }: Runtime): Promise<void> {
  const { records, settings } = store.getState();
  const allowedBodies = getAllowedBodies(records.affirmations, settings.hideLockScreenText);
  await services.reminders.dismissDelivered((body) => !allowedBodies.has(body));
}

function hasSettingChanged(state: AppState, previous: AppState, names: readonly (keyof Settings)[]): boolean {
  return names.some((name) => state.settings[name] !== previous.settings[name]);
}

/** Replacing a photo always changes `orphanPhotoIds`, so a plain move skips the scan. */
function hasLinkedPhotoChanged(state: AppState, previous: AppState): boolean {
  if (state.orphanPhotoIds === previous.orphanPhotoIds) return false;
  return [...state.records.affirmations.values()].some(
    ({ photoItemId: id }) =>
      findPhotoItem(state.records, id)?.assetRef !== findPhotoItem(previous.records, id)?.assetRef,
  );
}

/** Runs on every store update, so it compares references. */
function hasContentChanged(state: AppState, previous: AppState): boolean {
  return (
    state.publishRequestCount !== previous.publishRequestCount ||
    state.now.date !== previous.now.date ||
    state.now.timeZone !== previous.now.timeZone ||
    state.records.affirmations !== previous.records.affirmations ||
    hasLinkedPhotoChanged(state, previous) ||
    hasSettingChanged(state, previous, CONTENT_SETTINGS) ||
    (state.dailyPicks !== previous.dailyPicks && selectDailyAffirmation(state) !== selectDailyAffirmation(previous))
  );
}

function hasScheduleChanged(state: AppState, previous: AppState): boolean {
  const hasClockMovedBackwards = state.now.epochMs < previous.now.epochMs;
  return (
    hasClockMovedBackwards ||
    state.reminderPermission !== previous.reminderPermission ||
    hasSettingChanged(state, previous, SCHEDULE_SETTINGS)
  );
}

/** Returns a function that requests a run of `task`. Each task has its own queue, so a failure blocks no other task. */
function createTaskTrigger({ store }: Runtime, name: string, task: () => Promise<void>): () => void {
  const enqueue = createCoalescingQueue<void>();
  async function runTask(): Promise<void> {
    if (store.getState().loadStatus !== "ready") return;
    await task().catch((error: unknown) => console.warn(`${name} failed`, error));
  }
  return () => void enqueue(runTask);
}

/** Keeps reminders and widgets equal to the forecast. */
export function startPublishing(runtime: Runtime): Unsubscribe {
  const syncReminders = createReminderSync(runtime.services.reminders);
  const triggerReminders = createTaskTrigger(runtime, "publishReminders", () =>
    publishReminders(runtime, syncReminders),
  );
  const triggerDismissal = createTaskTrigger(runtime, "dismissOutdatedReminders", () =>
    dismissOutdatedReminders(runtime),
  );
  const triggerWidgets = createTaskTrigger(runtime, "publishWidgets", () => publishWidgets(runtime));
  let launchTimer: ReturnType<typeof setTimeout> | undefined;
  let hasPublished = false;

  function publishAll(): void {
    hasPublished = true;
    triggerReminders();
    triggerDismissal();
    triggerWidgets();
  }

  function scheduleFirstPublish(): void {
    launchTimer = setTimeout(publishAll, LAUNCH_DELAY_MS);
  }

  if (runtime.store.getState().loadStatus === "ready") scheduleFirstPublish();
  const unsubscribe = runtime.store.subscribe((state, previous) => {
    if (state.loadStatus !== "ready") return;
    if (previous.loadStatus !== "ready") {
      scheduleFirstPublish();
      return;
    }
    if (state.records.affirmations !== previous.records.affirmations) {
      storeDailyPicks(runtime, dropInvalidatedPicks(runtime.store.getState(), previous.records.affirmations));
    }
    if (!hasPublished) return;
    if (hasContentChanged(state, previous)) publishAll();
    else if (hasScheduleChanged(state, previous)) triggerReminders();
  });

  return () => {
    unsubscribe();
    clearTimeout(launchTimer);
  };
}

/** Publishes again and re-reads the permission, which the user can change in the system's settings. Never rejects. */
export async function refreshPublishing({ services, store }: Runtime): Promise<void> {
  store.setState(({ publishRequestCount }) => ({ publishRequestCount: publishRequestCount + 1 }));
  try {
    store.setState({ reminderPermission: await services.reminders.permission() });
  } catch (error) {
    console.warn("reminders.permission() failed", error);
  }
}

/** Shows the system's prompt if the system still allows one, and stores the answer. Never rejects. */
export async function requestReminderPermission({ services, store }: Runtime): Promise<void> {
  try {
    store.setState({ reminderPermission: await services.reminders.requestPermission() });
  } catch (error) {
    console.warn("reminders.requestPermission() failed", error);
  }
}
