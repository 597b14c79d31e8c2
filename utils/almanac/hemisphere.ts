import type { Hemisphere } from "@/utils/records/schema";

/** ISO 3166-1 codes of the regions where most people live south of the equator. The list is model-labelled. */
const SOUTHERN_REGION_CODES: ReadonlySet<string> = new Set(
  Object.values({
    africa: "AO BI BW CD CG KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW",
    americas: "AR BO BR CL EC FK PE PY UY",
    antarctic: "AQ BV GS HM TF",
    asia: "CC CX ID IO TL",
    oceania: "AS AU CK FJ NC NF NR NU NZ PF PG PN SB TK TO TV VU WF WS",
  }).flatMap((codes) => codes.split(" ")),
);

/** A null `setting` follows `regionCode`. An unknown region is northern. */
export function resolveHemisphere(setting: Hemisphere | null, regionCode: string | null): Hemisphere {
  if (setting !== null) return setting;
  return regionCode !== null && SOUTHERN_REGION_CODES.has(regionCode) ? "south" : "north";
}
