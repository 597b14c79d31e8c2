import type { BackupFailureReason, BackupOperation } from "@/store/backup-job";
import { MAX_BACKUP_BYTES, MAX_FILE_BYTES } from "@/utils/backup/layout";

const SIZE_LIMITS = `${MAX_BACKUP_BYTES / 1e9} GB in all and ${MAX_FILE_BYTES / 1e6} MB for any one file`;

const MESSAGES: Record<BackupFailureReason, string> = {
  notBackup: "This file isn't a Moonpress backup. Look for a zip whose name begins with “moonpress-backup”.",
  multipleBackups: "This zip holds more than one backup. Zip just one of them and choose that.",
  truncated: "This backup is incomplete: its end is cut off. Download or copy it again.",
  corrupt: "This backup is damaged. Try another copy of it.",
  encrypted: "This zip is locked with a password. Unzip it, then zip it again without one.",
  unsupportedCompression: "This zip uses compression that Moonpress can't open. Unzip it, then make an ordinary zip.",
  unsafePath: "This zip has a file path that points outside its own folder, so it isn't safe to open.",
  tooLarge: `This backup is too large. The limit is ${SIZE_LIMITS}.`,
  newerVersion: "This backup was made by a newer version of Moonpress. Update the app, then try again.",
  invalidRecords: "The backup.json inside this backup is damaged or has been edited. Try the original file.",
  readFailed: "The file couldn't be read. Check that it has finished downloading and that this phone has free space.",
  storageFull: "There isn't enough free space on this phone. Make some room, then try again.",
  shareFailed: "The share sheet couldn't be opened. Please try again.",
};

export function getFailureMessage(operation: BackupOperation, reason: BackupFailureReason): string {
  if (operation === "save" && reason === "readFailed")
    return "Your photos couldn't be read just now. Please try again.";
  return MESSAGES[reason];
}
