const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

/** The Metro config of both entries. They differ in `projectRoot` alone. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Inline requires defer each module until its first use, which keeps backups and gestures off the path to the Shelf.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Uniwind resolves cssEntryFile from the working directory, which is the repository root.
  return withUniwindConfig(config, { cssEntryFile: "./globals.css" });
}

module.exports = { createMetroConfig };
