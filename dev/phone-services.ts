import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDeviceServices } from "@/device/services";
import type { Services } from "@/services/types";

import { createLocalAdSlot } from "./stand-ins/ad-slot";
import { createLocalBilling } from "./stand-ins/billing";
import { createPersistedSwitchStore } from "./switches";

/** The phone's real services, with stand-ins for the app store and the ad network only. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  const switches = createPersistedSwitchStore(AsyncStorage);
  return { ...services, billing: createLocalBilling(switches, services.clock), adSlot: createLocalAdSlot(switches) };
}
