import type { ReactNode, Ref } from "react";
import { View } from "react-native";

import { StaticPage } from "@/components/page/page-view";
import { TextItem } from "@/components/page/text-item";
import { getCoverClass } from "@/components/shelf/notebook-cover";
import { SHADOWS } from "@/components/ui";
import { useNotebookItems } from "@/hooks/use-records";
import { useAppStore } from "@/hooks/use-runtime";
import { selectOpenPage } from "@/store/selectors";
import { getFitScale, PAGE_SIZE, type Size } from "@/utils/board/page";
import { estimateTextSize } from "@/utils/board/text-layout";
import { mergeClasses } from "@/utils/class-names";
import { getPageItems } from "@/utils/records/queries";
import type { Notebook } from "@/utils/records/schema";

/** Shares of the screen that the lock screen's clock and widgets, and its home indicator, take. */
export const CLOCK_HEIGHT_FRACTION = 0.29;
const INDICATOR_HEIGHT_FRACTION = 0.05;
const CONTENT_WIDTH_FRACTION = 0.88;

/** The caption's largest size, in the units of text-layout.ts. */
const MAX_CAPTION_SIZE: Size = { width: 480, height: 130 };

interface WallpaperProps {
  readonly ref: Ref<View>;
  readonly notebook: Notebook;
  readonly size: Size;
  readonly caption: string | null;
}

/** The open page on its cover's cloth, laid out for a screen of `size`. */
export function Wallpaper({ ref, notebook, size, caption }: WallpaperProps): ReactNode {
  const page = useAppStore((state) => selectOpenPage(state, notebook.id));
  const items = getPageItems(useNotebookItems(notebook.id), page);

  const width = size.width * CONTENT_WIDTH_FRACTION;
  const height = size.height * (1 - CLOCK_HEIGHT_FRACTION - INDICATOR_HEIGHT_FRACTION);
  const captionScale = getFitScale(MAX_CAPTION_SIZE, { width, height: height / 5 });
  const textSize = estimateTextSize(caption ?? "", MAX_CAPTION_SIZE.width);
  const captionSize = { width: textSize.width, height: Math.min(textSize.height, MAX_CAPTION_SIZE.height) };
  const gap = height / 50;
  const pageHeight = caption === null ? height : height - captionSize.height * captionScale - gap;

  return (
    <View
      ref={ref}
      collapsable={false}
      className={mergeClasses("items-center", getCoverClass(notebook))}
      style={{ ...size, gap, paddingTop: size.height * CLOCK_HEIGHT_FRACTION }}
    >
      {caption !== null && (
        <View
          style={{
            width: captionSize.width * captionScale,
            height: captionSize.height * captionScale,
            boxShadow: SHADOWS.resting,
          }}
        >
          <TextItem text={caption} {...captionSize} pageScale={captionScale} className="bg-item" />
        </View>
      )}
      <StaticPage notebook={notebook} items={items} pageScale={getFitScale(PAGE_SIZE, { width, height: pageHeight })} />
    </View>
  );
}
