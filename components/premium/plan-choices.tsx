import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, PressTarget } from "@/components/ui";
import type { StorePlan } from "@/services/types";
import { mergeClasses } from "@/utils/class-names";
import { PLAN_KINDS, type PlanKind } from "@/utils/records/schema";

export const PLAN_TEXTS: Record<PlanKind, { readonly name: string; readonly terms: string }> = {
  monthly: { name: "Monthly", terms: "Renews every month until you cancel." },
  yearly: { name: "Yearly", terms: "Renews every year until you cancel." },
  lifetime: { name: "Lifetime", terms: "One payment, with nothing to renew." },
};

interface PlanChoicesProps {
  /** Empty while the prices are unknown. */
  readonly plans: readonly StorePlan[];
  readonly selectedPlan: PlanKind;
  readonly onSelect: (plan: PlanKind) => void;
}

export function PlanChoices({ plans, selectedPlan, onSelect }: PlanChoicesProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plans" className="flex-row flex-wrap gap-2">
      {PLAN_KINDS.map((kind) => (
        <PressTarget
          key={kind}
          role="radio"
          aria-checked={kind === selectedPlan}
          onPress={() => onSelect(kind)}
          className={mergeClasses(
            "min-w-20 grow items-center rounded-2xl border-2 bg-card px-1 py-2",
            kind === selectedPlan ? "border-primary" : "border-transparent",
          )}
        >
          <AppText variant="caption" tone="muted">
            {PLAN_TEXTS[kind].name}
          </AppText>
          <AppText className="font-semibold">{plans.find(({ plan }) => plan === kind)?.price ?? "–"}</AppText>
        </PressTarget>
      ))}
    </View>
  );
}
