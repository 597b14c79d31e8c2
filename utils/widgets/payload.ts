import { splitGraphemes } from "unicode-segmenter/grapheme";

import { MOON_PHASES } from "@/data/moon-phases";
import { getMoonGlyph } from "@/utils/almanac/moon";
import { getElement } from "@/utils/array";
import { FORECAST_HORIZON_DAYS, type ForecastDay } from "@/utils/daily/forecast";
import { addDays, type LocalDate, resolveLocalTime } from "@/utils/date";
import { getPhotoFileName } from "@/utils/photo-files";
import { findPhotoItem } from "@/utils/records/queries";
import type { Hemisphere } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

/** WatchTimeline.swift and WidgetTimeline.kt accept the same version. */
const PAYLOAD_VERSION = 1;
const MAX_LOCK_SCREEN_CHARACTERS = 72;

const EMPTY_INVITATION = "Write your first line in Moonpress";
const EXPIRED_INVITATION = "Open Moonpress for today’s line";

/** An absent value is an empty string, because iOS stores the content in a property list, which has no null. */
export interface WidgetContent {
  readonly text: string;
  /** For surfaces that others can see: one shortened line, or the moon's name when the text is hidden. */
  readonly lockScreenText: string;
  readonly moonGlyph: string;
  readonly moonName: string;
  readonly photoFileName: string;
}

interface TimelineEntry {
  readonly startsAtMs: number;
  readonly content: WidgetContent;
}

interface DatedEntry extends TimelineEntry {
  readonly date: LocalDate;
}

export interface WidgetPayload {
  readonly version: typeof PAYLOAD_VERSION;
  /** Consecutive local dates. `startsAtMs` is the date's first instant. */
  readonly entries: readonly DatedEntry[];
  readonly endsAtMs: number;
}

interface WidgetPayloadInput {
  /** Starts today, and holds at least one day. */
  readonly forecast: readonly ForecastDay[];
  readonly records: Records;
  readonly hideText: boolean;
  readonly hemisphere: Hemisphere;
  readonly timeZone: string;
}

export const EXPIRED_CONTENT: WidgetContent = {
  text: EXPIRED_INVITATION,
  lockScreenText: EXPIRED_INVITATION,
  moonGlyph: "",
  moonName: "",
  photoFileName: "",
};

function truncateForLockScreen(text: string): string {
  const characters = [...splitGraphemes(text.replaceAll(/\s+/g, " "))];
  if (characters.length <= MAX_LOCK_SCREEN_CHARACTERS) return characters.join("");
  const prefix = characters.slice(0, MAX_LOCK_SCREEN_CHARACTERS - 1).join("");
  return `${prefix.trimEnd()}…`;
}

function buildContent(
  { morning, moon }: ForecastDay,
  { records, hideText, hemisphere }: WidgetPayloadInput,
): WidgetContent {
  const text = morning?.text ?? EMPTY_INVITATION;
  const moonName = MOON_PHASES[moon.phaseId].name;
  const photo = findPhotoItem(records, morning?.photoItemId ?? null);
  return {
    text,
    lockScreenText: hideText && morning !== null ? moonName : truncateForLockScreen(text),
    moonGlyph: getMoonGlyph(moon.phaseId, hemisphere),
    moonName,
    photoFileName: photo === undefined ? "" : getPhotoFileName(photo.assetRef, "thumbnail"),
  };
}

function getDayStartMs(date: LocalDate, timeZone: string): number {
  return resolveLocalTime(date, "00:00", timeZone).epochMs;
}

export function buildWidgetPayload(input: WidgetPayloadInput): WidgetPayload {
  const entries = input.forecast.slice(0, FORECAST_HORIZON_DAYS).map((day) => ({
    date: day.date,
    startsAtMs: getDayStartMs(day.date, input.timeZone),
    content: buildContent(day, input),
  }));
  const lastDate = getElement(entries, entries.length - 1).date;
  return { version: PAYLOAD_VERSION, entries, endsAtMs: getDayStartMs(addDays(lastDate, 1), input.timeZone) };
}

/** Returns an invitation with no moon when `payload` does not cover the local date `date`. */
export function selectWidgetContent(payload: WidgetPayload | null, date: LocalDate): WidgetContent {
  return payload?.entries.find((entry) => entry.date === date)?.content ?? EXPIRED_CONTENT;
}

/** For WidgetKit, which shows each entry until the next one starts and the last one indefinitely. */
export function buildTimeline(payload: WidgetPayload): TimelineEntry[] {
  return [...payload.entries, { startsAtMs: payload.endsAtMs, content: EXPIRED_CONTENT }];
}
