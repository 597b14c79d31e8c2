import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ComponentType, ReactNode } from "react";

import { AppRoot } from "@/components/app-root";
import { createDeviceServices } from "@/device/services";
import { registerWidgetTask } from "@/device/widgets";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime, type Runtime } from "@/services/runtime";
import { memoize } from "@/utils/memoize";

import { createLocalAdSlot } from "./stand-ins/ad-slot";
import { createLocalBilling } from "./stand-ins/billing";
import { createPersistedSwitchStore } from "./switches";

function launchRuntime(): Runtime {
  const services = createDeviceServices();
  const switches = createPersistedSwitchStore(AsyncStorage);
  const billing = createLocalBilling(switches, services.clock);
  const runtime = createRuntime({ ...services, billing, adSlot: createLocalAdSlot(switches) });
  startRuntime(runtime);
  return runtime;
}

/** Returns the app on the phone's real services, with stand-ins for the app store and the ad network only. */
export function createPhoneApp(): ComponentType {
  registerWidgetTask();
  // As in the release entry, the first render launches the runtime, so the widget's headless task does not.
  const getRuntime = memoize(launchRuntime);
  return function PhoneApp(): ReactNode {
    return <AppRoot runtime={getRuntime()} />;
  };
}
