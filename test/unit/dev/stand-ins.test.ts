import { createTestServices } from "@/test/support/test-runtime";
import { DAY_MS, getZonedTime } from "@/utils/date";

let services;

beforeEach(() => {
  services = createTestServices();
});

function advanceDays(dayCount) {
  services.clock.setTime(services.clock.getEpochMs() + dayCount * DAY_MS);
}

describe("local billing", () => {
  test.each(["declined", "cancelled", "pending"])("grants nothing for a %s purchase", async (billingMode) => {
    services.switches.setState({ billingMode });

    expect(await services.billing.purchase("premium.yearly")).toMatchObject({ status: billingMode });
    expect(await services.billing.getEntitlement()).toMatchObject({ isPremium: false });
  });

  test("grants a pending plan on approval", async () => {
    services.switches.setState({ billingMode: "pending" });
    await services.billing.purchase("premium.yearly");

    services.billing.approvePendingPurchase();

    expect(await services.billing.getEntitlement()).toMatchObject({ isPremium: true, plan: "yearly" });
  });

  test.each([
    ["premium.monthly", 29, true],
    ["premium.monthly", 30, false],
    ["premium.yearly", 365, false],
    ["premium.lifetime", 9999, true],
  ])("%s after %i days has isPremium %s", async (planId, dayCount, isPremium) => {
    await services.billing.purchase(planId);

    advanceDays(dayCount);

    expect(await services.billing.getEntitlement()).toMatchObject({ isPremium });
  });
});

describe("recording reminders", () => {
  async function scheduleForTomorrow(body) {
    const { clock, reminders } = services;
    await reminders.requestPermission();
    await reminders.schedule("morning", getZonedTime(clock.getEpochMs() + DAY_MS, clock.getTimeZone()), "Title", body);
  }

  test("replaces a reminder with the same id", async () => {
    await scheduleForTomorrow("first");
    await scheduleForTomorrow("second");

    expect(services.reminders.log.getState().scheduled).toMatchObject([{ body: "second" }]);
  });

  test("delivers a reminder when the clock reaches it", async () => {
    await scheduleForTomorrow("first");

    advanceDays(1);

    expect(services.reminders.log.getState()).toMatchObject({ scheduled: [], delivered: [{ body: "first" }] });
  });

  test("schedules nothing after permission is refused", async () => {
    services.switches.setState({ reminderPromptAnswer: "denied" });

    await scheduleForTomorrow("first");

    expect(await services.reminders.getPendingIds()).toEqual([]);
  });
});
