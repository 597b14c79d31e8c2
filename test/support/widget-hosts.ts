/** Stand-ins for WidgetKit, WatchConnectivity and Android's widget host. Import this before the code under test. */

import { AppRegistry, NativeModules, Platform } from "react-native";

import { createIosWidgetRuntime } from "./ios-widget-runtime";

export const WIDGETS_DIRECTORY_URI = "file:///app-group/ExpoWidgets";

const ANDROID_WIDGET_INFO = { widgetName: "HomeScreenLine", widgetId: 1, width: 320, height: 170 };

export const hosts = {
  /** `{ layout, timeline }` by widget name. */
  iosWidgets: {},
  watchContext: null,
  watchListeners: {},
  androidViews: null,
  androidTask: null,
  excludedDirectoryUris: [],
};

jest.doMock("expo-widgets", () => ({
  widgetsDirectory: WIDGETS_DIRECTORY_URI,
  createWidget: (name, layout) => ({ updateTimeline: (timeline) => (hosts.iosWidgets[name] = { layout, timeline }) }),
}));

jest.doMock("react-native-watch-connectivity", () => ({
  updateApplicationContext: (context) => (hosts.watchContext = context),
  watchEvents: { addListener: (eventName, listener) => (hosts.watchListeners[eventName] = listener) },
}));

globalThis.expo.modules.ExpoWidgets = {};
globalThis.expo.modules.BackupExclusion = { excludeDirectory: async (uri) => hosts.excludedDirectoryUris.push(uri) };
NativeModules.WatchConnectivity = {};
NativeModules.AndroidWidget = {
  getWidgetInfo: async () => [ANDROID_WIDGET_INFO],
  drawWidgetById: (views) => (hosts.androidViews = views),
};
jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((_key, getTask) => (hosts.androidTask = getTask()));

// The library binds its native module on import, on Android only. This lets one test compare every surface.
const replacedPlatform = jest.replaceProperty(Platform, "OS", "android");
require("react-native-android-widget");
replacedPlatform.restore();

export const iosRuntime = createIosWidgetRuntime();

export function renderIosWidget(widgetFamily, epochMs, environment = {}) {
  const { layout, timeline } =
    hosts.iosWidgets[widgetFamily.startsWith("system") ? "HomeScreenLine" : "LockScreenLine"];
  const { props } = timeline.findLast(({ date }) => date.getTime() <= epochMs);
  return iosRuntime.renderLayout(layout, props, { widgetFamily, ...environment });
}

/** Follows `findEntry` in WatchTimeline.swift. */
export function getWatchEntry(epochMs) {
  return JSON.parse(hosts.watchContext.timeline).entries.findLast(({ startsAtMs }) => startsAtMs <= epochMs);
}

export function getAndroidWidgetText() {
  return hosts.androidViews.light.children
    .map(({ props }) => props.text ?? "")
    .filter(Boolean)
    .join(" ")
    .trim();
}

/** Runs a periodic update at `epochMs`. Requires Jest's fake timers. */
export async function updateAndroidWidget(epochMs) {
  jest.setSystemTime(epochMs);
  await hosts.androidTask({ ...ANDROID_WIDGET_INFO, widgetAction: "WIDGET_UPDATE" });
}
