import {
  addPhotos,
  chooseMenuAction,
  createNotebook,
  getButton,
  getDrawnPose,
  openTab,
  setPremium,
} from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";

test.use({ startTime: "2027-03-25T10:00:00+09:00", timezoneId: "Asia/Tokyo" });

let photo;

test.beforeEach(async ({ page }) => {
  await createNotebook(page);
  await addPhotos(page);
  photo = page.getByTestId("item-photo");
});

for (const [isPremium, flower] of [
  [true, "Cherry blossom"],
  [false, "Daisy"],
]) {
  test(`with isPremium ${isPremium}, a fulfilled photo fades and moves to the album with ${flower}`, async ({
    page,
  }) => {
    await setPremium(page, isPremium);
    await chooseMenuAction(photo, "Mark fulfilled");
    await expect(page.getByTestId("fulfill-animation").getByTestId("faded-photo")).toBeAttached();
    await expect(photo).toBeHidden();

    await getButton(page, "Back").click();
    await openTab(page, "Fulfilled");
    await getButton(page, `A wish, 25 March, ${flower}`).click();
    await expect(page.getByRole("dialog")).toContainText("春分");
  });
}

test("one Undo brings a fulfilled photo back", async ({ page }) => {
  const expected = await getDrawnPose(photo);
  await chooseMenuAction(photo, "Mark fulfilled");
  await getButton(page, "Undo").click();
  await expect.poll(() => getDrawnPose(photo)).toEqual(expected);
});

test.describe("after its notebook is deleted", () => {
  test.beforeEach(async ({ page }) => {
    await chooseMenuAction(photo, "Mark fulfilled");
    await getButton(page, "Back").click();
    await chooseMenuAction(getButton(page, /^This year/), "Delete");
    await page
      .getByRole("alertdialog")
      .filter({ hasText: "stay in your album" })
      .getByRole("button", { name: "Delete" })
      .click();
  });

  test("an album entry keeps its photo across a restart", async ({ page }) => {
    await openApp(page, "/fulfilled");
    await expect
      .poll(() =>
        page
          .getByTestId("faded-photo")
          .locator("img")
          .evaluate((image) => image.naturalWidth),
      )
      .toBeGreaterThan(0);
  });

  test("unmarking asks for a notebook", async ({ page }) => {
    await createNotebook(page, "Next year");
    await getButton(page, "Back").click();
    await openTab(page, "Fulfilled");
    await page.getByTestId("album-entry").click();
    await getButton(page, "Unmark and restore").click();
    await getButton(page, "Next year").click();
    await openTab(page, "Shelf");
    await expect(getButton(page, /^Next year 1 photo/)).toBeVisible();
  });
});
