import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { withUniwind } from "uniwind";

import { TEXT_TONE_CLASSES } from "./app-text";
import { ICONS } from "./icon-map";
import { DEFAULT_ICON_SIZE_PT, type IconProps } from "./icon-props";

const Glyph = withUniwind(Ionicons);

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = DEFAULT_ICON_SIZE_PT, tone = "default" }: IconProps): ReactNode {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Glyph name={ICONS[name].ionicon} size={size} className={TEXT_TONE_CLASSES[tone]} />
    </View>
  );
}
