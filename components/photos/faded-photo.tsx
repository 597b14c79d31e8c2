import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { StoredPhoto, type StoredPhotoProps } from "./stored-photo";

const SATURATION = 0.3;

/** A fulfilled photo, drained of colour. iOS has no saturate filter, and Android has no blend modes before API 29. */
export function FadedPhoto(props: StoredPhotoProps): ReactNode {
  const usesFilter = Platform.OS === "android";
  return (
    <View
      testID="faded-photo"
      className="absolute inset-0"
      style={usesFilter ? { filter: `saturate(${SATURATION})` } : { isolation: "isolate" }}
    >
      <StoredPhoto {...props} />
      {!usesFilter && (
        <View className="absolute inset-0 bg-black" style={{ mixBlendMode: "saturation", opacity: 1 - SATURATION }} />
      )}
      <View className="absolute inset-0 bg-item-muted opacity-25" />
    </View>
  );
}
