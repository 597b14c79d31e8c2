import { addCard, updateAffirmation } from "@/services/affirmations";
import { deleteItem, fulfillPhoto, transformItem, turnPage, undoBoardEdit } from "@/services/board";
import { createNotebook } from "@/services/notebooks";
import { selectOpenPage } from "@/store/selectors";
import {
  addAffirmation,
  addPhoto,
  deleteAffirmation,
  getRecords,
  getUndoStack,
  unfulfillPhoto,
} from "@/test/support/board-actions";
import { createTestRuntime } from "@/test/support/test-runtime";
import { createRange } from "@/utils/array";

let runtime;
let notebookId;
let photo;
let affirmation;

beforeEach(() => {
  runtime = createTestRuntime();
  notebookId = createNotebook(runtime, "This year").id;
  photo = addPhoto(runtime, notebookId).item;
  affirmation = addAffirmation(runtime, { photoItemId: photo.id }).affirmation;
});

function getAffirmation() {
  return getRecords(runtime).affirmations.get(affirmation.id);
}

test("a gesture that changes nothing adds no entry", () => {
  transformItem(runtime, photo.id, photo);
  expect(getUndoStack(runtime, notebookId)).toHaveLength(1);
});

test("one undo reverts a gesture together with its raise", () => {
  const front = addPhoto(runtime, notebookId).item;
  transformItem(runtime, photo.id, { x: 10, y: 20, rotation: 1, scale: 2 });
  expect(getRecords(runtime).items.get(photo.id).z).toBeGreaterThan(front.z);
  undoBoardEdit(runtime, notebookId);
  expect(getRecords(runtime).items.get(photo.id)).toEqual(photo);
});

test("a notebook keeps its last 50 entries", () => {
  createRange(60).forEach((x) => transformItem(runtime, photo.id, { ...photo, x }));
  createRange(60).forEach(() => undoBoardEdit(runtime, notebookId));
  expect(getRecords(runtime).items.get(photo.id).x).toBe(9);
});

test("undo turns to the page that it changes", () => {
  turnPage(runtime, notebookId, 1);
  undoBoardEdit(runtime, notebookId);
  expect(selectOpenPage(runtime.store.getState(), notebookId)).toBe(0);
});

test("deleting a linked photo clears the link", () => {
  deleteItem(runtime, photo);
  expect(getAffirmation().photoItemId).toBeNull();
});

test("undoing a photo's deletion restores the link and keeps text edited since", () => {
  deleteItem(runtime, photo);
  updateAffirmation(runtime, getAffirmation(), { text: "Edited" });
  undoBoardEdit(runtime, notebookId);
  expect(getAffirmation()).toMatchObject({ text: "Edited", photoItemId: photo.id });
});

test("a photo's deletion can be undone after its affirmation is deleted", () => {
  deleteItem(runtime, photo);
  deleteAffirmation(runtime, affirmation.id);
  undoBoardEdit(runtime, notebookId);
  expect(getRecords(runtime).items.get(photo.id)).toEqual(photo);
  expect(getAffirmation()).toBeUndefined();
});

test("deleting a card keeps its affirmation", () => {
  addCard(runtime, notebookId, affirmation);
  deleteItem(runtime, [...getRecords(runtime).items.values()].at(-1));
  expect(getAffirmation()).toBe(affirmation);
});

test("deleting an affirmation removes its cards and their entries", () => {
  addCard(runtime, notebookId, affirmation);
  deleteAffirmation(runtime, affirmation.id);
  expect([...getRecords(runtime).items.keys()]).toEqual([photo.id]);
  expect(getUndoStack(runtime, notebookId)).toHaveLength(1);
});

test("unfulfilling drops the fulfill entry and keeps the earlier ones", () => {
  fulfillPhoto(runtime, photo);
  unfulfillPhoto(runtime, photo.id, notebookId);
  expect(getUndoStack(runtime, notebookId)).toHaveLength(1);
});

test("a restored card fits text that was edited while it was deleted", () => {
  addCard(runtime, notebookId, affirmation);
  const card = [...getRecords(runtime).items.values()].at(-1);
  deleteItem(runtime, card);
  updateAffirmation(runtime, affirmation, { text: "I am calm. ".repeat(10) });
  undoBoardEdit(runtime, notebookId);
  expect(getRecords(runtime).items.get(card.id).height).toBeGreaterThan(card.height);
});
