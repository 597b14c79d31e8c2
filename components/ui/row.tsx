import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/utils/class-names";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-map";
import { PressTarget } from "./press-target";
import { SwitchIndicator } from "./switch-indicator";

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 py-1.5";

interface RowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly isDestructive?: boolean;
  /** Makes the row a button, or a switch when `isChecked` is given. */
  readonly onPress?: () => void;
  readonly isChecked?: boolean;
  readonly disabled?: boolean;
  /** Shows that the row opens another screen. */
  readonly hasChevron?: boolean;
  /** A value or control at the end of the row. It wraps under the label when text is large. */
  readonly children?: ReactNode;
  /** A control that stays at the very end and never wraps. */
  readonly trailing?: ReactNode;
}

/** The one row of settings, menus and fact lists. */
export function Row({
  label,
  description,
  icon,
  isDestructive,
  onPress,
  isChecked,
  disabled,
  hasChevron,
  children,
  trailing,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && (
        <View className="size-8 items-center justify-center">
          <View
            className={mergeClasses(
              "absolute inset-0 rounded-full opacity-15",
              isDestructive ? "bg-destructive" : "bg-primary",
            )}
          />
          <Icon name={icon} size={18} tone={isDestructive ? "destructive" : "primary"} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full py-1">
          <AppText tone={isDestructive ? "destructive" : "default"}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" tone="muted">
              {description}
            </AppText>
          )}
        </View>
        {typeof children === "string" ? (
          <AppText variant="note" tone="muted">
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
      {trailing}
      {isChecked !== undefined && <SwitchIndicator isOn={isChecked} />}
      {hasChevron && <Icon name="chevronRight" size={16} tone="muted" />}
    </>
  );

  if (onPress === undefined) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <PressTarget
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={[label, description, typeof children === "string" && children].filter(Boolean).join(", ")}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      {content}
    </PressTarget>
  );
}
