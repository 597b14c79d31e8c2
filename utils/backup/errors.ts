export type BackupErrorReason =
  | "notBackup"
  | "multipleBackups"
  | "truncated"
  | "corrupt"
  | "encrypted"
  | "unsupportedCompression"
  | "unsafePath"
  | "tooLarge"
  | "newerVersion"
  | "invalidRecords"
  | "readFailed"
  | "storageFull"
  | "shareFailed"
  | "cancelled";

/** Ends a backup or a restore. `reason` selects the message that the user sees. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Returns a rejection handler that gives a platform error its `reason`. */
export function rethrowAs(reason: BackupErrorReason): (error: unknown) => never {
  return (error) => {
    throw new BackupError(reason, String(error));
  };
}

/** Every write goes through `rethrowAs`, so any other error comes from a read. */
export function getErrorReason(error: unknown): BackupErrorReason {
  return error instanceof BackupError ? error.reason : "readFailed";
}
