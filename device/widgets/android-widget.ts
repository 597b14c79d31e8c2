import { WIDGET_URL } from "@/data/widgets";
import type { HomeScreenWidgetModule } from "@/modules/home-screen-widget";
import type { PhotoStore, Widgets } from "@/services/types";
import { EXPIRED_CONTENT, type WidgetContent } from "@/utils/widgets/payload";

/** The fields that WidgetTimeline.kt reads. */
interface AndroidWidgetEntry {
  readonly text: string;
  readonly caption: string;
  readonly photoUri: string;
  readonly url: string;
}

export function createAndroidWidget(widgetModule: HomeScreenWidgetModule, photoStore: PhotoStore): Widgets {
  function buildEntry({ text, moonGlyph, moonName, photoFileName }: WidgetContent): AndroidWidgetEntry {
    // The widget's provider runs in the app's process, so it reads the stored photo and needs no copy.
    const photoUri = photoFileName === "" ? undefined : photoStore.getUri(photoFileName);
    return { text, caption: `${moonGlyph} ${moonName}`.trim(), photoUri: photoUri ?? "", url: WIDGET_URL };
  }

  return {
    async publish({ version, entries }) {
      const entriesByDate = Object.fromEntries(entries.map(({ date, content }) => [date, buildEntry(content)]));
      const fallbackEntry = buildEntry(EXPIRED_CONTENT);
      await widgetModule.setTimeline(JSON.stringify({ version, entriesByDate, fallbackEntry }));
    },
  };
}
