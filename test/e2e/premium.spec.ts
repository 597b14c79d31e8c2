import {
  addPhotos,
  createNotebook,
  getButton,
  getPhotoItems,
  loadSample,
  openTab,
  saveAffirmation,
  setPremium,
  setSwitches,
} from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";

test("an eleventh photo opens the Premium sheet, and lands after a purchase", async ({ page }) => {
  await createNotebook(page);
  await addPhotos(page, 10);
  await getButton(page, "Add photo").click();
  await expect(page.getByText("The free plan has 10 photos per notebook.")).toBeVisible();
  expect(await getPhotoItems(page)).toHaveLength(10);

  await getButton(page, "Buy").click();
  await addPhotos(page, 1);
  expect(await getPhotoItems(page)).toHaveLength(11);
});

test("offline, the board, Today and the Almanac work, and Buy cannot reach the store", async ({ page, context }) => {
  await page.locator("html[data-assets=preloaded]").waitFor();
  await context.setOffline(true);
  await createNotebook(page);
  await addPhotos(page);
  await getButton(page, "Add affirmation").click();
  await saveAffirmation(page, "I travel light.");
  await getButton(page, "Back").click();
  await openTab(page, "Today");
  await expect(page.getByTestId("daily-line")).toHaveText("I travel light.");
  await openTab(page, "Almanac");
  await expect(page.getByTestId("solar-term")).toContainText("清明");
  await expect(page.getByTestId("ad-slot")).toHaveCount(0);

  await openTab(page, "Settings");
  await getButton(page, /^Moonpress Premium/).click();
  await getButton(page, "Buy").click();
  await expect(page.getByText("Can't reach the store")).toBeVisible();
});

test("through a whole session, no request leaves the app's origin", async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on("request", (request) => origins.add(new URL(request.url()).origin));
  await openApp(page, "/premium");
  await getButton(page, "Buy").click();
  await createNotebook(page);
  await addPhotos(page);
  await loadSample(page);
  await getButton(page, "Back").click();
  for (const name of ["Today", "Almanac", "Fulfilled", "Settings"]) await openTab(page, name);
  await Promise.all([page.waitForEvent("download"), getButton(page, "Save a backup").click()]);
  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

for (const [billingMode, button, expectedMessage] of [
  ["declined", "Buy", "Your payment was declined"],
  ["pending", "Buy", "Waiting for approval"],
  ["normal", "Restore purchases", "Nothing to restore"],
]) {
  test(`with a ${billingMode} store, ${button} says "${expectedMessage}" inline`, async ({ page }) => {
    await setSwitches(page, { billingMode });
    await openApp(page, "/premium");
    await getButton(page, button).click();
    await expect(page.getByRole("dialog").getByRole("alert")).toContainText(expectedMessage);
  });
}

test("dismissing the store's sheet is not an error", async ({ page }) => {
  await setSwitches(page, { billingMode: "cancelled" });
  await openApp(page, "/premium");
  await getButton(page, "Buy").click();
  await expect(getButton(page, "Buy")).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("Buy shows progress while a slow store answers", async ({ page }) => {
  await setSwitches(page, { billingMode: "slow" });
  await openApp(page, "/premium");
  await getButton(page, "Buy").click();
  await expect(getButton(page, "Buy")).toHaveAttribute("aria-busy", "true");
  await expect(page.getByRole("dialog")).toBeHidden();
});

for (const [adMode, expectedCount] of [
  ["normal", 1],
  ["slow", 0],
  ["refused", 0],
]) {
  test(`a ${adMode} ad leaves ${expectedCount} slots`, async ({ page }) => {
    await setSwitches(page, { adMode });
    await openTab(page, "Almanac");
    await expect(page.getByText("Next new moon")).toBeVisible();
    await expect(page.getByTestId("ad-slot")).toHaveCount(expectedCount);
  });
}

test("choosing a guide switches the app icon", async ({ page }) => {
  await setPremium(page, true);
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Kohaku" }).click();
  await expect(page.locator("link[rel=icon]").last()).toHaveAttribute("href", /fox/);
});

test("a Premium colour reverts on a downgrade and returns with Premium", async ({ page }) => {
  const teal = "rgb(40, 106, 117)";
  await setPremium(page, true);
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Teal" }).click();
  await openTab(page, "Shelf");
  await expect(getButton(page, "New notebook")).toHaveCSS("background-color", teal);
  await setPremium(page, false);
  await expect(getButton(page, "New notebook")).toHaveCSS("background-color", "rgb(168, 72, 58)");
  await setPremium(page, true);
  await expect(getButton(page, "New notebook")).toHaveCSS("background-color", teal);
});

test("after a downgrade, the twelfth full notebook still opens, on grid paper", async ({ page }) => {
  await page.evaluate(() => window.moonpress.loadLibrary());
  await setPremium(page, false);
  await openApp(page, "/notebook/notebook-11");
  await expect(page.getByTestId("item-photo")).toHaveCount(10);
  await expect(page.getByTestId("paper-grid").filter({ visible: true })).toHaveCount(1);
});
