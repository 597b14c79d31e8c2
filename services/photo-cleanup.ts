import type { AppState } from "@/store/state";
import { getPhotoFileNames } from "@/utils/photo-files";
import { getDiffPhotoIds, getRecordPhotoIds } from "@/utils/records/queries";

import type { Runtime } from "./runtime";

/** Returns the orphans that no undo entry and no running transaction holds. */
function getReleasedPhotoIds({ orphanPhotoIds, pendingPhotoIds, undoStacks }: AppState): string[] {
  if (orphanPhotoIds.length === 0) return [];
  const undoPhotoIds = [...undoStacks.values()].flat().flatMap((entry) => [...getDiffPhotoIds(entry, "after")]);
  const heldIds = new Set([...pendingPhotoIds.flat(), ...undoPhotoIds]);
  return orphanPhotoIds.filter((id) => !heldIds.has(id));
}

/**
 * Deletes the files of the orphans that nothing refers to, and drops their ids from the list. An id whose files fail
 * to be deleted stays listed for the next call.
 */
export async function deleteOrphanPhotos({ services, store, database }: Runtime): Promise<void> {
  const releasedIds = getReleasedPhotoIds(store.getState());
  if (releasedIds.length === 0) return;

  const currentIds = getRecordPhotoIds(store.getState().records);
  // A deletion that is not stored yet would be reverted by a relaunch, which then needs the file.
  const storedIds = getRecordPhotoIds(database.getStoredState().records);
  const resolvedIds = new Set(releasedIds.filter((id) => currentIds.has(id)));
  const deletePhoto = async (id: string): Promise<void> => {
    for (const fileName of getPhotoFileNames(id)) await services.photoStore.deleteFile(fileName);
    resolvedIds.add(id);
  };
  await Promise.allSettled(releasedIds.filter((id) => !currentIds.has(id) && !storedIds.has(id)).map(deletePhoto));

  if (resolvedIds.size === 0) return;
  store.setState(({ orphanPhotoIds }) => ({ orphanPhotoIds: orphanPhotoIds.filter((id) => !resolvedIds.has(id)) }));
}
