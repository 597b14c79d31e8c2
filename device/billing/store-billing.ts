import { IDENTIFIERS } from "@/data/identifiers";
import type { StoreBillingModule, StorePurchase } from "@/modules/store-billing";
import type { Billing, Clock, PurchaseResult } from "@/services/types";
import { type Entitlement, PLAN_KINDS } from "@/utils/records/schema";

import { deriveEntitlement, needsAcknowledgement } from "./entitlement";
import { getStoreOutcome } from "./response-codes";

const DECLINE_MESSAGES = {
  notAllowed: "The store can't take a payment from this account. Check its payment settings and try again.",
  unavailable: "This plan isn't available in your store just now.",
  failed: "The store couldn't complete the purchase. Please try again.",
  unconfirmed: "The store couldn't confirm this purchase. If you were charged, try Restore purchases.",
} as const;

export function createStoreBilling(store: StoreBillingModule, clock: Clock): Billing {
  /**
   * Google Play refunds a purchase that is not acknowledged within three days. Every read passes through here, so an
   * acknowledgement that fails or is interrupted is retried at the next launch or return to the foreground.
   */
  function processPurchases(purchases: readonly StorePurchase[]): Entitlement {
    for (const { token, productId } of purchases.filter(needsAcknowledgement)) {
      store
        .acknowledgePurchase(token)
        .catch((error: unknown) => console.warn(`acknowledgePurchase failed for productId ${productId}`, error));
    }
    return deriveEntitlement(purchases, clock.getEpochMs());
  }

  function completePurchase(purchases: readonly StorePurchase[]): PurchaseResult {
    const entitlement = processPurchases(purchases);
    if (entitlement.isPremium) return { status: "purchased", entitlement };
    if (purchases.some(({ isPending }) => isPending)) return { status: "pending" };
    return { status: "declined", message: DECLINE_MESSAGES.unconfirmed };
  }

  async function getEntitlement(): Promise<Entitlement> {
    return processPurchases(await store.getPurchases());
  }

  return {
    getEntitlement,

    async getPlans() {
      const products = await store.getProducts(Object.values(IDENTIFIERS.products));
      if (products.length === 0) throw new Error("getProducts returned none of IDENTIFIERS.products");
      return PLAN_KINDS.flatMap((plan) => {
        const product = products.find(({ id }) => id === IDENTIFIERS.products[plan]);
        return product === undefined ? [] : [{ ...product, plan }];
      });
    },

    async purchase(planId) {
      const { code, purchases } = await store.purchaseProduct(planId);
      const outcome = getStoreOutcome(code);
      switch (outcome) {
        case "success":
          return completePurchase(purchases);
        case "alreadyOwned":
          return completePurchase(await store.getPurchases());
        case "pending":
        case "cancelled":
          return { status: outcome };
        case "unreachable":
          throw new Error(`purchaseProduct(${planId}) returned code ${code}`);
        default:
          return { status: "declined", message: DECLINE_MESSAGES[outcome] };
      }
    },

    async restore() {
      if (store.syncPurchases !== undefined) {
        const code = await store.syncPurchases();
        const outcome = getStoreOutcome(code);
        // After a dismissed sign-in, the transactions that are already on the device still apply.
        if (outcome !== "success" && outcome !== "cancelled") throw new Error(`syncPurchases returned code ${code}`);
      }
      return getEntitlement();
    },

    subscribe(listener) {
      const subscription = store.addListener("onPurchasesChanged", listener);
      return () => subscription.remove();
    },
  };
}
