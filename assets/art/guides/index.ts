import type { GuideId } from "@/data/guides";

import cat from "./cat.webp";
import fox from "./fox.webp";
import owl from "./owl.webp";
import rabbit from "./rabbit.webp";

export const GUIDE_IMAGES: Record<GuideId, number> = {
  cat,
  fox,
  owl,
  rabbit,
};
