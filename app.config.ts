// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { IDENTIFIERS } from "./data/identifiers";

const NIGHT_COLOR = "#2a2e43";

const config: ExpoConfig = {
  name: "Moonpress",
  slug: "moonpress",
  version: "1.0.0",
  scheme: "moonpress",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/rabbit.png",
  ios: { bundleIdentifier: IDENTIFIERS.applicationId, supportsTablet: true },
  android: { package: IDENTIFIERS.applicationId },
  plugins: [
    "expo-router",
    ["expo-splash-screen", { image: "./assets/icons/splash.png", imageWidth: 160, backgroundColor: NIGHT_COLOR }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
