import { createElement } from "react";

import { createLocalBilling } from "@/dev/stand-ins/billing";
import { addPhotoPickerFaults, addPhotoStoreFaults, addStorageFaults } from "@/dev/stand-ins/faults";
import { createRecordingReminders } from "@/dev/stand-ins/reminders";
import { createRecordingWidgets } from "@/dev/stand-ins/widgets";
import { createSwitchStore, type Switches } from "@/dev/switches";
import { createRuntime, getTimestamp } from "@/services/runtime";
import type { Services, TimePickerProps } from "@/services/types";
import type { AppState } from "@/store/state";
import { createSeededRandom } from "@/utils/random";

import {
  createManualClock,
  createMemoryFileSharing,
  createMemoryPhotoPicker,
  createMemoryPhotoStore,
  createMemoryStorage,
  createRecordingFeedback,
} from "./memory-services";

/** Daytime on a date with neither a new nor a full moon. */
const DEFAULT_TIME = "2025-04-08T10:00:00+09:00";
const DEFAULT_TIME_ZONE = "Asia/Tokyo";
const TEST_LOCALE = { languageTag: "en-GB", regionCode: "GB", uses24HourClock: true };

/** A host element that `getByLabelText(label)` finds and `fireEvent(element, "change", "07:30")` changes. */
function TestTimePicker({ label, value, onChange }: TimePickerProps) {
  return createElement("TimePicker", { accessibilityLabel: label, value, onChange });
}

/**
 * Deterministic in-memory services. `switches.setState` injects faults, `clock.setTime` moves the clock, and
 * `reminders.log` and `widgets.log` hold what was published. memory-services.ts documents the other recordings.
 */
export function createTestServices(overrides: Partial<Services> = {}) {
  const switches = createSwitchStore();
  const clock = overrides.clock ?? createManualClock(DEFAULT_TIME, DEFAULT_TIME_ZONE);
  const storage = createMemoryStorage();
  const photoStore = createMemoryPhotoStore();
  let idCount = 0;
  return {
    switches,
    clock,
    storage: { ...storage, ...addStorageFaults(storage, switches) },
    createId: () => `id-${String(++idCount).padStart(6, "0")}`,
    random: createSeededRandom(1),
    photoPicker: addPhotoPickerFaults(createMemoryPhotoPicker(), switches),
    photoStore: { ...photoStore, ...addPhotoStoreFaults(photoStore, switches) },
    fileSharing: createMemoryFileSharing(),
    reminders: createRecordingReminders(switches, clock),
    widgets: createRecordingWidgets(),
    feedback: createRecordingFeedback(),
    system: {
      getLocale: () => TEST_LOCALE,
      openSettings: jest.fn(async () => {}),
      setAppIcon: jest.fn(async () => {}),
    },
    TimePicker: TestTimePicker,
    billing: createLocalBilling(switches, clock),
    adSlot: null,
    ...overrides,
  };
}

interface TestRuntimeOptions {
  /** Epoch ms or an ISO string with an offset. */
  readonly time?: string | number;
  readonly timeZone?: string;
  /** Sets both the store account and the cached entitlement. */
  readonly isPremium?: boolean;
  readonly switches?: Partial<Switches>;
  readonly state?: Partial<AppState>;
  /** Pass the `services` of another runtime to relaunch on the same phone. */
  readonly services?: Partial<Services>;
}

/**
 * Returns a runtime whose `loadStatus` is "ready" and which is not started, so nothing loads, saves or publishes.
 * For a real launch, pass `state: { loadStatus: "loading" }` and call `startRuntime`.
 */
export function createTestRuntime(options: TestRuntimeOptions = {}) {
  const { time = DEFAULT_TIME, timeZone = DEFAULT_TIME_ZONE } = options;
  const services = createTestServices({ clock: createManualClock(time, timeZone), ...options.services });
  services.switches.setState(options.switches ?? {});
  const runtime = { ...createRuntime(services), services };
  if (options.isPremium) {
    services.switches.setState({ purchase: { plan: "lifetime", expiresAtMs: null } });
    const lastCheckedAt = getTimestamp(runtime);
    runtime.store.setState({ entitlement: { isPremium: true, plan: "lifetime", expiresAt: null, lastCheckedAt } });
  }
  runtime.store.setState({ loadStatus: "ready", ...options.state });
  return runtime;
}
