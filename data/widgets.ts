import { IDENTIFIERS } from "./identifiers";

/** Widgets are drawn outside the app, where the tokens of globals.css are not available. */
export const WIDGET_PALETTES = {
  light: { background: "#f5efe2", text: "#352f28", mutedText: "#6e6455", photoBorder: "#fffdf7", tape: "#e2a5a5" },
  dark: { background: "#2a2e43", text: "#ece7d8", mutedText: "#b0b3c7", photoBorder: "#ece7d8", tape: "#e6c98a" },
} as const;

export type WidgetPalette = (typeof WIDGET_PALETTES)[keyof typeof WIDGET_PALETTES];

/** A tap on any widget opens Today. */
export const WIDGET_URL = `${IDENTIFIERS.scheme}://today`;
