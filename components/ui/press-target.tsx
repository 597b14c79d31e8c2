import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { mergeClasses } from "@/utils/class-names";

/** The base of every control: at least 44 pt each way, with pressed and disabled states. */
export function PressTarget({ className, role = "button", ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={mergeClasses(
        "min-h-11 min-w-11",
        props.disabled ? "opacity-40" : "active:scale-[0.97] active:opacity-80",
        className,
      )}
      {...props}
    />
  );
}
