import { getChangedFields } from "@/utils/records/diff";
import type { Settings } from "@/utils/records/schema";

import { DEFAULT_SETTINGS } from "../state";

/** Replaces unreadable settings. The user may have hidden their text, so the safe value is true. */
export const FALLBACK_SETTINGS: Settings = { ...DEFAULT_SETTINGS, hideLockScreenText: true };

/** Returns `recovered` with the changes that the user has made to the fallback, which are in `current`. */
export function mergeSettings(current: Settings, recovered: Settings): Settings {
  const changes = Object.fromEntries(
    getChangedFields(FALLBACK_SETTINGS, current).map((field) => [field, current[field]]),
  );
  return { ...recovered, ...changes, locked: { ...recovered.locked, ...current.locked } };
}
