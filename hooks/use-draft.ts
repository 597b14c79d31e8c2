import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { requestConfirmation } from "@/services/messages";
import { getChangedFields } from "@/utils/records/diff";

import { useRuntime } from "./use-runtime";

interface DraftHandle<Draft> {
  readonly draft: Draft;
  readonly updateDraft: (fields: Partial<Draft>) => void;
  /** Lets the screen close without a question. */
  readonly markSaved: () => void;
}

/**
 * A form's unsaved fields. Closing the screen asks before it drops them. A screen that is removed without that question,
 * as by a navigation reset, keeps its text under `draftKey` for the next time it opens.
 */
export function useDraft<Draft extends { readonly text: string }>(
  draftKey: string,
  initial: Draft,
): DraftHandle<Draft> {
  const runtime = useRuntime();
  const { store, services } = runtime;
  const navigation = useNavigation();
  const [draft, setDraft] = useState(() => ({
    ...initial,
    text: store.getState().draftTexts[draftKey] ?? initial.text,
  }));
  const isSettledRef = useRef(false);
  const isDirty = getChangedFields(initial, { ...draft, text: draft.text.trim() }).length > 0;

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => {
      isSettledRef.current = true;
      navigation.dispatch(data.action);
    };
    if (isSettledRef.current) return leaveScreen();
    return requestConfirmation(runtime, {
      title: "Discard your changes?",
      message: "What you wrote here hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep writing",
      onConfirm: leaveScreen,
    });
  });

  const handleUnmount = useEffectEvent(() => {
    const isKept = isDirty && !isSettledRef.current;
    store.setState(({ draftTexts }) => ({
      draftTexts: { ...draftTexts, [draftKey]: isKept ? draft.text : undefined },
    }));
    if (isKept) services.feedback.showToast("Your draft is kept");
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    draft,
    updateDraft: (fields) => setDraft((current) => ({ ...current, ...fields })),
    markSaved: () => {
      isSettledRef.current = true;
    },
  };
}
