import type { KnipConfig } from "knip";

const config: KnipConfig = {
  entry: [
    "app/**/*.tsx",
    "components/**/*.ios.tsx",
    "dev/main.tsx",
    "dev/*.config.{js,ts}",
    "targets/*/expo-target.config.js",
    "test/bench/{empty-app,in-page}/**/*.{js,tsx}",
    "test/bench/jitless.ts",
  ],
  // Scripts and tests read these packages' files by path.
  ignoreDependencies: ["@expo-google-fonts/klee-one", "@expo-google-fonts/noto-serif-jp", "konva"],
};

export default config;
