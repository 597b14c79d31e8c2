import { hasPersistentChange } from "@/store/database";
import { addPlaceholderNotebooks, repairReferences } from "@/utils/records/repair";

import { deleteOrphanPhotos } from "./photo-cleanup";
import type { Runtime } from "./runtime";
import type { Unsubscribe } from "./types";

async function attemptSave({ store, database }: Runtime): Promise<boolean> {
  try {
    await database.save(store.getState());
    return true;
  } catch {
    return false;
  }
}

/** Ignores the caches, whose loss the user would not notice. */
function hasUnsavedEdits({ store, database }: Runtime): boolean {
  const { records, settings } = database.getStoredState();
  return records !== store.getState().records || settings !== store.getState().settings;
}

/** Like `saveState`, but also while the recovery screen is open, where a restore has to write. */
export function forceSaveState(runtime: Runtime): Promise<boolean> {
  const { store, saveQueue } = runtime;
  return saveQueue(async () => {
    const isSaved = await attemptSave(runtime);
    const hasSaveFailed = !isSaved && hasUnsavedEdits(runtime);
    if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
    // Also after a failure: on a full disk, deleting the files of a rolled-back import frees the space for a retry.
    await deleteOrphanPhotos(runtime);
    return isSaved;
  });
}

/** Resolves with whether the current state is stored. Never rejects. */
export async function saveState(runtime: Runtime): Promise<boolean> {
  return runtime.store.getState().loadStatus === "ready" && forceSaveState(runtime);
}

export function startAutosave(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe((state, previous) => {
    if (hasPersistentChange(previous, state)) void saveState(runtime);
  });
}

/**
 * Opens the app with the records in the store. Unreadable values stay in storage, and while a later launch may still
 * read them, so do the references to their rows.
 */
export async function acceptLoadedState(runtime: Runtime): Promise<void> {
  const repairRecords = runtime.database.hasUnreadableShards() ? addPlaceholderNotebooks : repairReferences;
  runtime.store.setState(({ records }) => ({
    records: repairRecords(records),
    loadStatus: "ready",
    loadFailure: null,
  }));
  await saveState(runtime);
}

export async function loadState(runtime: Runtime): Promise<void> {
  const { state, failure } = await runtime.database.load();
  if (failure === null) {
    runtime.store.setState(state);
    await acceptLoadedState(runtime);
  } else {
    // An unreadable record may refer to any file, so none counts as an orphan.
    runtime.store.setState({ ...state, orphanPhotoIds: [], loadStatus: "damaged", loadFailure: failure });
  }
}
