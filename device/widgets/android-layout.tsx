// react-native-android-widget calls components as plain functions, where React Compiler's cache hook would throw.
"use no memo";

import type { ReactNode } from "react";
import { FlexWidget, TextWidget, type WidgetInfo, type WidgetRepresentation } from "react-native-android-widget";

import { WIDGET_PALETTES, WIDGET_URL, type WidgetPalette } from "@/data/widgets";
import { fitText } from "@/utils/widgets/fit-text";
import type { WidgetContent } from "@/utils/widgets/payload";

const PADDING_DP = 16;
const MOON_ROW_HEIGHT_DP = 22;

interface AndroidLayoutProps {
  readonly content: WidgetContent;
  readonly widget: WidgetInfo;
  readonly palette: WidgetPalette;
}

function AndroidLayout({ content, widget, palette }: AndroidLayoutProps): ReactNode {
  const { fontSize, maxLineCount } = fitText(content.text, {
    width: widget.width - 2 * PADDING_DP,
    height: widget.height - 2 * PADDING_DP - MOON_ROW_HEIGHT_DP,
  });
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={`${content.text} ${content.moonName}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "space-between",
        padding: PADDING_DP,
        borderRadius: 20,
        backgroundColor: palette.background,
      }}
    >
      <TextWidget
        text={content.text}
        maxLines={maxLineCount}
        truncate="END"
        allowFontScaling={false}
        style={{ fontFamily: "klee-one-latin", fontSize, color: palette.text }}
      />
      <TextWidget
        text={`${content.moonGlyph} ${content.moonName}`}
        maxLines={1}
        style={{ fontSize: 12, color: palette.mutedText }}
      />
    </FlexWidget>
  );
}

export function renderAndroidLayout(content: WidgetContent, widget: WidgetInfo): WidgetRepresentation {
  return {
    light: <AndroidLayout content={content} widget={widget} palette={WIDGET_PALETTES.light} />,
    dark: <AndroidLayout content={content} widget={widget} palette={WIDGET_PALETTES.dark} />,
  };
}
