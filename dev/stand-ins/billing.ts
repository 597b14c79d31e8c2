import type { Billing, Clock, StorePlan } from "@/services/types";
import { DAY_MS } from "@/utils/date";
import type { Entitlement, PlanKind } from "@/utils/records/schema";

import type { Switches, SwitchStore } from "../switches";
import { createEmitter } from "./emitter";
import { sleep } from "./sleep";

const SLOW_RESPONSE_MS = 3000;

const PLANS: readonly StorePlan[] = [
  { id: "premium.monthly", plan: "monthly", price: "£2.49" },
  { id: "premium.yearly", plan: "yearly", price: "£17.99" },
  { id: "premium.lifetime", plan: "lifetime", price: "£39.99" },
];

const DURATION_DAYS = { monthly: 30, yearly: 365 };

export interface LocalBilling extends Billing {
  /** Grants a lifetime purchase, or ends the current purchase as an expiry or a refund does. */
  setPremium(isPremium: boolean): Entitlement;
  approvePendingPurchase(): void;
}

/** An app store whose account lives in `switches`. A subscription never renews: it expires when `clock` passes its end. */
export function createLocalBilling(switches: SwitchStore, clock: Clock, isOnline = (): boolean => true): LocalBilling {
  const { subscribe, emit } = createEmitter();

  function getActivePurchase(): Switches["purchase"] {
    const { purchase } = switches.getState();
    return clock.getEpochMs() < (purchase?.expiresAtMs ?? Infinity) ? purchase : null;
  }

  function readEntitlement(): Entitlement {
    const purchase = getActivePurchase();
    const expiresAtMs = purchase?.expiresAtMs ?? null;
    return {
      isPremium: purchase !== null,
      plan: purchase?.plan ?? null,
      expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
      lastCheckedAt: new Date(clock.getEpochMs()).toISOString(),
    };
  }

  function grantPlan(plan: PlanKind): void {
    const expiresAtMs = plan === "lifetime" ? null : clock.getEpochMs() + DURATION_DAYS[plan] * DAY_MS;
    switches.setState({ purchase: { plan, expiresAtMs }, pendingPlan: null });
  }

  async function connectToStore(): Promise<void> {
    const { billingMode } = switches.getState();
    if (billingMode === "slow") await sleep(SLOW_RESPONSE_MS);
    if (billingMode === "unreachable" || !isOnline()) throw new Error("The app store is unreachable");
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return readEntitlement();
  }

  function setPremium(isPremium: boolean): Entitlement {
    if (isPremium) grantPlan("lifetime");
    else switches.setState({ purchase: null });
    emit();
    return readEntitlement();
  }

  clock.subscribe(() => {
    const hasExpired = switches.getState().purchase !== getActivePurchase();
    if (hasExpired) setPremium(false);
  });

  return {
    subscribe,
    setPremium,
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchase(planId) {
      await connectToStore();
      const plan = PLANS.find(({ id }) => id === planId)?.plan;
      if (plan === undefined) throw new RangeError(`Unknown planId "${planId}"`);

      switch (switches.getState().billingMode) {
        case "declined":
          return { status: "declined", message: "Your payment was declined. You haven't been charged." };
        case "cancelled":
          return { status: "cancelled" };
        case "pending":
          switches.setState({ pendingPlan: plan });
          return { status: "pending" };
        default:
          grantPlan(plan);
          return { status: "purchased", entitlement: readEntitlement() };
      }
    },
    approvePendingPurchase() {
      const { pendingPlan } = switches.getState();
      if (pendingPlan === null) return;
      grantPlan(pendingPlan);
      emit();
    },
  };
}
