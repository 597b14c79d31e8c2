// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { ACCENT_COLORS } from "./data/colors";
import { type GuideId, GUIDES } from "./data/guides";
import { IDENTIFIERS } from "./data/identifiers";
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from "./plugins/android-permissions";

const NIGHT_COLOR = "#2a2e43";
const DEFAULT_GUIDE_ID = GUIDES[0].id;
const WIDGET_TITLE = "Today’s line";

function getIconPath(guideId: GuideId): string {
  return `./assets/icons/${guideId}.png`;
}

function getAdaptiveIcon(guideId: GuideId): { foregroundImage: string; backgroundColor: string } {
  return { foregroundImage: `./assets/icons/${guideId}-foreground.png`, backgroundColor: NIGHT_COLOR };
}

const iosWidgetOptions = {
  bundleIdentifier: `${IDENTIFIERS.applicationId}.widgets`,
  groupIdentifier: IDENTIFIERS.appGroup,
  widgets: [
    {
      name: IDENTIFIERS.widgets.homeScreen,
      displayName: WIDGET_TITLE,
      description: "Your affirmation for the day, with its photo and the moon.",
      ios: { supportedFamilies: ["systemSmall", "systemMedium"], contentMarginsDisabled: true },
    },
    {
      name: IDENTIFIERS.widgets.lockScreen,
      displayName: WIDGET_TITLE,
      description: "Your affirmation for the day, or just the moon.",
      ios: { supportedFamilies: ["accessoryRectangular", "accessoryInline", "accessoryCircular"] },
    },
  ],
};

const config: ExpoConfig = {
  name: "Moonpress",
  slug: "moonpress",
  version: "1.0.0",
  scheme: IDENTIFIERS.scheme,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: getIconPath(DEFAULT_GUIDE_ID),
  ios: {
    bundleIdentifier: IDENTIFIERS.applicationId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.security.application-groups": [IDENTIFIERS.appGroup] },
    infoPlist: {
      // The share sheet needs this string for its "Save Image" action.
      NSPhotoLibraryAddUsageDescription: "Moonpress adds a wallpaper to your photos when you save one.",
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ["CA92.1", "1C8F.1"],
        FileTimestamp: ["C617.1"],
        SystemBootTime: ["35F9.1"],
        DiskSpace: ["E174.1"],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: IDENTIFIERS.applicationId,
    adaptiveIcon: getAdaptiveIcon(DEFAULT_GUIDE_ID),
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  // Mods run in reverse order, so a plugin that edits another's output comes before it.
  plugins: [
    "./plugins/with-local-notifications-only.ts",
    "./plugins/with-app-only-alternate-icons.ts",
    "./plugins/with-android-storage.ts",
    ["./plugins/with-launcher-aliases.ts", { defaultIconName: IDENTIFIERS.appIcons[DEFAULT_GUIDE_ID] }],
    "expo-router",
    // One dark splash screen serves both appearances, so that a launch at night never flashes.
    ["expo-splash-screen", { image: "./assets/icons/splash.png", imageWidth: 160, backgroundColor: NIGHT_COLOR }],
    ["expo-notifications", { icon: "./assets/icons/notification.png", color: ACCENT_COLORS[0].light }],
    [
      "expo-image-picker",
      {
        photosPermission: "Moonpress pastes the photos you choose into your notebook.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-alternate-app-icons",
      GUIDES.map(({ id }) => ({ name: IDENTIFIERS.appIcons[id], ios: getIconPath(id), android: getAdaptiveIcon(id) })),
    ],
    ["expo-widgets", iosWidgetOptions],
    "@bacons/apple-targets",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
