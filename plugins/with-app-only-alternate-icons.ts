import type { ExpoConfig } from "expo/config";
import { withXcodeProject } from "expo/config-plugins";

interface BuildConfiguration {
  readonly buildSettings?: Record<string, unknown>;
}

/**
 * expo-alternate-app-icons names its icons in every build configuration, including the project's. The watch app would
 * inherit those names, and its asset catalog does not contain them.
 */
export default function withAppOnlyAlternateIcons(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (mod) => {
    for (const { buildSettings } of Object.values<BuildConfiguration>(
      mod.modResults.pbxXCBuildConfigurationSection(),
    )) {
      if (buildSettings !== undefined && !("ASSETCATALOG_COMPILER_APPICON_NAME" in buildSettings)) {
        delete buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES;
      }
    }
    return mod;
  });
}
