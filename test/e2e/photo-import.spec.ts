import { truncate, writeFile } from "node:fs/promises";
import sharp from "sharp";

import { FRAME_BORDER } from "@/utils/board/sizes";
import { MAX_SOURCE_PHOTO_BYTES } from "@/utils/photo-files";

import { addPhotos, choosePhotos, createNotebook, getPhotoItems } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createPhotoFiles, createQuadrantImage, encodePhotoFile, QUADRANT_COLORS } from "./support/photos";

/** For each EXIF orientation, the stored quadrants that display as top left, top right, bottom left, bottom right. */
const QUADRANTS_BY_ORIENTATION = [
  [0, 1, 2, 3],
  [1, 0, 3, 2],
  [3, 2, 1, 0],
  [2, 3, 0, 1],
  [0, 2, 1, 3],
  [2, 0, 3, 1],
  [3, 1, 2, 0],
  [1, 3, 0, 2],
];

const EMPTY_FILE = { name: "blank.jpg", mimeType: "image/jpeg", buffer: Buffer.alloc(0) };
const TEXT_FILE = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("A shopping list") };

function listPhotoFiles(page) {
  return page.evaluate(() => window.moonpress.listPhotoFiles());
}

/** Imports `image`, and returns the bytes of its full copy and of its thumbnail. */
async function importImage(page, image) {
  await choosePhotos(page, await encodePhotoFile(image));
  await expect(page.getByTestId("item-photo")).toHaveCount(1);
  const fileNames = await listPhotoFiles(page);
  expect(fileNames).toHaveLength(2);
  return page.evaluate((names) => Promise.all(names.map(window.moonpress.readPhotoFile)), fileNames);
}

/** Returns, for each quadrant of the image, the index of the nearest colour in QUADRANT_COLORS. */
async function identifyQuadrants(bytes) {
  const pixels = await sharp(bytes).resize(2, 2, { fit: "fill" }).raw().toBuffer();
  return [0, 3, 6, 9].map((offset) => {
    const [red, green, blue] = pixels.subarray(offset);
    const distances = QUADRANT_COLORS.map(({ r, g, b }) => Math.hypot(r - red, g - green, b - blue));
    return distances.indexOf(Math.min(...distances));
  });
}

async function expectUprightPhoto(page, [full, thumbnail], [width, height], quadrants = [0, 1, 2, 3]) {
  expect(await sharp(full).metadata()).toMatchObject({ width, height });
  expect(await identifyQuadrants(full)).toEqual(quadrants);
  expect(await identifyQuadrants(thumbnail)).toEqual(quadrants);
  const [item] = await getPhotoItems(page);
  expect((item.width - 2 * FRAME_BORDER) / (item.height - 2 * FRAME_BORDER)).toBeCloseTo(width / height, 1);
}

async function expectRejection(page, cause) {
  await expect(page.getByRole("alert")).toContainText(cause);
  expect(await getPhotoItems(page)).toEqual([]);
  expect(await listPhotoFiles(page)).toEqual([]);
}

test.beforeEach(({ page }) => createNotebook(page));

test.describe("pastes upright and undistorted", () => {
  for (const [index, quadrants] of QUADRANTS_BY_ORIENTATION.entries()) {
    const orientation = index + 1;

    test(`EXIF orientation ${orientation}`, async ({ page }) => {
      const copies = await importImage(page, createQuadrantImage(600, 400).withMetadata({ orientation }).jpeg());

      await expectUprightPhoto(page, copies, orientation <= 4 ? [600, 400] : [400, 600], quadrants);
    });
  }

  for (const [name, createImage, storedSize] of [
    ["a 48 MP JPEG", () => createQuadrantImage(8000, 6000).jpeg(), [2048, 1536]],
    ["a CMYK JPEG", () => createQuadrantImage(600, 400).withIccProfile("cmyk").jpeg(), [600, 400]],
    ["a WebP", () => createQuadrantImage(400, 600).webp(), [400, 600]],
    ["a 10:1 panorama", () => createQuadrantImage(10_000, 1000).jpeg(), [2048, 205]],
  ]) {
    test(name, async ({ page }) => {
      await expectUprightPhoto(page, await importImage(page, createImage()), storedSize);
    });
  }
});

test("does not upscale a 1x1 image", async ({ page }) => {
  for (const bytes of await importImage(page, createQuadrantImage(1, 1).png())) {
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1, height: 1 });
  }
});

test("stores transparent pixels as white", async ({ page }) => {
  const image = sharp({ create: { width: 64, height: 64, channels: 4, background: "transparent" } }).png();

  for (const bytes of await importImage(page, image)) {
    expect(Math.min(...(await sharp(bytes).raw().toBuffer()))).toBe(255);
  }
});

test("stores no GPS data", async ({ page }) => {
  const image = createQuadrantImage(600, 400)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 0/1 0/1", GPSMapDatum: "WGS-84" } })
    .jpeg();
  expect((await image.toBuffer()).includes("WGS-84")).toBe(true);

  for (const bytes of await importImage(page, image)) {
    expect(await sharp(bytes).metadata()).not.toHaveProperty("exif");
  }
});

test.describe("names the cause, and leaves no item or file", () => {
  test("for an empty file", async ({ page }) => {
    await choosePhotos(page, EMPTY_FILE);

    await expectRejection(page, "the file is empty");
  });

  test("for a non-image", async ({ page }) => {
    await choosePhotos(page, TEXT_FILE);

    await expectRejection(page, "not an image");
  });

  test("for a file over 100 MB", async ({ page }, testInfo) => {
    const path = testInfo.outputPath("oversized.jpg");
    await writeFile(path, await createQuadrantImage(60, 40).jpeg().toBuffer());
    await truncate(path, MAX_SOURCE_PHOTO_BYTES + 1);

    await choosePhotos(page, path);

    await expectRejection(page, "over 100 MB");
  });

  test("for a full disk", async ({ page }) => {
    await page.evaluate(() => window.moonpress.setSwitches({ isDiskFull: true }));

    await choosePhotos(page, await createPhotoFiles(1));

    await expectRejection(page, "storage is full");
  });

  test("for denied access", async ({ page }) => {
    await page.evaluate(() => window.moonpress.setSwitches({ isPhotoAccessDenied: true }));

    await page.getByRole("button", { name: "Add photo" }).click();

    await expectRejection(page, "Allow photo access");
    await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  });
});

test("adds the valid photos of a batch with invalid files", async ({ page }) => {
  const [first, second] = await createPhotoFiles(2);

  await choosePhotos(page, [EMPTY_FILE, first, TEXT_FILE, second]);

  await expect(page.getByRole("alert")).toContainText(/blank\.jpg.*notes\.txt/s);
  await expect(page.getByTestId("item-photo")).toHaveCount(2);
  expect(await listPhotoFiles(page)).toHaveLength(4);
});

test("opens the picker again after a cancelled pick", async ({ page }) => {
  await choosePhotos(page, []);

  await addPhotos(page, 1);

  await expect(page.getByTestId("item-photo")).toHaveCount(1);
});

test("adds two of five photos when there is room for two, and says why", async ({ page }) => {
  await addPhotos(page, 8);

  await choosePhotos(page, await createPhotoFiles(5));

  await expect(page).toHaveURL(/\/premium/);
  await expect(page.getByText("Added 2 of 5 photos")).toBeVisible();
  expect(await getPhotoItems(page)).toHaveLength(10);
  expect(await listPhotoFiles(page)).toHaveLength(20);
});
