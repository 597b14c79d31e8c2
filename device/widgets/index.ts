import { requireOptionalNativeModule } from "expo";

import { homeScreenWidgetModule } from "@/modules/home-screen-widget";
import { watchSessionModule } from "@/modules/watch-session";
import type { PhotoStore, Widgets } from "@/services/types";

import { createAndroidWidget } from "./android-widget";
import { createWatchFeed } from "./watch-feed";

/** expo-widgets throws on import when its native module is absent, which Metro treats as fatal even in a try block. */
function loadIosWidgets(): typeof import("./ios-widgets") | null {
  return requireOptionalNativeModule("ExpoWidgets") ? require("./ios-widgets") : null;
}

export function createDeviceWidgets(photoStore: PhotoStore): Widgets {
  const iosWidgets = loadIosWidgets();
  const adapters: Widgets[] = [];
  if (iosWidgets !== null) adapters.push(iosWidgets.createIosWidgets(photoStore));
  if (watchSessionModule !== null) adapters.push(createWatchFeed(watchSessionModule));
  if (homeScreenWidgetModule !== null) adapters.push(createAndroidWidget(homeScreenWidgetModule, photoStore));

  return {
    async publish(payload) {
      await Promise.all(adapters.map((adapter) => adapter.publish(payload)));
    },
  };
}
