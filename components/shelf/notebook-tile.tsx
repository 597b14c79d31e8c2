import { router } from "expo-router";
import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { AppText, IconButton, PressTarget, UserText } from "@/components/ui";
import { useNotebookItems } from "@/hooks/use-records";
import { getPageItems, getPhotos } from "@/utils/records/queries";
import type { Notebook } from "@/utils/records/schema";
import { formatCount } from "@/utils/text";

import { NotebookCover } from "./notebook-cover";

export function NotebookTile({ notebook, width }: { readonly notebook: Notebook; readonly width: number }): ReactNode {
  const { id, title } = notebook;
  const items = useNotebookItems(id);
  // The cover's items draw in a later, interruptible render, so the shelf responds before they are there.
  const coverItems = useDeferredValue(getPageItems(items, 0), []);
  const photoCount = formatCount(getPhotos(items).length, "photo");
  const openMenu = (): void => router.navigate({ pathname: "/notebook-menu", params: { id } });

  return (
    <View style={{ width }}>
      <PressTarget
        className="flex-col-reverse"
        onPress={() => router.navigate({ pathname: "/notebook/[id]", params: { id } })}
        onLongPress={openMenu}
      >
        {/* Reversed, so that screen readers meet the title first. */}
        <View>
          <UserText isTitle numberOfLines={2} className="pt-2">
            {title}
          </UserText>
          <AppText variant="caption" tone="muted" className="pr-9">
            {photoCount}
          </AppText>
        </View>
        <View role="img" aria-label="Cover">
          <NotebookCover notebook={notebook} items={coverItems} width={width} />
        </View>
      </PressTarget>
      <IconButton
        icon="more"
        label="Notebook options"
        accessibilityHint={title}
        tone="muted"
        onPress={openMenu}
        className="absolute -right-2 -bottom-3.5"
      />
    </View>
  );
}
