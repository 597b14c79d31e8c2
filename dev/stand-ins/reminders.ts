import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock, Reminders } from "@/services/types";
import type { ZonedTime } from "@/utils/date";

import type { SwitchStore } from "../switches";

export interface RecordedReminder {
  readonly id: string;
  readonly time: ZonedTime;
  readonly title: string;
  readonly body: string;
}

/** Both lists are ordered by time, earliest first. */
interface ReminderLog {
  readonly scheduled: readonly RecordedReminder[];
  readonly delivered: readonly RecordedReminder[];
}

export interface RecordingReminders extends Reminders {
  readonly log: StoreApi<ReminderLog>;
  /** Simulates a tap on a notification. With no listener yet it is a launch tap, which the first listener receives. */
  tapNotification(): void;
}

/** Keeps reminders in memory, and moves each one to `delivered` when `clock` reaches its time. */
export function createRecordingReminders(switches: SwitchStore, clock: Clock): RecordingReminders {
  const log = createStore<ReminderLog>(() => ({ scheduled: [], delivered: [] }));
  const tapListeners = new Set<() => void>();
  let hasLaunchTap = false;

  const isGranted = (): boolean => switches.getState().reminderPermission === "granted";

  function deliverDueReminders(): void {
    const { scheduled, delivered } = log.getState();
    const due = scheduled.filter(({ time }) => time.epochMs <= clock.getEpochMs());
    if (due.length === 0) return;
    log.setState({
      scheduled: scheduled.slice(due.length),
      delivered: isGranted() ? [...delivered, ...due] : delivered,
    });
  }

  /** Delivers first: a phone would already have shown a due reminder, so the app cannot cancel or replace it. */
  function getScheduledExcept(id: string): RecordedReminder[] {
    deliverDueReminders();
    return log.getState().scheduled.filter((reminder) => reminder.id !== id);
  }

  clock.subscribe(deliverDueReminders);

  return {
    log,
    async schedule(id, time, title, body) {
      if (!isGranted()) return;
      const scheduled = [...getScheduledExcept(id), { id, time, title, body }];
      log.setState({ scheduled: scheduled.sort((first, second) => first.time.epochMs - second.time.epochMs) });
    },
    cancel: async (id) => log.setState({ scheduled: getScheduledExcept(id) }),
    permission: async () => switches.getState().reminderPermission,
    async requestPermission() {
      const { reminderPermission, reminderPromptAnswer } = switches.getState();
      if (reminderPermission !== "undetermined") return reminderPermission;
      switches.setState({ reminderPermission: reminderPromptAnswer });
      return reminderPromptAnswer;
    },
    getPendingIds: async () => log.getState().scheduled.map(({ id }) => id),
    async dismissDelivered(shouldDismiss) {
      log.setState(({ delivered }) => ({ delivered: delivered.filter(({ body }) => !shouldDismiss(body)) }));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (hasLaunchTap) listener();
      hasLaunchTap = false;
      return () => tapListeners.delete(listener);
    },
    tapNotification() {
      hasLaunchTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
  };
}
