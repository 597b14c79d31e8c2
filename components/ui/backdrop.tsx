import type { ReactNode } from "react";

import { mergeClasses } from "@/utils/class-names";

import { FadeInView } from "./fade-in-view";

interface BackdropProps {
  readonly isDimmed?: boolean;
  readonly onPress: () => void;
}

/** Covers what lies behind a sheet or dialog. Only a touch that began on it counts, not the long press that opened it. */
export function Backdrop({ isDimmed = true, onPress }: BackdropProps): ReactNode {
  return (
    <FadeInView
      aria-hidden
      className={mergeClasses("absolute inset-0", isDimmed ? "bg-backdrop" : "bg-touch-blocker")}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
