// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import releaseConfig from "../app.config";

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ["ios", "android", "web"],
  icon: "../assets/icons/rabbit.png",
  web: { output: "single", favicon: "../assets/icons/favicon.png" },
  // This project only serves JavaScript. The native projects are generated from the root config.
  plugins: [],
  // Expo Router generates route types only from a directory inside the project root, which ../app is not.
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};

export default config;
