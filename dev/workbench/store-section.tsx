import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { BrowserRuntime } from "../services";
import { Action, Section, SwitchSelect, Toggle } from "./controls";

const BILLING_OPTIONS = {
  normal: "Works",
  slow: "Slow",
  unreachable: "Unreachable",
  declined: "Declines payment",
  pending: "Needs approval",
  cancelled: "User cancels",
};
const AD_OPTIONS = { normal: "Works", slow: "Slow", refused: "Refuses" };

export function StoreSection({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const { switches, billing } = runtime.services;
  const hasPurchase = useStore(switches, ({ purchase }) => purchase !== null);
  const hasPendingPurchase = useStore(switches, ({ pendingPlan }) => pendingPlan !== null);

  return (
    <Section title="Billing">
      <Toggle label="Paid tier" isOn={hasPurchase} onChange={window.moonpress.setPremium} />
      <SwitchSelect switches={switches} name="billingMode" label="App store" options={BILLING_OPTIONS} />
      <SwitchSelect switches={switches} name="adMode" label="Ad network" options={AD_OPTIONS} />
      <div className="dev-actions">
        <Action label="Approve payment" isDisabled={!hasPendingPurchase} onClick={billing.approvePendingPurchase} />
        <Action label="Expire the plan" isDisabled={!hasPurchase} onClick={() => billing.setPremium(false)} />
      </div>
    </Section>
  );
}
