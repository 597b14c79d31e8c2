import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { restoreBackup } from "@/services/backup-restore";
import { saveBackup } from "@/services/backup-save";

import { launchSeededRuntime, waitForSaves } from "./persistence";

export async function saveArchive(runtime): Promise<Uint8Array> {
  await saveBackup(runtime);
  return runtime.services.fileSharing.sharedFiles.at(-1).bytes;
}

/** Returns a backup of the small library, or of the given persistent state. */
export async function createArchive(state = {}) {
  return saveArchive(await launchSeededRuntime(state));
}

/** Restores the file that the picker returns, confirms the preview, and resolves with the job's last step. */
export async function restorePickedFile(runtime) {
  const unsubscribe = runtime.store.subscribe(({ backupJob }) => backupJob?.step.confirm?.());
  await restoreBackup(runtime);
  unsubscribe();
  await waitForSaves();
  return runtime.store.getState().backupJob?.step;
}

export function restoreArchive(runtime, archive: Uint8Array) {
  runtime.services.fileSharing.selection.push(archive);
  return restorePickedFile(runtime);
}

export function editDocumentText(archive: Uint8Array, edit: (text: string) => string) {
  const files = unzipSync(archive);
  return zipSync({ ...files, "backup.json": strToU8(edit(strFromU8(files["backup.json"]))) });
}

export function editDocument(archive: Uint8Array, edit: (document) => unknown) {
  return editDocumentText(archive, (text) => JSON.stringify(edit(JSON.parse(text))));
}
