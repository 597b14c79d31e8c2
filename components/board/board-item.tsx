import { router } from "expo-router";
import { memo, type ReactNode, type SyntheticEvent, useEffect } from "react";
import type { AccessibilityActionEvent, PointerEvent } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { ScaledItemContent } from "@/components/page/item-content";
import { getItemLayout, getPoseTransform, hasShadow } from "@/components/page/item-style";
import { SHADOWS } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import type { BoardItem } from "@/utils/records/schema";

import { getMenuActions, POSE_ACTIONS } from "./item-actions";
import { getItemLabel } from "./item-labels";
import { createLiveItem, type LiveItemsById, type LivePage } from "./live-page";

export function openItemMenu(id: string): void {
  router.navigate({ pathname: "/item-menu", params: { id } });
}

interface BoardItemViewProps {
  readonly item: BoardItem;
  readonly liveItems: LivePage["items"];
  readonly pageScale: number;
  readonly isLocked: boolean;
}

/** Memoised by hand because the compiler does not memoise the elements of a list, and a page can hold 500. */
export const BoardItemView = memo(function BoardItemView({
  item,
  liveItems,
  pageScale,
  isLocked,
}: BoardItemViewProps): ReactNode {
  const { id } = item;
  const runtime = useRuntime();
  const affirmations = useAppStore((state) => state.records.affirmations);
  const liveItem = useSharedValue(createLiveItem(item));
  const castsShadow = hasShadow(item.kind);

  useEffect(() => liveItem.set(createLiveItem(item)), [liveItem, item]);

  useEffect(() => {
    liveItems.modify((entries) => {
      "worklet";
      return Object.assign(entries, { [id]: liveItem });
    });
    return () =>
      liveItems.modify((entries) => {
        "worklet";
        delete (entries as LiveItemsById)[id];
        return entries;
      });
  }, [liveItems, liveItem, id]);

  const animatedStyle = useAnimatedStyle(() => {
    const live = liveItem.get();
    const style = { transform: getPoseTransform(live, pageScale), zIndex: live.z };
    return castsShadow ? { ...style, boxShadow: live.isHeld ? SHADOWS.floating : SHADOWS.resting } : style;
  });

  const actions = [...getMenuActions(item.kind, isLocked), ...(isLocked ? [] : POSE_ACTIONS)];
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const action = actions.find(({ label }) => label === nativeEvent.actionName);
    if (action) action.perform(runtime, item);
    else openItemMenu(id);
  };

  // Keys bypass the page's gesture, which would read Enter as a tap. They send a click with no click count.
  const keyboardProps = {
    focusable: true,
    onKeyDownCapture: (event: SyntheticEvent): void => event.stopPropagation(),
    onClick: ({ nativeEvent }: PointerEvent): void => {
      if (!nativeEvent.detail && !nativeEvent.pointerType) openItemMenu(id);
    },
  };

  return (
    <Animated.View
      testID={`item-${item.kind}`}
      accessible
      role="button"
      aria-label={getItemLabel(item, affirmations)}
      accessibilityActions={[
        { name: "activate", label: "Open menu" },
        ...actions.map(({ label }) => ({ name: label, label })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onAccessibilityTap={() => openItemMenu(id)}
      pointerEvents="box-only"
      style={[getItemLayout(item, pageScale), animatedStyle]}
      {...keyboardProps}
    >
      <ScaledItemContent item={item} pageScale={pageScale} />
    </Animated.View>
  );
});
