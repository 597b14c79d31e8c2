/** Stand-ins for WidgetKit, WatchConnectivity and Android's widget host. Import this before the code under test. */

import { getZonedTime } from "@/utils/date";

import { createIosWidgetRuntime } from "./ios-widget-runtime";

export const WIDGETS_DIRECTORY_URI = "file:///app-group/ExpoWidgets";

export const hosts = {
  /** `{ layout, timeline }` by widget name. */
  iosWidgets: {},
  watchContext: null,
  watchSessionListener: null,
  androidTimeline: null,
  excludedDirectoryUris: [],
};

jest.doMock("expo-widgets", () => ({
  widgetsDirectory: WIDGETS_DIRECTORY_URI,
  createWidget: (name, layout) => ({ updateTimeline: (timeline) => (hosts.iosWidgets[name] = { layout, timeline }) }),
}));

globalThis.expo.modules.ExpoWidgets = {};
globalThis.expo.modules.BackupExclusion = { excludeDirectory: async (uri) => hosts.excludedDirectoryUris.push(uri) };
globalThis.expo.modules.WatchSession = {
  updateContext: async (context) => (hosts.watchContext = context),
  addListener: (_eventName, listener) => (hosts.watchSessionListener = listener),
};
globalThis.expo.modules.HomeScreenWidget = { setTimeline: async (json) => (hosts.androidTimeline = JSON.parse(json)) };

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

/** Follows `loadCurrentEntry` in WidgetTimeline.kt, on a phone in Tokyo. */
export function getAndroidEntry(epochMs) {
  const { entriesByDate, fallbackEntry } = hosts.androidTimeline;
  return entriesByDate[getZonedTime(epochMs, "Asia/Tokyo").date] ?? fallbackEntry;
}
