import { findTargetAt, getHandlePoint, isOnHandle } from "@/utils/board/hit-test";
import { PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";

const TOUCH_SIZE = 70;
const TARGET = { id: "back", x: 300, y: 500, width: 200, height: 100, rotation: 0, scale: 1, z: 1 };
const TINY_TARGET = { ...TARGET, id: "tiny", width: 20, height: 20, z: 2 };

test("the frontmost target wins", () => {
  expect(findTargetAt([{ ...TARGET, id: "front", z: 2 }, TARGET], TARGET, TOUCH_SIZE).id).toBe("front");
});

test("a rotated target is hit where it is drawn", () => {
  const targets = [{ ...TARGET, rotation: Math.PI / 2 }];
  expect(findTargetAt(targets, { x: 300, y: 590 }, TOUCH_SIZE)).toBe(targets[0]);
  expect(findTargetAt(targets, { x: 390, y: 500 }, TOUCH_SIZE)).toBeUndefined();
});

test("a tiny target is padded to the touch size", () => {
  expect(findTargetAt([TINY_TARGET], { x: 330, y: 500 }, TOUCH_SIZE)).toBe(TINY_TARGET);
});

test("padding does not steal a touch from the target under the finger", () => {
  expect(findTargetAt([TARGET, TINY_TARGET], { x: 330, y: 500 }, TOUCH_SIZE)).toBe(TARGET);
});

test("the centre of a tiny item is not on its handle", () => {
  expect(isOnHandle(TINY_TARGET, TINY_TARGET, TOUCH_SIZE)).toBe(false);
});

test("the handle of an item that overflows the page stays on the page", () => {
  const { x, y } = getHandlePoint({ ...TARGET, y: 950, scale: 4 });
  expect(x).toBeLessThan(PAGE_WIDTH);
  expect(y).toBeLessThan(PAGE_HEIGHT);
});
