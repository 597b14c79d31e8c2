import fc from "fast-check";

import { addCard, updateAffirmation } from "@/services/affirmations";
import { commitBoardEdit, deleteItem, fulfillPhoto, transformItem, undoBoardEdit } from "@/services/board";
import { createEditContext } from "@/services/edit-context";
import { createNotebook, deleteNotebook } from "@/services/notebooks";
import { loadState, saveState } from "@/services/persistence";
import { importPhotos } from "@/services/photo-import";
import {
  addAffirmation,
  addArt,
  addNote,
  deleteAffirmation,
  getRecords,
  unfulfillPhoto,
} from "@/test/support/board-actions";
import { createPickedPhoto } from "@/test/support/memory-services";
import { createTestRuntime } from "@/test/support/test-runtime";
import { buildMoveToPageEdit, buildUpdateNoteEdit } from "@/utils/edits/items";
import { buildSetBackgroundEdit } from "@/utils/edits/notebooks";
import { getPhotoFileName, PHOTO_VARIANTS } from "@/utils/photo-files";
import { getRecordPhotoIds } from "@/utils/records/queries";

const PICKED_PHOTO = createPickedPhoto();

/** Chooses the records that an edit acts on. A choice is undefined when its table has no such row. */
function chooseTargets(runtime, choice) {
  const records = getRecords(runtime);
  const chooseRow = (rows) => rows[choice % rows.length];
  const notebook = chooseRow([...records.notebooks.values()]);
  const items = [...records.items.values()].filter((item) => item.notebookId === notebook.id);
  return {
    choice,
    notebook,
    item: chooseRow(items),
    photo: chooseRow(items.filter(({ kind }) => kind === "photo")),
    note: chooseRow(items.filter(({ kind }) => kind === "note")),
    affirmation: chooseRow([...records.affirmations.values()]),
    fulfillment: chooseRow([...records.fulfillments.values()]),
  };
}

const BOARD_EDITS = {
  addPhoto: (runtime, { notebook }) => importPhotos(runtime, notebook.id, [PICKED_PHOTO]),
  addPicture: (runtime, { notebook }) => addArt(runtime, notebook.id, "picture", "home"),
  addTape: (runtime, { notebook }) => addArt(runtime, notebook.id, "tape", "dots"),
  addNote: (runtime, { notebook }) => addNote(runtime, notebook.id),
  addCard: (runtime, { notebook, affirmation }) => affirmation && addCard(runtime, notebook.id, affirmation),
  transformItem: (runtime, { item, choice }) =>
    item && transformItem(runtime, item.id, { x: choice, y: choice, rotation: choice, scale: choice / 100 }),
  moveToPage: (runtime, { item, choice }) =>
    item &&
    commitBoardEdit(runtime, item.notebookId, buildMoveToPageEdit(createEditContext(runtime), item, choice % 3)),
  updateNote: (runtime, { note, choice }) =>
    note &&
    commitBoardEdit(runtime, note.notebookId, buildUpdateNoteEdit(note, { text: `${choice}`, colorId: "pink" })),
  setBackground: (runtime, { notebook, choice }) =>
    commitBoardEdit(runtime, notebook.id, buildSetBackgroundEdit(notebook, choice % 2 ? "kraft" : "plain")),
  deleteItem: (runtime, { item }) => item && deleteItem(runtime, item),
  fulfillPhoto: (runtime, { photo }) => photo && fulfillPhoto(runtime, photo),
};

const ALL_EDITS = {
  ...BOARD_EDITS,
  undoEdit: (runtime, { notebook }) => undoBoardEdit(runtime, notebook.id),
  undoThreeEdits: (runtime, { notebook }) => [1, 2, 3].forEach(() => undoBoardEdit(runtime, notebook.id)),
  addAffirmation: (runtime, { photo }) => addAffirmation(runtime, { photoItemId: photo?.id ?? null }),
  linkAffirmation: (runtime, { affirmation, photo }) =>
    affirmation && updateAffirmation(runtime, affirmation, { photoItemId: photo?.id ?? null }),
  deleteAffirmation: (runtime, { affirmation }) => affirmation && deleteAffirmation(runtime, affirmation.id),
  unfulfillPhoto: (runtime, { fulfillment, notebook }) =>
    fulfillment && unfulfillPhoto(runtime, fulfillment.id, fulfillment.item.notebookId ?? notebook.id),
  addNotebook: (runtime) => createNotebook(runtime, "Another"),
  replaceNotebook: (runtime, { notebook }) => {
    deleteNotebook(runtime, notebook);
    createNotebook(runtime, "Replacement");
  },
};

function createStepsArbitrary(edits) {
  return fc.array(fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(700)), { maxLength: 50, size: "max" });
}

/** Returns a saved notebook of 12 linked photos with no undo history. On the free tier it is over the limit. */
async function createStartingRuntime(isPremium) {
  const runtime = createTestRuntime({ isPremium: true });
  const { entitlement } = runtime.store.getState();
  await loadState(runtime);
  runtime.store.setState({ entitlement });
  await importPhotos(runtime, createNotebook(runtime, "This year").id, Array(12).fill(PICKED_PHOTO));
  for (const photoItemId of getRecords(runtime).items.keys()) addAffirmation(runtime, { photoItemId });
  runtime.store.setState({ undoStacks: new Map(), entitlement: isPremium ? entitlement : null });
  expect(getRecords(runtime).items.size).toBe(12);
  return runtime;
}

async function findBrokenReferences(runtime) {
  const records = getRecords(runtime);
  const { notebooks, items, affirmations, fulfillments } = records;
  const fileNames = await runtime.services.photoStore.listFiles();
  return [
    ...[...items.values()].filter(({ id, notebookId }) => !notebooks.has(notebookId) || fulfillments.has(id)),
    ...[...items.values()].filter((item) => item.kind === "card" && !affirmations.has(item.affirmationId)),
    ...[...affirmations.values()].filter(
      ({ photoItemId: id }) => id !== null && !items.has(id) && !fulfillments.has(id),
    ),
    ...[...fulfillments.values()].filter(({ item }) => item.notebookId !== null && !notebooks.has(item.notebookId)),
    ...[...getRecordPhotoIds(records)].filter((id) =>
      PHOTO_VARIANTS.some((variant) => !fileNames.includes(getPhotoFileName(id, variant))),
    ),
  ];
}

test("up to 50 board edits followed by as many undos give the starting board, over a limit too", async () => {
  const property = fc.asyncProperty(createStepsArbitrary(BOARD_EDITS), fc.boolean(), async (steps, isPremium) => {
    const runtime = await createStartingRuntime(isPremium);
    const expected = getRecords(runtime);
    for (const [name, choice] of steps) await BOARD_EDITS[name](runtime, chooseTargets(runtime, choice));
    steps.forEach(() => ALL_EDITS.undoEdit(runtime, chooseTargets(runtime, 0)));
    expect(getRecords(runtime)).toEqual(expected);
  });
  await fc.assert(property, { seed: 3, numRuns: 60 });
});

test("no sequence of edits and undos leaves a reference to a missing record or file", async () => {
  const property = fc.asyncProperty(createStepsArbitrary(ALL_EDITS), fc.boolean(), async (steps, isPremium) => {
    const runtime = await createStartingRuntime(isPremium);
    for (const [name, choice] of steps) {
      await ALL_EDITS[name](runtime, chooseTargets(runtime, choice));
      expect(await saveState(runtime)).toBe(true);
      expect(await findBrokenReferences(runtime)).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
});
