import type { ReactNode } from "react";

import { FadeInView } from "./fade-in-view";

/** Dims what lies behind a sheet or dialog. It reacts only to a touch that began on it, never to the long press that opened it. */
export function Backdrop({ onPress }: { readonly onPress: () => void }): ReactNode {
  return (
    <FadeInView
      aria-hidden
      className="absolute inset-0 bg-backdrop"
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
