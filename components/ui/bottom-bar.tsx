import type { ReactNode } from "react";
import { type PressableProps, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-map";
import { PressTarget } from "./press-target";

/** The frame of the tab bar and of the board's toolbar. */
export function BottomBar(props: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="items-center border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-140 flex-row px-1" {...props} />
    </View>
  );
}

interface BottomBarItemProps extends PressableProps {
  readonly icon: IconName;
  readonly caption: string;
  readonly isHighlighted?: boolean;
}

/** Like the systems' own bars, captions barely scale. iOS shows them enlarged on a long press instead. */
export function BottomBarItem({ icon, caption, isHighlighted, ...props }: BottomBarItemProps): ReactNode {
  const tone = isHighlighted ? "primary" : "muted";
  return (
    <PressTarget
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={caption}
      className="h-14 min-w-13 grow items-center justify-center gap-0.5"
      {...props}
    >
      <Icon name={icon} tone={tone} />
      <AppText tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1} className="text-[11px] leading-[15px]">
        {caption}
      </AppText>
    </PressTarget>
  );
}
