import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { getItemLabel } from "@/components/board/item-labels";
import { goBack } from "@/components/navigation/go-back";
import { RouteRecord } from "@/components/navigation/route-record";
import { ScaledItemContent } from "@/components/page/item-content";
import { IconButton, Screen, SHADOWS } from "@/components/ui";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useAppStore } from "@/hooks/use-runtime";
import { getFitScale, type Size } from "@/utils/board/page";
import type { BoardItem } from "@/utils/records/schema";

import { useZoomGesture } from "./use-zoom-gesture";

/** Lays the content out at twice the fitted size, so that zooming in reveals the stored photo's detail. */
const DETAIL_SCALE = 2;

function ZoomableItem({ item, area }: { readonly item: BoardItem; readonly area: Size }): ReactNode {
  const affirmations = useAppStore((state) => state.records.affirmations);
  const fitScale = getFitScale(item, area);
  const size = { width: item.width * fitScale, height: item.height * fitScale };
  const [gesture, zoomStyle] = useZoomGesture(size, area);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center overflow-hidden">
        <Animated.View
          testID="enlarged-item"
          accessible
          role="img"
          aria-label={getItemLabel(item, affirmations)}
          style={[size, zoomStyle]}
        >
          <ScaledItemContent item={{ ...item, scale: DETAIL_SCALE }} pageScale={fitScale} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function Viewer({ item }: { readonly item: BoardItem }): ReactNode {
  const [area, layoutProps] = useLayoutSize();
  return (
    <Screen isFullWidth hasBottomBar={false}>
      <View
        aria-modal
        role="dialog"
        aria-label="Enlarged view"
        onAccessibilityEscape={goBack}
        className="flex-1"
        {...layoutProps}
      >
        {area && <ZoomableItem item={item} area={area} />}
        <IconButton
          icon="close"
          label="Close"
          onPress={goBack}
          className="absolute top-3 right-3 bg-card"
          style={{ boxShadow: SHADOWS.raised }}
        />
      </View>
    </Screen>
  );
}

export function ViewerScreen(): ReactNode {
  return <RouteRecord table="items">{(item) => <Viewer item={item} />}</RouteRecord>;
}
