import { Directory } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";

import { IDENTIFIERS } from "@/data/identifiers";
import { WIDGET_PALETTES, WIDGET_URL } from "@/data/widgets";
import type { PhotoStore, Widgets } from "@/services/types";
import { buildTimeline } from "@/utils/widgets/payload";

import { excludeFromBackup } from "../backup-exclusion";
import { HomeScreenLayout, LockScreenLayout } from "./ios-layouts";
import { syncPhotoCopies } from "./photo-copies";

/** Throws in a build that lacks the App Group, so it runs when publishing and not at launch. */
function preparePhotoDirectory(): Directory {
  const photoDirectory = new Directory(widgetsDirectory);
  excludeFromBackup(photoDirectory);
  // expo-widgets stores the timelines in the App Group's UserDefaults, which are under Library/Preferences.
  excludeFromBackup(new Directory(photoDirectory.parentDirectory, "Library"));
  return photoDirectory;
}

export function createIosWidgets(photoStore: PhotoStore): Widgets {
  const lockScreenWidget = createWidget(IDENTIFIERS.widgets.lockScreen, LockScreenLayout);
  const homeScreenWidget = createWidget(IDENTIFIERS.widgets.homeScreen, HomeScreenLayout);

  return {
    async publish(payload) {
      const timeline = buildTimeline(payload);
      lockScreenWidget.updateTimeline(
        timeline.map(({ startsAtMs, content: { lockScreenText, moonGlyph } }) => ({
          date: new Date(startsAtMs),
          props: { lockScreenText, moonGlyph, url: WIDGET_URL },
        })),
      );

      const fileNames = timeline.map(({ content }) => content.photoFileName).filter((fileName) => fileName !== "");
      const photoUris = await syncPhotoCopies(photoStore, preparePhotoDirectory(), new Set(fileNames));
      homeScreenWidget.updateTimeline(
        timeline.map(({ startsAtMs, content: { photoFileName, ...content } }) => ({
          date: new Date(startsAtMs),
          props: {
            ...content,
            photoUri: photoUris.get(photoFileName) ?? "",
            palettes: WIDGET_PALETTES,
            url: WIDGET_URL,
          },
        })),
      );
    },
  };
}
