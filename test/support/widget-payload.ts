import { buildForecast } from "@/utils/daily/forecast";
import { getZonedTime } from "@/utils/date";
import { EMPTY_RECORDS } from "@/utils/records/tables";
import { buildWidgetPayload } from "@/utils/widgets/payload";

/** Builds the payload for one affirmation, or for none when `text` is null. */
export function createWidgetPayload({
  text = "I live by the sea.",
  photoId = null,
  time = "2025-04-08T06:00+09:00",
  timeZone = "Asia/Tokyo",
  hideText = false,
  hemisphere = "north",
} = {}) {
  const affirmation = { id: "line", text, photoItemId: photoId === null ? null : "item", important: false };
  const records = {
    ...EMPTY_RECORDS,
    affirmations: new Map(text === null ? [] : [["line", affirmation]]),
    items: new Map(photoId === null ? [] : [["item", { id: "item", kind: "photo", assetRef: photoId }]]),
  };
  const forecast = buildForecast({ records, dailyPicks: [], now: getZonedTime(Date.parse(time), timeZone) });
  return buildWidgetPayload({ forecast, records, hideText, hemisphere, timeZone });
}
