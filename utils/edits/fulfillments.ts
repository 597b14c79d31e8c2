import { getMicroSeasonIndex, getSolarTermIndex } from "@/utils/almanac/seasons";
import { getTopZ, placeInNotebook } from "@/utils/board/placement";
import type { ZonedTime } from "@/utils/date";
import { getFlowerForTerm } from "@/utils/plan/catalogs";
import type { Tier } from "@/utils/plan/limits";
import { createDiff, deleteRow, type Diff, insertRow } from "@/utils/records/diff";
import { getLinkedAffirmations, getNotebookItems, getPageItems } from "@/utils/records/queries";
import type { BoardItem, Fulfillment } from "@/utils/records/schema";

import type { EditContext } from "./context";

export function buildFulfillEdit(
  { records, timestamp }: EditContext,
  photo: BoardItem,
  now: ZonedTime,
  tier: Tier,
): Diff {
  const solarTermIndex = getSolarTermIndex(getMicroSeasonIndex(now.date, now.timeZone));
  const fulfillment: Fulfillment = {
    id: photo.id,
    itemId: photo.id,
    fulfilledAt: timestamp,
    localDate: now.date,
    solarTermIndex,
    flowerId: getFlowerForTerm(solarTermIndex, tier).id,
    captions: getLinkedAffirmations(records.affirmations, photo.id).map(({ text }) => text),
    item: { ...photo, kind: "photo", state: "fulfilled" },
  };
  return createDiff({ items: [deleteRow(photo)], fulfillments: [insertRow(fulfillment)] });
}

/** Returns the photo to its old pose in its own notebook, or to a free spot in another. */
export function buildUnfulfillEdit(
  { records, random }: EditContext,
  fulfillment: Fulfillment,
  notebookId: string,
): Diff {
  const { item } = fulfillment;
  const notebookItems = getNotebookItems(records.items, notebookId);
  const pageItems = getPageItems(notebookItems, item.page);
  const z = pageItems.some((other) => other.z === item.z) ? getTopZ(pageItems) : item.z;
  const placement = item.notebookId === notebookId ? { z } : placeInNotebook(random, item, notebookItems, 0);
  const restored: BoardItem = { ...item, ...placement, notebookId, state: "active" };
  return createDiff({ items: [insertRow(restored)], fulfillments: [deleteRow(fulfillment)] });
}
