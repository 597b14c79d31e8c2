import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { mergeClasses } from "@/utils/class-names";

const THUMB_TRAVEL_PT = 20;

/** The look of a switch. The whole row around it is the control, which makes a far larger target. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View className={mergeClasses("h-7 w-12 justify-center rounded-full px-1", isOn ? "bg-primary" : "bg-input")}>
      <Animated.View
        className="size-5 rounded-full bg-card"
        style={{
          transform: [{ translateX: isOn ? THUMB_TRAVEL_PT : 0 }],
          transitionProperty: "transform",
          transitionDuration: isMotionReduced ? 0 : 200,
        }}
      />
    </View>
  );
}
