import { AndroidConfig, XML } from "expo/config-plugins";

import { IDENTIFIERS } from "@/data/identifiers";
import { getLinkedPackageNames, prebuildProject } from "@/test/support/prebuild";

let project;
let manifest;
let application;

beforeAll(async () => {
  project = prebuildProject("android");
  ({ manifest } = await readXml("AndroidManifest.xml"));
  [application] = manifest.application;
});

afterAll(() => project.deleteFiles());

const readXml = (relativePath) => XML.parseXMLAsync(project.readText(`app/src/main/${relativePath}`));
const getName = (element) => element.$["android:name"];
const isRemoved = (element) => element.$["tools:node"] === "remove";

describe("permissions", () => {
  test("the app's own manifest requests the network, exact alarms and vibration only", () => {
    expect(manifest["uses-permission"].filter((permission) => !isRemoved(permission)).map(getName)).toEqual([
      "android.permission.INTERNET",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  test.each([
    "android.permission.CAMERA",
    "android.permission.RECORD_AUDIO",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("%s is removed from the merged manifest", (name) => {
    expect(manifest["uses-permission"].filter(isRemoved).map(getName)).toContain(name);
  });
});

describe("storage", () => {
  test("backups are off", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])("the %s rules exclude every storage domain", async (section) => {
    const rules = (await readXml("res/xml/data_extraction_rules.xml"))["data-extraction-rules"][section];
    const domains = ["root", "file", "database", "sharedpref", "external"];
    expect(rules).toEqual([{ exclude: domains.map((domain) => ({ $: { domain, path: "." } })) }]);
  });

  test("AsyncStorage may grow to 256 MB", () => {
    expect(AndroidConfig.Properties.parsePropertiesFile(project.readText("gradle.properties"))).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "256",
    });
  });
});

describe("icons", () => {
  const findAlias = (iconName) =>
    application["activity-alias"].find((alias) => getName(alias) === `.MainActivity${iconName}`);

  test.each(Object.entries(IDENTIFIERS.appIcons))("the %s icon has a launcher alias", async (guideId, iconName) => {
    expect(findAlias(iconName).$["android:icon"]).toBe(`@mipmap/ic_launcher_${guideId}`);
    expect(await readXml(`res/mipmap-anydpi-v26/ic_launcher_${guideId}.xml`)).toHaveProperty("adaptive-icon");
  });

  test.each(Object.values(IDENTIFIERS.appIcons))("the %s alias handles the app's links", (iconName) => {
    const data = findAlias(iconName)["intent-filter"].flatMap((filter) => filter.data ?? []);
    expect(data).toContainEqual({ $: { "android:scheme": IDENTIFIERS.scheme } });
  });

  test("the default guide's alias is the only enabled entry point", () => {
    const entryPoints = [...application.activity, ...application["activity-alias"]].filter(
      (component) => component.$["android:enabled"] !== "false" && component["intent-filter"] !== undefined,
    );
    expect(entryPoints.map(getName)).toEqual([".MainActivityRabbit"]);
  });
});

describe("widget", () => {
  test("has a receiver", () => {
    expect(application.receiver.map(getName)).toEqual([`.widget.${IDENTIFIERS.widgets.homeScreen}`]);
  });

  test("updates every 30 minutes", async () => {
    const provider = (await readXml("res/xml/widgetprovider_homescreenline.xml"))["appwidget-provider"];
    expect(provider.$["android:updatePeriodMillis"]).toBe("1800000");
  });
});

describe("autolinking", () => {
  let packageNames;

  beforeAll(() => {
    packageNames = getLinkedPackageNames("android");
  });

  test.each(["store-billing", "task-info", "react-native-android-widget"])("links %s", (name) => {
    expect(packageNames).toContain(name);
  });

  test.each(["expo-widgets", "react-native-watch-connectivity"])("leaves out %s, which only iOS uses", (name) => {
    expect(packageNames).not.toContain(name);
  });
});
