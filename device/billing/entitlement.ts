import { IDENTIFIERS } from "@/data/identifiers";
import type { StorePurchase } from "@/modules/store-billing";
import type { Entitlement, PlanKind } from "@/utils/records/schema";

/** When several plans are owned, the entitlement names the first. */
const PLANS_BY_PRECEDENCE: readonly PlanKind[] = ["lifetime", "yearly", "monthly"];

function isPaid(purchase: StorePurchase): boolean {
  return purchase.isVerified && !purchase.isPending;
}

/** Ignores `expiresAtMs`: in a billing grace period it is in the past while the store still lists the purchase. */
function grantsPremium(purchase: StorePurchase): boolean {
  return isPaid(purchase) && purchase.isCurrent && !purchase.isRevoked;
}

export function needsAcknowledgement(purchase: StorePurchase): boolean {
  const isKnownProduct = PLANS_BY_PRECEDENCE.some((plan) => IDENTIFIERS.products[plan] === purchase.productId);
  return isKnownProduct && isPaid(purchase) && !purchase.isAcknowledged;
}

export function deriveEntitlement(purchases: readonly StorePurchase[], nowMs: number): Entitlement {
  const lastCheckedAt = new Date(nowMs).toISOString();
  const validPurchases = purchases.filter(grantsPremium);
  for (const plan of PLANS_BY_PRECEDENCE) {
    const purchase = validPurchases.find(({ productId }) => productId === IDENTIFIERS.products[plan]);
    if (purchase === undefined) continue;
    const expiresAt = purchase.expiresAtMs === undefined ? null : new Date(purchase.expiresAtMs).toISOString();
    return { isPremium: true, plan, expiresAt, lastCheckedAt };
  }
  return { isPremium: false, plan: null, expiresAt: null, lastCheckedAt };
}
