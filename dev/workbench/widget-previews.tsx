import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { AppText, LocalImage, SHADOWS } from "@/components/ui";
import { WIDGET_PALETTES } from "@/data/widgets";
import { useThemeColor } from "@/hooks/use-theme";
import type { ZonedTime } from "@/utils/date";
import { type DeviceLocale, formatDate } from "@/utils/date-format";
import { selectWidgetContent, type WidgetContent, type WidgetPayload } from "@/utils/widgets/payload";

import { fitText } from "./fit-text";

const PREVIEW_LOCALE: DeviceLocale = { languageTag: "en-GB", regionCode: "GB", uses24HourClock: true };
const SYSTEM_SERIF = "ui-serif, Georgia, serif";

interface PreviewProps {
  readonly content: WidgetContent;
  readonly now: ZonedTime;
}

interface WidgetPreviewsProps {
  readonly payload: WidgetPayload | null;
  readonly now: ZonedTime;
  readonly getPhotoUri: (fileName: string) => string | undefined;
}

function Caption({ children }: { readonly children: string }): ReactNode {
  return (
    <AppText variant="caption" tone="muted" className="mt-1.5 text-center">
      {children}
    </AppText>
  );
}

function AccessoryLine({ content, testID }: { readonly content: WidgetContent; readonly testID: string }): ReactNode {
  return (
    <Text numberOfLines={4} className="text-[12px] leading-[16px] font-medium text-star">
      {content.moonGlyph !== "" && `${content.moonGlyph} `}
      <Text testID={testID}>{content.lockScreenText}</Text>
    </Text>
  );
}

function LockScreenPreview({ content, now }: PreviewProps): ReactNode {
  const zenithColor = useThemeColor("sky-zenith");
  const horizonColor = useThemeColor("sky-horizon");
  return (
    <LinearGradient colors={[zenithColor, horizonColor]} style={{ borderRadius: 24, boxShadow: SHADOWS.raised }}>
      <View className="h-44 px-4 pt-4">
        <Text className="text-center text-[12px] font-medium text-star opacity-80">
          {formatDate(now.date, PREVIEW_LOCALE, "weekday")}
        </Text>
        <Text className="mb-2 text-center text-[52px] leading-[58px] font-semibold text-star">{now.time}</Text>
        <AccessoryLine content={content} testID="widget-lock-screen" />
      </View>
    </LinearGradient>
  );
}

function WatchPreview({ content, now }: PreviewProps): ReactNode {
  return (
    <View className="h-44 w-36 items-center justify-center pr-1">
      <View className="absolute inset-y-0 w-20 rounded-xl bg-cover-ochre" />
      <View className="absolute top-12 right-0 h-7 w-2 rounded-sm bg-input" />
      <View
        className="h-38 w-full rounded-[34px] border-4 border-input bg-black px-3 pt-3"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <Text className="mb-2 text-right text-[30px] leading-[36px] text-star">{now.time}</Text>
        <AccessoryLine content={content} testID="widget-watch" />
      </View>
    </View>
  );
}

function HomeScreenPreview({
  content,
  photoUri,
}: {
  readonly content: WidgetContent;
  readonly photoUri: string | undefined;
}): ReactNode {
  const palette = WIDGET_PALETTES.light;
  const { fontSize, maxLineCount } = fitText(content.text, { width: photoUri === undefined ? 300 : 180, height: 100 });
  return (
    <View
      className="h-40 flex-row items-center gap-4 rounded-3xl p-4"
      style={{ backgroundColor: palette.background, boxShadow: SHADOWS.raised }}
    >
      {photoUri !== undefined && (
        <View
          className="-rotate-3 items-center p-[5px]"
          style={{ backgroundColor: palette.photoBorder, boxShadow: SHADOWS.resting }}
        >
          <LocalImage source={{ uri: photoUri }} contentFit="cover" style={{ width: 104, height: 104 }} />
          <View className="absolute -top-1.5 h-3.5 w-10 opacity-75" style={{ backgroundColor: palette.tape }} />
        </View>
      )}
      <View className="flex-1 justify-between self-stretch">
        <Text
          testID="widget-home-screen"
          numberOfLines={maxLineCount}
          style={{ fontFamily: SYSTEM_SERIF, fontSize, color: palette.text }}
        >
          {content.text}
        </Text>
        <Text className="text-[11px]" style={{ color: palette.mutedText }}>
          {content.moonGlyph} {content.moonName}
        </Text>
      </View>
    </View>
  );
}

/** Sketches of the native surfaces, drawn from the published payload. */
export function WidgetPreviews({ payload, now, getPhotoUri }: WidgetPreviewsProps): ReactNode {
  const content = selectWidgetContent(payload, now.date);
  const photoUri = content.photoFileName === "" ? undefined : getPhotoUri(content.photoFileName);
  return (
    <View className="w-full max-w-90 gap-4 self-center">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <LockScreenPreview content={content} now={now} />
          <Caption>Lock screen</Caption>
        </View>
        <View>
          <WatchPreview content={content} now={now} />
          <Caption>Watch</Caption>
        </View>
      </View>
      <View>
        <HomeScreenPreview content={content} photoUri={photoUri} />
        <Caption>Home screen</Caption>
      </View>
    </View>
  );
}
