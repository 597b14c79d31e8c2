import { splitGraphemes } from "unicode-segmenter/grapheme";

import { MOON_PHASES } from "@/data/moon-phases";
import { getMoonGlyph } from "@/utils/almanac/moon";
import type { ForecastDay } from "@/utils/daily/forecast";
import { resolveLocalTime } from "@/utils/date";
import { getPhotoFileName } from "@/utils/photo-files";
import { findPhotoItem } from "@/utils/records/queries";
import type { Hemisphere } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

export const WIDGET_DAY_COUNT = 90;
const MAX_LOCK_SCREEN_CHARACTERS = 72;

/** What the widgets and the watch draw. It holds no null, which property lists cannot store. */
export interface WidgetContent {
  readonly text: string;
  readonly lockScreenText: string;
  readonly moonGlyph: string;
  readonly moonName: string;
  readonly photoFileName: string;
}

export interface WidgetEntry {
  readonly date: string;
  readonly startsAtMs: number;
  readonly content: WidgetContent;
}

export interface WidgetPayload {
  readonly version: 1;
  readonly entries: readonly WidgetEntry[];
  readonly fallback: WidgetContent;
}

interface WidgetPayloadInput {
  readonly forecast: readonly ForecastDay[];
  readonly records: Records;
  readonly hideText: boolean;
  readonly hemisphere: Hemisphere;
  readonly timeZone: string;
}

const EMPTY_INVITATION = "Write your first line in Moonpress";
const EXPIRED_INVITATION = "Open Moonpress for today's line";
const FALLBACK_CONTENT: WidgetContent = {
  text: EXPIRED_INVITATION,
  lockScreenText: EXPIRED_INVITATION,
  moonGlyph: "",
  moonName: "",
  photoFileName: "",
};

function shortenText(text: string): string {
  const characters = [...splitGraphemes(text.replace(/\s+/g, " "))];
  if (characters.length <= MAX_LOCK_SCREEN_CHARACTERS) return characters.join("");
  return `${characters
    .slice(0, MAX_LOCK_SCREEN_CHARACTERS - 1)
    .join("")
    .trimEnd()}…`;
}

export function buildWidgetPayload({
  forecast,
  records,
  hideText,
  hemisphere,
  timeZone,
}: WidgetPayloadInput): WidgetPayload {
  const entries = forecast.slice(0, WIDGET_DAY_COUNT).map(({ date, morning, moon }) => {
    const text = morning?.text ?? EMPTY_INVITATION;
    const moonName = MOON_PHASES[moon.phaseId].name;
    const photo = findPhotoItem(records, morning?.photoItemId ?? null);
    return {
      date,
      startsAtMs: resolveLocalTime(date, "00:00", timeZone).epochMs,
      content: {
        text,
        lockScreenText: hideText && morning !== null ? moonName : shortenText(text),
        moonGlyph: getMoonGlyph(moon.phaseId, hemisphere),
        moonName,
        photoFileName: photo === undefined ? "" : getPhotoFileName(photo.assetRef, "thumbnail"),
      },
    };
  });
  return { version: 1, entries, fallback: FALLBACK_CONTENT };
}

export function selectWidgetContent(payload: WidgetPayload | null, date: string): WidgetContent {
  return payload?.entries.find((entry) => entry.date === date)?.content ?? FALLBACK_CONTENT;
}
