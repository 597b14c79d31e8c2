import { markDailyPickSeen, selectDailyAffirmation } from "@/services/daily-pick";
import { resumeRuntime, startRuntime } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import {
  changeSettings,
  flushEffects,
  installApp,
  launchApp,
  setClockTime,
  updateAffirmation,
} from "@/test/support/publishing-harness";

jest.useFakeTimers();

let app;
let reminders;
let publishSpy;
let scheduleSpy;

const getScheduledBodies = () => reminders.log.getState().scheduled.map(({ body }) => body);
const getFirstWidgetEntry = () => app.services.widgets.log.getState().payload.entries[0];
const editTodayText = (text) => updateAffirmation(app, "line-000", { text });

beforeEach(async () => {
  app = await installApp({ settings: { morningOn: true } });
  reminders = app.services.reminders;
  publishSpy = jest.spyOn(app.services.widgets, "publish");
  scheduleSpy = jest.spyOn(reminders, "schedule");
});

afterEach(() => jest.restoreAllMocks());

describe("triggers, in Tokyo", () => {
  test.each([
    ["a minute tick", () => setClockTime(app, "2025-04-08T06:01+09:00")],
    ["a change of items", () => app.store.setState(({ records }) => ({ records: { ...records, items: new Map() } }))],
    ["an unrelated setting", () => changeSettings(app, { nightOn: false })],
    ["marking the pick as seen", () => markDailyPickSeen(app)],
  ])("%s publishes nothing", async (_, applyChange) => {
    const pendingIdsSpy = jest.spyOn(reminders, "getPendingIds");
    await applyChange();
    await flushEffects();

    expect(publishSpy).not.toHaveBeenCalled();
    expect(pendingIdsSpy).not.toHaveBeenCalled();
  });

  test("midnight publishes the new date's line to the widgets", async () => {
    await setClockTime(app, "2025-04-09T00:00+09:00");
    const { text } = selectDailyAffirmation(app.store.getState());

    expect(getFirstWidgetEntry()).toMatchObject({ date: "2025-04-09", content: { text } });
  });

  test("a return to the foreground publishes the widgets once", async () => {
    resumeRuntime(app);
    await flushEffects();

    expect(publishSpy).toHaveBeenCalledTimes(1);
  });

  test("a return to the foreground schedules only the reminders that the system has lost", async () => {
    await reminders.cancel("morning-2025-04-10");
    resumeRuntime(app);
    await flushEffects();

    expect(scheduleSpy.mock.calls.map(([id]) => id)).toEqual(["morning-2025-04-10"]);
  });

  test("a launch is ready before its first publish", async () => {
    app.stop();
    const runtime = createRuntime(app.services);
    const stop = startRuntime(runtime);
    await jest.advanceTimersByTimeAsync(0);
    stop();

    expect(runtime.store.getState().loadStatus).toBe("ready");
    expect(publishSpy).not.toHaveBeenCalled();
  });

  test("a launch with damaged storage leaves the published lines in place", async () => {
    const expectedBodies = getScheduledBodies();
    app.stop();
    app.services.switches.setState({ isStorageDamaged: true });
    const damagedApp = await launchApp(app.services);

    expect(damagedApp.store.getState().loadStatus).toBe("damaged");
    expect(publishSpy).not.toHaveBeenCalled();
    expect(getScheduledBodies()).toEqual(expectedBodies);
  });

  test("edits during a publish share one further publish, which carries the last text", async () => {
    let finishPublish;
    publishSpy.mockReturnValueOnce(new Promise((resolve) => (finishPublish = resolve)));
    for (const text of ["First", "Second", "Third"]) await editTodayText(text);
    finishPublish();
    await flushEffects();

    expect(publishSpy.mock.calls.map(([payload]) => payload.entries[0].content.text)).toEqual(["First", "Third"]);
  });
});

describe("failures", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

  test.each([
    ["rejects", () => Promise.reject(new Error("publish failed"))],
    ["never settles", () => new Promise(() => {})],
  ])("reminders are updated when widgets.publish %s", async (_, publish) => {
    publishSpy.mockImplementation(publish);
    await editTodayText("First");
    await editTodayText("Second");

    expect(getScheduledBodies()[0]).toBe("Second");
  });

  test.each(["permission", "getPendingIds", "schedule", "dismissDelivered"])(
    "widgets are updated when reminders.%s rejects",
    async (methodName) => {
      jest.spyOn(reminders, methodName).mockRejectedValue(new Error(`${methodName} failed`));
      await editTodayText("Edited");

      expect(getFirstWidgetEntry().content.text).toBe("Edited");
    },
  );

  test("a reminder that cannot be replaced does not keep its old text", async () => {
    scheduleSpy.mockRejectedValueOnce(new Error("schedule failed"));
    await editTodayText("Edited");

    expect(getScheduledBodies()).toHaveLength(33);
    expect(getScheduledBodies()).not.toContain("Line 0.");
  });

  test("the next publish retries a reminder that failed", async () => {
    scheduleSpy.mockRejectedValueOnce(new Error("schedule failed"));
    await editTodayText("Edited");
    resumeRuntime(app);
    await flushEffects();

    expect(getScheduledBodies()).toHaveLength(34);
  });
});
