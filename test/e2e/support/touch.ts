import type { Locator, Page } from "@playwright/test";

const LONG_PRESS_MS = 900;

/** A finger at viewport coordinates. `id` identifies it from landing to lifting. */
interface TouchPoint {
  readonly id: number;
  readonly x: number;
  readonly y: number;
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real multi-touch input through the Chrome DevTools Protocol. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const activePoints = new Map<number, TouchPoint>();

  return {
    async press(point: TouchPoint) {
      activePoints.set(point.id, point);
      await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [...activePoints.values()] });
    },
    /** Moves the fingers of `targets` together in straight lines. Other fingers stay still. */
    async move(targets: readonly TouchPoint[], stepCount = 10) {
      for (let remainingSteps = stepCount; remainingSteps > 0; remainingSteps--) {
        for (const target of targets) {
          const { id, x, y } = activePoints.get(target.id);
          activePoints.set(id, { id, x: x + (target.x - x) / remainingSteps, y: y + (target.y - y) / remainingSteps });
        }
        await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [...activePoints.values()] });
      }
    },
    /** Lifts the fingers with `ids`, by default all of them. */
    async release(ids = [...activePoints.keys()]) {
      const touchPoints = ids.map((id) => activePoints.get(id));
      ids.forEach((id) => activePoints.delete(id));
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints });
    },
  };
}

export async function longPress(locator: Locator) {
  const page = locator.page();
  await locator.hover();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press({ id: 0, ...(await getCenter(locator)) });
  await page.waitForTimeout(LONG_PRESS_MS);
  await touchscreen.release();
}

/** Drags one finger from `start` by the given offset. */
export async function dragFinger(page: Page, start: { x: number; y: number }, deltaX: number, deltaY: number) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press({ id: 0, ...start });
  await touchscreen.move([{ id: 0, x: start.x + deltaX, y: start.y + deltaY }]);
  await touchscreen.release();
}
