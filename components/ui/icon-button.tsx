import type { ReactNode } from "react";

import { mergeClasses } from "@/utils/class-names";

import type { Tone } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-map";
import { PressTarget, type PressTargetProps } from "./press-target";

interface IconButtonProps extends PressTargetProps {
  readonly icon: IconName;
  readonly label: string;
  readonly tone?: Tone;
}

export function IconButton({ icon, label, tone, className, ...props }: IconButtonProps): ReactNode {
  return (
    <PressTarget
      aria-label={label}
      className={mergeClasses("items-center justify-center rounded-full", className)}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </PressTarget>
  );
}
