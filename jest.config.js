const commonConfig = {
  transform: { "\\.[cm]?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  moduleNameMapper: { "\\.css$": "<rootDir>/test/support/empty-module.js", "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { ...preset.transform, "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }] },
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@shopify/flash-list|burnt|standard-navigation|uniwind))",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/platform-setup.ts"],
    testMatch: ["<rootDir>/test/{device,screens}/**/*.test.{ts,tsx}"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...commonConfig, displayName: "unit", testMatch: ["<rootDir>/test/unit/**/*.test.ts"] },
    { ...commonConfig, displayName: "build", testMatch: ["<rootDir>/test/build/**/*.test.ts"] },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
