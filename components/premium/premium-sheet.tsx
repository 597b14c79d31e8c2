import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { goBack } from "@/components/navigation/go-back";
import { AppText, Button, Sheet } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { useStorePlans } from "@/hooks/use-store-plans";
import { type BillingOutcome, purchasePlan, restorePurchases } from "@/services/billing";
import type { Entitlement, PlanKind } from "@/utils/records/schema";

import { BillingNotice } from "./billing-notice";
import { describeLimit, isLimitName } from "./limit-messages";
import { LimitsTable } from "./limits-table";
import { PLAN_TEXTS, PlanChoices } from "./plan-choices";
import { PremiumPreview } from "./premium-preview";

type PremiumParams = { limit?: string; addedCount?: string; pickedCount?: string };

function getIntroduction({ limit, addedCount, pickedCount }: PremiumParams, entitlement: Entitlement | null): string {
  if (entitlement?.isPremium) {
    if (entitlement.plan === "lifetime") return "You have Premium for good. Thank you!";
    return "You have Premium. Thank you! To change or cancel it, open Subscriptions in your store account.";
  }
  if (!isLimitName(limit)) return "More room for your wishes, and a flower for every season.";
  const batch =
    pickedCount === undefined ? undefined : { addedCount: Number(addedCount), pickedCount: Number(pickedCount) };
  return describeLimit(limit, "free", batch);
}

function PurchasePanel(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const pendingCall = useAppStore((state) => state.pendingBillingCall);
  const [plansState, reloadPlans] = useStorePlans();
  const [selectedPlan, setSelectedPlan] = useState<PlanKind>("yearly");
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const trackCall = async (call: Promise<BillingOutcome>): Promise<void> => {
    setOutcome(null);
    if (plansState.status === "unreachable") reloadPlans();
    const result = await call;
    setOutcome(result);
    if (result.status !== "purchased" && result.status !== "restored") return;
    runtime.services.feedback.showToast("Premium is on. Thank you!");
    if (navigation.isFocused()) goBack();
  };

  return (
    <>
      <PlanChoices
        plans={plansState.status === "loaded" ? plansState.plans : []}
        selectedPlan={selectedPlan}
        onSelect={setSelectedPlan}
      />
      <BillingNotice outcome={outcome ?? (plansState.status === "unreachable" ? { status: "unreachable" } : null)} />
      <Button
        label="Buy"
        isBusy={pendingCall === "purchase"}
        disabled={pendingCall !== null}
        onPress={() => void trackCall(purchasePlan(runtime, selectedPlan))}
      />
      <AppText variant="caption" tone="muted" className="text-center">
        {PLAN_TEXTS[selectedPlan].terms}
      </AppText>
      <View className="-mx-4 -my-2 flex-row flex-wrap justify-center">
        <Button
          variant="link"
          label="Restore purchases"
          isBusy={pendingCall === "restore"}
          disabled={pendingCall !== null}
          onPress={() => void trackCall(restorePurchases(runtime))}
        />
        <Button variant="link" label="Privacy" onPress={() => router.navigate("/privacy")} />
        <Button variant="link" label="Terms" onPress={() => router.navigate("/terms")} />
      </View>
    </>
  );
}

export function PremiumSheet(): ReactNode {
  const params = useLocalSearchParams<PremiumParams>();
  const entitlement = useAppStore((state) => state.entitlement);
  return (
    <Sheet title="Moonpress Premium" footer={entitlement?.isPremium ? null : <PurchasePanel />}>
      <AppText variant="note" className="px-1">
        {getIntroduction(params, entitlement)}
      </AppText>
      <LimitsTable highlightedLimit={isLimitName(params.limit) ? params.limit : undefined} />
      <PremiumPreview />
    </Sheet>
  );
}
