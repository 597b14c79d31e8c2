import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";
import { SEASONAL_FLOWERS } from "@/data/flowers";
import { useRuntime } from "@/hooks/use-runtime";
import { mergeClasses } from "@/utils/class-names";
import { type LimitName, LIMITS, type Tier } from "@/utils/plan/limits";

const LIMIT_ROWS: readonly (readonly [LimitName, string])[] = [
  ["notebooks", "Notebooks"],
  ["photos", "Photos per notebook"],
  ["affirmations", "Affirmations"],
  ["decorations", "Decorations per notebook"],
  ["pictures", "Pictures"],
  ["backgrounds", "Backgrounds"],
  ["colors", "Colours"],
  ["guides", "Guides and app icons"],
];

interface TableRowProps extends Record<Tier, string | number> {
  readonly label: string;
  readonly isHighlighted?: boolean;
}

function TableRow({ label, free, premium, isHighlighted }: TableRowProps): ReactNode {
  return (
    <View
      accessible
      className={mergeClasses("flex-row items-center rounded-lg px-2 py-1", isHighlighted && "bg-muted")}
    >
      <AppText variant="note" className="flex-1">
        {label}
      </AppText>
      <AppText variant="note" tone="muted" className="min-w-10 pl-2 text-right">
        {free}
      </AppText>
      <AppText variant="note" tone="primary" className="min-w-19 pl-3 text-right font-semibold">
        {premium}
      </AppText>
    </View>
  );
}

export function LimitsTable({ highlightedLimit }: { readonly highlightedLimit?: LimitName }): ReactNode {
  const { adSlot } = useRuntime().services;
  return (
    <Card className="p-2">
      <TableRow label="" free="Free" premium="Premium" />
      {LIMIT_ROWS.map(([limit, label]) => (
        <TableRow key={limit} label={label} {...LIMITS[limit]} isHighlighted={limit === highlightedLimit} />
      ))}
      <TableRow label="Pressed flowers" free={1} premium={SEASONAL_FLOWERS.length} />
      {adSlot !== null && <TableRow label="Ads" free="Yes" premium="No ads" />}
    </Card>
  );
}
