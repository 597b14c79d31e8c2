import { createDatabase, type Database } from "@/store/database";
import { type AppStore, createAppStore } from "@/store/state";
import { type CoalescingQueue, createCoalescingQueue } from "@/utils/coalescing-queue";
import { getZonedTime, type ZonedTime } from "@/utils/date";

import type { Clock, Services } from "./types";

/** One launch of the app. Nothing is kept in module scope, so a test relaunches by creating another runtime. */
export interface Runtime {
  readonly services: Services;
  readonly store: AppStore;
  readonly database: Database;
  readonly saveQueue: CoalescingQueue<boolean>;
}

export function readClock(clock: Clock): ZonedTime {
  return getZonedTime(clock.getEpochMs(), clock.getTimeZone());
}

export function getTimestamp({ services }: Runtime): string {
  return new Date(services.clock.getEpochMs()).toISOString();
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    store: createAppStore(readClock(services.clock)),
    database: createDatabase(services.storage),
    saveQueue: createCoalescingQueue(),
  };
}
