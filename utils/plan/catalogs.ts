import { BACKGROUNDS } from "@/data/backgrounds";
import { ACCENT_COLORS } from "@/data/colors";
import { DEFAULT_FLOWER, type Flower, SEASONAL_FLOWERS } from "@/data/flowers";
import { GUIDES } from "@/data/guides";
import { PICTURES } from "@/data/pictures";
import { getElement } from "@/utils/array";

import { type CatalogLimit, LIMITS, type Tier } from "./limits";

const CATALOGS = { pictures: PICTURES, backgrounds: BACKGROUNDS, colors: ACCENT_COLORS, guides: GUIDES };

export type CatalogEntry<Name extends CatalogLimit> = (typeof CATALOGS)[Name][number];

export function getCatalog<Name extends CatalogLimit>(catalog: Name): readonly CatalogEntry<Name>[] {
  return CATALOGS[catalog];
}

/** Each tier is offered a prefix of the catalogue. */
function getUnlockedEntries<Name extends CatalogLimit>(catalog: Name, tier: Tier): readonly CatalogEntry<Name>[] {
  return getCatalog(catalog).slice(0, LIMITS[catalog][tier]);
}

export function isUnlocked(catalog: CatalogLimit, id: string, tier: Tier): boolean {
  return getUnlockedEntries(catalog, tier).some((entry) => entry.id === id);
}

/** Returns the entry to draw for a stored choice: itself, or the default while `tier` locks it. */
export function resolveChoice<Name extends CatalogLimit>(catalog: Name, id: string, tier: Tier): CatalogEntry<Name> {
  const entries = getUnlockedEntries(catalog, tier);
  return entries.find((entry) => entry.id === id) ?? getElement(entries, 0);
}

export function getFlowerForTerm(solarTermIndex: number, tier: Tier): Flower {
  return tier === "premium" ? getElement<Flower>(SEASONAL_FLOWERS, solarTermIndex) : DEFAULT_FLOWER;
}

/** An earned flower is kept after a downgrade, so this takes no tier. */
export function getFlowerById(flowerId: string): Flower {
  return SEASONAL_FLOWERS.find((flower) => flower.id === flowerId) ?? DEFAULT_FLOWER;
}
