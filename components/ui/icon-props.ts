import type { Tone } from "./app-text";
import type { IconName } from "./icon-map";

export const DEFAULT_ICON_SIZE_PT = 22;

export interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}
