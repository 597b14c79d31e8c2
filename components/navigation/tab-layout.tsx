import { useSegments } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { SkyScope } from "@/components/theme/sky-scope";
import { BottomBar, BottomBarItem, type IconName } from "@/components/ui";
import { useToday } from "@/hooks/use-today";
import { getMoonEvent } from "@/utils/almanac/night";

import { renderScreenLayout } from "./focus-boundary";

const TABS: readonly { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Shelf", icon: "shelf" },
  { name: "today", title: "Today", icon: "sun" },
  { name: "almanac", title: "Almanac", icon: "moon" },
  { name: "fulfilled", title: "Fulfilled", icon: "flower" },
  { name: "settings", title: "Settings", icon: "sliders" },
];

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const activeName = state.routes[state.index]?.name;
  const today = useToday();
  const hasSkyTheme = activeName === "today" && getMoonEvent(today) !== null;
  const segments: readonly string[] = useSegments();
  return (
    <SkyScope isEnabled={hasSkyTheme}>
      {hasSkyTheme && segments.includes("today") && <StatusBar style="light" />}
      <BottomBar role="tablist">
        {TABS.map(({ name, title, icon }) => (
          <BottomBarItem
            key={name}
            role={TAB_ROLE}
            aria-selected={name === activeName}
            icon={icon}
            caption={title}
            isHighlighted={name === activeName}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </BottomBar>
    </SkyScope>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
