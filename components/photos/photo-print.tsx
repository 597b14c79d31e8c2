import type { ReactNode } from "react";
import { View } from "react-native";

import { TAPE_IMAGES } from "@/assets/art/tapes";
import { LocalImage, SHADOWS } from "@/components/ui";
import { TAPE_ASPECT_RATIO } from "@/data/decorations";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useRecord } from "@/hooks/use-records";
import { getFitScale } from "@/utils/board/page";
import { FRAME_BORDER } from "@/utils/board/sizes";
import type { PhotoItem } from "@/utils/records/queries";

import { FadedPhoto } from "./faded-photo";
import { PressedFlower } from "./pressed-flower";
import { StoredPhoto } from "./stored-photo";

/** Leaves room for the tilt and the tape. */
const FILL_FRACTION = 0.88;
const TAPE_WIDTH_PT = 84;

interface PhotoPrintProps {
  readonly photo: PhotoItem;
  /** Sizes the area that the print is fitted into. */
  readonly className: string;
}

/** One photo shown large: taped at a tilt while the wish is open, flat and faded with its flower once it is fulfilled. */
export function PhotoPrint({ photo, className }: PhotoPrintProps): ReactNode {
  const [area, layoutProps] = useLayoutSize();
  const scale = area === null ? 0 : getFitScale(photo, area) * FILL_FRACTION;
  const flowerId = useRecord("fulfillments", photo.id)?.flowerId;
  const isActive = photo.state === "active";
  const Photo = isActive ? StoredPhoto : FadedPhoto;
  return (
    <View accessible role="img" aria-label="Wish photo" className={className} {...layoutProps}>
      {area && (
        <View className="absolute inset-0 items-center justify-center">
          <View
            className="items-center bg-item"
            style={[
              { width: photo.width * scale, height: photo.height * scale, padding: FRAME_BORDER * scale },
              isActive && { boxShadow: SHADOWS.raised, transform: [{ rotate: "-2.5deg" }] },
            ]}
          >
            <View className="w-full flex-1">
              <Photo photoId={photo.assetRef} variant="full" />
            </View>
            {isActive && (
              <LocalImage
                source={TAPE_IMAGES.stripes}
                style={{ position: "absolute", top: -10, width: TAPE_WIDTH_PT, aspectRatio: TAPE_ASPECT_RATIO }}
              />
            )}
            {flowerId !== undefined && (
              <View className="absolute -right-5 -bottom-4 rotate-6">
                <PressedFlower flowerId={flowerId} height={area.height / 2} />
              </View>
            )}
          </View>
        </View>
      )}
    </View>
  );
}
