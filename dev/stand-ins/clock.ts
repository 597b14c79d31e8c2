import type { Clock } from "@/services/types";
import { MINUTE_MS } from "@/utils/date";

import type { SwitchStore } from "../switches";
import { createEmitter } from "./emitter";

const POLL_INTERVAL_MS = 500;

/** The browser's clock plus the switches' offset and zone. It polls, because no event reports a jump of `Date.now()`. */
export function createOffsetClock(switches: SwitchStore): Clock {
  const { subscribe, emit } = createEmitter();
  const getEpochMs = (): number => Date.now() + switches.getState().clockOffsetMs;
  const getTimeZone = (): string => switches.getState().timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const getMinuteKey = (): string => `${Math.floor(getEpochMs() / MINUTE_MS)} ${getTimeZone()}`;
  let lastMinuteKey = getMinuteKey();

  function emitIfChanged(): void {
    const minuteKey = getMinuteKey();
    if (minuteKey === lastMinuteKey) return;
    lastMinuteKey = minuteKey;
    emit();
  }

  setInterval(emitIfChanged, POLL_INTERVAL_MS);
  switches.subscribe(emitIfChanged);
  return { getEpochMs, getTimeZone, subscribe };
}
