import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { PICTURE_IMAGES } from "@/assets/art/pictures";
import { STICKER_IMAGES } from "@/assets/art/stickers";
import { TAPE_IMAGES } from "@/assets/art/tapes";
import { StoredPhoto } from "@/components/photos/stored-photo";
import { LocalImage } from "@/components/ui";
import { useRecord } from "@/hooks/use-records";
import { FRAME_BORDER } from "@/utils/board/sizes";
import type { ArtKind } from "@/utils/edits/items";
import { MAX_PHOTO_EDGE_PX } from "@/utils/photo-files";
import type { BoardItem } from "@/utils/records/schema";

import { getNoteClass, TextItem } from "./text-item";

export const ART_IMAGES: Record<ArtKind, Partial<Record<string, number>>> = {
  picture: PICTURE_IMAGES,
  tape: TAPE_IMAGES,
  sticker: STICKER_IMAGES,
};

interface ItemProps<Item = BoardItem> {
  readonly item: Item;
  /** Points per page unit. */
  readonly pageScale: number;
}

/** The white border of photos and pictures. */
export function ImageFrame({
  pageScale,
  children,
}: {
  readonly pageScale: number;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View className="absolute inset-0 border-item bg-item-muted" style={{ borderWidth: FRAME_BORDER * pageScale }}>
      {children}
    </View>
  );
}

function CardContent({ item, pageScale }: ItemProps<Extract<BoardItem, { kind: "card" }>>): ReactNode {
  const text = useRecord("affirmations", item.affirmationId)?.text ?? "";
  return <TextItem text={text} width={item.width} height={item.height} pageScale={pageScale} className="bg-item" />;
}

/** Fills its parent with what an item shows. */
export function ItemContent({ item, pageScale }: ItemProps): ReactNode {
  const { width, height, assetRef } = item;
  if (item.kind === "card") return <CardContent item={item} pageScale={pageScale} />;
  if (item.kind === "note") {
    return (
      <TextItem
        text={item.text}
        width={width}
        height={height}
        pageScale={pageScale}
        className={getNoteClass(assetRef)}
      />
    );
  }

  if (item.kind === "photo") {
    const edgePx = PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height) * pageScale);
    const variant = edgePx > MAX_PHOTO_EDGE_PX.thumbnail ? "full" : "thumbnail";
    return (
      <ImageFrame pageScale={pageScale}>
        <StoredPhoto photoId={assetRef} variant={variant} />
      </ImageFrame>
    );
  }

  const image = <LocalImage source={ART_IMAGES[item.kind][assetRef]} style={StyleSheet.absoluteFill} />;
  return item.kind === "picture" ? <ImageFrame pageScale={pageScale}>{image}</ImageFrame> : image;
}

/**
 * Content for a parent whose transform applies `item.scale`. Phones rasterise text and decode images at their layout
 * size, so this lays them out at their final size and cancels the parent's scale, which keeps them sharp.
 */
export function ScaledItemContent({ item, pageScale }: ItemProps): ReactNode {
  const contentScale = pageScale * item.scale;
  return (
    <View
      className="absolute top-0 left-0"
      style={{
        width: item.width * contentScale,
        height: item.height * contentScale,
        transformOrigin: "top left",
        transform: [{ scale: 1 / item.scale }],
      }}
    >
      <ItemContent item={item} pageScale={contentScale} />
    </View>
  );
}
