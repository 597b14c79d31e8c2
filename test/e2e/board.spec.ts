import {
  addPhotos,
  chooseMenuAction,
  createNotebook,
  getButton,
  getDrawnPose,
  setPremium,
  setSwitches,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { dragFinger, getCenter, longPress } from "./support/touch";

let photo;

test.beforeEach(async ({ page }) => {
  await createNotebook(page);
  await addPhotos(page);
  photo = page.getByTestId("item-photo");
});

test("a first photo appears tilted on grid paper", async ({ page }) => {
  await expect(page.getByTestId("paper-grid").filter({ visible: true })).toHaveCount(1);
  const tilt = Math.abs((await getDrawnPose(photo)).degrees);
  expect(tilt).toBeGreaterThan(1.99);
  expect(tilt).toBeLessThan(6.01);
});

test("a restart finds the board as it was left", async ({ page }) => {
  await dragFinger(page, await getCenter(photo), 40, 200);
  await getButton(page, "Lock").click();
  const expected = await getDrawnPose(photo);
  await page.reload();
  await expect.poll(() => getDrawnPose(photo)).toEqual(expected);
  await expect(getButton(page, "Unlock")).toBeVisible();
});

test("a failed save is shown until a retry succeeds", async ({ page }) => {
  await setSwitches(page, { isDiskFull: true });
  await dragFinger(page, await getCenter(photo), 40, 100);
  await expect(page.getByRole("alert")).toContainText("couldn't be saved");
  await setSwitches(page, { isDiskFull: false });
  await getButton(page, "Try again").click();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("the banner puts a deleted photo back", async ({ page }) => {
  await chooseMenuAction(photo, "Peel off");
  await expect(photo).toBeHidden();
  await getButton(page, "Put back").click();
  await expect(photo.locator("img")).toBeVisible();
});

test("a photo moves to a new page", async ({ page }) => {
  await chooseMenuAction(photo, "Move to another page");
  await getButton(page, "A new page").click();
  await expect(page.getByText("Page 2 of 2")).toBeVisible();
  await expect(photo).toBeVisible();
});

test("the second tap of a double tap does not reach the sheet that the first opened", async ({ page }) => {
  // The reload drops the real timers of earlier presses, which the installed clock cannot pause.
  await page.clock.install();
  await page.reload();
  const { x, y } = await getCenter(getButton(page, "Add picture"));
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole("dialog")).toHaveCSS("opacity", "1");
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await getButton(page, "A home").click();
  await expect(page.getByTestId("item-picture")).toHaveCount(1);
});

test("a keyboard can resize a photo", async ({ page }) => {
  await photo.press("Enter");
  await getButton(page, "Nudge, turn or resize").press("Enter");
  await getButton(page, "Larger").press("Enter");
  await expect.poll(async () => (await getDrawnPose(photo)).scale).toBeCloseTo(1.15);
});

for (const [toolbarButton, choice, testId] of [
  ["Add picture", "A home", "item-picture"],
  ["Add decoration", "Lemons tape", "item-tape"],
  ["Add decoration", "Paper crane sticker", "item-sticker"],
]) {
  test(`${toolbarButton} pastes ${choice}`, async ({ page }) => {
    await getButton(page, toolbarButton).click();
    await getButton(page, choice).click();
    await expect(page.getByTestId(testId)).toBeVisible();
  });
}

test("Undo reverts an edit of a note's text", async ({ page }) => {
  const note = page.getByTestId("item-note");
  await getButton(page, "Add decoration").click();
  await getButton(page, "Pink note").click();
  await page.getByRole("textbox", { name: "Note" }).fill("one lemon tree");
  await getButton(page, "Save").click();
  await chooseMenuAction(note, "Edit words");
  await page.getByRole("textbox", { name: "Note" }).fill("two lemon trees");
  await getButton(page, "Save").click();
  await expect(note).toHaveText("two lemon trees");
  await getButton(page, "Undo").click();
  await expect(note).toHaveText("one lemon tree");
});

test("a locked background leads to the Premium sheet", async ({ page }) => {
  await getButton(page, "Background").click();
  await page.getByRole("radio", { name: "Kraft" }).click();
  await expect(page.getByText("The free plan has 1 background.")).toBeVisible();
});

test("Premium changes the background", async ({ page }) => {
  await setPremium(page, true);
  await getButton(page, "Background").click();
  await page.getByRole("radio", { name: "Kraft" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByTestId("paper-kraft").filter({ visible: true })).toHaveCount(1);
});

test.describe("on a locked board", () => {
  test.beforeEach(({ page }) => getButton(page, "Lock").click());

  test("a drag does not move the photo", async ({ page }) => {
    const expected = await getDrawnPose(photo);
    await dragFinger(page, await getCenter(photo), -90, 30);
    expect(await getDrawnPose(photo)).toEqual(expected);
  });

  test("a long press offers Enlarge alone", async ({ page }) => {
    await longPress(photo);
    await expect(getButton(page, "Enlarge")).toBeVisible();
    await expect(page.getByRole("dialog").getByRole("button", { name: /^(?!Close)/ })).toHaveCount(1);
  });

  test("the toolbar and Undo are disabled", async ({ page }) => {
    await expect(page.getByRole("toolbar").getByRole("button", { disabled: true })).toHaveCount(5);
    await expect(getButton(page, "Undo")).toBeDisabled();
  });
});
