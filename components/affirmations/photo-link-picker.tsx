import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { StoredPhoto } from "@/components/photos/stored-photo";
import { AppText, Choice, Section } from "@/components/ui";
import { useAppStore } from "@/hooks/use-runtime";
import { findPhotoItem, getPhotos, type PhotoItem, sortByCreation } from "@/utils/records/queries";
import type { Records } from "@/utils/records/tables";

/** Lists the linked photo first, which may be a fulfilled one, and then the open wishes from newest to oldest. */
function getLinkablePhotos(records: Records, linkedId: string | null, notebookId?: string): PhotoItem[] {
  const linked = findPhotoItem(records, linkedId);
  const others = getPhotos(records.items.values()).filter(
    (photo) => photo !== linked && (notebookId === undefined || photo.notebookId === notebookId),
  );
  return [...(linked ? [linked] : []), ...sortByCreation(others).reverse()];
}

interface PhotoLinkPickerProps {
  readonly photoItemId: string | null;
  /** Offers the photos of this notebook alone. */
  readonly notebookId?: string;
  readonly onChange: (photoItemId: string | null) => void;
}

export function PhotoLinkPicker({ photoItemId, notebookId, onChange }: PhotoLinkPickerProps): ReactNode {
  const records = useAppStore((state) => state.records);
  const [initialId] = useState(photoItemId);
  const photos = getLinkablePhotos(records, initialId, notebookId);
  if (photos.length === 0) return null;

  const options = [
    { itemId: null, photoId: null },
    ...photos.map(({ id, assetRef }) => ({ itemId: id, photoId: assetRef })),
  ];
  return (
    <Section title="Linked photo">
      <View className="h-19">
        <FlashList
          horizontal
          data={options}
          keyExtractor={({ itemId }) => itemId ?? "none"}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: { itemId, photoId }, index }) => (
            <Choice
              label={itemId === null ? "No photo" : `Photo ${index}`}
              isSelected={itemId === photoItemId}
              onPress={() => onChange(itemId)}
            >
              <View className="size-16 items-center justify-center overflow-hidden rounded-xl bg-card">
                {photoId === null ? (
                  <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
                    None
                  </AppText>
                ) : (
                  <StoredPhoto photoId={photoId} variant="thumbnail" />
                )}
              </View>
            </Choice>
          )}
        />
      </View>
    </Section>
  );
}
