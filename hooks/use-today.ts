import { useShallow } from "zustand/react/shallow";

import { resolveHemisphere } from "@/utils/almanac/hemisphere";
import type { ZonedTime } from "@/utils/date";
import type { DeviceLocale } from "@/utils/date-format";
import type { Hemisphere } from "@/utils/records/schema";

import { useAppStore, useRuntime } from "./use-runtime";

/** Changes at midnight and on a change of zone, not on each minute. */
export function useToday(): Pick<ZonedTime, "date" | "timeZone"> {
  return useAppStore(useShallow(({ now }) => ({ date: now.date, timeZone: now.timeZone })));
}

export function useLocale(): DeviceLocale {
  return useRuntime().services.system.getLocale();
}

export function useHemisphere(): Hemisphere {
  const setting = useAppStore((state) => state.settings.hemisphere);
  return resolveHemisphere(setting, useLocale().regionCode);
}
