import { getCalendars, getLocales } from "expo-localization";
import { Linking } from "react-native";

import type { System } from "@/services/types";
import type { DeviceLocale } from "@/utils/date-format";

import { createAppIconSetter } from "./app-icon";

function getLocale(): DeviceLocale {
  const { languageTag, regionCode } = getLocales()[0];
  return { languageTag, regionCode, uses24HourClock: getCalendars()[0].uses24hourClock };
}

export function createDeviceSystem(): System {
  return { getLocale, openSettings: () => Linking.openSettings(), setAppIcon: createAppIconSetter() };
}
