import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/utils/class-names";

import { AppText } from "./app-text";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClasses("rounded-2xl bg-card p-4", className)} {...props} />;
}

interface SectionProps {
  readonly title?: string;
  readonly footer?: string;
  readonly children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="note" tone="muted" className="px-1 font-semibold">
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="caption" tone="muted" className="px-1">
          {footer}
        </AppText>
      )}
    </View>
  );
}

/** A card of rows with a hairline between each two. */
export function RowGroup({ children, ...sectionProps }: SectionProps): ReactNode {
  return (
    <Section {...sectionProps}>
      <Card className="py-0">
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </>
        ))}
      </Card>
    </Section>
  );
}
