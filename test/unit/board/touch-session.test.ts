import fc from "fast-check";

import { MAX_SCALE, MIN_SCALE, PAGE_HEIGHT, PAGE_WIDTH } from "@/utils/board/page";
import { addTouches, getSwipeDirection, moveTouches, removeTouches, startSession } from "@/utils/board/touch-session";

const POSE = { x: 300, y: 500, rotation: 0, scale: 1 };

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(addTouches, moveTouches, moveTouches, removeTouches),
    touch: fc.record({
      id: fc.nat(2),
      x: fc.integer({ min: -200, max: 800 }),
      y: fc.integer({ min: -200, max: 1200 }),
    }),
  }),
  { minLength: 10, maxLength: 40 },
);

function createTouch(id, x, y) {
  return { id, x, y };
}

function replaySteps(steps) {
  return steps.reduce(
    (session, { operation, touch }) => operation(session, [touch]),
    startSession("body", POSE, createTouch(0, 300, 500)),
  );
}

function expectPose(actual, expected) {
  for (const field of ["x", "y", "rotation", "scale"]) expect(actual[field]).toBeCloseTo(expected[field], 6);
}

test("one finger moves the item", () => {
  const session = moveTouches(startSession("body", POSE, createTouch(0, 310, 510)), [createTouch(0, 350, 450)]);
  expectPose(session.pose, { ...POSE, x: 340, y: 440 });
});

test("two fingers move, rotate and scale at once", () => {
  const started = addTouches(startSession("body", POSE, createTouch(0, 250, 500)), [createTouch(1, 350, 500)]);
  const session = moveTouches(started, [createTouch(0, 320, 430), createTouch(1, 320, 630)]);
  expectPose(session.pose, { x: 320, y: 530, rotation: Math.PI / 2, scale: 2 });
});

test("a 1-2-1-2 finger gesture accumulates every stage", () => {
  let session = startSession("body", POSE, createTouch(0, 300, 500));
  session = moveTouches(session, [createTouch(0, 200, 500)]);
  session = moveTouches(addTouches(session, [createTouch(1, 300, 500)]), [createTouch(1, 400, 500)]);
  session = moveTouches(removeTouches(session, [createTouch(0, 200, 500)]), [createTouch(1, 400, 600)]);
  session = moveTouches(addTouches(session, [createTouch(0, 200, 600)]), [createTouch(1, 200, 800)]);
  expectPose(session.pose, { x: 200, y: 600, rotation: Math.PI / 2, scale: 2 });
});

test("the handle rotates and scales about the centre", () => {
  const session = moveTouches(startSession("handle", POSE, createTouch(0, 400, 500)), [createTouch(0, 300, 650)]);
  expectPose(session.pose, { ...POSE, rotation: Math.PI / 2, scale: 1.5 });
});

test("fingers that stay still never move the item, whichever landed or lifted before", () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const session = replaySteps(steps);
      expectPose(moveTouches(session, session.touches).pose, session.pose);
    }),
    { seed: 1 },
  );
});

test("the centre stays on the page and the scale in range", () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const { x, y, scale } = replaySteps(steps).pose;
      expect(
        Math.min(x, PAGE_WIDTH - x, y, PAGE_HEIGHT - y, scale - MIN_SCALE, MAX_SCALE - scale),
      ).toBeGreaterThanOrEqual(0);
    }),
    { seed: 2 },
  );
});

test("a finger that trembles is still a tap", () => {
  expect(moveTouches(startSession("body", POSE, createTouch(0, 300, 500)), [createTouch(0, 304, 503)]).isTap).toBe(
    true,
  );
});

test.each([
  ["left", 100, 500, 1],
  ["right", 500, 500, -1],
  ["a short way", 270, 500, 0],
  ["diagonally", 100, 800, 0],
])("the direction of a swipe %s", (_name, x, y, expected) => {
  expect(
    getSwipeDirection(moveTouches(startSession("fixed", POSE, createTouch(0, 300, 500)), [createTouch(0, x, y)])),
  ).toBe(expected);
});
