import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { Uniwind } from "uniwind";

import { useAppStore } from "@/hooks/use-runtime";
import { getUniwindTheme, ThemeModeContext, useThemeColor } from "@/hooks/use-theme";
import { selectAccentColor } from "@/store/selectors";
import { getThemeMode } from "@/utils/almanac/night";

/** Applies day or night and the accent colour to the whole app. Layout effects set both before the first paint. */
export function AppTheme({ children }: { readonly children: ReactNode }): ReactNode {
  const mode = useAppStore((state) => getThemeMode(state.now, state.settings));
  const accentColor = useAppStore(selectAccentColor);
  const backgroundColor = useThemeColor("background");

  useLayoutEffect(() => Uniwind.setTheme(getUniwindTheme(mode)), [mode]);

  useLayoutEffect(() => {
    Uniwind.updateCSSVariables("light", { "--color-primary": accentColor.light });
    Uniwind.updateCSSVariables("dark", { "--color-primary": accentColor.dark });
  }, [accentColor]);

  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <ThemeModeContext value={mode}>
      <StatusBar style={mode === "day" ? "dark" : "light"} />
      {children}
    </ThemeModeContext>
  );
}
