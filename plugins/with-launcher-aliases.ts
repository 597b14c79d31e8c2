import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

function isLinkFilter(filter: AndroidConfig.Manifest.ManifestIntentFilter): boolean {
  return filter.action?.some((action) => action.$["android:name"] === "android.intent.action.VIEW") ?? false;
}

/**
 * expo-alternate-app-icons changes the icon by disabling the component that launched the app. If that were
 * MainActivity, its deep links, which the widget uses, would stop resolving. This plugin moves every intent filter to
 * the icons' aliases, so that the app always launches through the one enabled alias.
 */
export default function withLauncherAliases(
  config: ExpoConfig,
  { defaultIconName }: { readonly defaultIconName: string },
): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const linkFilters = mainActivity["intent-filter"]?.filter(isLinkFilter) ?? [];
    for (const alias of application["activity-alias"] ?? []) {
      alias["intent-filter"]?.push(...linkFilters);
      if (alias.$?.["android:name"] === `.MainActivity${defaultIconName}`) alias.$["android:enabled"] = "true";
    }
    mainActivity["intent-filter"] = [];
    return mod;
  });
}
