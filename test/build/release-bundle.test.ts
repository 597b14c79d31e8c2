// Reads the output of `npm run build:phone`.
import { readFileSync } from "node:fs";
import path from "node:path";

import { WIDGET_PALETTES, WIDGET_URL } from "@/data/widgets";
import { createIosWidgetRuntime, getViewText } from "@/test/support/ios-widget-runtime";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../dist");
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const LAYOUT_PREFIX = "function(props,environment)";

function readBundleFile(platform, suffix = "") {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle + suffix));
}

function readSourceMap(platform) {
  return JSON.parse(readBundleFile(platform, ".map").toString());
}

/** Returns the brace-delimited block with which `text` starts. */
function extractBlock(text) {
  let depth = 0;
  for (const { 0: brace, index } of text.matchAll(/[{}]/g)) {
    depth += brace === "{" ? 1 : -1;
    if (depth === 0) return text.slice(0, index + 1);
  }
  throw new Error("text has unbalanced braces");
}

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let sources;

  beforeAll(() => {
    ({ sources } = readSourceMap(platform));
  });

  test("is Hermes bytecode", () => {
    expect(readBundleFile(platform).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  test.each(["/main.ts", "/device/services.ts", "/app/_layout.tsx"])("includes %s", (source) => {
    expect(sources).toContain(source);
  });

  test("includes nothing from dev/ or test/", () => {
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

test("both iOS widget layouts in the bytecode's string table render", () => {
  const [, ...remainders] = readBundleFile("ios").toString("latin1").split(LAYOUT_PREFIX);
  const runtime = createIosWidgetRuntime();
  const content = { text: "I rest.", lockScreenText: "I rest.", moonGlyph: "🌕", moonName: "Full moon" };
  const props = { ...content, photoUri: "file:///photo.jpg", palettes: WIDGET_PALETTES, url: WIDGET_URL };
  const texts = remainders.map((remainder) =>
    getViewText(runtime.renderLayout(LAYOUT_PREFIX + extractBlock(remainder), props, {})),
  );
  expect(texts.sort()).toEqual(["I rest. 🌕 Full moon", "🌕 I rest."]);
});
