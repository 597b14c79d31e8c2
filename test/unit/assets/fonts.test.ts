import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { create as parseFont } from "fontkit";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");

function readFont(fileName) {
  return parseFont(readFileSync(path.join(ROOT_DIRECTORY, "assets/fonts", fileName)));
}

function readDataKanji() {
  const dataDirectory = path.join(ROOT_DIRECTORY, "data");
  return readdirSync(dataDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".ts"))
    .flatMap((fileName) => readFileSync(path.join(dataDirectory, fileName), "utf8").match(/\p{Script=Han}/gu) ?? []);
}

describe("fonts written by scripts/subset-fonts.ts", () => {
  test("the serif subset has a glyph for every kanji in data/", () => {
    const font = readFont("noto-serif-jp.ttf");
    const kanji = readDataKanji();

    expect(kanji).toContain("桜");
    expect(kanji.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))).toEqual([]);
  });

  test("the handwriting subsets have distinct PostScript names, as iOS requires", () => {
    expect(readFont("klee-one-japanese.ttf").postscriptName).not.toBe(readFont("klee-one-latin.ttf").postscriptName);
  });
});
