import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useThemeColor } from "@/hooks/use-theme";
import { createRange } from "@/utils/array";
import { createSeededRandom, getRandomBetween } from "@/utils/random";

const SKY_SIZE = 900;
const STAR_COUNT = 260;

const random = createSeededRandom(72);

/** Stars thin out and fade towards the horizon, where the text is, and large ones are rare. */
const STARS = createRange(STAR_COUNT).map(() => {
  const depth = random() ** 1.7;
  return {
    cx: random() * SKY_SIZE,
    cy: depth * SKY_SIZE,
    r: 0.5 + random() ** 4 * 1.3,
    opacity: getRandomBetween(random, 0.4, 1) * (1 - depth) ** 2,
  };
});

/** The starry background of new-moon and full-moon nights. */
export function NightSky(): ReactNode {
  const zenithColor = useThemeColor("sky-zenith");
  const horizonColor = useThemeColor("sky-horizon");
  const starColor = useThemeColor("star");
  return (
    <LinearGradient aria-hidden testID="night-sky" colors={[zenithColor, horizonColor]} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SKY_SIZE} ${SKY_SIZE}`} preserveAspectRatio="xMidYMin slice">
        {STARS.map((star) => (
          <Circle key={star.cx} fill={starColor} {...star} />
        ))}
      </Svg>
    </LinearGradient>
  );
}
