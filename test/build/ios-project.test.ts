import { readdirSync } from "node:fs";

import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";

import { IDENTIFIERS } from "@/data/identifiers";
import { getLinkedPackages, prebuildProject } from "@/test/support/prebuild";

const TARGET_NAMES = ["ExpoWidgetsTarget", "Moonpress", "MoonpressComplication", "MoonpressWatch"];

let project;
let rootObject;
let targets;

beforeAll(() => {
  project = prebuildProject("ios");
  ({ rootObject } = XcodeProject.open(project.resolvePath("Moonpress.xcodeproj/project.pbxproj")));
  ({ targets } = rootObject.props);
});

afterAll(() => project.deleteFiles());

const getTarget = (name) => targets.find(({ props }) => props.name === name);
const getBuildSettings = (name) => getTarget(name).getDefaultConfiguration().props.buildSettings;
const readPlist = (relativePath) => plist.parse(project.readText(relativePath));

describe("targets", () => {
  test("the project has the app, the widgets, the watch app and the complication", () => {
    expect(targets.map(({ props }) => props.name).sort()).toEqual(TARGET_NAMES);
  });

  test.each([
    ["Moonpress", ["ExpoWidgetsTarget.appex", "MoonpressWatch.app"]],
    ["MoonpressWatch", ["MoonpressComplication.appex"]],
  ])("%s embeds %j", (name, expectedProducts) => {
    const copyPhases = getTarget(name).props.buildPhases.filter(({ isa }) => isa === "PBXCopyFilesBuildPhase");
    const products = copyPhases.flatMap(({ props }) => props.files).map(({ props }) => props.fileRef.props.path);
    expect(products.sort()).toEqual(expectedProducts);
  });

  test.each([
    ["Moonpress", ""],
    ["ExpoWidgetsTarget", ".widgets"],
    ["MoonpressWatch", ".watchkitapp"],
    ["MoonpressComplication", ".watchkitapp.linecomplication"],
  ])("the bundle identifier of %s derives from the application id", (name, suffix) => {
    expect(getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER).toBe(IDENTIFIERS.applicationId + suffix);
  });

  test("the watch app names the phone app as its companion", () => {
    expect(getBuildSettings("MoonpressWatch").INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(
      IDENTIFIERS.applicationId,
    );
  });

  test.each([
    ["MoonpressWatch", "watch"],
    ["MoonpressComplication", "watch-complication"],
  ])("%s has its own sources and the shared ones", (name, directoryName) => {
    const groups = getTarget(name).props.fileSystemSynchronizedGroups;
    expect(groups.map(({ props }) => props.path)).toEqual([directoryName, "_shared"]);
  });

  test.each([
    [IDENTIFIERS.widgets.homeScreen, "[.systemSmall, .systemMedium]"],
    [IDENTIFIERS.widgets.lockScreen, "[.accessoryRectangular, .accessoryInline, .accessoryCircular]"],
  ])("the widget %s supports %s", (name, families) => {
    expect(project.readText(`ExpoWidgetsTarget/${name}.swift`)).toContain(`.supportedFamilies(${families})`);
  });
});

describe("privacy", () => {
  test.each(TARGET_NAMES)("the only entitlement of %s is the App Group", (name) => {
    expect(readPlist(getBuildSettings(name).CODE_SIGN_ENTITLEMENTS)).toEqual({
      // WatchTimeline.swift builds this name from the bundle identifier.
      "com.apple.security.application-groups": [`group.${IDENTIFIERS.applicationId}`],
    });
  });

  test("the usage descriptions cover photos and the development client only", () => {
    const keys = Object.keys(readPlist("Moonpress/Info.plist")).filter((key) => key.endsWith("UsageDescription"));
    expect(keys).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("the privacy manifest declares no tracking and no collected data", () => {
    expect(readPlist("Moonpress/PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("AsyncStorage is excluded from backups", () => {
    expect(readPlist("Moonpress/Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

test.each(Object.entries(IDENTIFIERS.appIcons))("the %s icon is an alternate app icon", (guideId, iconName) => {
  expect(getBuildSettings("Moonpress").ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES).toContain(iconName);
  expect(readdirSync(project.resolvePath(`Moonpress/Images.xcassets/${iconName}.appiconset`))).toContain(
    `${guideId}.png`,
  );
});

test("the watch app inherits no alternate icon names from the project", () => {
  const { buildConfigurations } = rootObject.props.buildConfigurationList.props;
  const settingNames = buildConfigurations.flatMap(({ props }) => Object.keys(props.buildSettings));
  expect(settingNames).not.toContain("ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES");
});

test("the local modules and expo-widgets are linked", () => {
  expect(getLinkedPackages("ios").map(({ name }) => name)).toEqual(
    expect.arrayContaining(["store-billing", "backup-exclusion", "watch-session", "expo-widgets"]),
  );
});
