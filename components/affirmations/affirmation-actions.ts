import { router } from "expo-router";

import { checkCapacity } from "@/components/premium/limit-guard";
import { commitEdit } from "@/services/commit";
import { selectLeadsFromTomorrow, setDailyPick } from "@/services/daily-pick";
import { requestConfirmation, showBanner } from "@/services/messages";
import type { Runtime } from "@/services/runtime";
import { buildDeleteAffirmationEdit } from "@/utils/edits/affirmations";
import type { Affirmation } from "@/utils/records/schema";

export function openNewAffirmation(runtime: Runtime): void {
  if (checkCapacity(runtime, { kind: "affirmation" })) router.navigate("/affirmation");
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
