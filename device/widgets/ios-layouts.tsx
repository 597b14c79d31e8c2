// Babel replaces each function that has the "widget" directive with its source text, which the widget extension
// evaluates. Such a function can use only its parameters and the exports of @expo/ui, under their original names.
import { AccessoryWidgetBackground, HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  aspectRatio,
  background,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  privacySensitive,
  resizable,
  rotationEffect,
  shadow,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { WidgetPalette } from "@/data/widgets";
import type { WidgetContent } from "@/utils/widgets/payload";

/** WidgetKit renders its placeholder with empty props. */
type PlaceholderProps = { readonly url?: undefined };

interface LockScreenProps extends Pick<WidgetContent, "lockScreenText" | "moonGlyph"> {
  readonly url: string;
}

interface HomeScreenProps extends LockScreenProps, Pick<WidgetContent, "text" | "moonName"> {
  readonly photoUri: string;
  readonly palettes: Record<"light" | "dark", WidgetPalette>;
}

export function LockScreenLayout(
  props: LockScreenProps | PlaceholderProps,
  environment: WidgetEnvironment,
): JSX.Element {
  "widget";
  const clearBackground = containerBackground("clear", "widget");
  if (props.url === undefined) return <Text modifiers={[clearBackground]}>Moonpress</Text>;

  const rootModifiers = [clearBackground, widgetURL(props.url)];
  const hasMoon = props.moonGlyph !== "";

  if (environment.widgetFamily === "accessoryCircular") {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        {hasMoon ? <Text modifiers={[font({ size: 34 })]}>{props.moonGlyph}</Text> : <Image systemName="book.closed" />}
      </ZStack>
    );
  }

  const line = hasMoon ? [props.moonGlyph, props.lockScreenText].join(" ") : props.lockScreenText;
  if (environment.widgetFamily === "accessoryInline") return <Text modifiers={rootModifiers}>{line}</Text>;

  return (
    <HStack spacing={0} modifiers={rootModifiers}>
      <Text modifiers={[font({ textStyle: "subheadline", weight: "medium" }), lineLimit(3), minimumScaleFactor(0.75)]}>
        {line}
      </Text>
      <Spacer minLength={0} />
    </HStack>
  );
}

export function HomeScreenLayout(
  props: HomeScreenProps | PlaceholderProps,
  environment: WidgetEnvironment,
): JSX.Element {
  "widget";
  if (props.url === undefined) return <Text modifiers={[containerBackground("clear", "widget")]}>Moonpress</Text>;

  const palette = environment.colorScheme === "dark" ? props.palettes.dark : props.palettes.light;
  const isSmall = environment.widgetFamily === "systemSmall";
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  // An iPad also offers the small widget on its lock screen, where it renders in the vibrant mode.
  const isOnLockScreen = environment.widgetRenderingMode === "vibrant";
  const photoEdge = isSmall ? 38 : 104;

  const photo = props.photoUri !== "" && !isOnLockScreen && (
    <ZStack alignment="top" modifiers={[rotationEffect(-3), privacySensitive(), accessibilityHidden()]}>
      <Image
        uiImage={props.photoUri}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode("fullColor"),
          aspectRatio({ contentMode: "fill" }),
          frame({ width: photoEdge, height: photoEdge }),
          clipped(),
          padding({ all: isSmall ? 2 : 5 }),
          background(palette.photoBorder),
          shadow({ radius: 2, y: 1, color: "rgba(30, 22, 12, 0.2)" }),
        ]}
      />
      <Rectangle
        modifiers={[
          foregroundStyle(palette.tape),
          frame({ width: photoEdge * 0.4, height: photoEdge * 0.14 }),
          opacity(0.75),
          offset({ y: photoEdge * -0.06 }),
        ]}
      />
    </ZStack>
  );

  return (
    <ZStack modifiers={[containerBackground(palette.background, "widget"), widgetURL(props.url)]}>
      {/* iOS 16 has no container background. */}
      {isFullColor && <Rectangle modifiers={[foregroundStyle(palette.background)]} />}
      <HStack spacing={16} modifiers={[padding({ all: 16 })]}>
        {!isSmall && photo}
        <VStack alignment="leading" spacing={0}>
          <Text
            modifiers={[
              font({ textStyle: isSmall ? "callout" : "title3", design: "serif" }),
              foregroundStyle(palette.text),
              minimumScaleFactor(0.6),
              privacySensitive(),
            ]}
          >
            {isOnLockScreen ? props.lockScreenText : props.text}
          </Text>
          <Spacer minLength={6} />
          <HStack alignment="bottom" spacing={0}>
            <Text modifiers={[font({ textStyle: "caption2" }), foregroundStyle(palette.mutedText)]}>
              {[props.moonGlyph, props.moonName].join(" ")}
            </Text>
            <Spacer minLength={4} />
            {isSmall && photo}
          </HStack>
        </VStack>
      </HStack>
    </ZStack>
  );
}
