import { type RefObject, useLayoutEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, View } from "react-native";

import type { Size } from "@/utils/board/page";

interface LayoutProps {
  readonly ref: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Ignores the zero size of a hidden screen and differences under a point. */
function mergeSize(previous: Size | null, { width, height }: Size): Size | null {
  const isSame = previous !== null && Math.abs(previous.width - width) < 1 && Math.abs(previous.height - height) < 1;
  return width === 0 || isSame ? previous : { width, height };
}

/** Measures the view that receives the returned props: before its first paint, and again whenever it is resized. */
export function useLayoutSize(): [Size | null, LayoutProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  useLayoutEffect(() => {
    const rect = ref.current?.getBoundingClientRect();
    if (rect) setSize((previous) => mergeSize(previous, rect));
  }, []);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setSize((previous) => mergeSize(previous, layout));
  return [size, { ref, onLayout }];
}
