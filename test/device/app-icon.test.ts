import { AppState, Platform } from "react-native";

import { createAppIconSetter } from "@/device/app-icon";
import { taskInfoModule } from "@/modules/task-info";

jest.mock("@/modules/task-info", () => ({ taskInfoModule: { getActivityCount: jest.fn() } }));

const getAppIconName = jest.fn();
const setAlternateAppIcon = jest.fn(async () => {});
globalThis.expo.modules.ExpoAlternateAppIcons = {
  supportsAlternateIcons: true,
  getAppIconName: () => getAppIconName(),
  setAlternateAppIcon: (name) => setAlternateAppIcon(name),
};

function createSetter(platform, currentIconName) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  getAppIconName.mockReturnValue(currentIconName);
  return createAppIconSetter();
}

function moveToBackground({ activityCount }) {
  taskInfoModule.getActivityCount.mockReturnValue(activityCount);
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener("background");
}

describe("on iOS", () => {
  test.each([
    [null, "fox", [["Fox"]]],
    ["Fox", "rabbit", [[null]]],
    ["Fox", "fox", []],
    [null, "rabbit", []],
  ])("with the icon %p, choosing the %s makes the calls %j", async (currentIconName, guideId, expectedCalls) => {
    await createSetter("ios", currentIconName)(guideId);
    expect(setAlternateAppIcon.mock.calls).toEqual(expectedCalls);
  });
});

describe("on Android", () => {
  test("only the last choice is applied, when the user leaves the app", async () => {
    const setAppIcon = createSetter("android", "Fox");
    await setAppIcon("owl");
    await setAppIcon("rabbit");
    moveToBackground({ activityCount: 1 });
    expect(setAlternateAppIcon.mock.calls).toEqual([["Rabbit"]]);
  });

  test.each([
    ["a system picker is open", "Rabbit", 2],
    ["it is already the guide's", "Fox", 1],
    ["the app was launched without an alias", null, 1],
  ])("the icon stays when %s", async (_name, currentIconName, activityCount) => {
    await createSetter("android", currentIconName)("fox");
    moveToBackground({ activityCount });
    expect(setAlternateAppIcon).not.toHaveBeenCalled();
  });
});
