import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";

import { storeBillingModule } from "@/modules/store-billing";
import type { Services } from "@/services/types";

import { excludeFromBackup } from "./backup-exclusion";
import { createStoreBilling } from "./billing/store-billing";
import { deviceClock } from "./clock";
import { deviceFeedback } from "./feedback";
import { createDeviceFileSharing } from "./file-sharing";
import { devicePhotoPicker } from "./photo-picker";
import { createDevicePhotoStore } from "./photo-store";
import { createDeviceReminders } from "./reminders";
import { createDeviceSystem } from "./system";
import { DeviceTimePicker } from "./time-picker";
import { createDeviceWidgets } from "./widgets";

export function createDeviceServices(): Services {
  // AsyncStorage excludes its own directory.
  excludeFromBackup(Paths.document);

  const photoStore = createDevicePhotoStore();
  return {
    storage: AsyncStorage,
    clock: deviceClock,
    createId: randomUUID,
    random: Math.random,
    photoPicker: devicePhotoPicker,
    photoStore,
    fileSharing: createDeviceFileSharing(),
    reminders: createDeviceReminders(),
    widgets: createDeviceWidgets(photoStore),
    feedback: deviceFeedback,
    system: createDeviceSystem(),
    TimePicker: DeviceTimePicker,
    billing: storeBillingModule === null ? null : createStoreBilling(storeBillingModule, deviceClock),
    adSlot: null,
  };
}
