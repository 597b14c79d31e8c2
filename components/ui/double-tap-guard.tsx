import { createContext, type ReactNode, useEffect, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Blocks further taps at the position of `event`. */
export const DoubleTapGuardContext = createContext<(event: GestureResponderEvent) => void>(() => {});

/**
 * A press often puts another control under the finger, such as Cancel in place of Restore. This covers that spot for a
 * moment, so the second half of a double tap activates nothing while the rest of the screen stays responsive.
 */
export function DoubleTapGuard({ children }: { readonly children: ReactNode }): ReactNode {
  const rootRef = useRef<View>(null);
  const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

  const blockPosition = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const origin = rootRef.current?.getBoundingClientRect();
    // A keyboard or screen reader presses with no position.
    if (origin && pageX) setPosition({ left: pageX - origin.x, top: pageY - origin.y });
  };

  useEffect(() => {
    if (position === null) return undefined;
    const timeout = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [position]);

  return (
    <View ref={rootRef} className="flex-1">
      <DoubleTapGuardContext value={blockPosition}>{children}</DoubleTapGuardContext>
      {position && <View className="absolute -mt-6 -ml-6 size-12 bg-touch-blocker" style={position} />}
    </View>
  );
}
