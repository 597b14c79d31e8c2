import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { Size } from "@/utils/board/page";

const MAX_FONT_SIZE = 26;
const MIN_FONT_SIZE = 12;
const LINE_HEIGHT_EM = 1.5;

/** Above the average width of a Latin letter, to allow for the space that word wrapping leaves unused. */
const NARROW_CHARACTER_WIDTH_EM = 0.62;
const WIDE_CHARACTER_WIDTH_EM = 1.1;

/** Symbols, emoji and East Asian scripts start at U+2600. */
const WIDE_CHARACTER_PATTERN = /[\u{2600}-\u{10ffff}]/u;

interface TextFit {
  readonly fontSize: number;
  readonly maxLineCount: number;
}

function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  for (const paragraph of text.split("\n")) {
    let widthEm = 0;
    for (const character of splitGraphemes(paragraph)) {
      widthEm += WIDE_CHARACTER_PATTERN.test(character) ? WIDE_CHARACTER_WIDTH_EM : NARROW_CHARACTER_WIDTH_EM;
    }
    lineCount += Math.max(1, Math.ceil(widthEm / lineWidthEm));
  }
  return lineCount;
}

function countAvailableLines(box: Size, fontSize: number): number {
  return Math.floor(box.height / (fontSize * LINE_HEIGHT_EM));
}

/** Estimates the largest font size at which `text` fits `box`. Browsers have no `adjustsFontSizeToFit`. */
export function fitText(text: string, box: Size): TextFit {
  let fontSize = MAX_FONT_SIZE;
  while (
    fontSize > MIN_FONT_SIZE &&
    estimateLineCount(text, box.width / fontSize) > countAvailableLines(box, fontSize)
  ) {
    fontSize -= 1;
  }
  return { fontSize, maxLineCount: Math.max(1, countAvailableLines(box, fontSize)) };
}
