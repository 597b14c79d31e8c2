import { useNavigation } from "expo-router";
import type { ReactNode } from "react";

import { goBack } from "@/components/navigation/go-back";
import { Button, Notice } from "@/components/ui";
import { useIsPhotoMissing } from "@/hooks/use-photos";
import { useRuntime } from "@/hooks/use-runtime";
import type { PhotoItem } from "@/utils/records/queries";

import { pickAndReplacePhoto } from "./pick-photos";

/** Offers a replacement, in a sheet about a photo whose file is gone. */
export function MissingPhotoNotice({ photo }: { readonly photo: PhotoItem }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isMissing = useIsPhotoMissing(photo.assetRef);

  // The sheet closes last, because iOS dismisses a picker together with the sheet that presented it.
  const handleReplace = async (): Promise<void> => {
    await pickAndReplacePhoto(runtime, photo.id);
    if (navigation.isFocused()) goBack();
  };

  if (!isMissing) return null;
  return (
    <Notice message="This photo's file is missing. Another can take its place.">
      <Button variant="secondary" label="Replace photo" onPress={() => void handleReplace()} />
    </Notice>
  );
}
