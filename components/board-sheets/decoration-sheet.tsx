import { router } from "expo-router";
import type { ReactNode } from "react";

import { RouteRecord } from "@/components/navigation/route-record";
import { Section, Sheet } from "@/components/ui";

import { ArtGrid } from "./art-grid";
import { NoteColorGrid } from "./note-color-grid";

export function DecorationSheet(): ReactNode {
  return (
    <RouteRecord table="notebooks" param="notebookId">
      {({ id: notebookId }) => (
        <Sheet title="Decorations">
          <Section title="Masking tape">
            <ArtGrid kind="tape" notebookId={notebookId} />
          </Section>
          <Section title="Sticky notes">
            <NoteColorGrid
              onSelect={(colorId) => router.replace({ pathname: "/note", params: { notebookId, colorId } })}
            />
          </Section>
          <Section title="Stickers">
            <ArtGrid kind="sticker" notebookId={notebookId} />
          </Section>
        </Sheet>
      )}
    </RouteRecord>
  );
}
