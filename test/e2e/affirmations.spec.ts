import {
  addAffirmation,
  addPhotos,
  createNotebook,
  getButton,
  getRecords,
  loadSample,
  saveAffirmation,
} from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";

const LONG_TEXTS = {
  "140 family emoji": "👨‍👩‍👧‍👦".repeat(140),
  "140 kanji": "願".repeat(140),
  Arabic: "أستيقظ كل صباح على صوت البحر وأشعر بالسلام ".repeat(3).trim(),
  "one word of 140 letters": "W".repeat(140),
  "70 lines": "a\n".repeat(70).trim(),
  markup: "<b>text</b>",
};

/** Returns how many pixels the text inside `container` reaches beyond it. */
function measureOverflow(container, text) {
  return container.evaluate(async (element, expectedText) => {
    await document.fonts.ready;
    const textElement = [...element.querySelectorAll("[dir=auto]")].find(
      ({ textContent }) => textContent === expectedText,
    );
    return Math.max(textElement.scrollWidth - element.clientWidth, textElement.offsetHeight - element.clientHeight);
  }, text);
}

for (const [name, text] of Object.entries(LONG_TEXTS)) {
  test(`${name} shows as typed without overflow, on a card and in the list`, async ({ page }) => {
    await createNotebook(page);
    await getButton(page, "Add affirmation").click();
    await saveAffirmation(page, text);
    expect(await measureOverflow(page.getByTestId("item-card"), text)).toBeLessThanOrEqual(0);
    await openApp(page, "/affirmations");
    expect(await measureOverflow(page.getByTestId("affirmation-row"), text)).toBeLessThanOrEqual(0);
  });
}

test("a new affirmation is linked to the selected photo", async ({ page }) => {
  await createNotebook(page);
  await addPhotos(page);
  await page.getByTestId("item-photo").tap();
  await getButton(page, "Add affirmation").click();
  await saveAffirmation(page, "I live by the sea.");
  const { items, affirmations } = await getRecords(page);
  expect(affirmations[0].photoItemId).toBe(items[0].id);
});

test("an existing affirmation can be pasted as a card", async ({ page }) => {
  await openApp(page, "/affirmations");
  await addAffirmation(page, "I live by the sea.");
  await getButton(page, "Back").click();
  await createNotebook(page);
  await getButton(page, "Add affirmation").click();
  await getButton(page, "Paste an existing line").click();
  await getButton(page, "I live by the sea.").click();
  await expect(page.getByTestId("item-card")).toHaveText("I live by the sea.");
});

test("a long list can be searched", async ({ page }) => {
  await loadSample(page);
  await openApp(page, "/affirmations");
  await page.getByRole("textbox", { name: "Search" }).fill(" SLOW TRAIN ");
  await expect(page.getByTestId("affirmation-row")).toHaveText([/I take the slow train/]);
});

test.describe("in the editor", () => {
  let field;

  test.beforeEach(async ({ page }) => {
    await openApp(page, "/affirmations");
    await getButton(page, "Write your first line").click();
    field = page.getByRole("textbox", { name: "Affirmation" });
  });

  for (const [name, text, expectedMessage] of [
    ["141 characters", "a".repeat(141), "keep it to 140 characters"],
    ["only spaces", "   ", "not only spaces"],
  ]) {
    test(`${name} get a message and hold Save`, async ({ page }) => {
      await field.fill(text);
      await expect(page.getByRole("alert")).toContainText(expectedMessage);
      await expect(getButton(page, "Save")).toBeDisabled();
    });
  }

  test("leaving asks before it drops a draft", async ({ page }) => {
    await field.fill("Half a thought");
    await getButton(page, "Close").click();
    await getButton(page, "Keep writing").click();
    await expect(field).toHaveValue("Half a thought");
  });

  test("a draft survives a navigation that cannot ask", async ({ page }) => {
    await field.fill("Half a thought");
    await page.goBack();
    await getButton(page, "Write your first line").click();
    await expect(field).toHaveValue("Half a thought");
  });

  test("the first affirmation offers the morning reminder", async ({ page }) => {
    await saveAffirmation(page, "I begin gently.");
    await getButton(page, "Yes, please").click();
    await expect
      .poll(() => page.evaluate(() => window.moonpress.getScheduledReminders()[0]?.body))
      .toBe("I begin gently.");
  });

  test("a discarded draft is not saved", async ({ page }) => {
    await field.fill("Half a thought");
    await getButton(page, "Close").click();
    await getButton(page, "Discard").click();
    await expect(getButton(page, "Write your first line")).toBeVisible();
  });

  test("Save stays in view in the height that a keyboard leaves", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 300 });
    await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
  });
});
