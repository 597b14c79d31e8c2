// Each widget library throws on import when its native module is absent, and Metro reports that as a fatal error even
// inside a try block. Each adapter is therefore required only after its native module has been found.
import { requireOptionalNativeModule } from "expo";
import { TurboModuleRegistry } from "react-native";

import type { PhotoStore, Widgets } from "@/services/types";

function loadIosWidgets(): typeof import("./ios-widgets") | null {
  return requireOptionalNativeModule("ExpoWidgets") ? require("./ios-widgets") : null;
}

function loadWatchFeed(): typeof import("./watch-feed") | null {
  return TurboModuleRegistry.get("WatchConnectivity") ? require("./watch-feed") : null;
}

function loadAndroidWidget(): typeof import("./android-widget") | null {
  return TurboModuleRegistry.get("AndroidWidget") ? require("./android-widget") : null;
}

/** An entry calls this at module scope, because Android runs the widget's task without mounting the app. */
export function registerWidgetTask(): void {
  loadAndroidWidget()?.registerAndroidWidgetTask();
}

export function createDeviceWidgets(photoStore: PhotoStore): Widgets {
  const adapters = [
    loadIosWidgets()?.createIosWidgets(photoStore),
    loadWatchFeed()?.createWatchFeed(),
    loadAndroidWidget()?.androidWidget,
  ].filter((adapter) => adapter !== undefined);

  return {
    async publish(payload) {
      await Promise.all(adapters.map((adapter) => adapter.publish(payload)));
    },
  };
}
