import { purchasePlan, refreshEntitlement, restorePurchases } from "@/services/billing";
import { selectTier } from "@/store/selectors";
import { createTestRuntime } from "@/test/support/test-runtime";

const EXPIRED_ENTITLEMENT = {
  isPremium: true,
  plan: "monthly",
  expiresAt: "2020-01-01T00:00:00.000Z",
  lastCheckedAt: "2019-12-01T00:00:00.000Z",
};
const FREE_ENTITLEMENT = { ...EXPIRED_ENTITLEMENT, isPremium: false, plan: null, expiresAt: null };

function getTier(runtime) {
  return selectTier(runtime.store.getState());
}

test("an unreachable store leaves the cached entitlement in force past its expiry", async () => {
  const runtime = createTestRuntime({
    state: { entitlement: EXPIRED_ENTITLEMENT },
    switches: { billingMode: "unreachable" },
  });
  await refreshEntitlement(runtime);
  expect(getTier(runtime)).toBe("premium");
});

test("an answer from the store ends Premium", async () => {
  const runtime = createTestRuntime({ state: { entitlement: EXPIRED_ENTITLEMENT } });
  await refreshEntitlement(runtime);
  expect(getTier(runtime)).toBe("free");
  expect(runtime.store.getState().banner.message).toContain("Premium has ended");
});

test("a check that started before a purchase does not revoke it", async () => {
  const runtime = createTestRuntime();
  let resolveCheck;
  jest
    .spyOn(runtime.services.billing, "getEntitlement")
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  const check = refreshEntitlement(runtime);
  await purchasePlan(runtime, "yearly");
  resolveCheck(FREE_ENTITLEMENT);
  await check;
  expect(getTier(runtime)).toBe("premium");
});

test("a second purchase cannot start while one is pending", async () => {
  const runtime = createTestRuntime();
  const purchase = jest.spyOn(runtime.services.billing, "purchase");
  await Promise.all([purchasePlan(runtime, "yearly"), purchasePlan(runtime, "yearly")]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test("restoring finds an earlier purchase", async () => {
  const runtime = createTestRuntime({ switches: { purchase: { plan: "lifetime", expiresAtMs: null } } });
  expect(await restorePurchases(runtime)).toEqual({ status: "restored" });
  expect(getTier(runtime)).toBe("premium");
});

test("with no Billing passed in, the store is unreachable", async () => {
  expect(await purchasePlan(createTestRuntime({ services: { billing: null } }), "yearly")).toEqual({
    status: "unreachable",
  });
});
