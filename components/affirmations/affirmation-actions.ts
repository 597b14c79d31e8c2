import { router } from "expo-router";

import { checkCapacity } from "@/components/premium/limit-guard";
import { commitEdit } from "@/services/commit";
import { selectLeadsFromTomorrow, setDailyPick } from "@/services/daily-pick";
import { requestConfirmation, showBanner } from "@/services/messages";
import { requestReminderPermission } from "@/services/publishing";
import type { Runtime } from "@/services/runtime";
import { updateSettings } from "@/services/settings";
import { buildDeleteAffirmationEdit } from "@/utils/edits/affirmations";
import type { Affirmation } from "@/utils/records/schema";

export function openNewAffirmation(runtime: Runtime, params: { source?: "moon" } = {}): void {
  if (checkCapacity(runtime, { kind: "affirmation" })) router.navigate({ pathname: "/affirmation", params });
}

/** Reminders start off, so the first affirmation offers them. */
export function offerMorningReminder(runtime: Runtime): void {
  if (runtime.store.getState().settings.morningOn) return;
  const enableReminder = (): void => {
    updateSettings(runtime, { morningOn: true });
    runtime.services.feedback.showToast("Change the time in Settings");
    void requestReminderPermission(runtime);
  };
  showBanner(runtime, {
    tone: "guide",
    message: "Shall I bring you the day's line each morning?",
    action: { label: "Yes, please", onPress: enableReminder },
  });
}

/** Call after starring. Today's line holds once it has been seen, so only the user can replace it. */
export function offerUseToday(runtime: Runtime, affirmationId: string): void {
  if (!selectLeadsFromTomorrow(runtime.store.getState(), affirmationId)) return;
  showBanner(runtime, {
    tone: "info",
    message: "Leads from tomorrow",
    action: { label: "Use today", onPress: () => setDailyPick(runtime, affirmationId) },
  });
}

export function confirmDeleteAffirmation(runtime: Runtime, affirmation: Affirmation): void {
  requestConfirmation(runtime, {
    title: "Delete this line?",
    message: "It will also leave your boards, reminders and widgets. This can't be undone.",
    confirmLabel: "Delete",
    onConfirm: () => commitEdit(runtime, buildDeleteAffirmationEdit(affirmation)),
  });
}
