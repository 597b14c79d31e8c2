import {
  markDailyPickSeen,
  selectDailyAffirmation,
  selectLeadsFromTomorrow,
  setDailyPick,
} from "@/services/daily-pick";
import { loadState } from "@/services/persistence";
import { createRuntime } from "@/services/runtime";
import {
  addAffirmations,
  changeSettings,
  createAffirmations,
  deleteAffirmation,
  flushEffects,
  installApp,
  relaunchApp,
  setClockTime,
  updateAffirmation,
} from "@/test/support/publishing-harness";
import { pickMorningAffirmation } from "@/utils/daily/pick";

jest.useFakeTimers();

/** The first line is published while it is the only one, so it is the pick of the install date. */
const FIRST_ID = "line-000";
const OTHER_ID = "line-003";
/** With this count the hash selects another line than FIRST_ID, so a recomputed pick is detectable. */
const AFFIRMATION_COUNT = 17;

function getTodayId(app) {
  return selectDailyAffirmation(app.store.getState())?.id;
}

function computeRuleId(app) {
  const { records, now } = app.store.getState();
  return pickMorningAffirmation(records.affirmations, now.date).id;
}

function starAffirmation(app, id) {
  return updateAffirmation(app, id, { important: true });
}

describe("today's pick, in Tokyo", () => {
  test("is null without affirmations", async () => {
    const app = await installApp({ affirmationCount: 0 });

    expect(selectDailyAffirmation(app.store.getState())).toBeNull();
  });

  test("holds when affirmations are added", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT });

    expect(computeRuleId(app)).not.toBe(FIRST_ID);
    expect(getTodayId(app)).toBe(FIRST_ID);
  });

  test("holds when another affirmation is deleted", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT + 1 });
    await deleteAffirmation(app, OTHER_ID);

    expect(getTodayId(app)).toBe(FIRST_ID);
  });

  test("is the stored one directly after a load, before any publish", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT });
    const runtime = createRuntime(app.services);
    await loadState(runtime);

    expect(getTodayId(runtime)).toBe(FIRST_ID);
  });

  test("is recomputed when its affirmation is deleted", async () => {
    const app = await installApp();
    markDailyPickSeen(app);
    await deleteAffirmation(app, FIRST_ID);

    expect(getTodayId(app)).toBe(computeRuleId(app));
  });

  test("follows the rule after 100 days closed", async () => {
    const app = await relaunchApp(await installApp(), "2025-07-17T09:00+09:00");

    expect(app.store.getState().dailyPicks[0]).toMatchObject({ date: "2025-07-17", affirmationId: computeRuleId(app) });
  });

  test("returns when the clock moves back to its date", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT });
    await setClockTime(app, "2025-04-09T01:00+09:00");
    await setClockTime(app, "2025-04-08T23:00+09:00");

    expect(getTodayId(app)).toBe(FIRST_ID);
  });

  test("is shown again when a flight to Honolulu repeats its date", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT });
    markDailyPickSeen(app);
    app.services.clock.setTimeZone("Pacific/Honolulu");
    await flushEffects();
    await setClockTime(app, "2025-04-08T09:00-10:00");

    expect(getTodayId(app)).toBe(FIRST_ID);
  });

  test("is marked as seen with one store update", async () => {
    const app = await installApp();
    markDailyPickSeen(app);
    const state = app.store.getState();
    markDailyPickSeen(app);

    expect(app.store.getState()).toBe(state);
  });
});

describe("a star, in Tokyo", () => {
  test("picks again when Today has only been seen empty", async () => {
    const app = await installApp({ affirmationCount: 0 });
    markDailyPickSeen(app);
    await addAffirmations(app, createAffirmations(5));
    await starAffirmation(app, OTHER_ID);

    expect(getTodayId(app)).toBe(OTHER_ID);
  });

  test("picks again when the unseen pick is itself starred", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT });
    for (const { id } of createAffirmations(AFFIRMATION_COUNT)) await starAffirmation(app, id);

    expect(getTodayId(app)).toBe(computeRuleId(app));
  });

  test("does not replace a pick that Today has shown", async () => {
    const app = await installApp();
    markDailyPickSeen(app);
    await starAffirmation(app, OTHER_ID);

    expect(getTodayId(app)).toBe(FIRST_ID);
  });

  test("does not replace a pick that the morning reminder carried while the app was closed", async () => {
    const app = await relaunchApp(await installApp({ settings: { morningOn: true } }), "2025-04-08T08:00+09:00");
    await starAffirmation(app, OTHER_ID);

    expect(getTodayId(app)).toBe(FIRST_ID);
  });

  test("picks again when the morning reminder was switched off before its time", async () => {
    const app = await installApp({ settings: { morningOn: true } });
    await changeSettings(app, { morningOn: false });
    await setClockTime(app, "2025-04-08T08:00+09:00");
    await starAffirmation(app, OTHER_ID);

    expect(getTodayId(app)).toBe(OTHER_ID);
  });

  test("picks again when the morning reminder had no permission", async () => {
    const app = await installApp({ settings: { morningOn: true }, reminderPermission: "denied" });
    await setClockTime(app, "2025-04-08T08:00+09:00");
    await starAffirmation(app, OTHER_ID);

    expect(getTodayId(app)).toBe(OTHER_ID);
  });

  test("leads from midnight after a seen pick", async () => {
    const app = await installApp();
    markDailyPickSeen(app);
    await starAffirmation(app, OTHER_ID);
    await setClockTime(app, "2025-04-09T00:00+09:00");

    expect(getTodayId(app)).toBe(OTHER_ID);
  });

  test("leads on a later date that was seen before the clock moved backwards", async () => {
    const app = await installApp();
    markDailyPickSeen(app);
    await setClockTime(app, "2025-04-07T09:00+09:00");
    await starAffirmation(app, OTHER_ID);
    await setClockTime(app, "2025-04-08T09:00+09:00");

    expect(getTodayId(app)).toBe(OTHER_ID);
  });
});

describe("selectLeadsFromTomorrow", () => {
  test.each([
    { isSeen: true, id: OTHER_ID, important: true, expected: true },
    { isSeen: true, id: OTHER_ID, important: false, expected: false },
    { isSeen: true, id: FIRST_ID, important: true, expected: false },
    { isSeen: false, id: OTHER_ID, important: true, expected: false },
  ])(
    "is $expected for $id with important $important and isSeen $isSeen",
    async ({ isSeen, id, important, expected }) => {
      const app = await installApp();
      if (isSeen) markDailyPickSeen(app);
      await updateAffirmation(app, id, { important });

      expect(selectLeadsFromTomorrow(app.store.getState(), id)).toBe(expected);
    },
  );
});

describe("setDailyPick", () => {
  test("replaces a seen pick on Today, in the reminder and in the widgets", async () => {
    const app = await installApp({ settings: { morningOn: true } });
    markDailyPickSeen(app);
    setDailyPick(app, OTHER_ID);
    await flushEffects();

    expect(getTodayId(app)).toBe(OTHER_ID);
    expect(app.services.reminders.log.getState().scheduled[0].body).toBe("Line 3.");
    expect(app.services.widgets.log.getState().payload.entries[0].content.text).toBe("Line 3.");
  });

  test("ignores an unknown id", async () => {
    const app = await installApp({ affirmationCount: AFFIRMATION_COUNT });
    setDailyPick(app, "unknown");

    expect(getTodayId(app)).toBe(FIRST_ID);
  });
});
