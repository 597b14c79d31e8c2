import type { WatchSessionModule } from "@/modules/watch-session";
import type { Widgets } from "@/services/types";
import { buildTimeline, type WidgetPayload } from "@/utils/widgets/payload";

/** Returns the JSON that targets/_shared/WatchTimeline.swift decodes. */
function serializeTimeline(payload: WidgetPayload): string {
  const entries = buildTimeline(payload).map(({ startsAtMs, content }) => {
    const { text, lockScreenText, moonGlyph, moonName } = content;
    return { startsAtMs, text, lockScreenText, moonGlyph, moonName };
  });
  return JSON.stringify({ version: payload.version, entries });
}

export function createWatchFeed(session: WatchSessionModule): Widgets {
  let timeline: string | null = null;

  async function sendTimeline(): Promise<void> {
    if (timeline === null) return;
    // WCSession does not deliver a context that equals the previous one, so each has a timestamp.
    await session.updateContext({ timeline, sentAt: new Date().toISOString() });
  }

  session.addListener("onSessionChanged", () => {
    sendTimeline().catch((error: unknown) => console.warn("sendTimeline failed", error));
  });

  return {
    async publish(payload) {
      timeline = serializeTimeline(payload);
      await sendTimeline();
    },
  };
}
