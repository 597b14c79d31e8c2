import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";

import type { Widgets } from "@/services/types";
import { buildTimeline, type WidgetPayload } from "@/utils/widgets/payload";

/** Sends the shape that targets/_shared/WatchTimeline.swift decodes. Each context replaces the previous one. */
function sendTimeline(payload: WidgetPayload): void {
  const entries = buildTimeline(payload).map(({ startsAtMs, content }) => {
    const { text, lockScreenText, moonGlyph, moonName } = content;
    return { startsAtMs, text, lockScreenText, moonGlyph, moonName };
  });
  updateApplicationContext({ timeline: JSON.stringify({ version: payload.version, entries }) });
}

export function createWatchFeed(): Widgets {
  let latestPayload: WidgetPayload | null = null;

  function resendTimeline(isWatchAvailable: boolean): void {
    if (isWatchAvailable && latestPayload !== null) sendTimeline(latestPayload);
  }

  // WCSession drops a context that is sent before it has activated or before the watch app is installed.
  watchEvents.addListener("installed", resendTimeline);
  watchEvents.addListener("reachability", resendTimeline);

  return {
    async publish(payload) {
      latestPayload = payload;
      sendTimeline(payload);
    },
  };
}
