import { toast } from "burnt";
import * as Haptics from "expo-haptics";

import type { Feedback, HapticEvent } from "@/services/types";

const TOAST_DURATION_SECONDS = 3;

const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  longPress: () => Haptics.selectionAsync(),
  delete: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  lock: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  fulfill: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const deviceFeedback: Feedback = {
  playHaptic(event) {
    HAPTIC_EFFECTS[event]().catch((error: unknown) => console.warn(`playHaptic(${event}) failed`, error));
  },
  showToast(message) {
    toast({ title: message, preset: "none", duration: TOAST_DURATION_SECONDS });
  },
};
