import { readFileSync } from "node:fs";

import { addPhotos, createNotebook, getRecords } from "./support/actions";
import { chooseBackup, downloadBackup, restoreBackup } from "./support/backup";
import { expect, openApp, test } from "./support/fixtures";

const sampleBackup = readFileSync("test/fixtures/format-1/backup.zip");

function readPhotoFiles(page) {
  return page.evaluate(async () => {
    const names = await window.moonpress.listPhotoFiles();
    return Promise.all(names.map(async (name) => [name, (await window.moonpress.readPhotoFile(name)).join()]));
  });
}

test("a backup carries the records and photos to a new phone", async ({ page, browser }) => {
  await createNotebook(page);
  await addPhotos(page, 2);
  await openApp(page, "/settings");
  const backup = await downloadBackup(page);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await restoreBackup(newPhone, backup);
  await newPhone.getByRole("button", { name: "Done" }).click();
  await expect(newPhone.getByText("2 photos")).toBeVisible();

  await openApp(newPhone);
  expect(await getRecords(newPhone)).toEqual(await getRecords(page));
  expect(await readPhotoFiles(newPhone)).toEqual(await readPhotoFiles(page));
  await newPhone.close();
});

test("Settings shows when the last backup was made", async ({ page }) => {
  await openApp(page, "/settings");
  await expect(page.getByText("No backup yet")).toBeVisible();
  await downloadBackup(page);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("Last backup: 8 April 2025")).toBeVisible();
});

test("closing the preview restores nothing", async ({ page }) => {
  await chooseBackup(page, sampleBackup);
  await expect(page.getByRole("dialog")).toContainText("今年の願い 🌙");
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await getRecords(page)).notebooks).toEqual([]);
});

test("a second restore finds nothing to bring back", async ({ page }) => {
  await openApp(page, "/settings");
  await restoreBackup(page, sampleBackup);
  await page.getByRole("button", { name: "Done" }).click();
  await chooseBackup(page, sampleBackup);
  await expect(page.getByRole("heading", { name: "Nothing to bring back" })).toBeVisible();
});

test("a truncated file gets a message that names the cause", async ({ page }) => {
  await chooseBackup(page, sampleBackup.subarray(0, 2000));
  await expect(page.getByRole("dialog")).toContainText("its end is cut off");
});
