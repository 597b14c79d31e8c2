import { useEffect, useState, useSyncExternalStore } from "react";

import { getPhotoFileName, PHOTO_VARIANTS, type PhotoVariant } from "@/utils/photo-files";

import { useRuntime } from "./use-runtime";

export function usePhotoUri(photoId: string, variant: PhotoVariant): string | undefined {
  const { photoStore } = useRuntime().services;
  return useSyncExternalStore(photoStore.subscribe, () => photoStore.getUri(getPhotoFileName(photoId, variant)));
}

/** Returns true once a file of `photoId` is known to be gone. */
export function useIsPhotoMissing(photoId: string): boolean {
  const { photoStore } = useRuntime().services;
  const [missingId, setMissingId] = useState<string | null>(null);

  useEffect(() => {
    photoStore
      .listFiles()
      .then((names) =>
        setMissingId(
          PHOTO_VARIANTS.every((variant) => names.includes(getPhotoFileName(photoId, variant))) ? null : photoId,
        ),
      )
      .catch((error: unknown) => console.warn(`Checking the files of photo ${photoId} failed`, error));
  }, [photoStore, photoId]);

  return missingId === photoId;
}
