import { selectOpenPage, selectTier } from "@/store/selectors";
import type { Size } from "@/utils/board/page";
import { buildAddPhotoEdit, buildReplacePhotoEdit } from "@/utils/edits/items";
import { MAX_SOURCE_PHOTO_BYTES } from "@/utils/photo-files";
import { getCapacity, type LimitName } from "@/utils/plan/limits";
import { findPhotoItem } from "@/utils/records/queries";

import { commitBoardEdit } from "./board";
import { commitEdit } from "./commit";
import { createEditContext } from "./edit-context";
import { runPhotoTransaction, type TransactionOutcome } from "./photo-transaction";
import type { Runtime } from "./runtime";
import type { PickedPhoto } from "./types";

export type PhotoFailureReason = "empty" | "tooLarge" | "unreadable" | "storageFull";

interface PhotoFailure {
  readonly name: string | null;
  readonly reason: PhotoFailureReason;
}

export interface ImportSummary {
  readonly addedCount: number;
  /** The limit that kept at least one photo out. */
  readonly limit: LimitName | null;
  readonly failures: readonly PhotoFailure[];
}

/** The target was deleted, or reached a limit, while the photo was being decoded. */
const SKIPPED = { status: "aborted", reason: "skipped" } as const;

async function storePhoto(
  runtime: Runtime,
  photo: PickedPhoto,
  commitPhoto: (photoId: string, sizePx: Size) => TransactionOutcome<"skipped">,
): Promise<TransactionOutcome<PhotoFailureReason | "skipped">> {
  if (photo.sizeBytes === 0) return { status: "aborted", reason: "empty" };
  if (photo.sizeBytes > MAX_SOURCE_PHOTO_BYTES) return { status: "aborted", reason: "tooLarge" };

  const photoId = runtime.services.createId();
  return runPhotoTransaction<PhotoFailureReason | "skipped">(runtime, [photoId], async () => {
    const result = await runtime.services.photoStore.importPhoto(photo, photoId);
    if (result.status !== "stored") return { status: "aborted", reason: result.status };
    return commitPhoto(photoId, result.sizePx);
  });
}

function hasNotebook({ store }: Runtime, notebookId: string): boolean {
  return store.getState().records.notebooks.has(notebookId);
}

function findReachedLimit({ store }: Runtime, notebookId: string): LimitName | null {
  const state = store.getState();
  const { limit, remaining } = getCapacity(state.records, selectTier(state), { kind: "photo", notebookId });
  return remaining > 0 ? null : limit;
}

function commitNewPhoto(
  runtime: Runtime,
  notebookId: string,
  photoId: string,
  sizePx: Size,
): TransactionOutcome<"skipped"> {
  if (!hasNotebook(runtime, notebookId)) return SKIPPED;
  const page = selectOpenPage(runtime.store.getState(), notebookId);
  const diff = buildAddPhotoEdit(createEditContext(runtime), { notebookId, page }, photoId, sizePx);
  return commitBoardEdit(runtime, notebookId, diff).status === "committed" ? { status: "committed", diff } : SKIPPED;
}

/** Adds `photos` one at a time, which bounds the memory that decoding takes. Each is its own undo entry. */
export async function importPhotos(
  runtime: Runtime,
  notebookId: string,
  photos: readonly PickedPhoto[],
): Promise<ImportSummary> {
  const { services, store } = runtime;
  const failures: PhotoFailure[] = [];
  let addedCount = 0;
  try {
    for (const [index, photo] of photos.entries()) {
      if (!hasNotebook(runtime, notebookId) || findReachedLimit(runtime, notebookId) !== null) break;
      store.setState({ importProgress: { completed: index, total: photos.length } });
      const outcome = await storePhoto(runtime, photo, (id, sizePx) => commitNewPhoto(runtime, notebookId, id, sizePx));
      if (outcome.status === "committed") addedCount += 1;
      else if (outcome.reason !== "skipped") failures.push({ name: photo.name, reason: outcome.reason });
    }
  } finally {
    store.setState({ importProgress: null });
    await Promise.all(photos.map((photo) => services.photoPicker.releasePhoto(photo)));
  }
  const hasSkippedPhotos = addedCount + failures.length < photos.length;
  return { addedCount, limit: hasSkippedPhotos ? findReachedLimit(runtime, notebookId) : null, failures };
}

/** Gives a board item or an album entry a new photo. Resolves with null unless `photo` could not be stored. */
export async function replacePhoto(
  runtime: Runtime,
  itemId: string,
  photo: PickedPhoto,
): Promise<PhotoFailureReason | null> {
  try {
    const outcome = await storePhoto(runtime, photo, (photoId, sizePx) => {
      const { records } = runtime.store.getState();
      if (findPhotoItem(records, itemId) === undefined) return SKIPPED;
      const diff = buildReplacePhotoEdit(records, itemId, photoId, sizePx);
      commitEdit(runtime, diff, records.items.get(itemId)?.notebookId ?? null);
      return { status: "committed", diff };
    });
    return outcome.status === "committed" || outcome.reason === "skipped" ? null : outcome.reason;
  } finally {
    await runtime.services.photoPicker.releasePhoto(photo);
  }
}
