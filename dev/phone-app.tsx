import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ComponentType, ReactNode } from "react";

import { AppRoot } from "@/components/app-root";
import { createDeviceServices } from "@/device/services";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";

import { createLocalAdSlot } from "./stand-ins/ad-slot";
import { createLocalBilling } from "./stand-ins/billing";
import { createPersistedSwitchStore } from "./switches";

/** Returns the app on the phone's real services, with stand-ins for the app store and the ad network only. */
export function createPhoneApp(): ComponentType {
  const services = createDeviceServices();
  const switches = createPersistedSwitchStore(AsyncStorage);
  const billing = createLocalBilling(switches, services.clock);
  const runtime = createRuntime({ ...services, billing, adSlot: createLocalAdSlot(switches) });
  startRuntime(runtime);
  return function PhoneApp(): ReactNode {
    return <AppRoot runtime={runtime} />;
  };
}
