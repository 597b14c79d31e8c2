/** The first entry is the default. */
export const BACKGROUNDS = [
  { id: "grid", name: "Grid" },
  { id: "kraft", name: "Kraft" },
  { id: "plain", name: "Plain" },
] as const;
