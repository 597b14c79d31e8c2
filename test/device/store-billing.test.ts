import { IDENTIFIERS } from "@/data/identifiers";
import { createStoreBilling } from "@/device/billing/store-billing";
import { createManualClock } from "@/test/support/memory-services";

const { monthly, yearly, lifetime } = IDENTIFIERS.products;
const NOW = "2025-04-08T00:00:00.000Z";
const PAST = "2025-04-05T00:00:00.000Z";
const FUTURE = "2025-05-08T00:00:00.000Z";

function createPurchase(fields = {}) {
  return {
    productId: monthly,
    token: "token-1",
    isCurrent: true,
    isPending: false,
    isVerified: true,
    isRevoked: false,
    isAcknowledged: false,
    ...fields,
  };
}

function createBilling({ owned = [], code = "success", purchases = [], ...overrides } = {}) {
  const store = {
    getPurchases: async () => owned,
    purchaseProduct: async () => ({ code, purchases }),
    acknowledgePurchase: jest.fn(async () => {}),
    ...overrides,
  };
  return { store, billing: createStoreBilling(store, createManualClock(NOW, "UTC")) };
}

afterEach(() => jest.restoreAllMocks());

describe("getPlans", () => {
  test("orders the store's products from monthly to lifetime", async () => {
    const products = [
      { id: lifetime, price: "£29.99" },
      { id: monthly, price: "£1.99" },
    ];
    expect(await createBilling({ getProducts: async () => products }).billing.getPlans()).toEqual([
      { id: monthly, plan: "monthly", price: "£1.99" },
      { id: lifetime, plan: "lifetime", price: "£29.99" },
    ]);
  });

  test("rejects when the store has no products", async () => {
    await expect(createBilling({ getProducts: async () => [] }).billing.getPlans()).rejects.toThrow("getProducts");
  });
});

describe("getEntitlement", () => {
  test.each([
    ["an App Store subscription", [{ expiresAtMs: Date.parse(FUTURE) }], "monthly", FUTURE],
    ["a subscription in its grace period", [{ expiresAtMs: Date.parse(PAST) }], "monthly", PAST],
    ["a Google Play subscription, which has no expiry date", [{ productId: yearly }], "yearly", null],
    ["a lifetime purchase", [{ productId: lifetime }], "lifetime", null],
    ["a lifetime purchase beside a subscription", [{}, { productId: lifetime }], "lifetime", null],
    [
      "a subscription beside a refunded lifetime purchase",
      [{ productId: lifetime, isRevoked: true }, {}],
      "monthly",
      null,
    ],
  ])("grants Premium for %s", async (_name, purchases, plan, expiresAt) => {
    const { billing } = createBilling({ owned: purchases.map(createPurchase) });
    expect(await billing.getEntitlement()).toEqual({ isPremium: true, plan, expiresAt, lastCheckedAt: NOW });
  });

  test.each([
    ["no purchase", []],
    ["a pending purchase", [{ isPending: true }]],
    ["an unverified purchase", [{ isVerified: false }]],
    ["a refunded purchase", [{ isRevoked: true }]],
    ["an expired renewal that was never finished", [{ isCurrent: false }]],
    ["an unknown product", [{ productId: "other" }]],
  ])("grants nothing for %s", async (_name, purchases) => {
    const { billing } = createBilling({ owned: purchases.map(createPurchase) });
    expect(await billing.getEntitlement()).toEqual({
      isPremium: false,
      plan: null,
      expiresAt: null,
      lastCheckedAt: NOW,
    });
  });

  test("rejects when the store fails, so that the cached entitlement stays", async () => {
    const { billing } = createBilling({ getPurchases: () => Promise.reject(new Error("disconnected")) });
    await expect(billing.getEntitlement()).rejects.toThrow("disconnected");
  });
});

describe("purchase", () => {
  test.each([
    ["a StoreKit success", "purchased", { code: "success", purchases: [createPurchase()] }],
    ["a Google Play success", "purchased", { code: 0, purchases: [createPurchase()] }],
    ["a product that is already owned", "purchased", { code: 7, owned: [createPurchase()] }],
    ["Ask to Buy", "pending", { code: "pending" }],
    ["a delayed Google Play payment", "pending", { code: 0, purchases: [createPurchase({ isPending: true })] }],
    ["a second attempt during a delayed payment", "pending", { code: 7, owned: [createPurchase({ isPending: true })] }],
    ["a dismissed StoreKit sheet", "cancelled", { code: "userCancelled" }],
    ["a dismissed Google Play sheet", "cancelled", { code: 1 }],
    ["an unverified transaction", "declined", { code: "success", purchases: [createPurchase({ isVerified: false })] }],
    ["a purchase restriction", "declined", { code: "purchaseNotAllowed" }],
    ["a refused Google Play payment", "declined", { code: 3 }],
    ["an unavailable product", "declined", { code: 4 }],
    ["an unknown code", "declined", { code: 99 }],
  ])("reports %s as %s", async (_name, expectedStatus, response) => {
    expect((await createBilling(response).billing.purchase(monthly)).status).toBe(expectedStatus);
  });

  test.each(["networkError", -1, 2, 12])("rejects for the connection error %p", async (code) => {
    await expect(createBilling({ code }).billing.purchase(monthly)).rejects.toThrow(`code ${code}`);
  });
});

describe("acknowledgement", () => {
  test("follows a purchase", async () => {
    const { store, billing } = createBilling({ purchases: [createPurchase()] });
    await billing.purchase(monthly);
    expect(store.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  test("happens at the next launch when the app stopped before it", async () => {
    const { store, billing } = createBilling({ owned: [createPurchase()] });
    await billing.getEntitlement();
    expect(store.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  test("does not fail a paid purchase when it fails", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const { store, billing } = createBilling({ purchases: [createPurchase()] });
    store.acknowledgePurchase.mockRejectedValue(new Error("disconnected"));
    expect((await billing.purchase(monthly)).status).toBe("purchased");
  });

  test.each([{ isAcknowledged: true }, { isPending: true }, { isVerified: false }, { productId: "other" }])(
    "skips a purchase with %j",
    async (fields) => {
      const { store, billing } = createBilling({ owned: [createPurchase(fields)] });
      await billing.getEntitlement();
      expect(store.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );
});

describe("restore", () => {
  test("reads the purchases after the App Store sync", async () => {
    const owned = [];
    async function syncPurchases() {
      owned.push(createPurchase());
      return "success";
    }
    expect((await createBilling({ owned, syncPurchases }).billing.restore()).isPremium).toBe(true);
  });

  test.each([
    ["Google Play, which has no sync", undefined],
    ["a dismissed sign-in", async () => "userCancelled"],
  ])("reads the device's purchases for %s", async (_name, syncPurchases) => {
    expect((await createBilling({ owned: [createPurchase()], syncPurchases }).billing.restore()).isPremium).toBe(true);
  });

  test("rejects when the sync fails", async () => {
    await expect(createBilling({ syncPurchases: async () => "networkError" }).billing.restore()).rejects.toThrow(
      "networkError",
    );
  });
});
