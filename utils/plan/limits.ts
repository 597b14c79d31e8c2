import { applyDiff, type Diff, getInsertedRows } from "@/utils/records/diff";
import { getNotebookItems } from "@/utils/records/queries";
import type { ItemKind } from "@/utils/records/schema";
import type { Records } from "@/utils/records/tables";

export type Tier = "free" | "premium";

/** Limits on stored records. `photos`, `decorations` and `items` apply per notebook. */
export type CountLimit = "notebooks" | "photos" | "affirmations" | "decorations" | "items";

/** Limits on how many entries of a catalogue are offered. */
export type CatalogLimit = "pictures" | "backgrounds" | "colors" | "guides";

export type LimitName = CountLimit | CatalogLimit;

export const LIMITS: Record<LimitName, Record<Tier, number>> = {
  notebooks: { free: 1, premium: 12 },
  photos: { free: 10, premium: 50 },
  affirmations: { free: 20, premium: 300 },
  decorations: { free: 5, premium: 30 },
  items: { free: 500, premium: 500 },
  pictures: { free: 3, premium: 18 },
  backgrounds: { free: 1, premium: 3 },
  colors: { free: 3, premium: 8 },
  guides: { free: 1, premium: 4 },
};

const LIMITS_BY_ITEM_KIND: Record<ItemKind, readonly CountLimit[]> = {
  photo: ["photos", "items"],
  tape: ["decorations", "items"],
  sticker: ["decorations", "items"],
  note: ["decorations", "items"],
  picture: ["items"],
  card: ["items"],
};

/** A kind of record that is about to be inserted. */
export type InsertTarget =
  | { readonly kind: "notebook" }
  | { readonly kind: "affirmation" }
  | { readonly kind: ItemKind; readonly notebookId: string };

export interface Capacity {
  readonly limit: CountLimit;
  /** Negative after a downgrade or a restore has left the records over the limit. */
  readonly remaining: number;
}

/** Returns the tightest limit on inserting `target`. */
export function getCapacity(records: Records, tier: Tier, target: InsertTarget): Capacity {
  const createCapacity = (limit: CountLimit, count: number): Capacity => ({
    limit,
    remaining: LIMITS[limit][tier] - count,
  });
  if (target.kind === "notebook") return createCapacity("notebooks", records.notebooks.size);
  if (target.kind === "affirmation") return createCapacity("affirmations", records.affirmations.size);

  const items = getNotebookItems(records.items, target.notebookId);
  return LIMITS_BY_ITEM_KIND[target.kind]
    .map((limit) => createCapacity(limit, items.filter(({ kind }) => LIMITS_BY_ITEM_KIND[kind].includes(limit)).length))
    .reduce((tightest, capacity) => (capacity.remaining < tightest.remaining ? capacity : tightest));
}

/** Only inserts can exceed a limit, so records that are already over one stay editable. */
export function findExceededLimit(records: Records, tier: Tier, diff: Diff): CountLimit | undefined {
  const targets: InsertTarget[] = [
    ...getInsertedRows(diff.notebooks).map((): InsertTarget => ({ kind: "notebook" })),
    ...getInsertedRows(diff.affirmations).map((): InsertTarget => ({ kind: "affirmation" })),
    ...getInsertedRows(diff.items),
  ];
  if (targets.length === 0) return undefined;
  const updated = applyDiff(records, diff);
  return targets.map((target) => getCapacity(updated, tier, target)).find(({ remaining }) => remaining < 0)?.limit;
}

export function isRaisedByPremium(limit: LimitName): boolean {
  return LIMITS[limit].premium > LIMITS[limit].free;
}
