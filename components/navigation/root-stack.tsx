import {
  DefaultTheme,
  type NativeStackNavigationOptions,
  router,
  Stack,
  ThemeProvider,
  useSegments,
} from "expo-router";
import { type ReactNode, useEffect } from "react";

import { BannerHost } from "@/components/ui/banner-host";
import { useRuntime } from "@/hooks/use-runtime";
import { useThemeColor } from "@/hooks/use-theme";

import { renderScreenLayout } from "./focus-boundary";

const SHEET_GROUP = "(sheets)";

function getScreenOptions({ route }: { readonly route: { readonly name: string } }): NativeStackNavigationOptions {
  if (route.name.startsWith(SHEET_GROUP)) {
    // A contained modal stays inside the navigator's view on iOS, so the confirm dialog can cover it.
    return { headerShown: false, presentation: "containedTransparentModal", animation: "fade" };
  }
  // iOS 26 swipes back from anywhere on the screen, which would steal drags on the board.
  return { headerShown: false, gestureEnabled: route.name !== "notebook/[id]" };
}

/** A banner waits while a sheet is open, because it would cover the sheet's controls. */
function ScreenBanners(): ReactNode {
  const segments: readonly string[] = useSegments();
  return segments[0] === SHEET_GROUP ? null : <BannerHost />;
}

export function RootStack(): ReactNode {
  const { reminders } = useRuntime().services;
  const background = useThemeColor("background");

  useEffect(
    () =>
      reminders.subscribeToTaps(() => (router.canDismiss() ? router.dismissTo("/today") : router.navigate("/today"))),
    [reminders],
  );

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={getScreenOptions} screenLayout={renderScreenLayout} />
      <ScreenBanners />
    </ThemeProvider>
  );
}
