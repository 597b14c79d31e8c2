import type { ReactNode } from "react";
import { View } from "react-native";

import { PressedFlower } from "@/components/photos/pressed-flower";
import { GuidePortrait } from "@/components/ui";
import { BACKGROUNDS } from "@/data/backgrounds";
import type { FlowerId } from "@/data/flowers";
import { GUIDES } from "@/data/guides";
import type { BackgroundKind } from "@/utils/records/schema";

import { PaperSwatch } from "./catalog-choices";

const FLOWERS_BY_PAPER: Record<BackgroundKind, readonly FlowerId[]> = {
  grid: ["cherry", "iris"],
  kraft: ["hydrangea", "cosmos"],
  plain: ["sunflower", "maple"],
};

/** A look at the real papers, flowers and guides. */
export function PremiumPreview(): ReactNode {
  return (
    <View accessible role="img" aria-label="Three papers, seasonal pressed flowers and four guides" className="gap-2">
      <View className="flex-row gap-2">
        {BACKGROUNDS.map(({ id }) => (
          <View key={id} className="flex-1">
            <PaperSwatch kind={id} />
            <View className="absolute inset-0 flex-row items-center justify-center">
              {FLOWERS_BY_PAPER[id].map((flowerId) => (
                <PressedFlower key={flowerId} flowerId={flowerId} height={58} />
              ))}
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row justify-evenly">
        {GUIDES.map(({ id }) => (
          <GuidePortrait key={id} guideId={id} size={56} />
        ))}
      </View>
    </View>
  );
}
