import { fitText } from "@/dev/workbench/fit-text";

const BOX = { width: 280, height: 120 };

test("a short line takes the largest font size", () => {
  expect(fitText("I rest.", BOX)).toEqual({ fontSize: 26, maxLineCount: 3 });
});

test.each([
  ["more characters", "a".repeat(140)],
  ["wide characters", "海".repeat(60)],
  ["line breaks", "aaaaaaaaa\n".repeat(6)],
])("%s reduce the font size", (_name, text) => {
  expect(fitText(text, BOX).fontSize).toBeLessThan(fitText("a".repeat(60), BOX).fontSize);
});

test("a box that is too small still gets one legible line", () => {
  expect(fitText("a".repeat(140), { width: 40, height: 10 })).toEqual({ fontSize: 12, maxLineCount: 1 });
});
