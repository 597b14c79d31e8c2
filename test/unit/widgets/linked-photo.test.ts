import { deleteItem, fulfillPhoto } from "@/services/board";
import { commitEdit } from "@/services/commit";
import { createEditContext } from "@/services/edit-context";
import { importPhotos, replacePhoto } from "@/services/photo-import";
import { createPickedPhoto } from "@/test/support/memory-services";
import { flushEffects, installApp, updateAffirmation } from "@/test/support/publishing-harness";
import { buildAddNotebookEdit } from "@/utils/edits/notebooks";

let app;
let photo;

const getPhoto = () => [...app.store.getState().records.items.values()][0];

async function getPublishedFileNames() {
  await flushEffects();
  return [...new Set(app.services.widgets.log.getState().payload.entries.map(({ content }) => content.photoFileName))];
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await installApp({ affirmationCount: 1 });
  commitEdit(app, buildAddNotebookEdit(createEditContext(app), "This year", "grid"));
  const [notebookId] = app.store.getState().records.notebooks.keys();
  await importPhotos(app, notebookId, [createPickedPhoto()]);
  photo = getPhoto();
  await updateAffirmation(app, "line-000", { photoItemId: photo.id });
});

test("a deleted photo leaves the payload", async () => {
  deleteItem(app, photo);
  expect(await getPublishedFileNames()).toEqual([""]);
});

test("a fulfilled photo stays with its affirmation", async () => {
  fulfillPhoto(app, photo);
  expect(await getPublishedFileNames()).toEqual([`${photo.assetRef}.thumbnail.jpg`]);
});

test("a replaced photo leaves the payload", async () => {
  await replacePhoto(app, photo.id, createPickedPhoto());
  expect(await getPublishedFileNames()).toEqual([`${getPhoto().assetRef}.thumbnail.jpg`]);
});
