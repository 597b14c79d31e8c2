import type { ReactNode } from "react";
import { View } from "react-native";

import { SHADOWS } from "@/components/ui";
import { useBackgroundKind } from "@/hooks/use-records";
import { PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import type { BoardItem, Notebook } from "@/utils/records/schema";

import { ScaledItemContent } from "./item-content";
import { getItemLayout, getPoseTransform, hasShadow } from "./item-style";
import { Paper } from "./paper";

const CORNER_RADIUS = 18;

interface PageProps {
  readonly notebook: Notebook;
  /** Points per page unit. */
  readonly pageScale: number;
}

/** The sheet of paper that the board, the shelf's covers and the wallpaper all draw their items on. */
export function PageView({ notebook, pageScale, children }: PageProps & { readonly children: ReactNode }): ReactNode {
  const backgroundKind = useBackgroundKind(notebook.backgroundKind);
  const borderRadius = CORNER_RADIUS * pageScale;
  return (
    <View style={{ width: PAGE_WIDTH * pageScale, height: PAGE_HEIGHT * pageScale }}>
      <View className="absolute inset-0 overflow-hidden" style={{ borderRadius, boxShadow: SHADOWS.raised }}>
        <Paper kind={backgroundKind} />
      </View>
      {/* A rectangular clip: a rounded one would make moving items render off-screen through a mask. */}
      <View className="absolute inset-0 overflow-hidden">{children}</View>
    </View>
  );
}

function StaticItem({ item, pageScale }: { readonly item: BoardItem; readonly pageScale: number }): ReactNode {
  const boxShadow = hasShadow(item.kind) ? SHADOWS.resting : undefined;
  return (
    <View style={{ ...getItemLayout(item, pageScale), transform: getPoseTransform(item, pageScale), boxShadow }}>
      <ScaledItemContent item={item} pageScale={pageScale} />
    </View>
  );
}

/** A page that cannot be touched. `items` are ordered from back to front. */
export function StaticPage({
  items,
  notebook,
  pageScale,
}: PageProps & { readonly items: readonly BoardItem[] }): ReactNode {
  return (
    <View aria-hidden pointerEvents="none">
      <PageView notebook={notebook} pageScale={pageScale}>
        {items.map((item) => (
          <StaticItem key={item.id} item={item} pageScale={pageScale} />
        ))}
      </PageView>
    </View>
  );
}
