import { MoonPhase } from "astronomy-engine";

import { MOON_PHASES, type MoonPhaseId } from "@/data/moon-phases";
import { getElement } from "@/utils/array";
import { clamp } from "@/utils/math";
import { addDays, DAY_MS, getZonedTime, type LocalDate, resolveLocalTime } from "@/utils/date";
import { memoize } from "@/utils/memoize";
import type { Hemisphere } from "@/utils/records/schema";

export interface Moon {
  readonly phaseId: MoonPhaseId;
  /** Whole days from 0 to 29. It is 0 on the date of a new moon only. */
  readonly ageDays: number;
  /** The phase to draw, in [0, 1): 0 is new and 0.5 is full. */
  readonly cycleFraction: number;
}

const SYNODIC_MONTH_DAYS = 29.530588853;
const REFERENCE_NEW_MOON_JULIAN_DATE = 2451550.1;
const UNIX_EPOCH_JULIAN_DATE = 2440587.5;
const REFERENCE_NEW_MOON_MS = (REFERENCE_NEW_MOON_JULIAN_DATE - UNIX_EPOCH_JULIAN_DATE) * DAY_MS;
const MAX_AGE_DAYS = 29;

/** The phase on the date when each quarter of a lunation starts, and the phase on its remaining dates. */
const QUARTERS: readonly { principalPhaseId: MoonPhaseId; intermediatePhaseId: MoonPhaseId }[] = [
  { principalPhaseId: "new", intermediatePhaseId: "waxingCrescent" },
  { principalPhaseId: "firstQuarter", intermediatePhaseId: "waxingGibbous" },
  { principalPhaseId: "full", intermediatePhaseId: "waningGibbous" },
  { principalPhaseId: "lastQuarter", intermediatePhaseId: "waningCrescent" },
];
const QUARTER_DAYS = SYNODIC_MONTH_DAYS / QUARTERS.length;
const CYCLE_DEGREES = 360;

/** A quarter number counts quarters from the reference new moon. Returns its index in `QUARTERS`. */
function getQuarterIndex(quarterNumber: number): number {
  return quarterNumber - Math.floor(quarterNumber / QUARTERS.length) * QUARTERS.length;
}

/** Returns the fraction of a cycle, from -0.5 to 0.5, by which the true moon at `epochMs` is past the quarter's start. */
function getPhaseOffset(epochMs: number, quarterNumber: number): number {
  const cycles = MoonPhase(new Date(epochMs)) / CYCLE_DEGREES - quarterNumber / QUARTERS.length;
  return cycles - Math.round(cycles);
}

/**
 * Returns the local date of the true instant at which the quarter starts. One evaluation estimates the instant to a
 * few hours, and a second decides its side of the nearest midnight. `SearchMoonPhase` takes several times as many.
 */
const getTrueQuarterDate = memoize((quarterNumber: number, timeZone: string): LocalDate => {
  const meanMs = REFERENCE_NEW_MOON_MS + quarterNumber * QUARTER_DAYS * DAY_MS;
  const estimateMs = meanMs - getPhaseOffset(meanMs, quarterNumber) * SYNODIC_MONTH_DAYS * DAY_MS;
  const laterDate = getZonedTime(estimateMs + DAY_MS / 2, timeZone).date;
  const midnight = resolveLocalTime(laterDate, "00:00", timeZone);
  return getPhaseOffset(midnight.epochMs, quarterNumber) > 0 ? addDays(laterDate, -1) : laterDate;
});

function getDaysSinceReference(date: LocalDate, timeZone: string): number {
  return (resolveLocalTime(date, "12:00", timeZone).epochMs - REFERENCE_NEW_MOON_MS) / DAY_MS;
}

/**
 * True instants give the phase. The mean age at local noon gives `ageDays` and `cycleFraction`, both clamped to that
 * phase, because the mean age can be on the other side of a new, quarter or full moon.
 */
export function getMoon(date: LocalDate, timeZone: string): Moon {
  const daysSinceReference = getDaysSinceReference(date, timeZone);
  const nearestQuarterNumber = Math.round(daysSinceReference / QUARTER_DAYS);
  const nearestQuarterDate = getTrueQuarterDate(nearestQuarterNumber, timeZone);
  const quarterNumber = date < nearestQuarterDate ? nearestQuarterNumber - 1 : nearestQuarterNumber;
  const quarterIndex = getQuarterIndex(quarterNumber);
  const { principalPhaseId, intermediatePhaseId } = getElement(QUARTERS, quarterIndex);

  const meanAgeDays = daysSinceReference - (quarterNumber - quarterIndex) * QUARTER_DAYS;
  const ageDays = clamp(Math.round(meanAgeDays), 1, MAX_AGE_DAYS);
  if (date === nearestQuarterDate) {
    return {
      phaseId: principalPhaseId,
      ageDays: principalPhaseId === "new" ? 0 : ageDays,
      cycleFraction: quarterIndex / QUARTERS.length,
    };
  }

  const drawnAgeDays = clamp(meanAgeDays, quarterIndex * QUARTER_DAYS + 1, (quarterIndex + 1) * QUARTER_DAYS - 1);
  return { phaseId: intermediatePhaseId, ageDays, cycleFraction: drawnAgeDays / SYNODIC_MONTH_DAYS };
}

/** Returns the first date of the phase that is strictly after `afterDate`. */
export function getNextMoonDate(phaseId: "new" | "full", afterDate: LocalDate, timeZone: string): LocalDate {
  const isMatch = (quarterNumber: number): boolean =>
    getElement(QUARTERS, getQuarterIndex(quarterNumber)).principalPhaseId === phaseId &&
    getTrueQuarterDate(quarterNumber, timeZone) > afterDate;

  let candidate = Math.floor(getDaysSinceReference(afterDate, timeZone) / QUARTER_DAYS);
  while (!isMatch(candidate)) candidate += 1;
  return getTrueQuarterDate(candidate, timeZone);
}

export function getMoonGlyph(phaseId: MoonPhaseId, hemisphere: Hemisphere): string {
  return MOON_PHASES[phaseId].glyphs[hemisphere];
}
