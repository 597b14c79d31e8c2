import { router } from "expo-router";

/** Falls back to the Shelf on a screen that a link opened with no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
