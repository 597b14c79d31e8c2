import { deleteItem, fulfillPhoto } from "@/services/board";
import { commitEdit } from "@/services/commit";
import { createEditContext } from "@/services/edit-context";
import { importPhotos, replacePhoto } from "@/services/photo-import";
import { DEFAULT_SETTINGS } from "@/store/state";
import { createArchive, restoreArchive } from "@/test/support/backup";
import { createPickedPhoto } from "@/test/support/memory-services";
import {
  createSeededServices,
  getReferencedFiles,
  getStoredFiles,
  launchRuntime,
  NOTEBOOK_ID,
  PHOTO_ITEM_ID,
  waitForSaves,
} from "@/test/support/persistence";
import { buildUnfulfillEdit } from "@/utils/edits/fulfillments";
import { buildAddNotebookEdit, buildDeleteNotebookEdit } from "@/utils/edits/notebooks";
import { EMPTY_RECORDS } from "@/utils/records/tables";

const WRITE_METHODS = { storage: ["setItem", "removeItem"], photoStore: ["importPhoto", "writeFile", "deleteFile"] };

let archive;
beforeAll(async () => {
  archive = await createArchive({ settings: { ...DEFAULT_SETTINGS, nightOn: false } });
});

const OPERATIONS = [
  {
    name: "create the first notebook",
    state: { records: EMPTY_RECORDS },
    run: (runtime) => commitEdit(runtime, buildAddNotebookEdit(createEditContext(runtime), "Wishes", "grid")),
  },
  { name: "add a photo", run: (runtime) => importPhotos(runtime, NOTEBOOK_ID, [createPickedPhoto()]) },
  { name: "replace a photo", run: (runtime) => replacePhoto(runtime, "fulfilled-0", createPickedPhoto()) },
  { name: "delete a photo", run: (runtime, { items }) => deleteItem(runtime, items.get(PHOTO_ITEM_ID)) },
  { name: "fulfill", run: (runtime, { items }) => fulfillPhoto(runtime, items.get(PHOTO_ITEM_ID)) },
  {
    name: "unfulfill",
    run: (runtime, { fulfillments }) =>
      commitEdit(runtime, buildUnfulfillEdit(createEditContext(runtime), fulfillments.get("fulfilled-0"), NOTEBOOK_ID)),
  },
  {
    name: "delete a notebook",
    run: (runtime, { notebooks }) => commitEdit(runtime, buildDeleteNotebookEdit(notebooks.get(NOTEBOOK_ID))),
  },
  { name: "restore", state: { records: EMPTY_RECORDS }, run: (runtime) => restoreArchive(runtime, archive) },
];

const rejectWrite = () => Promise.reject(new Error("Injected write failure"));

/** Each returns the result of a write at `offset` from the faulty one, or undefined to let the write through. */
const FAULTS = {
  "the process stops": (offset) => (offset >= 0 ? new Promise(() => {}) : undefined),
  "one write fails": (offset) => (offset === 0 ? rejectWrite() : undefined),
  "the disk fills up": (offset) => (offset >= 0 ? rejectWrite() : undefined),
};

function getContent({ store }) {
  const { records, settings } = store.getState();
  return { records, settings };
}

async function runAndRelaunch({ state, run }, interceptWrite) {
  const services = await createSeededServices(state);
  const faultyServices = { ...services, storage: { ...services.storage }, photoStore: { ...services.photoStore } };
  let writeCount = 0;
  for (const [name, methods] of Object.entries(WRITE_METHODS)) {
    for (const method of methods) {
      faultyServices[name][method] = (...args) => interceptWrite(writeCount++) ?? services[name][method](...args);
    }
  }
  // `importPhoto` reports a failed write in its result.
  const { importPhoto } = faultyServices.photoStore;
  faultyServices.photoStore.importPhoto = (...args) => importPhoto(...args).catch(() => ({ status: "storageFull" }));

  const runtime = await launchRuntime(faultyServices);
  const before = getContent(runtime);
  // Not awaited, because it never settles after a stop.
  void run(runtime, before.records);
  await waitForSaves();
  return { before, writeCount, runtime, relaunched: await launchRuntime(services) };
}

describe.each(OPERATIONS)("$name", (operation) => {
  test.each(Object.keys(FAULTS))("is atomic when %s at any write", async (faultName) => {
    const { before, writeCount, runtime: completed } = await runAndRelaunch(operation, () => undefined);
    const after = getContent(completed);
    expect(after).not.toEqual(before);

    for (let faultIndex = 0; faultIndex <= writeCount; faultIndex += 1) {
      const { relaunched } = await runAndRelaunch(operation, (index) => FAULTS[faultName](index - faultIndex));
      const { loadStatus, records } = relaunched.store.getState();
      expect(loadStatus).toBe("ready");
      expect(faultIndex < writeCount ? [before, after] : [after]).toContainEqual(getContent(relaunched));
      expect(getStoredFiles(relaunched)).toEqual(getReferencedFiles(records));
    }
  });
});
