import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";

import { useRuntime } from "@/hooks/use-runtime";
import { dismissConfirmation } from "@/services/messages";
import type { Confirmation } from "@/store/state";

import { AppText } from "./app-text";
import { Backdrop } from "./backdrop";
import { Button } from "./button";
import { FadeInView } from "./fade-in-view";
import { UserText } from "./user-text";

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
}: Confirmation): ReactNode {
  const runtime = useRuntime();
  const handleCancel = (): void => dismissConfirmation(runtime);
  const handleConfirm = (): void => {
    dismissConfirmation(runtime);
    onConfirm();
  };

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismissConfirmation(runtime);
      return true;
    });
    return () => subscription.remove();
  }, [runtime]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={handleCancel}
      className="absolute inset-0 items-center justify-center px-6 py-16"
    >
      <Backdrop onPress={handleCancel} />
      <FadeInView offsetY={12} className="w-full max-w-88 shrink rounded-3xl bg-background">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <UserText isTitle role="heading" variant="subtitle">
            {title}
          </UserText>
          <AppText variant="note" tone="muted" className="pb-3">
            {message}
          </AppText>
          <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
          <Button variant="secondary" label={cancelLabel} onPress={handleCancel} />
        </ScrollView>
      </FadeInView>
    </View>
  );
}
