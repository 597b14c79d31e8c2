import { expect, type FileChooser, type Locator, type Page } from "@playwright/test";

import { createPhotoFiles } from "./photos";
import { longPress } from "./touch";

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

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function setClock(page: Page, time: string) {
  return page.evaluate((value) => window.moonpress.setClock(value), time);
}

export function setSwitches(page: Page, switches: object) {
  return page.evaluate((value) => window.moonpress.setSwitches(value), switches);
}

export function setPremium(page: Page, isPremium: boolean) {
  return page.evaluate((value) => window.moonpress.setPremium(value), isPremium);
}

export function loadSample(page: Page) {
  return page.evaluate(() => window.moonpress.loadSample());
}

/** Long-presses `item` and chooses `label` from its menu. */
export async function chooseMenuAction(item: Locator, label: string) {
  await longPress(item);
  await getButton(item.page(), label).click();
}

/** Fills in the open affirmation editor and saves. */
export async function saveAffirmation(page: Page, text: string, { isImportant = false } = {}) {
  await page.getByRole("textbox", { name: "Affirmation" }).fill(text);
  if (isImportant) await page.getByRole("switch", { name: "Most important" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Adds an affirmation from the open list. */
export async function addAffirmation(page: Page, text: string, options = {}) {
  await getButton(page, /^(New affirmation|Write your first line)$/).click();
  await saveAffirmation(page, text, options);
}

/** Reads the pose that `item` is drawn with, in CSS pixels and degrees. */
export function getDrawnPose(item: Locator) {
  return item.evaluate((element) => {
    const { a, b, e, f } = new DOMMatrix(getComputedStyle(element).transform);
    return { x: e, y: f, degrees: (Math.atan2(b, a) * 180) / Math.PI, scale: Math.hypot(a, b) };
  });
}
