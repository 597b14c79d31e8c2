import { createNotebook, getRecords } from "./support/actions";
import { PHONE_CONTEXT_OPTIONS } from "./support/browser";
import { expect, openApp, test } from "./support/fixtures";

const WIDE_VIEWPORT = { width: 1440, height: 900 };

/** Locators match by substring, so no name in the panel may contain a name of the app's controls. */
const APP_CONTROL_NAMES =
  /new notebook|title|create|add (photo|picture|decoration)|affirmation|undo|lock|background|(next|previous) page|save|enlarge|peel off|fulfilled|write|most important|came true|buy|restore|shelf|today|almanac|settings|premium/i;

function getPanel(page) {
  return page.getByRole("complementary", { name: "Workbench" });
}

async function enableMorningReminder(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: "Morning reminder" }).click();
  await page.waitForFunction(() => window.moonpress.getScheduledReminders().length > 0);
}

for (const viewport of [PHONE_CONTEXT_OPTIONS.viewport, { width: 1024, height: 768 }]) {
  test(`the app alone fills a window of ${viewport.width} px`, async ({ page }) => {
    await page.setViewportSize(viewport);

    expect(await page.locator(".dev-phone").boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
    await expect(page.locator(".dev-panel")).toHaveCount(0);
  });
}

test("resizing the window keeps typed text", async ({ page }) => {
  await page.getByRole("button", { name: "New notebook" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Far places");

  await page.setViewportSize(WIDE_VIEWPORT);
  await expect(getPanel(page)).toBeVisible();

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Far places");
});

test("a jump of the browser's clock delivers a reminder, whose banner opens Today", async ({ page }) => {
  await enableMorningReminder(page);

  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await page.getByTestId("reminder-banner").click();

  await expect(page).toHaveURL(/\/today$/);
});

test("a toast lets pointer events through", async ({ page }) => {
  await expect(page.getByRole("button", { name: "New notebook" })).toBeVisible();

  await page.evaluate(() => window.moonpress.runtime.services.feedback.showToast("A toast"));

  await expect(page.getByText("A toast")).toHaveCSS("pointer-events", "none");
});

test("built-in art loads after going offline", async ({ page, context }) => {
  await createNotebook(page);
  await expect(page.locator("html")).toHaveAttribute("data-assets", "preloaded");
  await context.setOffline(true);

  await page.getByRole("button", { name: "Add picture" }).click();

  const image = page.getByRole("button", { name: "A journey" }).locator("img");
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
});

test("a library too large for AsyncStorage survives a relaunch beside earlier records", async ({ page }) => {
  await createNotebook(page);

  await page.evaluate(() => window.moonpress.loadLibrary({ notebookCount: 0, fulfillmentCount: 10_000 }));
  await openApp(page);

  const counts = await page.evaluate(() => {
    const { notebooks, fulfillments } = window.moonpress.getRecords();
    return [notebooks.length, fulfillments.length];
  });
  expect(counts).toEqual([1, 10_000]);
});

test.describe("in a wide window", () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test("a sheet stays inside the phone frame", async ({ page }) => {
    await page.getByRole("button", { name: "New notebook" }).click();

    const frame = await page.locator(".dev-phone").boundingBox();
    const field = await page.getByRole("textbox", { name: "Title" }).boundingBox();
    expect(field.x).toBeGreaterThan(frame.x);
    expect(field.x + field.width).toBeLessThan(frame.x + frame.width);
  });

  test("no control of the panel has one of the app's names", async ({ page }) => {
    await expect(getPanel(page)).toBeVisible();

    await expect(getPanel(page).getByRole("button", { name: APP_CONTROL_NAMES })).toHaveCount(0);
    await expect(getPanel(page).getByLabel(APP_CONTROL_NAMES)).toHaveCount(0);
  });

  test("the clock field sets the app's date", async ({ page }) => {
    await page.getByRole("tab", { name: "Today" }).click();

    await page.getByLabel("Local time").fill("2025-01-29T21:00");

    await expect(page.getByRole("button", { name: "Write a wish" })).toBeVisible();
  });

  test("the paid tier switch removes the ad", async ({ page }) => {
    await page.getByRole("tab", { name: "Almanac" }).click();
    await expect(page.getByText("Advertisement")).toBeVisible();

    await page.getByLabel("Paid tier").click();

    await expect(page.getByText("Advertisement")).toBeHidden();
  });

  test("a switch keeps its value across a relaunch", async ({ page }) => {
    await page.getByLabel("App store").selectOption("declined");

    await openApp(page);

    await expect(page.getByLabel("App store")).toHaveValue("declined");
  });

  test("loading the sample twice adds it once", async ({ page }) => {
    await page.getByRole("button", { name: "Load the sample" }).click();
    await expect(page.getByText("Far places")).toBeVisible();

    await page.evaluate(() => window.moonpress.loadSample());

    expect((await getRecords(page)).notebooks).toHaveLength(3);
  });

  test("erasing returns to a fresh install", async ({ page }) => {
    await page.evaluate(() => window.moonpress.loadSample());
    page.on("dialog", (dialog) => dialog.accept());

    await Promise.all([page.waitForEvent("load"), page.getByRole("button", { name: "Erase all" }).click()]);
    await page.evaluate(() => window.moonpress.waitUntilLoaded());

    expect((await getRecords(page)).notebooks).toEqual([]);
    expect(await page.evaluate(() => window.moonpress.listPhotoFiles())).toEqual([]);
  });
});
