import { requireOptionalNativeModule } from "expo";
import { AppState, Platform } from "react-native";

import { type GuideId, GUIDES } from "@/data/guides";
import { IDENTIFIERS } from "@/data/identifiers";
import { taskInfoModule } from "@/modules/task-info";
import type { System } from "@/services/types";

type IconLibrary = typeof import("expo-alternate-app-icons");
type IconSetter = System["setAppIcon"];

/** The library throws on import when its native module is absent. */
function loadIconLibrary(): IconLibrary | null {
  return requireOptionalNativeModule("ExpoAlternateAppIcons") ? require("expo-alternate-app-icons") : null;
}

function createIosIconSetter(library: IconLibrary): IconSetter {
  return async (guideId) => {
    const iconName = guideId === GUIDES[0].id ? null : IDENTIFIERS.appIcons[guideId];
    // iOS shows an alert for each change.
    if (library.getAppIconName() !== iconName) await library.setAlternateAppIcon(iconName);
  };
}

/** Android closes the app's task when its launcher alias is disabled, so the change waits until the user leaves. */
function createAndroidIconSetter(library: IconLibrary): IconSetter {
  let pendingGuideId: GuideId | null = null;

  AppState.addEventListener("change", (appState) => {
    if (appState !== "background" || pendingGuideId === null) return;
    // A picker, share sheet or purchase dialog also backgrounds the app, as a second activity in the same task.
    if (taskInfoModule?.getActivityCount() !== 1) return;

    const iconName = IDENTIFIERS.appIcons[pendingGuideId];
    const currentIconName = library.getAppIconName();
    pendingGuideId = null;
    // Null means that MainActivity was launched without an alias, in which case the library would disable it.
    if (currentIconName === null || currentIconName === iconName) return;
    library
      .setAlternateAppIcon(iconName)
      .catch((error: unknown) => console.warn(`setAlternateAppIcon(${iconName}) failed`, error));
  });

  return async (guideId) => {
    pendingGuideId = guideId;
  };
}

export function createAppIconSetter(): IconSetter {
  const library = loadIconLibrary();
  if (!library?.supportsAlternateIcons) return () => Promise.resolve();
  return Platform.OS === "android" ? createAndroidIconSetter(library) : createIosIconSetter(library);
}
