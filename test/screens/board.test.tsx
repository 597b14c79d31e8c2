import { screen } from "expo-router/testing-library";

import { getRecords } from "@/test/support/board-actions";
import { createPickedPhoto } from "@/test/support/memory-services";
import { performPhotoAction, pressControl, renderBoard } from "@/test/support/render-app";

test("a picked photo appears on the board with an accessible name", async () => {
  await renderBoard();
  expect(screen.getByRole("button", { name: "Photo, top centre" })).toBeOnTheScreen();
});

test.each([
  ["Move right", "x"],
  ["Move down", "y"],
  ["Turn right", "rotation"],
  ["Larger", "scale"],
])("the screen-reader action %s increases %s", async (actionName, field) => {
  const { runtime, photo } = await renderBoard();
  await performPhotoAction(actionName);
  expect(getRecords(runtime).items.get(photo.id)[field]).toBeGreaterThan(photo[field]);
});

test.each([
  ["Peel off", "delete"],
  ["Mark fulfilled", "fulfill"],
])("the screen-reader action %s removes the photo with the %s haptic", async (actionName, haptic) => {
  const { runtime } = await renderBoard();
  await performPhotoAction(actionName);
  expect(screen.queryByTestId("item-photo")).toBeNull();
  expect(runtime.services.feedback.haptics).toEqual([haptic]);
});

test("a locked board offers screen readers Enlarge alone", async () => {
  await renderBoard();
  await pressControl("Lock");
  expect(screen.getByTestId("item-photo").props.accessibilityActions.map(({ name }) => name)).toEqual([
    "activate",
    "Enlarge",
  ]);
});

test("a pick that Android interrupted lands when the board opens again", async () => {
  const { runtime } = await renderBoard();
  await pressControl("Back");
  runtime.services.photoPicker.pendingPhotos.push(createPickedPhoto());
  await pressControl(/This year/);
  expect(screen.getAllByTestId("item-photo")).toHaveLength(2);
});

test.each([
  ["Add picture", "Pictures"],
  ["Add decoration", "Decorations"],
  ["Add affirmation", "Write a line"],
  ["Background", "Paper"],
  ["Save as wallpaper", "Wallpaper"],
])("%s opens %s", async (buttonName, heading) => {
  await renderBoard();
  await pressControl(buttonName);
  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
});
