import type { AccentColor } from "@/data/colors";
import type { Guide } from "@/data/guides";
import { resolveChoice } from "@/utils/plan/catalogs";
import type { Tier } from "@/utils/plan/limits";

import type { AppState, Banner } from "./state";

/** A past `expiresAt` alone does not end Premium: only an answer from the app store does. */
export function selectTier(state: AppState): Tier {
  return state.entitlement?.isPremium ? "premium" : "free";
}

export function selectGuide(state: AppState): Guide {
  return resolveChoice("guides", state.settings.guideId, selectTier(state));
}

export function selectAccentColor(state: AppState): AccentColor {
  return resolveChoice("colors", state.settings.colorId, selectTier(state));
}

export function selectIsLocked(state: AppState, notebookId: string): boolean {
  return state.settings.locked[notebookId] === true;
}

export function selectOpenPage(state: AppState, notebookId: string): number {
  return state.openPages.get(notebookId) ?? 0;
}

/** Returns the banner unless it offers to undo the last edit, an offer that ends with the next edit. */
export function selectNonUndoBanner({ banner }: AppState): Banner | null {
  return banner?.isUndoOffer ? null : banner;
}
