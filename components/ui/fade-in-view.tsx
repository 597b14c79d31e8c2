import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const FADE_DURATION_MS = 220;

interface FadeInViewProps extends ViewProps {
  /** How far below its position the view starts, in points. */
  readonly offsetY?: number;
}

export function FadeInView({ offsetY = 0, style, ...props }: FadeInViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: offsetY }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: FADE_DURATION_MS,
    animationTimingFunction: "ease-out",
  } as const;
  return <Animated.View style={[style, isMotionReduced ? null : animation]} {...props} />;
}
