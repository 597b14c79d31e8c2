import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, LocalImage } from "@/components/ui";
import { usePhotoUri } from "@/hooks/use-photos";
import { useRuntime } from "@/hooks/use-runtime";
import type { PhotoVariant } from "@/utils/photo-files";

/** The gap where a file is missing. It asks for a retry after each photo transaction, since a restore may bring the file back. */
function MissingPhoto({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { store } = useRuntime();
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.pendingPhotoIds.length < previous.pendingPhotoIds.length) onRetry();
      }),
    [store, onRetry],
  );
  return (
    <View testID="missing-photo" className="absolute inset-0 items-center justify-center overflow-hidden bg-item-muted">
      <View className="absolute inset-[6%] border border-dashed border-input" />
      <View className="opacity-40">
        <Icon name="photo" tone="onItem" />
      </View>
    </View>
  );
}

export interface StoredPhotoProps {
  readonly photoId: string;
  readonly variant: PhotoVariant;
}

/** Fills its parent with one of the user's photos. */
export function StoredPhoto({ photoId, variant }: StoredPhotoProps): ReactNode {
  const uri = usePhotoUri(photoId, variant);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === undefined) return null;
  if (uri === failedUri) return <MissingPhoto onRetry={() => setFailedUri(null)} />;
  return (
    <LocalImage source={uri} recyclingKey={photoId} onError={() => setFailedUri(uri)} style={StyleSheet.absoluteFill} />
  );
}
