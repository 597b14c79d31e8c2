/** Shadows are the same warm black in both themes. They are strings because animated styles need them too. */
export const SHADOWS = {
  resting: "0px 1px 3px rgba(30, 22, 12, 0.28)",
  raised: "0px 3px 10px rgba(30, 22, 12, 0.18)",
  floating: "0px 8px 20px rgba(30, 22, 12, 0.3)",
} as const;
