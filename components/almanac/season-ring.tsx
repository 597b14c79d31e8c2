import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { MICRO_SEASONS } from "@/data/micro-seasons";
import { useThemeColor } from "@/hooks/use-theme";
import { createRange } from "@/utils/array";

const QUARTERS = ["spring", "summer", "autumn", "winter"] as const;
const TICKS_PER_QUARTER = MICRO_SEASONS.length / QUARTERS.length;
const TICKS_PER_TERM = 3;
const OUTER_RADIUS = 142;

/** `position` counts clockwise from the first micro-season of spring, at the top. */
function getTickPath(position: number, innerRadius: number, outerRadius: number): string {
  const angle = (2 * Math.PI * position) / MICRO_SEASONS.length;
  const formatPoint = (radius: number): string =>
    `${(Math.sin(angle) * radius).toFixed(1)} ${(-Math.cos(angle) * radius).toFixed(1)}`;
  return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
}

/** The first tick of each solar term is longer. */
function QuarterTicks({ quarter }: { readonly quarter: (typeof QUARTERS)[number] }): ReactNode {
  const color = useThemeColor(quarter);
  const firstPosition = QUARTERS.indexOf(quarter) * TICKS_PER_QUARTER;
  const path = createRange(TICKS_PER_QUARTER)
    .map((index) =>
      getTickPath(firstPosition + index, OUTER_RADIUS - (index % TICKS_PER_TERM === 0 ? 19 : 11), OUTER_RADIUS),
    )
    .join("");
  return <Path d={path} stroke={color} strokeWidth={4.5} strokeLinecap="round" />;
}

/** Fills its parent with the year as a ring of 72 ticks. `traditionalNumber`, from 1 to 72, is the marked one. */
export function SeasonRing({ traditionalNumber }: { readonly traditionalNumber: number }): ReactNode {
  const markerColor = useThemeColor("primary");
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="-154 -154 308 308">
        {QUARTERS.map((quarter) => (
          <QuarterTicks key={quarter} quarter={quarter} />
        ))}
        <Path
          d={getTickPath(traditionalNumber - 1, OUTER_RADIUS - 27, OUTER_RADIUS + 8)}
          stroke={markerColor}
          strokeWidth={6.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
