import { createStore, type StoreApi } from "zustand/vanilla";

import type { ZonedTime } from "@/utils/date";
import type { BoardItem, DailyPick, Entitlement, Settings } from "@/utils/records/schema";
import { EMPTY_RECORDS, type Records } from "@/utils/records/tables";
import type { UndoStack } from "@/utils/records/undo";

import type { BackupJob } from "./backup-job";

export interface PersistentState {
  readonly records: Records;
  readonly settings: Settings;
  /** The store's last answer, or null before the first one. */
  readonly entitlement: Entitlement | null;
  /** Today's pick and the picks already published for later dates. */
  readonly dailyPicks: readonly DailyPick[];
  /** Photos that no record refers to. Only files listed here are ever deleted, so lost records never cost files. */
  readonly orphanPhotoIds: readonly string[];
}

export interface Banner {
  readonly message: string;
  /** "guide" shows the guide character beside the message. */
  readonly tone: "info" | "error" | "guide";
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly isUndoOffer?: boolean;
}

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

/** "unreadable": some values failed to read. "unavailable": storage did not even list its keys. */
export type LoadFailure = "unreadable" | "unavailable" | "newerVersion";

interface SessionState {
  /** "damaged" shows the recovery screen. The state then holds everything that was still readable. */
  readonly loadStatus: "loading" | "ready" | "damaged";
  readonly loadFailure: LoadFailure | null;
  readonly hasSaveFailed: boolean;
  /** The orphans whose files are being written, one list per running transaction. Cleanup skips them. */
  readonly pendingPhotoIds: readonly (readonly string[])[];
  /** Updated on each minute, on return to the foreground and on a change of zone. */
  readonly now: ZonedTime;
  readonly undoStacks: ReadonlyMap<string, UndoStack>;
  /** The open page index, by notebook id. */
  readonly openPages: ReadonlyMap<string, number>;
  readonly selectedItemId: string | null;
  /** A deleted or fulfilled item whose exit animation the board is still playing. */
  readonly exitingItem: BoardItem | null;
  readonly importProgress: { readonly completed: number; readonly total: number } | null;
  readonly reminderPermission: PermissionStatus;
  /** Incremented to publish reminders and widgets again although none of their inputs changed. */
  readonly publishRequestCount: number;
  /** The call to the app store that is in flight. It outlives the Premium sheet, so a purchase cannot start twice. */
  readonly pendingBillingCall: "purchase" | "restore" | null;
  readonly backupJob: BackupJob | null;
  /** The text of forms that closed without being saved or discarded, by draft key. */
  readonly draftTexts: Readonly<Partial<Record<string, string>>>;
  readonly banner: Banner | null;
  readonly confirmation: Confirmation | null;
}

export type AppState = PersistentState & SessionState;
export type AppStore = StoreApi<AppState>;

export const DEFAULT_SETTINGS: Settings = {
  morningTime: "07:00",
  morningOn: false,
  eveningTime: "22:00",
  eveningOn: false,
  nightStart: "20:00",
  nightOn: true,
  colorId: "madder",
  guideId: "rabbit",
  locked: {},
  defaultBackground: "grid",
  hideLockScreenText: false,
  hemisphere: null,
  gestureHintSeen: false,
  lastBackupAt: null,
};

export const EMPTY_PERSISTENT_STATE: PersistentState = {
  records: EMPTY_RECORDS,
  settings: DEFAULT_SETTINGS,
  entitlement: null,
  dailyPicks: [],
  orphanPhotoIds: [],
};

export function createAppStore(now: ZonedTime): AppStore {
  return createStore<AppState>(() => ({
    ...EMPTY_PERSISTENT_STATE,
    loadStatus: "loading",
    loadFailure: null,
    hasSaveFailed: false,
    pendingPhotoIds: [],
    now,
    undoStacks: new Map(),
    openPages: new Map(),
    selectedItemId: null,
    exitingItem: null,
    importProgress: null,
    reminderPermission: "undetermined",
    publishRequestCount: 0,
    pendingBillingCall: null,
    backupJob: null,
    draftTexts: {},
    banner: null,
    confirmation: null,
  }));
}
