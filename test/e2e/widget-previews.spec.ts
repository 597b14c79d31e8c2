import { expect, openApp, test } from "./support/fixtures";

const PREVIEW_TEST_IDS = ["widget-lock-screen", "widget-home-screen", "widget-watch"];

test.use({ viewport: { width: 1440, height: 1000 }, isMobile: false });

async function expectPreviewText(page, expectedText) {
  for (const testId of PREVIEW_TEST_IDS) await expect(page.getByTestId(testId)).toHaveText(expectedText);
}

test("a fresh install's previews invite a first line", async ({ page }) => {
  await expectPreviewText(page, "Write your first line in Moonpress");
});

test.describe("with the sample's affirmations", () => {
  test.beforeEach(async ({ page }) => {
    await page.evaluate(() => window.moonpress.loadSample());
    await page.getByRole("tab", { name: "Today" }).click();
  });

  test("Today and the previews show one line in three launches on the same date", async ({ page }) => {
    const line = await page.getByTestId("daily-line").innerText();
    for (let launchCount = 0; launchCount < 3; launchCount++) {
      await openApp(page, "/today");
      await expect(page.getByTestId("daily-line")).toHaveText(line);
      await expectPreviewText(page, line);
    }
  });

  test("the previews follow the clock to the line that was published for that date", async ({ page }) => {
    const line = await page.getByTestId("daily-line").innerText();
    await expectPreviewText(page, line);
    const { entries } = await page.evaluate(() => window.moonpress.getWidgetPayload());
    const { startsAtMs, content } = entries.find((entry) => entry.content.text !== line);

    await page.evaluate((epochMs) => window.moonpress.setClock(epochMs), startsAtMs);

    await expectPreviewText(page, content.text);
  });
});
