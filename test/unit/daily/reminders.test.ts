import { selectDailyAffirmation } from "@/services/daily-pick";
import { resumeRuntime } from "@/services/lifecycle";
import { requestReminderPermission } from "@/services/publishing";
import {
  changeSettings,
  deleteAffirmation,
  flushEffects,
  installApp,
  launchApp,
  relaunchApp,
  setClockTime,
  updateAffirmation,
} from "@/test/support/publishing-harness";
import { createRange } from "@/utils/array";
import { pickEveningAffirmation } from "@/utils/daily/pick";
import { addDays, countDaysBetween, DAY_MS } from "@/utils/date";

jest.useFakeTimers();

const MORNING_ON = { morningOn: true };
const BOTH_ON = { morningOn: true, eveningOn: true };

const getScheduled = (app) => app.services.reminders.log.getState().scheduled;
const getDelivered = (app) => app.services.reminders.log.getState().delivered;

function getWallClockTimes(app, timeZone) {
  const formatter = new Intl.DateTimeFormat("en-GB", { timeZone, timeStyle: "short" });
  return new Set(getScheduled(app).map(({ time }) => formatter.format(time.epochMs)));
}

function serializeSurfaces({ services }) {
  return JSON.stringify([services.reminders.log.getState(), services.widgets.log.getState()]);
}

describe("the schedule, in Tokyo", () => {
  test.each([
    ["06:59", 0],
    ["07:00", 1],
  ])("at %s holds 30 mornings from day %i, then days 37, 45, 60 and 90", async (localTime, firstDayOffset) => {
    const app = await installApp({ time: `2025-04-08T${localTime}+09:00`, settings: MORNING_ON });
    const dayOffsets = getScheduled(app).map(({ time }) => countDaysBetween("2025-04-08", time.date));

    expect(dayOffsets).toEqual([...createRange(30).map((index) => firstDayOffset + index), 37, 45, 60, 90]);
  });

  test.each([...createRange(31), 37, 45, 60, 90])(
    "after %i days closed has delivered Today's line",
    async (dayCount) => {
      const date = addDays("2025-04-08", dayCount);
      const installTime = dayCount === 0 ? "2025-04-08T06:00+09:00" : "2025-04-08T12:00+09:00";
      const installedApp = await installApp({ time: installTime, affirmationCount: 7, settings: MORNING_ON });
      const app = await relaunchApp(installedApp, `${date}T07:00+09:00`);
      const { text } = selectDailyAffirmation(app.store.getState());

      expect(getDelivered(app).at(-1)).toMatchObject({ time: { date, time: "07:00" }, body: text });
    },
  );

  test("gives each evening its own date's line", async () => {
    const app = await installApp({ settings: { eveningOn: true } });
    const { affirmations } = app.store.getState().records;
    const dates = createRange(30).map((dayOffset) => addDays("2025-04-08", dayOffset));

    expect(getScheduled(app)).toMatchObject(
      dates.map((date) => ({ time: { date, time: "22:00" }, body: pickEveningAffirmation(affirmations, date).text })),
    );
  });

  test("never exceeds 64 pending reminders, also during rescheduling", async () => {
    const app = await installApp();
    const pendingCounts = [];
    app.services.reminders.log.subscribe(({ scheduled }) => pendingCounts.push(scheduled.length));

    await changeSettings(app, BOTH_ON);
    await changeSettings(app, { morningTime: "05:00" });
    await setClockTime(app, "2025-04-09T00:00+09:00");
    await setClockTime(app, "2025-03-01T12:00+09:00");
    await relaunchApp(app, "2025-03-05T12:00+09:00");

    expect(Math.max(...pendingCounts)).toBe(64);
  });

  test("is refilled by a launch after 100 days closed", async () => {
    const app = await relaunchApp(await installApp({ settings: BOTH_ON }), "2025-07-17T12:00+09:00");

    expect(getScheduled(app)).toHaveLength(64);
  });

  test("follows a changed time", async () => {
    const app = await installApp({ settings: MORNING_ON });
    await changeSettings(app, { morningTime: "08:15" });

    expect(getWallClockTimes(app, "Asia/Tokyo")).toEqual(new Set(["08:15"]));
  });

  test("is empty after the reminders are switched off", async () => {
    const app = await installApp({ settings: BOTH_ON });
    await changeSettings(app, { morningOn: false, eveningOn: false });

    expect(getScheduled(app)).toEqual([]);
  });

  test("carries an invitation when there are no affirmations", async () => {
    const app = await installApp({ affirmationCount: 0, settings: MORNING_ON });

    expect(getScheduled(app)[0].body).toContain("Write your first line");
  });
});

describe("published text", () => {
  let app;
  let affirmation;

  beforeEach(async () => {
    app = await relaunchApp(await installApp({ settings: BOTH_ON }), "2025-04-12T08:00+09:00");
    affirmation = selectDailyAffirmation(app.store.getState());
  });

  test("keeps no copy of a deleted affirmation", async () => {
    await deleteAffirmation(app, affirmation.id);

    expect(serializeSurfaces(app)).not.toContain(affirmation.text);
  });

  test("keeps no old copy of an edited affirmation", async () => {
    await updateAffirmation(app, affirmation.id, { text: "海のそばで暮らす 🌊" });

    expect(serializeSurfaces(app)).not.toContain(affirmation.text);
    expect(getScheduled(app).map(({ body }) => body)).toContain("海のそばで暮らす 🌊");
  });

  test("keeps the delivered reminders of other affirmations", async () => {
    const otherReminders = getDelivered(app).filter(({ body }) => body !== affirmation.text);
    await deleteAffirmation(app, affirmation.id);

    expect(otherReminders).not.toEqual([]);
    expect(getDelivered(app)).toEqual(otherReminders);
  });

  test("is replaced by the moon with hideLockScreenText", async () => {
    await changeSettings(app, { hideLockScreenText: true });

    expect(JSON.stringify(app.services.reminders.log.getState())).not.toMatch(/Line \d/);
    expect(getScheduled(app).find(({ id }) => id === "morning-2025-04-13").title).toBe("🌕 Full moon");
  });
});

describe("offset changes", () => {
  test.each([
    ["America/New_York", "2025-03-01"],
    ["America/New_York", "2025-10-25"],
    ["Australia/Lord_Howe", "2025-04-01"],
    ["Australia/Lord_Howe", "2025-10-01"],
  ])("07:00 stays 07:00 across the transition in %s after %s", async (timeZone, time) => {
    const app = await installApp({ time, timeZone, settings: MORNING_ON });

    expect(getWallClockTimes(app, timeZone)).toEqual(new Set(["07:00"]));
  });

  test("07:00 stays 07:00 once the app is opened after a flight from Tokyo to Los Angeles", async () => {
    const { services, stop } = await installApp({ settings: MORNING_ON });
    stop();
    services.clock.setTimeZone("America/Los_Angeles");

    expect(getWallClockTimes(await launchApp(services), "America/Los_Angeles")).toEqual(new Set(["07:00"]));
  });

  test("07:00 stays 07:00 when the zone changes from Tokyo to Sydney while the app is open", async () => {
    const app = await installApp({ settings: MORNING_ON });
    app.services.clock.setTimeZone("Australia/Sydney");
    await flushEffects();

    expect(getWallClockTimes(app, "Australia/Sydney")).toEqual(new Set(["07:00"]));
  });

  test.each([
    ["skipped", "02:30", "America/New_York", "2025-03-09", "03:05-04:00"],
    ["skipped", "02:15", "Australia/Lord_Howe", "2025-10-05", "02:35+11:00"],
    ["repeated", "01:30", "America/New_York", "2025-11-02", "01:05-05:00"],
    ["repeated", "01:45", "Australia/Lord_Howe", "2025-04-06", "01:35+10:30"],
  ])(
    "the %s %s in %s fires once, despite a launch just after the transition",
    async (_, morningTime, timeZone, date, launchTime) => {
      const launchMs = Date.parse(`${date}T${launchTime}`);
      const settings = { morningOn: true, morningTime };
      const app = await relaunchApp(await installApp({ time: launchMs - DAY_MS, timeZone, settings }), launchMs);
      await setClockTime(app, launchMs + DAY_MS);

      expect(getDelivered(app).filter(({ time }) => time.date === date)).toHaveLength(1);
    },
  );
});

describe("permission", () => {
  test("is not requested by publishing", async () => {
    const app = await installApp({ settings: MORNING_ON, reminderPermission: "undetermined" });

    expect(await app.services.reminders.permission()).toBe("undetermined");
  });

  test.each([
    ["granted", 34],
    ["denied", 0],
  ])("%s at the prompt leaves %i pending reminders", async (reminderPromptAnswer, expectedCount) => {
    const app = await installApp({ settings: MORNING_ON, reminderPermission: "undetermined" });
    app.services.switches.setState({ reminderPromptAnswer });
    await requestReminderPermission(app);
    await flushEffects();

    expect(app.store.getState().reminderPermission).toBe(reminderPromptAnswer);
    expect(getScheduled(app)).toHaveLength(expectedCount);
  });

  test.each([
    ["denied", "granted", 34],
    ["granted", "denied", 0],
  ])("changed from %s to %s in the background leaves %i pending reminders", async (before, after, expectedCount) => {
    const app = await installApp({ settings: MORNING_ON, reminderPermission: before });
    app.services.switches.setState({ reminderPermission: after });
    resumeRuntime(app);
    await flushEffects();

    expect(app.store.getState().reminderPermission).toBe(after);
    expect(getScheduled(app)).toHaveLength(expectedCount);
  });
});
