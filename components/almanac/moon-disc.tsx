import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from "react-native-svg";

import { useThemeColor } from "@/hooks/use-theme";
import { useHemisphere } from "@/hooks/use-today";

const RADIUS = 50;
const HALO_RADIUS = 78;

/** The larger seas as the northern hemisphere sees them. */
const MARIA_PATH = [
  "M-10-36C-22-38-33-29-37-18-44-8-43 6-35 13-33 22-24 26-19 20-13 28-1 24-4 14-3 6-14 5-15-2-10-6-3-7-4-14 2-21 0-33-10-36Z",
  "M10-30C2-28 1-17 8-13 7-5 12 1 18 2 15 9 19 16 24 13 28 20 38 15 35 6 34-1 31-13 21-15 23-24 18-31 10-30Z",
  "M35-22C30-21 31-12 37-11 43-12 41-22 35-22Z",
].join("");

/** Returns the outline of the lit part for the northern hemisphere: the limb, then the elliptical terminator. */
function getLitPath(cycleFraction: number): string {
  const terminator = Math.cos(2 * Math.PI * cycleFraction);
  const isWaxing = cycleFraction <= 0.5;
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = terminator > 0 ? 1 - limbSweep : limbSweep;
  const terminatorRadius = (Math.abs(terminator) * RADIUS).toFixed(2);
  return `M0 ${-RADIUS} A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS} A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS} Z`;
}

interface MoonDiscProps {
  /** 0 is new and 0.5 is full. */
  readonly cycleFraction: number;
  readonly size: number;
  readonly hasHalo?: boolean;
}

export function MoonDisc({ cycleFraction, size, hasHalo }: MoonDiscProps): ReactNode {
  const id = useId();
  const litColor = useThemeColor("moon-lit");
  const unlitColor = useThemeColor("moon-unlit");
  const outlineColor = useThemeColor("muted-foreground");
  const hemisphere = useHemisphere();
  const extent = hasHalo ? HALO_RADIUS : RADIUS + 2;
  const litPath = getLitPath(cycleFraction);

  return (
    <View aria-hidden testID={`moon-${hemisphere}`} style={hemisphere === "south" && { transform: [{ scaleX: -1 }] }}>
      <Svg width={size} height={size} viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}>
        <Defs>
          <RadialGradient id={`${id}halo`}>
            <Stop offset={0.55} stopColor={litColor} stopOpacity={0.16 + 0.2 * Math.sin(Math.PI * cycleFraction)} />
            <Stop offset={0.78} stopColor={litColor} stopOpacity={0.05} />
            <Stop offset={1} stopColor={litColor} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${id}lit`}>
            <Path d={litPath} />
          </ClipPath>
        </Defs>
        {hasHalo && <Circle r={HALO_RADIUS} fill={`url(#${id}halo)`} />}
        <Circle
          r={RADIUS}
          fill={unlitColor}
          stroke={outlineColor}
          strokeOpacity={0.6}
          strokeWidth={(2 * extent) / size}
        />
        {cycleFraction > 0 && (
          <G clipPath={`url(#${id}lit)`}>
            <Circle r={RADIUS} fill={litColor} />
            <Path d={MARIA_PATH} fill={unlitColor} opacity={0.09} />
          </G>
        )}
      </Svg>
    </View>
  );
}
