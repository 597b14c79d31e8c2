import { type ReactNode, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { selectWidgetContent } from "@/utils/widgets/payload";

import type { BrowserRuntime } from "../services";
import { Section } from "./controls";
import { WidgetPreviews } from "./widget-previews";

export function WidgetsSection({ runtime }: { readonly runtime: BrowserRuntime }): ReactNode {
  const { widgets, photoStore } = runtime.services;
  const payload = useStore(widgets.log, (log) => log.payload);
  const now = useStore(runtime.store, (state) => state.now);
  // The previews draw only the current date's photo, so one subscription covers every `getPhotoUri` call.
  const { photoFileName } = selectWidgetContent(payload, now.date);
  const photoUri = useSyncExternalStore(photoStore.subscribe, () =>
    photoFileName === "" ? undefined : photoStore.getUri(photoFileName),
  );

  return (
    <Section title="Widgets and watch">
      <WidgetPreviews payload={payload} now={now} getPhotoUri={() => photoUri} />
    </Section>
  );
}
