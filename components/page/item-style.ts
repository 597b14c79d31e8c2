import type { ViewStyle } from "react-native";

import type { Pose, Size } from "@/utils/board/page";
import type { ItemKind } from "@/utils/records/schema";

type PoseTransform = [{ translateX: number }, { translateY: number }, { rotate: string }, { scale: number }];

/** Centres an item on the page's origin. Its transform does the rest, so moving it never causes layout. */
export function getItemLayout({ width, height }: Size, pageScale: number): ViewStyle {
  return {
    position: "absolute",
    left: (-width * pageScale) / 2,
    top: (-height * pageScale) / 2,
    width: width * pageScale,
    height: height * pageScale,
  };
}

export function getPoseTransform({ x, y, rotation, scale }: Pose, pageScale: number): PoseTransform {
  "worklet";
  // A fixed-point angle, because a tiny one would print with an exponent.
  return [
    { translateX: x * pageScale },
    { translateY: y * pageScale },
    { rotate: `${rotation.toFixed(5)}rad` },
    { scale },
  ];
}

/** Tape and stickers are not rectangular, so a box shadow would show around them. */
export function hasShadow(kind: ItemKind): boolean {
  return kind !== "tape" && kind !== "sticker";
}
