export type MoonPhaseId =
  | "new"
  | "waxingCrescent"
  | "firstQuarter"
  | "waxingGibbous"
  | "full"
  | "waningGibbous"
  | "lastQuarter"
  | "waningCrescent";

interface MoonPhase {
  readonly name: string;
  /** The Unicode moon as each hemisphere sees it. */
  readonly glyphs: { readonly north: string; readonly south: string };
}

export const MOON_PHASES: Record<MoonPhaseId, MoonPhase> = {
  new: { name: "New moon", glyphs: { north: "🌑", south: "🌑" } },
  waxingCrescent: { name: "Waxing crescent", glyphs: { north: "🌒", south: "🌘" } },
  firstQuarter: { name: "First quarter", glyphs: { north: "🌓", south: "🌗" } },
  waxingGibbous: { name: "Waxing gibbous", glyphs: { north: "🌔", south: "🌖" } },
  full: { name: "Full moon", glyphs: { north: "🌕", south: "🌕" } },
  waningGibbous: { name: "Waning gibbous", glyphs: { north: "🌖", south: "🌔" } },
  lastQuarter: { name: "Last quarter", glyphs: { north: "🌗", south: "🌓" } },
  waningCrescent: { name: "Waning crescent", glyphs: { north: "🌘", south: "🌒" } },
};
