import type { PlannedReminder } from "@/utils/daily/reminder-plan";

import type { Reminders } from "./types";

/** Makes the pending reminders equal to `plan`, and resolves with those now pending. Calls must not overlap. */
export type ReminderSync = (plan: readonly PlannedReminder[]) => Promise<PlannedReminder[]>;

export function createReminderSync(reminders: Reminders): ReminderSync {
  /** The serialized reminders that this launch has scheduled, by id. */
  const scheduledById = new Map<string, string>();

  async function cancelReminder(id: string): Promise<void> {
    scheduledById.delete(id);
    await reminders.cancel(id);
  }

  async function scheduleReminder(reminder: PlannedReminder): Promise<void> {
    const { id, time, title, body } = reminder;
    try {
      await reminders.schedule(id, time, title, body);
      scheduledById.set(id, JSON.stringify(reminder));
    } catch (error) {
      console.warn(`reminders.schedule(${id}) failed`, error);
      // The pending reminder that it would have replaced may hold deleted text.
      await cancelReminder(id);
    }
  }

  return async (plan) => {
    const pendingIds = new Set(await reminders.getPendingIds());
    const plannedIds = new Set(plan.map(({ id }) => id));
    // Cancelling first keeps the pending count within the system's limit at every step.
    for (const id of pendingIds) {
      if (!plannedIds.has(id)) await cancelReminder(id);
    }
    for (const reminder of plan) {
      const isUnchanged = pendingIds.has(reminder.id) && scheduledById.get(reminder.id) === JSON.stringify(reminder);
      if (!isUnchanged) await scheduleReminder(reminder);
    }
    return plan.filter(({ id }) => scheduledById.has(id));
  };
}
