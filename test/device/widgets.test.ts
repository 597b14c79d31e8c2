import {
  getAndroidEntry,
  getWatchEntry,
  hosts,
  iosRuntime,
  renderIosWidget,
  WIDGETS_DIRECTORY_URI,
} from "@/test/support/widget-hosts";

import { readFileSync } from "node:fs";

import sharp from "sharp";

import { createDevicePhotoStore } from "@/device/photo-store";
import { createDeviceWidgets } from "@/device/widgets";
import { markDailyPickSeen, selectDailyAffirmation } from "@/services/daily-pick";
import { Directory, disk, resetDisk } from "@/test/support/expo-fakes/file-system";
import { getViewText } from "@/test/support/ios-widget-runtime";
import {
  changeSettings,
  deleteAffirmation,
  flushEffects,
  installApp,
  relaunchApp,
} from "@/test/support/publishing-harness";
import { createWidgetPayload } from "@/test/support/widget-payload";
import { createRange } from "@/utils/array";
import { DAY_MS } from "@/utils/date";

jest.mock("expo-file-system", () => require("@/test/support/expo-fakes/file-system"));
jest.mock("expo-image", () => require("@/test/support/expo-fakes/images"));
jest.mock("expo-image-manipulator", () => require("@/test/support/expo-fakes/images"));

const START_MS = Date.parse("2025-04-08T06:00+09:00");
const FAMILIES_WITH_TEXT = ["accessoryRectangular", "accessoryInline", "systemSmall", "systemMedium"];

let photoStore;
let widgets;

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  resetDisk();
  disk.directories.add(WIDGETS_DIRECTORY_URI);
  hosts.excludedDirectoryUris = [];
  photoStore = createDevicePhotoStore();
  widgets = createDeviceWidgets(photoStore);
});

const installAppWithWidgets = (options) => installApp({ time: START_MS, serviceOverrides: { widgets }, ...options });
const getTodayText = (app) => selectDailyAffirmation(app.store.getState()).text;
const findLine = (text) => text.match(/Line \d+\./)?.[0];
const findPhotoUri = (views) => views.find(({ props }) => props.uiImage)?.props.uiImage;
const listPhotoCopies = () => new Directory(WIDGETS_DIRECTORY_URI).list();

/** Returns the text of each iOS widget, the Android widget, the watch app and the complication at `epochMs`. */
function readSurfaces(epochMs) {
  const androidEntry = getAndroidEntry(epochMs);
  const { text, lockScreenText, moonGlyph } = getWatchEntry(epochMs);
  return [
    ...FAMILIES_WITH_TEXT.map((family) => getViewText(renderIosWidget(family, epochMs))),
    androidEntry.text + androidEntry.caption,
    moonGlyph + text,
    moonGlyph + lockScreenText,
  ];
}

async function publishPhoto(photoId, options = {}) {
  const image = sharp({ create: { width: 560, height: 420, channels: 3, background: "teal" } });
  await photoStore.writeFile(`${photoId}.thumbnail.jpg`, await image.jpeg().toBuffer());
  await widgets.publish(createWidgetPayload({ photoId, ...options }));
}

describe("the daily line", () => {
  test("is the same in three launches on one date, and on every surface", async () => {
    let app = await installAppWithWidgets();
    const lines = [];
    for (const time of ["08:00", "13:00", "23:58"]) {
      app = await relaunchApp(app, `2025-04-08T${time}+09:00`);
      markDailyPickSeen(app);
      await flushEffects();
      lines.push(getTodayText(app), ...readSurfaces(app.services.clock.getEpochMs()).map(findLine));
    }
    expect(new Set(lines)).toEqual(new Set([getTodayText(app)]));
  });

  test("is the same on every surface, in the morning reminder and on Today over 30 unopened days", async () => {
    let app = await installAppWithWidgets({ settings: { morningOn: true } });
    app.stop();
    const reminders = app.services.reminders.log.getState().scheduled;
    const days = [];
    for (const dayOffset of createRange(30)) {
      const epochMs = START_MS + dayOffset * DAY_MS;
      days.push({ epochMs, lines: [reminders[dayOffset].body, ...readSurfaces(epochMs)].map(findLine) });
    }

    for (const { epochMs, lines } of days) {
      app = await relaunchApp(app, epochMs);
      expect(new Set(lines)).toEqual(new Set([getTodayText(app)]));
    }
    expect(new Set(days.flatMap(({ lines }) => lines)).size).toBe(5);
  });

  test("is an invitation when there are no lines", async () => {
    await installAppWithWidgets({ affirmationCount: 0 });
    for (const text of readSurfaces(START_MS)) expect(text).toContain("Write your first line");
  });

  test("is an invitation with no moon after 90 days", async () => {
    await widgets.publish(createWidgetPayload());
    expect(new Set(readSurfaces(START_MS + 90 * DAY_MS))).toEqual(new Set(["Open Moonpress for today’s line"]));
  });
});

describe("privacy", () => {
  test("hidden text reaches neither the lock screen's storage nor the watch face", async () => {
    await changeSettings(await installAppWithWidgets(), { hideLockScreenText: true });
    const watchFaceTexts = createRange(91).map(
      (dayOffset) => getWatchEntry(START_MS + dayOffset * DAY_MS).lockScreenText,
    );
    expect(findLine(JSON.stringify([hosts.iosWidgets.LockScreenLine.timeline, watchFaceTexts]))).toBeUndefined();
  });

  test("hidden text and its photo stay off the small widget on an iPad's lock screen", async () => {
    await publishPhoto("sea", { hideText: true });
    const views = renderIosWidget("systemSmall", START_MS, { widgetRenderingMode: "vibrant" });
    expect(JSON.stringify(views)).not.toContain("sea");
  });

  test("a deleted line leaves no copy", async () => {
    const app = await installAppWithWidgets();
    const { id, text } = selectDailyAffirmation(app.store.getState());
    await deleteAffirmation(app, id);
    expect(JSON.stringify(hosts)).not.toContain(text);
  });

  test("the App Group's photos and preferences are excluded from backups", async () => {
    await widgets.publish(createWidgetPayload());
    expect(hosts.excludedDirectoryUris).toEqual([WIDGETS_DIRECTORY_URI, "file:///app-group/Library"]);
  });
});

describe("photos", () => {
  test.each(["systemSmall", "systemMedium"])("%s shows the App Group's copy", async (family) => {
    await publishPhoto("sea");
    expect(findPhotoUri(renderIosWidget(family, START_MS))).toBe(listPhotoCopies()[0].uri);
  });

  test("a copy is at most 320 px", async () => {
    await publishPhoto("sea");
    expect(await sharp(listPhotoCopies()[0].bytesSync()).metadata()).toMatchObject({ width: 320, height: 240 });
  });

  test("a photo that is no longer used leaves no copy", async () => {
    await publishPhoto("sea");
    await publishPhoto("garden");
    expect(listPhotoCopies().map(({ name }) => name)).toEqual(["garden.thumbnail.jpg"]);
  });

  test("a missing photo does not block its line", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await widgets.publish(createWidgetPayload({ text: "I rest.", photoId: "missing" }));
    expect(getViewText(renderIosWidget("systemMedium", START_MS))).toContain("I rest.");
  });
});

describe("iOS layouts", () => {
  beforeEach(() => widgets.publish(createWidgetPayload()));

  test.each([
    [5, "🌕"],
    [90, ""],
  ])("the circular widget on day %i shows %p", (dayOffset, expectedGlyph) => {
    expect(getViewText(renderIosWidget("accessoryCircular", START_MS + dayOffset * DAY_MS))).toBe(expectedGlyph);
  });

  test.each([...FAMILIES_WITH_TEXT, "accessoryCircular"])("%s opens Today", (family) => {
    const [root] = renderIosWidget(family, START_MS);
    expect(root.props.modifiers).toContainEqual({ $type: "widgetURL", url: "moonpress://today" });
  });

  test.each(["LockScreenLine", "HomeScreenLine"])("%s renders WidgetKit's placeholder", (name) => {
    expect(getViewText(iosRuntime.renderLayout(hosts.iosWidgets[name].layout, {}, {}))).toBe("Moonpress");
  });
});

describe("the Android widget", () => {
  test("shows the moon and opens Today", async () => {
    await widgets.publish(createWidgetPayload());
    expect(getAndroidEntry(START_MS)).toMatchObject({ caption: "🌔 Waxing gibbous", url: "moonpress://today" });
  });

  test("reads the stored photo, not a copy", async () => {
    await publishPhoto("sea");
    expect(getAndroidEntry(START_MS).photoUri).toBe(photoStore.getUri("sea.thumbnail.jpg"));
  });

  test("keeps no reference to a deleted photo", async () => {
    await publishPhoto("sea");
    await widgets.publish(createWidgetPayload({ photoId: null }));
    expect(JSON.stringify(hosts.androidTimeline)).not.toContain("sea.thumbnail.jpg");
  });

  test("has the fields that WidgetTimeline.kt reads", async () => {
    await widgets.publish(createWidgetPayload());
    const kotlinPath =
      require.resolve("@/modules/home-screen-widget/android/src/main/java/expo/modules/homescreenwidget/WidgetTimeline.kt");
    const fieldNames = readFileSync(kotlinPath, "utf8").match(/(?<=entry\.getString\(")\w+/g);
    expect(Object.keys(getAndroidEntry(START_MS))).toEqual(fieldNames);
  });
});

describe("the watch feed", () => {
  beforeEach(() => widgets.publish(createWidgetPayload()));

  test("is sent again when the session changes", () => {
    hosts.watchContext = null;
    hosts.watchSessionListener();
    expect(getWatchEntry(START_MS).text).toBe("I live by the sea.");
  });

  test("sends an unchanged timeline in a distinct context", async () => {
    const previousContext = hosts.watchContext;
    jest.setSystemTime(START_MS + 1);
    await widgets.publish(createWidgetPayload());
    expect(hosts.watchContext).not.toEqual(previousContext);
  });

  test("has the fields and types that WatchEntry decodes", () => {
    const swiftSource = readFileSync(require.resolve("@/targets/_shared/WatchTimeline.swift"), "utf8");
    const swiftTypes = { string: "String", number: "Double" };
    const declarations = Object.entries(getWatchEntry(START_MS)).map(
      ([name, value]) => `let ${name}: ${swiftTypes[typeof value]}`,
    );
    expect(declarations).toEqual(swiftSource.match(/let \w+: (String|Double)/g));
  });
});
