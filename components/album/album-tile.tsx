import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FadedPhoto } from "@/components/photos/faded-photo";
import { PressedFlower } from "@/components/photos/pressed-flower";
import { AppText, PressTarget, UserText } from "@/components/ui";
import { type DeviceLocale, formatDate } from "@/utils/date-format";
import { getFlowerById } from "@/utils/plan/catalogs";
import type { Fulfillment } from "@/utils/records/schema";

interface AlbumTileProps {
  readonly fulfillment: Fulfillment;
  readonly locale: DeviceLocale;
  readonly width: number;
}

export function AlbumTile({ fulfillment, locale, width }: AlbumTileProps): ReactNode {
  const { id, item, flowerId, localDate, captions } = fulfillment;
  const caption = captions[0];
  const date = formatDate(localDate, locale, "dayMonth");
  return (
    <PressTarget
      testID="album-entry"
      aria-label={`${caption ?? "A wish"}, ${date}, ${getFlowerById(flowerId).name}`}
      onPress={() => router.navigate({ pathname: "/fulfillment", params: { id } })}
      className="self-stretch rounded-2xl bg-card p-3"
      style={{ width }}
    >
      <View className="mb-3 aspect-square w-full">
        <FadedPhoto photoId={item.assetRef} variant="thumbnail" />
        <View className="absolute -right-2.5 -bottom-3 rotate-6">
          <PressedFlower flowerId={flowerId} height={width / 2} />
        </View>
      </View>
      {caption !== undefined && (
        <UserText variant="note" numberOfLines={2}>
          {caption}
        </UserText>
      )}
      <AppText variant="caption" tone="muted">
        {date}
      </AppText>
    </PressTarget>
  );
}
