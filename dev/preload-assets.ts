import { Asset } from "expo-asset";
import { loadAsync } from "expo-font";

import kleeOneJapanese from "@/assets/fonts/klee-one-japanese.ttf";

import { loadInlineFonts } from "./inline-fonts";

const imageContext = require.context("../assets", true, /\.(webp|png)$/);

/** While an element holds an image, the document serves that URL from memory. */
const retainedImages: HTMLImageElement[] = [];

function retainImage(key: string): Promise<unknown> {
  const image = Object.assign(new Image(), {
    fetchPriority: "low",
    src: Asset.fromModule(imageContext<number>(key)).uri,
  });
  retainedImages.push(image);
  return new Promise((resolve, reject) => {
    image.addEventListener("load", resolve);
    image.addEventListener("error", reject);
  });
}

async function retainFonts(): Promise<void> {
  for (const { family, source } of await loadInlineFonts())
    document.fonts.add(await new FontFace(family, source).load());
}

async function loadFonts(): Promise<void> {
  // Adding a font makes expo-font recreate every @font-face rule. Retained copies keep the text from flashing then.
  await retainFonts();
  await loadAsync("KleeOneJapanese", kleeOneJapanese);
  await retainFonts();
}

/** A phone has its art, fonts and code in the app bundle. This loads them all, so the browser too works offline. */
export async function preloadBundledAssets(): Promise<void> {
  await Promise.all([
    loadFonts(),
    import("./stand-ins/capture-element"),
    import("./workbench/panel"),
    ...imageContext.keys().map(retainImage),
  ]);
  document.documentElement.dataset.assets = "preloaded";
}
