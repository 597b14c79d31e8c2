import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

/** Removes the push entitlement and Live Activities, which expo-notifications and expo-widgets always add. */
export default function withLocalNotificationsOnly(config: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
}
