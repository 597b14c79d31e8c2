import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { AppState, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RecoveryScreen } from "@/components/recovery/recovery-screen";
import { AppTheme } from "@/components/theme/app-theme";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useStartupFonts } from "@/hooks/use-fonts";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { resumeRuntime } from "@/services/lifecycle";

import { FocusBoundary } from "./focus-boundary";
import { RootStack } from "./root-stack";

void preventAutoHideAsync();

/** Keeps the splash screen up until the stored settings say which theme the first frame needs. */
export function RootLayout(): ReactNode {
  const runtime = useRuntime();
  const loadStatus = useAppStore((state) => state.loadStatus);
  const confirmation = useAppStore((state) => state.confirmation);
  const isReady = useStartupFonts() && loadStatus !== "loading";

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") resumeRuntime(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);

  if (!isReady) return null;
  return (
    <AppTheme>
      <GestureHandlerRootView>
        <View className="flex-1 overflow-hidden bg-background">
          <DoubleTapGuard>
            <FocusBoundary isActive={confirmation === null}>
              {loadStatus === "damaged" ? <RecoveryScreen /> : <RootStack />}
            </FocusBoundary>
            {confirmation && <ConfirmDialog {...confirmation} />}
          </DoubleTapGuard>
        </View>
      </GestureHandlerRootView>
    </AppTheme>
  );
}
