import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface ChildrenProps {
  readonly children: ReactNode;
}

/** Keeps screen readers and the keyboard's focus out of content that something else covers. */
export function FocusBoundary({ isActive, children }: ChildrenProps & { readonly isActive: boolean }): ReactNode {
  const hiddenProps = { "aria-hidden": !isActive, inert: !isActive };
  return (
    <View collapsable={false} className="flex-1" {...hiddenProps}>
      {children}
    </View>
  );
}

function RouteFocusBoundary({ children }: ChildrenProps): ReactNode {
  return <FocusBoundary isActive={useIsFocused()}>{children}</FocusBoundary>;
}

/** A navigator's `screenLayout`. The navigator calls it as a function, so it cannot use hooks itself. */
export function renderScreenLayout({ children }: ChildrenProps): ReactElement {
  return <RouteFocusBoundary>{children}</RouteFocusBoundary>;
}
