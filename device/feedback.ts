import { requireOptionalNativeModule } from "expo";
import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

import type { Feedback, HapticEvent } from "@/services/types";

const TOAST_DURATION_SECONDS = 3;

const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  longPress: () => Haptics.selectionAsync(),
  delete: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  lock: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  fulfill: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** burnt has a native module on iOS only, and throws on import when that module is absent. */
function loadBurnt(): typeof import("burnt") | null {
  return Platform.OS !== "ios" || requireOptionalNativeModule("Burnt") ? require("burnt") : null;
}

export const deviceFeedback: Feedback = {
  playHaptic(event) {
    HAPTIC_EFFECTS[event]().catch((error: unknown) => console.warn(`playHaptic(${event}) failed`, error));
  },
  showToast(message) {
    loadBurnt()?.toast({ title: message, preset: "none", duration: TOAST_DURATION_SECONDS });
  },
};
