import { addPhotos, chooseMenuAction, createNotebook, getButton } from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";

test("first launch shows one button to create a notebook", async ({ page }) => {
  await expect(getButton(page, "New notebook")).toHaveCount(1);
});

test("a title of 31 characters is kept as typed and holds Create", async ({ page }) => {
  await getButton(page, "New notebook").click();
  await page.getByRole("textbox", { name: "Title" }).fill("願".repeat(31));
  await expect(page.getByText("31 / 30")).toBeVisible();
  await expect(getButton(page, "Create")).toBeDisabled();
});

test("a link to a deleted notebook leads back to the shelf", async ({ page }) => {
  await openApp(page, "/notebook/deleted");
  await getButton(page, "Back to the shelf").click();
  await expect(page.getByRole("heading", { name: "Shelf" })).toBeVisible();
});

test("closing a sheet that a link opened leads to the shelf", async ({ page }) => {
  await openApp(page, "/premium");
  await getButton(page, "Close").click();
  await expect(page.getByRole("heading", { name: "Shelf" })).toBeVisible();
});

test.describe("with a notebook of two photos", () => {
  test.beforeEach(async ({ page }) => {
    await createNotebook(page, "  This year ");
    await addPhotos(page, 2);
    await getButton(page, "Back").click();
  });

  test("its cover shows the real page", async ({ page }) => {
    await expect(getButton(page, /^This year 2 photos/).locator("img[src^='blob:']")).toHaveCount(2);
  });

  test("a long press renames it", async ({ page }) => {
    await chooseMenuAction(getButton(page, /^This year/), "Rename");
    await page.getByRole("textbox", { name: "Title" }).fill("来年の夢 🌙");
    await getButton(page, "Save").click();
    await expect(getButton(page, /^来年の夢 🌙 2 photos/)).toBeVisible();
  });

  test("cancelling its deletion keeps it", async ({ page }) => {
    await chooseMenuAction(getButton(page, /^This year/), "Delete");
    await getButton(page, "Cancel").click();
    await expect(getButton(page, /^This year/)).toBeVisible();
  });

  test("confirming its deletion removes it with its files", async ({ page }) => {
    await chooseMenuAction(getButton(page, /^This year/), "Delete");
    await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
    await expect(getButton(page, /^This year/)).toBeHidden();
    await expect.poll(() => page.evaluate(() => window.moonpress.listPhotoFiles())).toEqual([]);
  });

  test("a second notebook leads to the Premium sheet", async ({ page }) => {
    await getButton(page, "New notebook").click();
    await expect(page.getByText("The free plan has 1 notebook.")).toBeVisible();
  });
});
