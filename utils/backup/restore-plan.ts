import { getPhotoFileNames } from "@/utils/photo-files";
import type { Diff } from "@/utils/records/diff";
import { buildInsertEdit, subtractRecords } from "@/utils/records/merge";
import { getRecordPhotoIds } from "@/utils/records/queries";
import type { Records } from "@/utils/records/tables";

import type { BackupDocument } from "./document";
import type { BackupLayout } from "./layout";
import { countRows, type RecordSummary, summarizeRecords } from "./summary";
import type { ZipEntry } from "./zip-directory";

export type BackupContents = BackupDocument & Pick<BackupLayout, "photoEntries">;

export interface RestorePreview {
  readonly createdAt: string;
  readonly added: RecordSummary;
  /** Photos of the device's own records whose missing files the backup supplies. */
  readonly repairedPhotoCount: number;
  /** Photos of added records that neither side has a file for. */
  readonly missingPhotoCount: number;
  readonly includesSettings: boolean;
  readonly hasChanges: boolean;
}

interface FileCopy {
  readonly photoId: string;
  readonly fileName: string;
  readonly entry: ZipEntry;
}

export interface RestorePlan {
  /** Holds inserts only. */
  readonly diff: Diff;
  readonly copies: readonly FileCopy[];
  /** The photos of added records of which the device has no file. */
  readonly newPhotoIds: readonly string[];
  readonly preview: RestorePreview;
}

/** A variant that the archive lacks is copied from the other variant. */
function planCopies({ photoEntries }: BackupContents, photoId: string, localFiles: ReadonlySet<string>): FileCopy[] {
  const fileNames = getPhotoFileNames(photoId);
  const [fallbackEntry] = fileNames.flatMap((fileName) => photoEntries.get(fileName) ?? []);
  if (fallbackEntry === undefined) return [];
  return fileNames
    .filter((fileName) => !localFiles.has(fileName))
    .map((fileName) => ({ photoId, fileName, entry: photoEntries.get(fileName) ?? fallbackEntry }));
}

/** Plans to add what the device lacks. No local row or file is replaced. */
export function planRestore(backup: BackupContents, local: Records, localFiles: ReadonlySet<string>): RestorePlan {
  const added = subtractRecords(backup.records, local);
  const localPhotoIds = getRecordPhotoIds(local);
  const addedPhotoIds = [...getRecordPhotoIds(added)].filter((id) => !localPhotoIds.has(id));
  const newPhotoIds = addedPhotoIds.filter((id) => !getPhotoFileNames(id).some((name) => localFiles.has(name)));
  const copies = [...addedPhotoIds, ...localPhotoIds].flatMap((id) => planCopies(backup, id, localFiles));
  const copiedPhotoIds = new Set(copies.map(({ photoId }) => photoId));
  const includesSettings = countRows(local) === 0;
  return {
    diff: buildInsertEdit(local, added),
    copies,
    newPhotoIds,
    preview: {
      createdAt: backup.createdAt,
      added: summarizeRecords(added),
      repairedPhotoCount: [...localPhotoIds].filter((id) => copiedPhotoIds.has(id)).length,
      missingPhotoCount: newPhotoIds.filter((id) => !copiedPhotoIds.has(id)).length,
      includesSettings,
      hasChanges: includesSettings || countRows(added) > 0 || copies.length > 0,
    },
  };
}
