import { STICKERS, TAPES } from "@/data/decorations";
import { PICTURES } from "@/data/pictures";
import { PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import type { ArtKind } from "@/utils/edits/items";
import { getLinkedAffirmations } from "@/utils/records/queries";
import type { BoardItem } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

import { ITEM_KIND_NAMES } from "./item-actions";

export const ART_CATALOGS: Record<ArtKind, readonly { readonly id: string; readonly name: string }[]> = {
  picture: PICTURES,
  tape: TAPES,
  sticker: STICKERS,
};

const ROW_NAMES = ["top", "middle", "bottom"];
const COLUMN_NAMES = ["left", "centre", "right"];

function getRegionName(names: readonly string[], fraction: number): string | undefined {
  return names[Math.min(names.length - 1, Math.floor(fraction * names.length))];
}

function getItemDescription(item: BoardItem, affirmations: Records["affirmations"]): string | undefined {
  if (item.kind === "note") return item.text;
  if (item.kind === "card") return affirmations.get(item.affirmationId)?.text;
  if (item.kind === "photo") return getLinkedAffirmations(affirmations, item.id)[0]?.text;
  return ART_CATALOGS[item.kind].find(({ id }) => id === item.assetRef)?.name;
}

/** Returns what a screen reader says, such as "Sticker, Paper crane, top left". */
export function getItemLabel(item: BoardItem, affirmations: Records["affirmations"]): string {
  const region = `${getRegionName(ROW_NAMES, item.y / PAGE_HEIGHT)} ${getRegionName(COLUMN_NAMES, item.x / PAGE_WIDTH)}`;
  return [ITEM_KIND_NAMES[item.kind], getItemDescription(item, affirmations), region].filter(Boolean).join(", ");
}
