import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

/** A decorative image from the bundle or the photo directory. It is never copied into expo-image's disk cache. */
export function LocalImage(props: ImageProps): ReactNode {
  return <Image accessibilityLabel="" cachePolicy="memory" draggable={false} loading="eager" {...props} />;
}
