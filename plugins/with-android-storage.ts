import path from "node:path";

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  XML,
} from "expo/config-plugins";

/** An upper bound, not an allocation. AsyncStorage's default of 6 MB would cap the album. */
const DATABASE_LIMIT_MB = 256;

const RULES_RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withDatabaseLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_LIMIT_MB),
    );
    return mod;
  });
}

function withExtractionRulesFile(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, "xml", `${RULES_RESOURCE_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
      });
      return mod;
    },
  ]);
}

/** From Android 12, `allowBackup="false"` stops cloud backups but not device-to-device transfers. */
function withExtractionRulesAttribute(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });
}

export default function withAndroidStorage(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withDatabaseLimit, withExtractionRulesFile, withExtractionRulesAttribute]);
}
