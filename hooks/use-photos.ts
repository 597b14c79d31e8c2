import { useEffect, useState, useSyncExternalStore } from "react";

import { getPhotoFileName, getPhotoFileNames, type PhotoVariant } from "@/utils/photo-files";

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
    Promise.all(getPhotoFileNames(photoId).map((fileName) => photoStore.hasFile(fileName)))
      .then((results) => setMissingId(results.includes(false) ? photoId : null))
      .catch((error: unknown) => console.warn(`Checking the files of photo ${photoId} failed`, error));
  }, [photoStore, photoId]);

  return missingId === photoId;
}
