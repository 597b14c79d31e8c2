import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { clamp } from "@/utils/math";
import { mergeClasses } from "@/utils/class-names";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { PressTarget } from "./press-target";

interface ChoiceGridProps {
  readonly columnCount: number;
  readonly children: ReactNode;
}

export function ChoiceGrid({ columnCount, children }: ChoiceGridProps): ReactNode {
  // Large text gets fewer columns, so that no caption breaks inside a word.
  const scaledColumnCount = Math.round(columnCount / clamp(useWindowDimensions().fontScale, 1, 2));
  // Rounding down keeps the widths of a row from summing to more than 100% and wrapping early.
  const width = `${Math.floor(10_000 / scaledColumnCount) / 100}%` as const;
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className="p-0.5 web:min-w-min" style={{ width }}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface ChoiceProps {
  readonly label: string;
  readonly hasCaption?: boolean;
  /** Makes the choice a radio button. */
  readonly isSelected?: boolean;
  /** Marks a choice that needs Premium. It stays pressable, and leads to the Premium sheet. */
  readonly isLocked?: boolean;
  readonly isRepeatable?: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

export function Choice({
  label,
  hasCaption,
  isSelected,
  isLocked,
  isRepeatable,
  onPress,
  children,
}: ChoiceProps): ReactNode {
  return (
    <PressTarget
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={isLocked ? `${label}, Premium` : label}
      aria-checked={isSelected}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={mergeClasses(
        "grow items-center gap-1 rounded-2xl border-2 p-1",
        isSelected ? "border-primary" : "border-transparent",
      )}
    >
      {children}
      {hasCaption && (
        <AppText variant="caption" tone={isSelected ? "default" : "muted"} className="text-center">
          {label}
        </AppText>
      )}
      {isLocked && (
        <View className="absolute top-0 right-0 size-5 items-center justify-center rounded-full border border-border bg-card">
          <Icon name="lock" size={11} tone="muted" />
        </View>
      )}
    </PressTarget>
  );
}
