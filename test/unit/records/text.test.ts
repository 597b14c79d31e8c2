import { countCharacters, MAX_TEXT_LENGTH, normalizeForSearch, validateText } from "@/utils/text";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

test.each([
  ["a family emoji", FAMILY_EMOJI, 1],
  ["a flag", "🇯🇵", 1],
  ["a combining accent", "e\u0301", 1],
  ["stray spaces", "  sea\u3000\n", 3],
])("counts %s as a person would", (_name, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test.each([
  ["140 family emoji", FAMILY_EMOJI.repeat(140), null],
  ["140 kanji between spaces", ` ${"願".repeat(140)} `, null],
  ["141 letters", "a".repeat(141), "tooLong"],
  ["one letter under 10,000 accents", `a${"\u0301".repeat(10_000)}`, "tooLong"],
  ["spaces", " \u3000\n", "empty"],
  ["a zero-width space", "\u200b", "empty"],
])("validates %s", (_name, text, expected) => {
  expect(validateText(text, MAX_TEXT_LENGTH)).toBe(expected);
});

test("search ignores case, accents and character width", () => {
  expect(normalizeForSearch(" ＣＡＦé ")).toBe("cafe");
});
