import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { BillingNotice } from "@/components/premium/billing-notice";
import { PLAN_TEXTS } from "@/components/premium/plan-choices";
import { Row, RowGroup } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { type BillingOutcome, restorePurchases } from "@/services/billing";
import type { Entitlement } from "@/utils/records/schema";

function describeEntitlement(entitlement: Entitlement | null): string {
  if (!entitlement?.isPremium) return "More notebooks, papers and flowers";
  return entitlement.plan === null ? "Active" : `${PLAN_TEXTS[entitlement.plan].name} plan, active`;
}

export function PremiumSettings(): ReactNode {
  const runtime = useRuntime();
  const entitlement = useAppStore((state) => state.entitlement);
  const pendingCall = useAppStore((state) => state.pendingBillingCall);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const handleRestore = async (): Promise<void> => {
    setOutcome(null);
    setOutcome(await restorePurchases(runtime));
  };

  const openPremium = (): void => {
    setOutcome(null);
    router.navigate("/premium");
  };

  return (
    <>
      <RowGroup>
        <Row
          icon="sparkles"
          label="Moonpress Premium"
          description={describeEntitlement(entitlement)}
          hasChevron
          onPress={openPremium}
        />
        <Row
          icon="refresh"
          label="Restore purchases"
          disabled={pendingCall !== null}
          onPress={() => void handleRestore()}
        >
          {pendingCall === "restore" && <ActivityIndicator aria-label="Restoring" colorClassName="accent-primary" />}
        </Row>
      </RowGroup>
      <BillingNotice outcome={outcome} />
    </>
  );
}
