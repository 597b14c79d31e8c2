import { fulfillPhoto, transformItem } from "@/services/board";
import { createNotebook, deleteNotebook } from "@/services/notebooks";
import { addAffirmation, addPhoto, deleteAffirmation, getRecords, unfulfillPhoto } from "@/test/support/board-actions";
import { createTestRuntime } from "@/test/support/test-runtime";
import { createRange } from "@/utils/array";

function createWish(options = {}) {
  const runtime = createTestRuntime({ time: "2027-03-25T00:30:00+09:00", timeZone: "Asia/Tokyo", ...options });
  const notebookId = createNotebook(runtime, "This year").id;
  return { runtime, notebookId, photo: addPhoto(runtime, notebookId).item };
}

test.each([
  [true, "cherry"],
  [false, "daisy"],
])("with isPremium %s, a wish fulfilled in late March in Tokyo earns the %s", (isPremium, flowerId) => {
  const { runtime, photo } = createWish({ isPremium });
  fulfillPhoto(runtime, photo);
  expect(getRecords(runtime).fulfillments.get(photo.id)).toMatchObject({
    localDate: "2027-03-25",
    solarTermIndex: 0,
    flowerId,
    item: { state: "fulfilled" },
  });
});

test("a caption outlives its affirmation", () => {
  const { runtime, photo } = createWish();
  const { affirmation } = addAffirmation(runtime, { text: "Our own door", photoItemId: photo.id });
  fulfillPhoto(runtime, photo);
  deleteAffirmation(runtime, affirmation.id);
  expect(getRecords(runtime).fulfillments.get(photo.id).captions).toEqual(["Our own door"]);
});

test("unfulfilling restores the old pose", () => {
  const { runtime, notebookId, photo } = createWish();
  transformItem(runtime, photo.id, { x: 100, y: 900, rotation: 1, scale: 2 });
  const expected = getRecords(runtime).items.get(photo.id);
  fulfillPhoto(runtime, expected);
  unfulfillPhoto(runtime, photo.id, notebookId);
  expect(getRecords(runtime).items.get(photo.id)).toEqual(expected);
});

test("a fulfilled photo does not count toward the limit", () => {
  const { runtime, notebookId, photo } = createWish();
  createRange(9).forEach(() => addPhoto(runtime, notebookId));
  fulfillPhoto(runtime, photo);
  expect(addPhoto(runtime, notebookId).status).toBe("committed");
});

test("unfulfilling into a full notebook leaves the entry in the album", () => {
  const { runtime, notebookId, photo } = createWish();
  fulfillPhoto(runtime, photo);
  createRange(10).forEach(() => addPhoto(runtime, notebookId));
  expect(unfulfillPhoto(runtime, photo.id, notebookId)).toEqual({ status: "limited", limit: "photos" });
  expect(getRecords(runtime).fulfillments.has(photo.id)).toBe(true);
});

test("deleting a notebook releases the files of its open wishes alone", () => {
  const { runtime, notebookId, photo } = createWish();
  const openWish = addPhoto(runtime, notebookId).item;
  fulfillPhoto(runtime, photo);
  deleteNotebook(runtime, getRecords(runtime).notebooks.get(notebookId));
  expect(getRecords(runtime).fulfillments.get(photo.id).item.notebookId).toBeNull();
  expect(runtime.store.getState().orphanPhotoIds).toEqual([openWish.assetRef]);
});

test("an unfulfilled photo goes in front when a later one has taken its z", () => {
  const { runtime, notebookId, photo } = createWish();
  fulfillPhoto(runtime, photo);
  const laterPhoto = addPhoto(runtime, notebookId).item;
  unfulfillPhoto(runtime, photo.id, notebookId);
  expect(getRecords(runtime).items.get(photo.id).z).toBeGreaterThan(laterPhoto.z);
});
