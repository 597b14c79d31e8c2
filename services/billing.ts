import { showBanner } from "./messages";
import type { Runtime } from "./runtime";
import type { Billing, PurchaseResult, StorePlan } from "./types";

export type BillingOutcome =
  | PurchaseResult
  | { readonly status: "restored" | "nothingToRestore" | "unreachable" | "busy" };

/** Resolves with null when no Billing was passed in or the app store is unreachable. */
async function callBilling<Result>(
  { services }: Runtime,
  call: (billing: Billing) => Promise<Result>,
): Promise<Result | null> {
  if (services.billing === null) return null;
  try {
    return await call(services.billing);
  } catch {
    return null;
  }
}

export function loadPlans(runtime: Runtime): Promise<readonly StorePlan[] | null> {
  return callBilling(runtime, (billing) => billing.getPlans());
}

/** A failed check keeps the cached entitlement, and so does a response that predates a purchase. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const cached = runtime.store.getState().entitlement;
  const entitlement = await callBilling(runtime, (billing) => billing.getEntitlement());
  if (entitlement === null) return;

  const current = runtime.store.getState().entitlement;
  const endsPremium = current?.isPremium === true && !entitlement.isPremium;
  if (endsPremium && current !== cached) return;
  runtime.store.setState({ entitlement });
  if (endsPremium) showBanner(runtime, { tone: "info", message: "Premium has ended. Everything you made is kept." });
}

async function runExclusiveCall(
  runtime: Runtime,
  pendingBillingCall: "purchase" | "restore",
  call: (billing: Billing) => Promise<BillingOutcome>,
): Promise<BillingOutcome> {
  if (runtime.store.getState().pendingBillingCall !== null) return { status: "busy" };
  runtime.store.setState({ pendingBillingCall });
  const outcome = await callBilling(runtime, call);
  runtime.store.setState({ pendingBillingCall: null });
  return outcome ?? { status: "unreachable" };
}

/** Looks the plan up again, so Buy works when the prices failed to load earlier or are still loading. */
export function purchasePlan(runtime: Runtime, planKind: StorePlan["plan"]): Promise<BillingOutcome> {
  return runExclusiveCall(runtime, "purchase", async (billing) => {
    const storePlan = (await billing.getPlans()).find(({ plan }) => plan === planKind);
    if (storePlan === undefined) return { status: "unreachable" };
    const result = await billing.purchase(storePlan.id);
    if (result.status === "purchased") runtime.store.setState({ entitlement: result.entitlement });
    return result;
  });
}

export function restorePurchases(runtime: Runtime): Promise<BillingOutcome> {
  return runExclusiveCall(runtime, "restore", async (billing) => {
    const entitlement = await billing.restore();
    runtime.store.setState({ entitlement });
    return { status: entitlement.isPremium ? "restored" : "nothingToRestore" };
  });
}
