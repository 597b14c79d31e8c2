import { createRecordingReminders } from "@/dev/stand-ins/reminders";
import { createSwitchStore } from "@/dev/switches";
import { createDeviceReminders } from "@/device/reminders";
import { selectDailyAffirmation } from "@/services/daily-pick";
import { resetNotificationSystem, tapLastNotification } from "@/test/support/fake-expo-notifications";
import { createManualClock } from "@/test/support/memory-services";
import { flushEffects, installApp, relaunchApp } from "@/test/support/publishing-harness";
import { resolveLocalTime } from "@/utils/date";

jest.mock("expo-notifications", () => require("@/test/support/fake-expo-notifications"));
jest.useFakeTimers();

const TIME_ZONE = "America/New_York";
/** Daylight saving time starts between the initial clock time and this morning. */
const FIRST_MORNING = resolveLocalTime("2025-03-09", "07:00", TIME_ZONE);
const SECOND_MORNING = resolveLocalTime("2025-03-10", "07:00", TIME_ZONE);

let clock;

beforeEach(() => {
  clock = createManualClock("2025-03-08T12:00-05:00", TIME_ZONE);
});

function createDeviceFixture(promptAnswer = "granted") {
  const system = resetNotificationSystem(clock);
  system.promptAnswer = promptAnswer;
  return {
    system,
    reminders: createDeviceReminders(),
    getDeliveredBodies: () => [...system.presented.values()].map(({ request }) => request.content.body),
    tapNotification: tapLastNotification,
  };
}

function createRecordingFixture(reminderPromptAnswer = "granted") {
  const reminders = createRecordingReminders(createSwitchStore({ reminderPromptAnswer }), clock);
  return {
    reminders,
    getDeliveredBodies: () => reminders.log.getState().delivered.map(({ body }) => body),
    tapNotification: reminders.tapNotification,
  };
}

describe.each([
  ["createDeviceReminders", createDeviceFixture],
  ["createRecordingReminders", createRecordingFixture],
])("the Reminders contract of %s", (_, createFixture) => {
  test("the permission is undetermined on a fresh install", async () => {
    expect(await createFixture().reminders.permission()).toBe("undetermined");
  });

  test.each(["granted", "denied"])("the answer %s is returned and retained", async (answer) => {
    const { reminders } = createFixture(answer);

    expect(await reminders.requestPermission()).toBe(answer);
    expect(await reminders.permission()).toBe(answer);
  });

  describe("with two pending reminders", () => {
    let reminders;
    let getDeliveredBodies;
    let tapNotification;

    beforeEach(async () => {
      ({ reminders, getDeliveredBodies, tapNotification } = createFixture());
      await reminders.requestPermission();
      await reminders.schedule("first", FIRST_MORNING, "Title", "First body");
      await reminders.schedule("second", SECOND_MORNING, "Title", "Second body");
    });

    function deliverAndTap(time) {
      clock.setTime(time.epochMs);
      tapNotification();
    }

    test("nothing is delivered early", () => {
      clock.setTime(FIRST_MORNING.epochMs - 1);

      expect(getDeliveredBodies()).toEqual([]);
    });

    test("a reminder moves from pending to delivered at its time", async () => {
      clock.setTime(FIRST_MORNING.epochMs);

      expect(getDeliveredBodies()).toEqual(["First body"]);
      expect(await reminders.getPendingIds()).toEqual(["second"]);
    });

    test("scheduling an id again replaces its reminder", async () => {
      await reminders.schedule("first", FIRST_MORNING, "Title", "Replaced body");
      clock.setTime(FIRST_MORNING.epochMs);

      expect(getDeliveredBodies()).toEqual(["Replaced body"]);
    });

    test.each([
      ["first", ["second"]],
      ["unknown", ["first", "second"]],
    ])("cancel(%s) leaves %j pending", async (id, expectedIds) => {
      await reminders.cancel(id);

      expect(await reminders.getPendingIds()).toEqual(expectedIds);
    });

    test("dismissDelivered removes only the matching bodies", async () => {
      clock.setTime(SECOND_MORNING.epochMs);
      await reminders.dismissDelivered((body) => body === "First body");

      expect(getDeliveredBodies()).toEqual(["Second body"]);
    });

    test("each tap calls the listener once", () => {
      const listener = jest.fn();
      reminders.subscribeToTaps(listener);
      deliverAndTap(FIRST_MORNING);
      deliverAndTap(SECOND_MORNING);

      expect(listener).toHaveBeenCalledTimes(2);
    });

    test("the launch tap reaches only the first subscription", () => {
      const listener = jest.fn();
      deliverAndTap(FIRST_MORNING);
      const unsubscribe = reminders.subscribeToTaps(listener);
      unsubscribe();
      reminders.subscribeToTaps(listener);

      expect(listener).toHaveBeenCalledTimes(1);
    });

    test("a removed listener receives no tap", () => {
      const listener = jest.fn();
      const unsubscribe = reminders.subscribeToTaps(listener);
      unsubscribe();
      deliverAndTap(FIRST_MORNING);

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe("createDeviceReminders with the permission already granted", () => {
  let system;
  let reminders;

  beforeEach(() => {
    ({ system, reminders } = createDeviceFixture());
    system.permission = "granted";
  });

  function installDeviceApp() {
    return installApp({ settings: { morningOn: true, eveningOn: true }, serviceOverrides: { clock, reminders } });
  }

  test("schedules without a prior prompt, as on Android 12", async () => {
    await reminders.schedule("first", FIRST_MORNING, "Title", "Body");

    expect(system.pending.get("first").content).toEqual({ title: "Title", body: "Body" });
  });

  test("shows a reminder that fires in the foreground", async () => {
    expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test("reports a launch tap once when it also arrives as an event", async () => {
    const listener = jest.fn();
    await reminders.schedule("first", FIRST_MORNING, "Title", "Body");
    clock.setTime(FIRST_MORNING.epochMs);
    tapLastNotification();
    reminders.subscribeToTaps(listener);
    tapLastNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("delivers Today's line on the 30th morning with the app closed", async () => {
    const app = await relaunchApp(await installDeviceApp(), "2025-04-07T07:00-04:00");
    const { text } = selectDailyAffirmation(app.store.getState());

    expect(system.presented.get("morning-2025-04-07").request.content.body).toBe(text);
  });

  test("reschedules all 64 reminders within the system's rules after a flight to Tokyo", async () => {
    await installDeviceApp();
    clock.setTimeZone("Asia/Tokyo");
    await flushEffects();
    expect(system.pending.size).toBe(64);

    clock.setTime("2025-03-09T06:59+09:00");
    expect(system.presented.has("morning-2025-03-09")).toBe(false);
    clock.setTime("2025-03-09T07:00+09:00");
    expect(system.presented.has("morning-2025-03-09")).toBe(true);
  });
});
