import { addPhotos, createNotebook, getButton, openTab, saveAffirmation, setClock } from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";

const DAY_BACKGROUND = "rgb(245, 239, 226)";
const NIGHT_BACKGROUND = "rgb(42, 46, 67)";

/** Returns the colour behind the screen's title. */
function getBackgroundColor(page) {
  return page
    .getByRole("heading", { level: 1 })
    .evaluate((title) => getComputedStyle(title.closest(".bg-background")).backgroundColor);
}

for (const [timezoneId, offset] of [
  ["Asia/Tokyo", "+09:00"],
  ["Europe/London", "+00:00"],
  ["America/New_York", "-05:00"],
  ["America/Los_Angeles", "-08:00"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("Today shows the sky and the wish prompt on 2025-01-29 alone", async ({ page }) => {
      await openTab(page, "Today");
      for (const [day, time, visible] of [
        [28, "21:00", false],
        [29, "12:00", true],
        [29, "21:00", true],
        [30, "12:00", false],
        [30, "21:00", false],
      ]) {
        await setClock(page, `2025-01-${day}T${time}:00${offset}`);
        await expect(page.getByText(`${day} January`)).toBeVisible();
        await expect(getButton(page, "Write a wish")).toBeVisible({ visible });
        await expect(page.getByTestId("night-sky").last()).toBeVisible({ visible });
      }
    });
  });
}

test.describe("in Asia/Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("the theme turns indigo-grey at 20:00", async ({ page }) => {
    await setClock(page, "2025-04-08T19:59:00+09:00");
    expect(await getBackgroundColor(page)).toBe(DAY_BACKGROUND);
    await setClock(page, "2025-04-08T19:59:59+09:00");
    await expect.poll(() => getBackgroundColor(page)).toBe(NIGHT_BACKGROUND);
  });

  test("with the night theme off, 20:00 stays on paper", async ({ page }) => {
    await openTab(page, "Settings");
    await page.getByRole("switch", { name: "Night theme" }).click();
    await setClock(page, "2025-04-08T20:00:00+09:00");
    await page.waitForFunction(() => window.moonpress.runtime.store.getState().now.time === "20:00");
    expect(await getBackgroundColor(page)).toBe(DAY_BACKGROUND);
  });

  test("Write a wish leads to the day's line", async ({ page }) => {
    await setClock(page, "2025-01-29T21:00:00+09:00");
    await openTab(page, "Today");
    await getButton(page, "Write a wish").click();
    await saveAffirmation(page, "I make room for it.");
    await expect(page.getByTestId("daily-line")).toHaveText("I make room for it.");
  });

  test("See what came true walks through the open wishes", async ({ page }) => {
    await createNotebook(page);
    await addPhotos(page, 2);
    await setClock(page, "2025-04-13T21:00:00+09:00");
    await openApp(page, "/today");
    for (const name of ["See what came true", "Mark fulfilled", "Continue", "Keep wishing", "Open the album"]) {
      await getButton(page, name).click();
    }
    await expect(page.getByTestId("album-entry")).toHaveCount(1);
  });

  test("the Almanac shows the seasons and the next moons", async ({ page }) => {
    await setClock(page, "2027-04-14T10:00:00+09:00");
    await openTab(page, "Almanac");
    await expect(page.getByTestId("micro-season")).toContainText("鴻雁北");
    await expect(page.getByTestId("solar-term")).toContainText("清明");
    await expect(page.getByText(/^(21 April|6 May)$/)).toHaveText(["21 April", "6 May"]);
  });
});
