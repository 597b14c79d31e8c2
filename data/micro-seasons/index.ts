import { AUTUMN_EQUINOX_QUARTER } from "./autumn-equinox";
import { SPRING_EQUINOX_QUARTER } from "./spring-equinox";
import { SUMMER_SOLSTICE_QUARTER } from "./summer-solstice";
import { WINTER_SOLSTICE_QUARTER } from "./winter-solstice";

export interface MicroSeason {
  readonly kanji: string;
  readonly kana: string;
  readonly romaji: string;
  readonly name: string;
  readonly description: string;
}

/**
 * The 72 micro-seasons of the Japanese list of 1874, by `floor(solar longitude / 5)`: 0 starts at the spring equinox.
 * The romaji, the English names and the descriptions are model-written.
 */
export const MICRO_SEASONS: readonly MicroSeason[] = [
  ...SPRING_EQUINOX_QUARTER,
  ...SUMMER_SOLSTICE_QUARTER,
  ...AUTUMN_EQUINOX_QUARTER,
  ...WINTER_SOLSTICE_QUARTER,
];
