import { generateRecords, indexById } from "@/dev/sample-data/generate-records";
import { loadState, startAutosave } from "@/services/persistence";
import type { Services } from "@/services/types";
import { createDatabase } from "@/store/database";
import { EMPTY_PERSISTENT_STATE, type PersistentState } from "@/store/state";
import { getPhotoFileNames } from "@/utils/photo-files";
import { getRecordPhotoIds } from "@/utils/records/queries";
import { repairReferences } from "@/utils/records/repair";
import type { Records } from "@/utils/records/tables";

import { createFakeStorage } from "./fake-storage";
import { createTestRuntime, createTestServices } from "./test-runtime";

export const NOTEBOOK_ID = "notebook-0";
export const PHOTO_ITEM_ID = "notebook-0-photo-0";
export const PHOTO_FILE_NAMES = getPhotoFileNames(`file-${PHOTO_ITEM_ID}`);

/** Two notebooks of two photos and three decorations each, three affirmations and two album entries. */
export function createSmallLibrary(): Records {
  const records = generateRecords({ notebookCount: 2, affirmationCount: 3, fulfillmentCount: 2 });
  const items = [...records.items.values()].filter(({ id }) => /(photo-[01]|decoration-[012])$/.test(id));
  const [first, ...others] = records.affirmations.values();
  const affirmations = [{ ...first, photoItemId: PHOTO_ITEM_ID }, ...others];
  return repairReferences({ ...records, items: indexById(items), affirmations: indexById(affirmations) });
}

export function getReferencedFiles(records: Records) {
  return [...getRecordPhotoIds(records)].flatMap(getPhotoFileNames).sort();
}

export function getStoredFiles({ services }) {
  return [...services.photoStore.files.keys()].sort();
}

/** The in-memory services use microtasks only, so one turn of the event loop completes every queued save. */
export function waitForSaves() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Loads from the storage of `services`, with autosave running. */
export async function launchRuntime(services: Partial<Services> = { storage: createFakeStorage() }) {
  const runtime = createTestRuntime({ services, state: { loadStatus: "loading" } });
  startAutosave(runtime);
  await loadState(runtime);
  await waitForSaves();
  return runtime;
}

/** Returns services that already store `state`, with a distinct file for each photo. */
export async function createSeededServices(state: Partial<PersistentState> = {}) {
  const fullState = { ...EMPTY_PERSISTENT_STATE, records: createSmallLibrary(), ...state };
  const services = createTestServices({ storage: createFakeStorage() });
  await createDatabase(services.storage).save(fullState);
  for (const name of getReferencedFiles(fullState.records))
    await services.photoStore.writeFile(name, Buffer.from(name));
  return services;
}

export async function launchSeededRuntime(state: Partial<PersistentState> = {}) {
  return launchRuntime(await createSeededServices(state));
}

export function findShardKey(storage, shardName: string): string {
  return [...storage.values.keys()].find((key) => key.includes(`/${shardName}/`));
}
