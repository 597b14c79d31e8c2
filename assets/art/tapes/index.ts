import type { TapeId } from "@/data/decorations";

import arrows from "./arrows.webp";
import blossoms from "./blossoms.webp";
import dots from "./dots.webp";
import gingham from "./gingham.webp";
import lattice from "./lattice.webp";
import leaves from "./leaves.webp";
import lemons from "./lemons.webp";
import stars from "./stars.webp";
import stripes from "./stripes.webp";
import waves from "./waves.webp";

export const TAPE_IMAGES: Record<TapeId, number> = {
  arrows,
  blossoms,
  dots,
  gingham,
  lattice,
  leaves,
  lemons,
  stars,
  stripes,
  waves,
};
