import { addAffirmation, getButton, openTab, setClock, setSwitches } from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";

test.use({ startTime: "2025-04-08T10:00:00+09:00", timezoneId: "Asia/Tokyo" });

test.beforeEach(async ({ page }) => {
  await openTab(page, "Today");
  await getButton(page, "Affirmations").click();
  for (const text of ["First", "Second", "Third", "Fourth"]) await addAffirmation(page, text);
});

test("of five affirmations typed into a fresh install, Today shows the starred one", async ({ page }) => {
  await addAffirmation(page, "Fifth", { isImportant: true });
  await getButton(page, "Back").click();
  await expect(page.getByTestId("daily-line")).toHaveText("Fifth");
});

test.describe("a star given after Today has shown its pick", () => {
  let shownText;

  test.beforeEach(async ({ page }) => {
    await getButton(page, "Back").click();
    await expect(page.getByTestId("daily-line")).toBeVisible();
    shownText = await page.getByTestId("daily-line").textContent();
    await getButton(page, "Affirmations").click();
    await addAffirmation(page, "Fifth", { isImportant: true });
    await expect(page.getByText("Leads from tomorrow")).toBeVisible();
  });

  test("leads from midnight", async ({ page }) => {
    await getButton(page, "Back").click();
    await expect(page.getByTestId("daily-line")).toHaveText(shownText);
    await setClock(page, "2025-04-08T23:59:59+09:00");
    await expect(page.getByTestId("daily-line")).toHaveText("Fifth");
  });

  test("leads at once with Use today", async ({ page }) => {
    await getButton(page, "Use today").click();
    await getButton(page, "Back").click();
    await expect(page.getByTestId("daily-line")).toHaveText("Fifth");
  });
});

test("at 07:00 a reminder carries the day's affirmation", async ({ page }) => {
  await openApp(page, "/settings");
  await page.getByRole("switch", { name: "Morning reminder" }).click();
  await page.waitForFunction(() => window.moonpress.getScheduledReminders().length >= 30);
  await setClock(page, "2025-04-09T06:59:58+09:00");

  const reminder = page.getByTestId("reminder-banner").getByRole("button").first();
  const reminderText = await reminder.textContent();
  await reminder.click();
  expect(reminderText).toContain(await page.getByTestId("daily-line").textContent());
});

test("a refused permission shows a banner and schedules nothing", async ({ page }) => {
  await setSwitches(page, { reminderPromptAnswer: "denied" });
  await openApp(page, "/settings");
  await page.getByRole("switch", { name: "Morning reminder" }).click();
  await expect(page.getByRole("alert").getByRole("button", { name: "Open settings" })).toBeVisible();
  expect(await page.evaluate(() => window.moonpress.getScheduledReminders())).toEqual([]);
});
