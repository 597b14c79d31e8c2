import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

type IntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;

function isDevClientScheme(scheme: string): boolean {
  return scheme.startsWith("exp+");
}

/** Returns the link filters among `filters`, reduced to the schemes that satisfy `predicate`. */
function selectLinkFilters(filters: readonly IntentFilter[], predicate: (scheme: string) => boolean): IntentFilter[] {
  return filters.flatMap((filter) => {
    const data = filter.data?.filter(({ $ }) => predicate($["android:scheme"] ?? "")) ?? [];
    return data.length === 0 ? [] : [{ ...filter, data }];
  });
}

/**
 * expo-alternate-app-icons changes the icon by disabling the component that launched the app. If that were
 * MainActivity, its deep links, which the widget uses, would stop resolving. This plugin moves the launcher and link
 * filters to the icons' aliases, so that users always launch the app through the one enabled alias.
 */
export default function withLauncherAliases(
  config: ExpoConfig,
  { defaultIconName }: { readonly defaultIconName: string },
): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const filters = mainActivity["intent-filter"] ?? [];
    for (const alias of application["activity-alias"] ?? []) {
      alias["intent-filter"]?.push(...selectLinkFilters(filters, (scheme) => !isDevClientScheme(scheme)));
      if (alias.$?.["android:name"] === `.MainActivity${defaultIconName}`) alias.$["android:enabled"] = "true";
    }
    // `expo run:android` needs this scheme to connect the app to Metro, and does not search aliases for it.
    mainActivity["intent-filter"] = selectLinkFilters(filters, isDevClientScheme);
    return mod;
  });
}
