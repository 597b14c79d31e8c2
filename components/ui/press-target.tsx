import { type ReactNode, useContext } from "react";
import { Pressable, type PressableProps } from "react-native";

import { mergeClasses } from "@/utils/class-names";

import { DoubleTapGuardContext } from "./double-tap-guard";

export interface PressTargetProps extends PressableProps {
  /** Accepts presses in quick succession. Switches, radio buttons and tabs always do. */
  readonly isRepeatable?: boolean;
}

/** The base of every control: at least 44 pt each way, with pressed and disabled states. */
export function PressTarget({
  className,
  role = "button",
  isRepeatable,
  onPress,
  ...props
}: PressTargetProps): ReactNode {
  const blockPosition = useContext(DoubleTapGuardContext);
  return (
    <Pressable
      role={role}
      className={mergeClasses(
        "min-h-11 min-w-11",
        props.disabled ? "opacity-40" : "active:scale-[0.97] active:opacity-80",
        className,
      )}
      onPress={(event) => {
        if (role === "button" && !isRepeatable) blockPosition(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}
