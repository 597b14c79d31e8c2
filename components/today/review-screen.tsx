import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { goBack } from "@/components/navigation/go-back";
import { PhotoPrint } from "@/components/photos/photo-print";
import { SkyScope } from "@/components/theme/sky-scope";
import { AppText, Button, EmptyView, FadeInView, Screen, StackHeader, UserText } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useGuideMessage, useRecord } from "@/hooks/use-records";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { fulfillPhoto, undoBoardEdit } from "@/services/board";
import { getLinkedAffirmations, getPhotos, sortByCreation } from "@/utils/records/queries";
import type { BoardItem } from "@/utils/records/schema";
import { formatCount } from "@/utils/text";

function WishStep({ photo, onNext }: { readonly photo: BoardItem; readonly onNext: () => void }): ReactNode {
  const runtime = useRuntime();
  const fulfillment = useRecord("fulfillments", photo.id);
  const notebook = useRecord("notebooks", photo.notebookId);
  const affirmations = useAppStore((state) => state.records.affirmations);
  const fulfilledMessage = useGuideMessage("fulfilled");
  const caption = getLinkedAffirmations(affirmations, photo.id)[0]?.text ?? notebook?.title ?? "";
  useAnnouncement(fulfillment ? fulfilledMessage : caption);

  return (
    <>
      <FadeInView key={fulfillment?.id} className="grow justify-center gap-3">
        <PhotoPrint photo={fulfillment?.item ?? photo} className="max-h-100 min-h-48 grow" />
        <UserText variant="subtitle" className="text-center">
          {caption}
        </UserText>
        <AppText aria-live="polite" variant="note" tone="muted" className="min-h-11 text-center">
          {fulfillment ? fulfilledMessage : "Has this one come true?"}
        </AppText>
      </FadeInView>
      <View className="gap-2">
        {fulfillment ? (
          <>
            <Button label="Continue" onPress={onNext} />
            <Button variant="secondary" label="Undo" onPress={() => undoBoardEdit(runtime, photo.notebookId)} />
          </>
        ) : (
          <>
            <Button label="Mark fulfilled" onPress={() => fulfillPhoto(runtime, photo)} />
            <Button variant="secondary" label="Keep wishing" onPress={onNext} />
          </>
        )}
      </View>
    </>
  );
}

function ReviewSummary({ photos }: { readonly photos: readonly BoardItem[] }): ReactNode {
  const fulfillments = useAppStore((state) => state.records.fulfillments);
  const fulfilledCount = photos.filter(({ id }) => fulfillments.has(id)).length;

  if (photos.length === 0) {
    return (
      <EmptyView
        title="No open wishes"
        message="Paste a photo into a notebook, and the next full moon will ask after it."
      >
        <Button label="Go to the shelf" onPress={() => router.dismissTo("/")} />
      </EmptyView>
    );
  }
  if (fulfilledCount === 0) {
    return (
      <EmptyView title="Still on their way" message="Some wishes take many moons. We'll look again at the next one.">
        <Button label="Done" onPress={goBack} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      title={`${formatCount(fulfilledCount, "wish", "wishes")} came true`}
      message="Pressed with a flower, and kept for good."
    >
      <Button label="Open the album" onPress={() => router.dismissTo("/fulfilled")} />
    </EmptyView>
  );
}

/** The full-moon review of active photos, oldest first. The list is fixed on mount. */
export function ReviewScreen(): ReactNode {
  const { store } = useRuntime();
  const [photos] = useState(() => sortByCreation(getPhotos(store.getState().records.items.values())));
  const [index, setIndex] = useState(0);
  const photo = photos[index];

  return (
    <SkyScope isEnabled>
      <StatusBar style="light" />
      <Screen hasBottomBar={false}>
        <StackHeader title="What came true">
          {photo && (
            <AppText variant="note" tone="muted" className="pr-3">{`${index + 1} of ${photos.length}`}</AppText>
          )}
        </StackHeader>
        <ScrollView contentContainerClassName="grow gap-4 p-4">
          {photo ? (
            <WishStep key={photo.id} photo={photo} onNext={() => setIndex(index + 1)} />
          ) : (
            <ReviewSummary photos={photos} />
          )}
        </ScrollView>
      </Screen>
    </SkyScope>
  );
}
