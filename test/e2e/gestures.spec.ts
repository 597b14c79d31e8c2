import { addPhotos, chooseMenuAction, createNotebook, getButton, getDrawnPose } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createTouchscreen, dragFinger, getCenter } from "./support/touch";

let photo;
let center;
let initialPose;
let touchscreen;

test.beforeEach(async ({ page }) => {
  await createNotebook(page);
  await addPhotos(page);
  photo = page.getByTestId("item-photo");
  center = await getCenter(photo);
  initialPose = await getDrawnPose(photo);
  touchscreen = await createTouchscreen(page);
});

/** Returns a finger at an offset from the photo's first centre. */
function createFinger(id, deltaX, deltaY) {
  return { id, x: center.x + deltaX, y: center.y + deltaY };
}

async function expectPoseChange({ x = 0, y = 0, degrees = 0, scale = 1 }) {
  await expect
    .poll(() => getDrawnPose(photo))
    .toEqual({
      x: expect.closeTo(initialPose.x + x, 0),
      y: expect.closeTo(initialPose.y + y, 0),
      degrees: expect.closeTo(initialPose.degrees + degrees, 0),
      scale: expect.closeTo(scale, 1),
    });
}

test("one Undo reverts a drag, rotation and pinch made in one gesture", async ({ page }) => {
  await touchscreen.press(createFinger(0, -30, 0));
  await touchscreen.press(createFinger(1, 30, 0));
  await touchscreen.move([createFinger(0, 20, 90), createFinger(1, 20, 210)]);
  await touchscreen.release();
  await expectPoseChange({ x: 20, y: 150, degrees: 90, scale: 2 });
  await getButton(page, "Undo").click();
  await expect.poll(() => getDrawnPose(photo)).toEqual(initialPose);
});

test("fingers land and lift, also off the photo, without a jump", async () => {
  await touchscreen.press(createFinger(0, 0, 0));
  await touchscreen.move([createFinger(0, 0, 40)]);
  await touchscreen.press(createFinger(1, 0, 300));
  await touchscreen.move([createFinger(0, 30, 40), createFinger(1, 30, 300)]);
  await touchscreen.release([0]);
  await touchscreen.move([createFinger(1, 30, 340)]);
  await touchscreen.press(createFinger(0, -100, 0));
  await touchscreen.move([createFinger(0, -100, 20), createFinger(1, 30, 360)]);
  await touchscreen.release();
  await expectPoseChange({ x: 30, y: 100 });
});

test("a drag causes no React commit and no storage write before release", async ({ page }) => {
  await page.addInitScript(() => {
    window.counts = { commits: 0, writes: 0 };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.counts.commits++,
    };
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (...args) {
      window.counts.writes++;
      setItem.apply(this, args);
    };
  });
  await page.reload();
  await page.waitForFunction(() => window.moonpress?.getWidgetPayload());
  await page.locator("html[data-assets=preloaded]").waitFor();
  await page.evaluate(() => (window.counts = { commits: 0, writes: 0 }));

  await touchscreen.press(createFinger(0, 0, 0));
  await touchscreen.move([createFinger(0, 30, 240)], 30);
  await expectPoseChange({ x: 30, y: 240 });
  expect(await page.evaluate(() => window.counts)).toEqual({ commits: 0, writes: 0 });

  await touchscreen.release();
  await expect
    .poll(() => page.evaluate(() => Math.min(window.counts.commits, window.counts.writes)))
    .toBeGreaterThan(0);
});

test("a mouse drags the photo", async ({ page }) => {
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x - 40, center.y + 120, { steps: 5 });
  await page.mouse.up();
  await expectPoseChange({ x: -40, y: 120 });
});

test("a mouse rotates and scales by the handle", async ({ page }) => {
  await photo.click();
  await expect(page.getByTestId("selection-handle")).toHaveCSS("opacity", "1");
  const handle = await getCenter(page.getByTestId("selection-handle"));
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(center.x - 1.5 * (handle.y - center.y), center.y + 1.5 * (handle.x - center.x), { steps: 5 });
  await page.mouse.up();
  await expectPoseChange({ degrees: 90, scale: 1.5 });
});

test("a swipe on bare paper turns the page", async ({ page }) => {
  await dragFinger(page, { x: 320, y: 550 }, -200, 0);
  await expect(page.getByText("Page 2 of 2")).toBeVisible();
});

test("lifting the finger after a long press chooses nothing from the menu under it", async ({ page }) => {
  await dragFinger(page, center, 0, 630 - center.y);
  await touchscreen.press({ id: 0, x: center.x, y: 630 });
  await getButton(page, "Mark fulfilled").click({ trial: true });
  await touchscreen.release();
  await getButton(page, "Enlarge").click();
  await expect(page.getByTestId("enlarged-item")).toBeVisible();
});

test("the enlarged view zooms with a pinch", async ({ page }) => {
  await chooseMenuAction(photo, "Enlarge");
  const enlarged = page.getByTestId("enlarged-item");
  center = await getCenter(enlarged);
  await touchscreen.press(createFinger(0, -30, 0));
  await touchscreen.press(createFinger(1, 30, 0));
  await touchscreen.move([createFinger(0, -150, 0), createFinger(1, 150, 0)]);
  await touchscreen.release();
  await expect.poll(async () => (await getDrawnPose(enlarged)).scale).toBeGreaterThan(2);
});
