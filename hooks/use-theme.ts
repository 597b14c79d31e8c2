import { createContext, useContext } from "react";
import { useCSSVariable } from "uniwind";

import type { ThemeMode } from "@/utils/almanac/night";

type ColorToken =
  | "background"
  | "primary"
  | "muted-foreground"
  | "paper-grid-line"
  | "spring"
  | "summer"
  | "autumn"
  | "winter"
  | "moon-lit"
  | "moon-unlit"
  | "sky-zenith"
  | "sky-horizon"
  | "star";

export const ThemeModeContext = createContext<ThemeMode>("day");

export function useThemeMode(): ThemeMode {
  return useContext(ThemeModeContext);
}

export function getUniwindTheme(mode: ThemeMode): "light" | "dark" {
  return mode === "day" ? "light" : "dark";
}

/** Reads a colour of globals.css, for SVG and native props that take no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
