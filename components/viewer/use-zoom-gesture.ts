import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { clamp } from "@/utils/math";
import type { Size } from "@/utils/board/page";

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

type Viewport = { readonly x: number; readonly y: number; readonly zoom: number };

/** Pinch, pan and double-tap for `content` centred in `area`. The content can never be pushed out of view. */
export function useZoomGesture(
  content: Size,
  area: Size,
): [ComposedGesture, ReturnType<typeof useAnimatedStyle<ViewStyle>>] {
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, zoom: 1 });

  const clampViewport = ({ x, y, zoom }: Viewport): Viewport => {
    "worklet";
    const maxX = Math.max(0, content.width * zoom - area.width) / 2;
    const maxY = Math.max(0, content.height * zoom - area.height) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), zoom };
  };

  const zoomAboutPoint = (requestedZoom: number, pointX: number, pointY: number): Viewport => {
    "worklet";
    const current = viewport.get();
    const zoom = clamp(requestedZoom, 1, MAX_ZOOM);
    const ratio = zoom / current.zoom;
    const pivotX = pointX - area.width / 2;
    const pivotY = pointY - area.height / 2;
    return clampViewport({ x: pivotX + (current.x - pivotX) * ratio, y: pivotY + (current.y - pivotY) * ratio, zoom });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    "worklet";
    viewport.set(zoomAboutPoint(viewport.get().zoom * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { x, y, zoom } = viewport.get();
      viewport.set(clampViewport({ x: x + changeX, y: y + changeY, zoom }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      "worklet";
      viewport.set(withTiming(zoomAboutPoint(viewport.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y)));
    });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return [Gesture.Simultaneous(pinch, pan, doubleTap), style];
}
