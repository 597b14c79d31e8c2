import { readFileSync } from "node:fs";

import { ACCENT_COLORS } from "@/data/colors";

const WCAG_AA_RATIO = 4.5;
const css = readFileSync("globals.css", "utf8");

function getToken(theme, name) {
  return css.split(`@variant ${theme}`)[1].match(new RegExp(`--color-${name}: (#\\w{6})`))[1];
}

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(["light", "dark"])("in the %s theme", (theme) => {
  const surfaces = ["background", "card", "muted", "primary-foreground"].map((name) => getToken(theme, name));

  test.each([
    ...ACCENT_COLORS.map((color) => [color.id, color[theme]]),
    ...["foreground", "muted-foreground", "destructive"].map((name) => [name, getToken(theme, name)]),
  ])("%s meets WCAG AA on every surface", (_name, color) => {
    expect(Math.min(...surfaces.map((surface) => getContrastRatio(color, surface)))).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});
