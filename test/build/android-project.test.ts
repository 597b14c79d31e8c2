import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, XML } from "expo/config-plugins";

import { IDENTIFIERS } from "@/data/identifiers";
import { getLinkedPackages, prebuildProject } from "@/test/support/prebuild";

let project;
let manifest;
let application;
let linkedPackages;

beforeAll(async () => {
  project = prebuildProject("android");
  ({ manifest } = await readXml("AndroidManifest.xml"));
  [application] = manifest.application;
  linkedPackages = getLinkedPackages("android");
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

  test("the default guide's alias is the only enabled launcher entry", () => {
    const isLauncherFilter = ({ category }) => category.map(getName).includes("android.intent.category.LAUNCHER");
    const launcherEntries = [...application.activity, ...application["activity-alias"]].filter(
      (component) => component.$["android:enabled"] !== "false" && component["intent-filter"].some(isLauncherFilter),
    );
    expect(launcherEntries.map(getName)).toEqual([".MainActivityRabbit"]);
  });

  test("MainActivity keeps only the development client's scheme, where Expo CLI finds it", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(["exp+moonpress"]);
  });
});

describe("the manifests of the app and its linked packages", () => {
  let applications;

  beforeAll(async () => {
    const manifestPaths = linkedPackages
      .flatMap(({ sourceDirectories }) => sourceDirectories)
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter(existsSync);
    const documents = await Promise.all(manifestPaths.map((file) => XML.parseXMLAsync(readFileSync(file, "utf8"))));
    applications = [application, ...documents.flatMap((document) => document.manifest.application ?? [])];
  });

  const getComponents = (tagName) => applications.flatMap((element) => element[tagName] ?? []);

  test("export no content provider", () => {
    const exportedValues = getComponents("provider").map((provider) => provider.$["android:exported"]);
    expect(new Set(exportedValues)).toEqual(new Set(["false"]));
  });

  test("declare one widget, whose receiver is not exported", () => {
    const widgetReceivers = getComponents("receiver").filter((receiver) =>
      receiver["meta-data"]?.map(getName).includes("android.appwidget.provider"),
    );
    expect(widgetReceivers).toMatchObject([
      { $: { "android:name": "expo.modules.homescreenwidget.HomeScreenWidgetProvider", "android:exported": "false" } },
    ]);
  });
});

describe("autolinking", () => {
  const getPackageNames = () => linkedPackages.map(({ name }) => name);

  test.each(["store-billing", "task-info", "home-screen-widget"])("links %s", (name) => {
    expect(getPackageNames()).toContain(name);
  });

  test("leaves out expo-widgets, which only iOS uses", () => {
    expect(getPackageNames()).not.toContain("expo-widgets");
  });
});
