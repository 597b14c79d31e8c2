/** The accent colour by day and by night. The first entry is the default. */
export const ACCENT_COLORS = [
  { id: "madder", name: "Madder", light: "#a8483a", dark: "#e6c98a" },
  { id: "pine", name: "Pine", light: "#3c6b50", dark: "#a9d1b0" },
  { id: "indigo", name: "Indigo", light: "#45548f", dark: "#b3c2f2" },
  { id: "plum", name: "Plum", light: "#9c3f66", dark: "#f0b4c8" },
  { id: "wisteria", name: "Wisteria", light: "#6f529e", dark: "#cfbcf0" },
  { id: "teal", name: "Teal", light: "#286a75", dark: "#98d3d8" },
  { id: "amber", name: "Amber", light: "#8a5713", dark: "#f3b68c" },
  { id: "charcoal", name: "Charcoal", light: "#4a4744", dark: "#d8d8de" },
] as const;

export type AccentColor = (typeof ACCENT_COLORS)[number];
