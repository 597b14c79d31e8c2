import type { ReactNode } from "react";
import { View } from "react-native";

import { StaticPage } from "@/components/page/page-view";
import { SHADOWS } from "@/components/ui";
import { getElement } from "@/utils/array";
import { PAGE_WIDTH } from "@/utils/board/page";
import { mergeClasses } from "@/utils/class-names";
import type { BoardItem, Notebook } from "@/utils/records/schema";

const COVER_CLASSES = [
  "bg-cover-ochre",
  "bg-cover-sage",
  "bg-cover-wisteria",
  "bg-cover-brick",
  "bg-cover-mist",
  "bg-cover-plum",
];

/** Shares of the cover's width. */
const SPINE_FRACTION = 0.08;
const MARGIN_FRACTION = 0.085;

/** The block of pages that shows beside and below the cover. */
const PAGE_EDGE_PT = 3;

export function getCoverClass({ sortOrder }: Notebook): string {
  return getElement(COVER_CLASSES, Math.abs(sortOrder) % COVER_CLASSES.length);
}

interface NotebookCoverProps {
  readonly notebook: Notebook;
  readonly items: readonly BoardItem[];
  readonly width: number;
}

/** A cloth-bound book with the notebook's real first page set into its cover. */
export function NotebookCover({ notebook, items, width }: NotebookCoverProps): ReactNode {
  const spineWidth = width * SPINE_FRACTION;
  const margin = width * MARGIN_FRACTION;
  const pageScale = (width - PAGE_EDGE_PT - spineWidth - 2 * margin) / PAGE_WIDTH;
  return (
    <View
      className="rounded-l-sm rounded-r-2xl bg-item"
      style={{ width, paddingRight: PAGE_EDGE_PT, paddingBottom: PAGE_EDGE_PT, boxShadow: SHADOWS.raised }}
    >
      <View className={mergeClasses("flex-row rounded-l-sm rounded-r-xl", getCoverClass(notebook))}>
        <View className="rounded-l-sm border-r border-white/30 bg-black/20" style={{ width: spineWidth }} />
        <View style={{ padding: margin }}>
          <StaticPage notebook={notebook} items={items} pageScale={pageScale} />
        </View>
      </View>
    </View>
  );
}
