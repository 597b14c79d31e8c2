import sharp from "sharp";

import { getButton, loadSample } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ deviceScaleFactor: 3 });

let imagePath;

test.beforeEach(async ({ page }) => {
  await loadSample(page);
  await getButton(page, /^This year/).click();
  await getButton(page, "Save as wallpaper").click();
  const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, "Save image").click()]);
  imagePath = await download.path();
});

async function measureDeviation(top, height) {
  const band = await sharp(imagePath).extract({ left: 0, top, width: 1170, height }).toBuffer();
  return (await sharp(band).stats()).channels[0].stdev;
}

test("the wallpaper has the screen's full resolution", async () => {
  expect(await sharp(imagePath).metadata()).toMatchObject({ width: 1170, height: 2532 });
});

test("the page is drawn below the clock's area", async () => {
  expect(await measureDeviation(0, 680)).toBeLessThan(1);
  expect(await measureDeviation(800, 1000)).toBeGreaterThan(20);
});
