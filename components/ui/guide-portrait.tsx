import type { ReactNode } from "react";

import { GUIDE_IMAGES } from "@/assets/art/guides";
import type { GuideId } from "@/data/guides";
import { useAppStore } from "@/hooks/use-runtime";
import { selectGuide } from "@/store/selectors";

import { LocalImage } from "./local-image";

interface GuidePortraitProps {
  readonly size: number;
  /** Defaults to the user's guide. */
  readonly guideId?: GuideId;
}

export function GuidePortrait({ size, guideId }: GuidePortraitProps): ReactNode {
  const chosenGuide = useAppStore(selectGuide);
  return <LocalImage source={GUIDE_IMAGES[guideId ?? chosenGuide.id]} style={{ width: size, height: size }} />;
}
