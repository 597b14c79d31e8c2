import { memoize } from "@/utils/memoize";

interface InlineFont {
  readonly family: string;
  /** A CSS `url()` that holds the whole font file. */
  readonly source: string;
}

const fetchDataUrl = memoize(async (url: string): Promise<string> => {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener("load", () => resolve(reader.result as string));
    reader.addEventListener("error", () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
});

async function inlineFontRule({ style }: CSSFontFaceRule): Promise<InlineFont> {
  const family = style.getPropertyValue("font-family").replaceAll('"', "");
  const url = style.getPropertyValue("src").replace(/^url\("(.*?)"\).*$/, "$1");
  return { family, source: `url("${await fetchDataUrl(url)}")` };
}

/** Returns the document's web fonts. Each file is fetched once, since Metro's responses forbid HTTP caching. */
export function loadInlineFonts(): Promise<InlineFont[]> {
  const rules = [...document.styleSheets].flatMap((styleSheet) => Array.from(styleSheet.cssRules));
  return Promise.all(rules.filter((rule) => rule instanceof CSSFontFaceRule).map(inlineFontRule));
}
