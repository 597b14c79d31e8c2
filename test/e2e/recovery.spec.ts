import { addPhotos, createNotebook } from "./support/actions";
import { downloadBackup, restoreBackup } from "./support/backup";
import { expect, openApp, test } from "./support/fixtures";
import { createPhotoFiles } from "./support/photos";
import { longPress } from "./support/touch";

const DAMAGED_TEXT = "[{ damaged notebooks";

async function relaunchWithDamagedNotebooks(page) {
  await page.evaluate((text) => {
    const key = Object.keys(localStorage).find((name) => name.includes("/notebooks.0/"));
    localStorage.setItem(key, text);
  }, DAMAGED_TEXT);
  await openApp(page);
}

test.beforeEach(async ({ page }) => {
  await createNotebook(page, "Far places");
  await addPhotos(page);
});

test("a retry opens the shelf once the fault has passed", async ({ page }) => {
  await page.evaluate(() => window.moonpress.setSwitches({ isStorageDamaged: true }));
  await openApp(page);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("It still can't be read.")).toBeVisible();

  await page.evaluate(() => window.moonpress.setSwitches({ isStorageDamaged: false }));
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("button", { name: /Far places/ }).first()).toBeVisible();
});

test("continuing puts the photos in a recovered notebook", async ({ page }) => {
  await relaunchWithDamagedNotebooks(page);
  await page.getByRole("button", { name: "Continue anyway" }).click();
  await expect(page.getByText("Recovered")).toBeVisible();
  await expect(page.getByText("1 photo")).toBeVisible();
});

test("saving what is there includes the unreadable text", async ({ page }) => {
  await relaunchWithDamagedNotebooks(page);
  expect((await downloadBackup(page, "Save what is there")).includes(DAMAGED_TEXT)).toBe(true);
});

test("a restore brings back the unreadable notebook", async ({ page }) => {
  await openApp(page, "/settings");
  const backup = await downloadBackup(page);
  await relaunchWithDamagedNotebooks(page);
  await restoreBackup(page, backup);
  await expect(page.getByRole("button", { name: /Far places/ }).first()).toBeVisible();
});

test("a missing photo file shows a gap that can be replaced", async ({ page }) => {
  await page.evaluate(async () => {
    const { photoStore } = window.moonpress.runtime.services;
    for (const name of await photoStore.listFiles()) await photoStore.deleteFile(name);
  });
  const gap = page.getByTestId("item-photo").getByTestId("missing-photo");
  await longPress(gap);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Replace photo" }).click();
  await (await fileChooser).setFiles(await createPhotoFiles(1));
  await expect(gap).toHaveCount(0);
  await expect(page.getByTestId("item-photo")).toHaveCount(1);
});
