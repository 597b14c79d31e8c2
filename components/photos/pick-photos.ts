import { checkCapacity, reportLimit } from "@/components/premium/limit-guard";
import { showBanner } from "@/services/messages";
import { importPhotos, type ImportSummary, type PhotoFailureReason, replacePhoto } from "@/services/photo-import";
import type { Runtime } from "@/services/runtime";
import type { PickedPhoto } from "@/services/types";
import { selectTier } from "@/store/selectors";
import { MAX_SOURCE_PHOTO_BYTES } from "@/utils/photo-files";
import { getCapacity } from "@/utils/plan/limits";
import { formatCount } from "@/utils/text";

/** Holds the id of the notebook that last opened the picker, across a restart of the app. */
const PICK_TARGET_KEY = "moonpress/pick-target";

const FAILURE_CAUSES: Record<PhotoFailureReason, string> = {
  empty: "the file is empty",
  tooLarge: `the file is too large (over ${MAX_SOURCE_PHOTO_BYTES / 1e6} MB)`,
  unreadable: "it is not an image that can be read",
  storageFull: "your phone's storage is full",
};

/** Writes one sentence for each cause, so a batch of fifty failures stays short. */
function describeFailures(failures: ImportSummary["failures"]): string {
  const reasons = new Set(failures.map(({ reason }) => reason));
  return [...reasons]
    .map((reason) => {
      const names = failures.filter((failure) => failure.reason === reason).map(({ name }) => name);
      const subject = names.length === 1 && names[0] ? `“${names[0]}”` : formatCount(names.length, "photo");
      return `Couldn't add ${subject}: ${FAILURE_CAUSES[reason]}.`;
    })
    .join("\n");
}

async function openPicker(runtime: Runtime, maxCount: number): Promise<readonly PickedPhoto[]> {
  const { photoPicker, system } = runtime.services;
  runtime.store.setState({ banner: null });
  const result = await photoPicker.pickPhotos(maxCount);
  if (result.status === "denied") {
    showBanner(runtime, {
      tone: "error",
      message: "Moonpress can't open your photos. Allow photo access in your phone's settings, then try again.",
      action: { label: "Open settings", onPress: () => void system.openSettings() },
    });
  } else if (result.status === "failed") {
    showBanner(runtime, {
      tone: "error",
      message: "Couldn't fetch those photos. If they are kept in the cloud, check your connection and try again.",
    });
  }
  return result.status === "picked" ? result.photos : [];
}

async function addPhotos(runtime: Runtime, notebookId: string, photos: readonly PickedPhoto[]): Promise<void> {
  if (photos.length === 0) return;
  const { addedCount, limit, failures } = await importPhotos(runtime, notebookId, photos);
  if (limit !== null) reportLimit(runtime, limit, { addedCount, pickedCount: photos.length });
  if (failures.length > 0) showBanner(runtime, { tone: "error", message: describeFailures(failures) });
}

/** Checks the limit before the picker opens. */
export async function pickAndAddPhotos(runtime: Runtime, notebookId: string): Promise<void> {
  const target = { kind: "photo", notebookId } as const;
  if (!checkCapacity(runtime, target)) return;
  const state = runtime.store.getState();
  const { remaining } = getCapacity(state.records, selectTier(state), target);
  // A failed write only costs the recovery of an interrupted pick.
  runtime.services.storage.setItem(PICK_TARGET_KEY, notebookId).catch(() => {});
  await addPhotos(runtime, notebookId, await openPicker(runtime, remaining));
}

/** Adds the photos of a pick for this notebook that Android interrupted by restarting the app. */
export async function addPendingPhotos(runtime: Runtime, notebookId: string): Promise<void> {
  const { storage, photoPicker } = runtime.services;
  const targetId = await storage.getItem(PICK_TARGET_KEY).catch(() => null);
  if (targetId === notebookId) await addPhotos(runtime, notebookId, await photoPicker.recoverPendingPhotos());
}

export async function pickAndReplacePhoto(runtime: Runtime, itemId: string): Promise<void> {
  const [photo, ...surplusPhotos] = await openPicker(runtime, 1);
  await Promise.all(surplusPhotos.map((surplus) => runtime.services.photoPicker.releasePhoto(surplus)));
  if (photo === undefined) return;
  const reason = await replacePhoto(runtime, itemId, photo);
  if (reason !== null)
    showBanner(runtime, { tone: "error", message: describeFailures([{ name: photo.name, reason }]) });
}
