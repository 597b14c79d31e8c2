import { getCalendars } from "expo-localization";

import type { Clock } from "@/services/types";
import { MINUTE_MS } from "@/utils/date";

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  // `timeZone` is null only in browsers without Intl.
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    // Each delay is measured from the current time, because an interval drifts off the start of the minute.
    function scheduleTick(): void {
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function handleTick(): void {
      scheduleTick();
      listener();
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
