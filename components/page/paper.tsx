import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import kraftTexture from "@/assets/art/papers/kraft.webp";
import plainTexture from "@/assets/art/papers/plain.webp";
import { LocalImage } from "@/components/ui";
import { useThemeColor } from "@/hooks/use-theme";
import { createRange } from "@/utils/array";
import { PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import { mergeClasses } from "@/utils/class-names";
import type { BackgroundKind } from "@/utils/records/schema";

const GRID_STEP = 25;
const GRID_PATH = [
  ...createRange(PAGE_WIDTH / GRID_STEP - 1).map((index) => `M${(index + 1) * GRID_STEP} 0V${PAGE_HEIGHT}`),
  ...createRange(PAGE_HEIGHT / GRID_STEP - 1).map((index) => `M0 ${(index + 1) * GRID_STEP}H${PAGE_WIDTH}`),
].join("");

const PAPER_CLASSES: Record<BackgroundKind, string> = {
  grid: "bg-paper-grid",
  kraft: "bg-paper-kraft",
  plain: "bg-paper-plain",
};
const TEXTURES = { kraft: kraftTexture, plain: plainTexture };

function GridLines(): ReactNode {
  const lineColor = useThemeColor("paper-grid-line");
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`} preserveAspectRatio="xMidYMid slice">
      <Path d={GRID_PATH} stroke={lineColor} strokeWidth={1.4} fill="none" />
    </Svg>
  );
}

/** Fills its parent with paper. */
export function Paper({ kind }: { readonly kind: BackgroundKind }): ReactNode {
  return (
    <View
      aria-hidden
      testID={`paper-${kind}`}
      pointerEvents="none"
      className={mergeClasses("absolute inset-0", PAPER_CLASSES[kind])}
    >
      {kind === "grid" ? <GridLines /> : <LocalImage source={TEXTURES[kind]} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
