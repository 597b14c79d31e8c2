import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { requestConfirmation } from "@/services/messages";

import { useRuntime } from "./use-runtime";

/** Asks before the screen closes with an unsaved draft. Call the returned function once the draft is saved. */
export function useDraftGuard(isDirty: boolean): () => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) return leaveScreen();
    return requestConfirmation(runtime, {
      title: "Discard your changes?",
      message: "What you wrote here hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep writing",
      onConfirm: leaveScreen,
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
