import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getPoseTransform } from "@/components/page/item-style";
import { Icon, SHADOWS } from "@/components/ui";
import { useAppStore } from "@/hooks/use-runtime";
import { getHandlePoint } from "@/utils/board/hit-test";
import type { BoardItem } from "@/utils/records/schema";

import { createLiveItem, type LivePage } from "./live-page";

const OUTLINE_GAP_PT = 4;

interface SelectionFrameProps {
  readonly items: readonly BoardItem[];
  readonly selection: LivePage["selection"];
  readonly pageScale: number;
}

/** The selected item's outline, and the handle that turns and resizes it with one finger or a mouse. */
export function SelectionFrame({ items, selection, pageScale }: SelectionFrameProps): ReactNode {
  const selectedItemId = useAppStore((state) => state.selectedItemId);
  const selectedItem = items.find(({ id }) => id === selectedItemId);

  useEffect(() => selection.set(selectedItem ? createLiveItem(selectedItem) : null), [selection, selectedItem]);

  const outlineStyle = useAnimatedStyle(() => {
    const box = selection.get();
    if (box === null) return { opacity: 0 };
    const width = box.width * box.scale * pageScale + 2 * OUTLINE_GAP_PT;
    const height = box.height * box.scale * pageScale + 2 * OUTLINE_GAP_PT;
    const transform = getPoseTransform({ ...box, scale: 1 }, pageScale);
    return { opacity: 1, left: -width / 2, top: -height / 2, width, height, transform };
  });

  const handleStyle = useAnimatedStyle(() => {
    const box = selection.get();
    if (box === null) return { opacity: 0 };
    return { opacity: 1, transform: getPoseTransform({ ...getHandlePoint(box), rotation: 0, scale: 1 }, pageScale) };
  });

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Animated.View className="absolute rounded-sm border border-dashed border-primary" style={outlineStyle} />
      <Animated.View
        testID="selection-handle"
        className="absolute -top-3.5 -left-3.5 size-7 items-center justify-center rounded-full bg-primary"
        style={[{ boxShadow: SHADOWS.resting }, handleStyle]}
      >
        <Icon name="refresh" size={16} tone="onPrimary" />
      </Animated.View>
    </View>
  );
}
