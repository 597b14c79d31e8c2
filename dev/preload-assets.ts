import { Asset } from "expo-asset";
import { loadAsync } from "expo-font";

import kleeOneJapanese from "@/assets/fonts/klee-one-japanese.ttf";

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

async function loadFonts(): Promise<void> {
  await loadAsync("KleeOneJapanese", kleeOneJapanese);
  // expo-font recreates every @font-face rule when it adds one, which unloads the faces that are not on screen.
  await Promise.all([...document.fonts].map((fontFace) => fontFace.load()));
}

/** A phone has its art, fonts and code in the app bundle. This loads them all, so the browser too works offline. */
export async function preloadBundledAssets(): Promise<void> {
  await Promise.all([loadFonts(), import("./stand-ins/capture-element"), ...imageContext.keys().map(retainImage)]);
  document.documentElement.dataset.assets = "preloaded";
}
