import { expect, type FileChooser, type Page } from "@playwright/test";

import { createPhotoFiles } from "./photos";

export function getRecords(page: Page) {
  return page.evaluate(() => window.moonpress.getRecords());
}

export async function getPhotoItems(page: Page) {
  const { items } = await getRecords(page);
  return items.filter(({ kind }) => kind === "photo");
}

/** Creates a notebook from the shelf, and waits for its board. */
export async function createNotebook(page: Page, title = "This year") {
  await page.getByRole("button", { name: "New notebook" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("button", { name: "Create" }).click();
  await expect(page.getByRole("button", { name: "Add photo" })).toBeVisible();
}

/** Presses "Add photo" on the open board and selects `files`, without waiting for the import. */
export async function choosePhotos(page: Page, files: Parameters<FileChooser["setFiles"]>[0]) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).click();
  await (await fileChooser).setFiles(files);
}

/** Adds `count` generated photos to the open board, and waits until the import ends. */
export async function addPhotos(page: Page, count = 1) {
  const expectedCount = (await getPhotoItems(page)).length + count;
  await choosePhotos(page, await createPhotoFiles(count));
  await expect.poll(() => getPhotoItems(page)).toHaveLength(expectedCount);
  await page.waitForFunction(() => window.moonpress.runtime.store.getState().importProgress === null);
}
