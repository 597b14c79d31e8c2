import { deviceFeedback } from "@/device/feedback";
import type { Runtime } from "@/services/runtime";
import type { Services } from "@/services/types";

import { createLocalAdSlot } from "./stand-ins/ad-slot";
import { createLocalBilling, type LocalBilling } from "./stand-ins/billing";
import { createOffsetClock } from "./stand-ins/clock";
import { addPhotoPickerFaults, addPhotoStoreFaults, addStorageFaults } from "./stand-ins/faults";
import { browserFileSharing } from "./stand-ins/file-sharing";
import { browserPhotoPicker } from "./stand-ins/photo-picker";
import { createBrowserPhotoStore } from "./stand-ins/photo-store";
import { createRecordingReminders, type RecordingReminders } from "./stand-ins/reminders";
import { createBrowserStorage } from "./stand-ins/storage";
import { type BrowserSystem, createBrowserSystem } from "./stand-ins/system";
import { BrowserTimePicker } from "./stand-ins/time-picker";
import { createRecordingWidgets, type RecordingWidgets } from "./stand-ins/widgets";
import { createPersistedSwitchStore, type SwitchStore } from "./switches";

interface BrowserServices extends Services {
  readonly switches: SwitchStore;
  readonly billing: LocalBilling;
  readonly reminders: RecordingReminders;
  readonly widgets: RecordingWidgets;
  readonly system: BrowserSystem;
}

/** A runtime whose services expose the controls and recordings of the stand-ins. */
export interface BrowserRuntime extends Runtime {
  readonly services: BrowserServices;
}

function isOnline(): boolean {
  return navigator.onLine;
}

export function createBrowserServices(): BrowserServices {
  const switches = createPersistedSwitchStore(localStorage);
  const clock = createOffsetClock(switches);
  return {
    switches,
    clock,
    storage: addStorageFaults(createBrowserStorage(switches), switches),
    createId: () => crypto.randomUUID(),
    random: Math.random,
    photoPicker: addPhotoPickerFaults(browserPhotoPicker, switches),
    photoStore: addPhotoStoreFaults(createBrowserPhotoStore(), switches),
    fileSharing: browserFileSharing,
    reminders: createRecordingReminders(switches, clock),
    widgets: createRecordingWidgets(),
    feedback: deviceFeedback,
    system: createBrowserSystem(deviceFeedback),
    TimePicker: BrowserTimePicker,
    billing: createLocalBilling(switches, clock, isOnline),
    adSlot: createLocalAdSlot(switches, isOnline),
  };
}
