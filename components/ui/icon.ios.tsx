import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { withUniwind } from "uniwind";

import type { Tone } from "./app-text";
import { ICONS } from "./icon-map";
import { DEFAULT_ICON_SIZE_PT, type IconProps } from "./icon-props";

const TintedSymbol = withUniwind(SymbolView);

const TINT_CLASSES: Record<Tone, string> = {
  default: "accent-foreground",
  muted: "accent-muted-foreground",
  primary: "accent-primary",
  onPrimary: "accent-primary-foreground",
  destructive: "accent-destructive",
  onItem: "accent-item-foreground",
};

export function Icon({ name, size = DEFAULT_ICON_SIZE_PT, tone = "default" }: IconProps): ReactNode {
  return <TintedSymbol aria-hidden name={ICONS[name].symbol} size={size} tintColorClassName={TINT_CLASSES[tone]} />;
}
