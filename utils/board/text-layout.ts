import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { Size } from "./page";

const TEXT_FONT_SIZE = 23;
export const TEXT_LINE_HEIGHT_EM = 1.4;
export const TEXT_PADDING = 15;

/**
 * Upper estimates of advance widths, first match wins. A card's size is stored and hit-tested, so it has to come from
 * the text alone and not from one device's measurement.
 */
const GRAPHEME_WIDTHS_EM: readonly (readonly [RegExp, number])[] = [
  [/^[ ijl.,:;'!|I]$/, 0.36],
  [/^[frt()-]$/, 0.47],
  [/^[mwMW@%&]$/, 1],
  [/^[a-z]$/, 0.6],
  [/[\p{Extended_Pictographic}\p{Regional_Indicator}]|\u20e3/u, 1.4],
  [/^[\u0021-\u08ff]+$/, 0.8],
];
const DEFAULT_GRAPHEME_WIDTH_EM = 1.05;

function estimateWidthEm(grapheme: string): number {
  return GRAPHEME_WIDTHS_EM.find(([pattern]) => pattern.test(grapheme))?.[1] ?? DEFAULT_GRAPHEME_WIDTH_EM;
}

/** The grapheme widths of each word of one paragraph. */
type Paragraph = readonly (readonly number[])[];

function measureParagraphs(text: string): Paragraph[] {
  return text.split("\n").map((line) => line.split(" ").map((word) => [...splitGraphemes(word)].map(estimateWidthEm)));
}

/** Wraps between words, and inside a word that is longer than a line. Returns the width of each line. */
function wrapParagraph(paragraph: Paragraph, maxWidthEm: number): number[] {
  const spaceWidthEm = estimateWidthEm(" ");
  const lineWidths: number[] = [];
  let lineWidth = 0;
  const breakUnlessFits = (width: number): void => {
    if (lineWidth === 0 || lineWidth + width <= maxWidthEm) return;
    lineWidths.push(lineWidth);
    lineWidth = 0;
  };
  for (const word of paragraph) {
    breakUnlessFits(word.reduce((sum, width) => sum + width, 0));
    for (const width of word) {
      breakUnlessFits(width);
      lineWidth += width;
    }
    lineWidth += spaceWidthEm;
  }
  return [...lineWidths, lineWidth];
}

function getPaddedSize(paragraphs: readonly Paragraph[], fontSize: number, maxWidth: number): Size {
  const maxWidthEm = (maxWidth - 2 * TEXT_PADDING) / fontSize;
  const lineWidths = paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
  return {
    width: Math.min(maxWidth, Math.ceil(Math.max(...lineWidths) * fontSize) + 2 * TEXT_PADDING),
    height: Math.ceil(lineWidths.length * fontSize * TEXT_LINE_HEIGHT_EM) + 2 * TEXT_PADDING,
  };
}

/** Returns the padded size of `text` at the full font size, in page units. */
export function estimateTextSize(text: string, maxWidth: number): Size {
  return getPaddedSize(measureParagraphs(text), TEXT_FONT_SIZE, maxWidth);
}

/** Returns the largest whole font size, up to the full one, at which `text` fits in `size`. */
export function fitFontSize(text: string, size: Size): number {
  const paragraphs = measureParagraphs(text);
  let fontSize = TEXT_FONT_SIZE;
  while (fontSize > 1 && getPaddedSize(paragraphs, fontSize, size.width).height > size.height) fontSize -= 1;
  return fontSize;
}
