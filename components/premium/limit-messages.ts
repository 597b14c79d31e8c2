import { type LimitName, LIMITS, type Tier } from "@/utils/plan/limits";
import { formatCount } from "@/utils/text";

/** How much of a batch of photos fitted under the limit. */
export interface PartialBatch {
  readonly addedCount: number;
  readonly pickedCount: number;
}

const LIMIT_NOUNS: Record<LimitName, { readonly noun: string; readonly isPerNotebook?: true }> = {
  notebooks: { noun: "notebook" },
  photos: { noun: "photo", isPerNotebook: true },
  affirmations: { noun: "affirmation" },
  decorations: { noun: "decoration", isPerNotebook: true },
  items: { noun: "item", isPerNotebook: true },
  pictures: { noun: "picture" },
  backgrounds: { noun: "background" },
  colors: { noun: "colour" },
  guides: { noun: "guide" },
};

export function isLimitName(name: string | undefined): name is LimitName {
  return name !== undefined && Object.hasOwn(LIMITS, name);
}

export function describeLimit(limit: LimitName, tier: Tier, batch?: PartialBatch): string {
  const { noun, isPerNotebook } = LIMIT_NOUNS[limit];
  const allowance = formatCount(LIMITS[limit][tier], noun);
  const prefix = batch ? `Added ${batch.addedCount} of ${batch.pickedCount} photos. ` : "";
  if (tier === "free") {
    return `${prefix}The free plan has ${allowance}${isPerNotebook ? " per notebook" : ""}. Premium has ${LIMITS[limit].premium}.`;
  }
  const container = limit === "notebooks" ? "Your shelf" : "Your list";
  return `${prefix}${isPerNotebook ? "This notebook" : container} is full: it holds ${allowance}. Remove one to make room.`;
}
