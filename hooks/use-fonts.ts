import { isLoaded, loadAsync, useFonts } from "expo-font";
import { useEffect, useState } from "react";

import kleeOneJapanese from "@/assets/fonts/klee-one-japanese.ttf";
import kleeOneLatin from "@/assets/fonts/klee-one-latin.ttf";
import notoSerifJp from "@/assets/fonts/noto-serif-jp.ttf";

/** Family names match the font tokens of globals.css. */
const JAPANESE_FAMILY = "KleeOneJapanese";
const JAPANESE_PATTERN = /[\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/;

/** Returns true once the fonts of the first screen have loaded, or have failed and left the system face in use. */
export function useStartupFonts(): boolean {
  const [areLoaded, error] = useFonts({ KleeOne: kleeOneLatin, NotoSerifJP: notoSerifJp });
  return areLoaded || error !== null;
}

/** Returns the font class for a user's `text`, and loads the large Japanese handwriting only when `text` needs it. */
export function useUserFontClass(text: string, latinClass: string = "font-handwriting"): string {
  const isJapanese = JAPANESE_PATTERN.test(text);
  const [isJapaneseLoaded, setIsJapaneseLoaded] = useState(() => isJapanese && isLoaded(JAPANESE_FAMILY));

  useEffect(() => {
    if (!isJapanese) return;
    loadAsync(JAPANESE_FAMILY, kleeOneJapanese)
      .then(() => setIsJapaneseLoaded(true))
      .catch((error: unknown) => console.warn(`loadAsync(${JAPANESE_FAMILY}) failed`, error));
  }, [isJapanese]);

  return isJapanese && isJapaneseLoaded ? "font-handwriting-japanese" : latinClass;
}
