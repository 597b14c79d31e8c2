import { type ReactNode, useEffect } from "react";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { ImageFrame, ItemContent } from "@/components/page/item-content";
import { getItemLayout, getPoseTransform } from "@/components/page/item-style";
import { FadedPhoto } from "@/components/photos/faded-photo";
import { PressedFlower } from "@/components/photos/pressed-flower";
import { SHADOWS } from "@/components/ui";
import { useRecord } from "@/hooks/use-records";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { PAGE_HEIGHT } from "@/utils/board/page";
import type { BoardItem } from "@/utils/records/schema";

const DELETE_DURATION_MS = 380;
const FULFILL_DURATION_MS = 2200;

interface ExitProps {
  readonly item: BoardItem;
  readonly pageScale: number;
}

/** Runs from 0 to 1 and then removes the exiting item. With reduced motion it is 1 at once. */
function useExitProgress(durationMs: number): SharedValue<number> {
  const { store } = useRuntime();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
    const timeout = setTimeout(() => store.setState({ exitingItem: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [store, progress, durationMs]);
  return progress;
}

/** Returns the eased progress of the stage that lasts from `start` to `end`. */
function getStageProgress(progress: number, start: number, end: number): number {
  "worklet";
  const fraction = interpolate(progress, [start, end], [0, 1], "clamp");
  return fraction * fraction * (3 - 2 * fraction);
}

function DeletedItem({ item, pageScale }: ExitProps): ReactNode {
  const { x, y, rotation, scale } = item;
  const progress = useExitProgress(DELETE_DURATION_MS);
  const style = useAnimatedStyle(() => {
    const lift = getStageProgress(progress.get(), 0, 1);
    const pose = { x: x + 50 * lift, y: y - 70 * lift, rotation: rotation + 0.3 * lift, scale: 1 + 0.12 * lift };
    return { opacity: 1 - getStageProgress(progress.get(), 0.3, 1), transform: getPoseTransform(pose, pageScale) };
  });
  return (
    <Animated.View style={[getItemLayout(item, pageScale * scale), style]}>
      <ItemContent item={item} pageScale={pageScale * scale} />
    </Animated.View>
  );
}

/** The photo loses its colour, shadow and tilt, gains its flower, and leaves for the album. */
function FulfilledItem({ item, pageScale, flowerId }: ExitProps & { readonly flowerId: string }): ReactNode {
  const { x, y, rotation } = item;
  const contentScale = pageScale * item.scale;
  const progress = useExitProgress(FULFILL_DURATION_MS);

  const itemStyle = useAnimatedStyle(() => {
    const flattening = getStageProgress(progress.get(), 0.05, 0.4);
    const leaving = getStageProgress(progress.get(), 0.75, 1);
    const pose = {
      x,
      y: y + (PAGE_HEIGHT - y) * leaving,
      rotation: rotation * (1 - flattening),
      scale: 1 - 0.6 * leaving,
    };
    return { opacity: 1 - leaving, transform: getPoseTransform(pose, pageScale) };
  });
  const colorStyle = useAnimatedStyle(() => ({ opacity: 1 - getStageProgress(progress.get(), 0.05, 0.4) }));
  const flowerStyle = useAnimatedStyle(() => {
    const appearing = getStageProgress(progress.get(), 0.35, 0.55);
    return { opacity: appearing, transform: [{ scale: 1.4 - 0.4 * appearing }] };
  });

  return (
    <Animated.View testID="fulfill-animation" style={[getItemLayout(item, contentScale), itemStyle]}>
      <ImageFrame pageScale={contentScale}>
        <FadedPhoto photoId={item.assetRef} variant="thumbnail" />
      </ImageFrame>
      <Animated.View className="absolute inset-0" style={[{ boxShadow: SHADOWS.resting }, colorStyle]}>
        <ItemContent item={item} pageScale={contentScale} />
      </Animated.View>
      <Animated.View className="absolute -right-4 -bottom-3" style={flowerStyle}>
        <PressedFlower flowerId={flowerId} height={160 * pageScale} />
      </Animated.View>
    </Animated.View>
  );
}

/** Animates an item off the page. Its record is gone already, so leaving the screen midway loses nothing. */
export function ExitingItem({ pageScale }: { readonly pageScale: number }): ReactNode {
  const item = useAppStore((state) => state.exitingItem);
  const fulfillment = useRecord("fulfillments", item?.id);
  if (item === null) return null;
  if (fulfillment === undefined) return <DeletedItem key={item.id} item={item} pageScale={pageScale} />;
  return <FulfilledItem key={item.id} item={item} pageScale={pageScale} flowerId={fulfillment.flowerId} />;
}
