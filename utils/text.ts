import { countGraphemes } from "unicode-segmenter/grapheme";

export const MAX_TITLE_LENGTH = 30;
export const MAX_TEXT_LENGTH = 140;

/** The longest emoji sequences take 19 UTF-16 code units. Stacked combining marks have no bound of their own. */
const MAX_CODE_UNITS_PER_GRAPHEME = 24;

export type TextError = "empty" | "tooLong";

/** Whitespace and format characters such as the zero-width space, none of which draws anything. */
const BLANK_PATTERN = /^[\s\p{Cf}]*$/u;

/** Counts user-perceived characters after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function validateText(text: string, maxLength: number): TextError | null {
  const trimmed = text.trim();
  if (BLANK_PATTERN.test(trimmed)) return "empty";
  if (trimmed.length <= maxLength) return null;
  if (trimmed.length > maxLength * MAX_CODE_UNITS_PER_GRAPHEME) return "tooLong";
  return countGraphemes(trimmed) > maxLength ? "tooLong" : null;
}

/** Folds case, accents and character width, so that a search for "ｃａｆｅ" matches "Café". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

/** Returns "1 photo" or "3 photos". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
