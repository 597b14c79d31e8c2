import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "@/components/navigation/go-back";
import { NightSky } from "@/components/theme/night-sky";
import { useThemeMode } from "@/hooks/use-theme";
import { mergeClasses } from "@/utils/class-names";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import type { IconName } from "./icon-map";
import { UserText } from "./user-text";

interface ScreenProps {
  /** False when no tab bar or toolbar keeps the content clear of the home indicator. */
  readonly hasBottomBar?: boolean;
  readonly isFullWidth?: boolean;
  readonly children: ReactNode;
}

/** The background of a screen: paper or sky, with the content in a column inside the safe area. */
export function Screen({ hasBottomBar = true, isFullWidth, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const themeMode = useThemeMode();
  return (
    <View className="flex-1 items-center bg-background">
      {themeMode === "sky" && <NightSky />}
      <View
        className={mergeClasses("w-full flex-1", !isFullWidth && "max-w-180")}
        style={{ paddingTop: insets.top, paddingBottom: hasBottomBar ? 0 : insets.bottom }}
      >
        {children}
      </View>
    </View>
  );
}

export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-4 px-4 pb-4">
        {children}
      </ScrollView>
    </Screen>
  );
}

interface TabHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly action?: { readonly icon: IconName; readonly label: string; readonly onPress: () => void };
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-start gap-2 pt-5">
      <View className="flex-1">
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5} className="font-serif">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="note" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {action && <IconButton {...action} tone="primary" className="bg-card" />}
    </View>
  );
}

/** The header of a pushed screen. `children` are its trailing buttons. */
export function StackHeader({ title, children }: { readonly title: string; readonly children?: ReactNode }): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center px-1">
      <IconButton icon="chevronLeft" label="Back" onPress={goBack} />
      <UserText
        isTitle
        role="heading"
        variant="barTitle"

        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </UserText>
      {children}
    </View>
  );
}
