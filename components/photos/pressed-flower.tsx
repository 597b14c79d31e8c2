import type { ReactNode } from "react";

import { FLOWER_IMAGES } from "@/assets/art/flowers";
import { LocalImage } from "@/components/ui";
import { getFlowerById } from "@/utils/plan/catalogs";

const FLOWER_ASPECT_RATIO = 3 / 4;

export function PressedFlower({ flowerId, height }: { readonly flowerId: string; readonly height: number }): ReactNode {
  return (
    <LocalImage
      source={FLOWER_IMAGES[getFlowerById(flowerId).id]}
      recyclingKey={flowerId}
      style={{ width: height * FLOWER_ASPECT_RATIO, height }}
    />
  );
}
