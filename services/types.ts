import type { ComponentType } from "react";
import type { View } from "react-native";

import type { GuideId } from "@/data/guides";
import type { KeyValueStorage } from "@/store/key-value-storage";
import type { PermissionStatus } from "@/store/state";
import type { Size } from "@/utils/board/page";
import type { ZonedTime } from "@/utils/date";
import type { DeviceLocale } from "@/utils/date-format";
import type { RandomSource } from "@/utils/random";
import type { Entitlement, PlanKind } from "@/utils/records/schema";
import type { WidgetPayload } from "@/utils/widgets/payload";

export type Unsubscribe = () => void;

export interface Clock {
  getEpochMs(): number;
  /** The system's current IANA zone. Hermes caches its own until restart. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute, and whenever the time or zone is known to have jumped. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface StorePlan {
  readonly id: string;
  readonly plan: PlanKind;
  /** Formatted by the app store, in the buyer's currency. */
  readonly price: string;
}

export type PurchaseResult =
  | { readonly status: "purchased"; readonly entitlement: Entitlement }
  | { readonly status: "pending" }
  | { readonly status: "cancelled" }
  | { readonly status: "declined"; readonly message: string };

/** Every call rejects when the app store is unreachable. */
export interface Billing {
  getPlans(): Promise<readonly StorePlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when ownership changes outside `purchase`, such as an approval, a renewal or a refund. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface AdSlot {
  /** Resolves with a component that draws the loaded ad. Rejects when the request is refused or unreachable. */
  loadAd(): Promise<ComponentType>;
}

export interface Reminders {
  /** Schedules one dated notification, and replaces a pending one with the same `id`. */
  schedule(id: string, time: ZonedTime, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reads the permission without prompting. */
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPendingIds(): Promise<readonly string[]>;
  /** Removes the delivered notifications whose body satisfies `shouldDismiss`. */
  dismissDelivered(shouldDismiss: (body: string) => boolean): Promise<void>;
  /** Calls `listener` once for each tap, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface PickedPhoto {
  readonly uri: string;
  readonly name: string | null;
  readonly sizeBytes: number;
}

type PickResult =
  | { readonly status: "picked"; readonly photos: readonly PickedPhoto[] }
  | { readonly status: "cancelled" | "denied" | "failed" };

export interface PhotoPicker {
  /** A system picker may return more than `maxCount` photos. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  /** Returns the photos of a pick that Android interrupted by restarting the activity. */
  recoverPendingPhotos(): Promise<readonly PickedPhoto[]>;
  /** Deletes the picker's cached original. Never rejects. */
  releasePhoto(photo: PickedPhoto): Promise<void>;
}

export type PhotoWriteResult =
  | { readonly status: "stored"; readonly sizePx: Size }
  | { readonly status: "unreadable" | "storageFull" };

/** The app's photo directory. File names come from `getPhotoFileName`. */
export interface PhotoStore {
  /** Re-encodes `photo` into every variant. Never rejects, and leaves no file unless the status is "stored". */
  importPhoto(photo: PickedPhoto, photoId: string): Promise<PhotoWriteResult>;
  /** Returns undefined until the location is known. The URI of a missing file fails to load. */
  getUri(fileName: string): string | undefined;
  /** Calls `listener` when a result of `getUri` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  listFiles(): Promise<readonly string[]>;
  hasFile(fileName: string): Promise<boolean>;
  /** Resolves with null for a missing file. */
  readFile(fileName: string): Promise<Uint8Array | null>;
  /** Rejects, and leaves no partial file, when the write fails. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Deleting a missing file succeeds. */
  deleteFile(fileName: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface OutputFile {
  append(chunk: Uint8Array): Promise<void>;
  /** Offers the finished file through the share sheet, and takes care of deleting the temporary copy. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

export interface InputFile {
  readonly sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the picker's cached copy. */
  close(): Promise<void>;
}

/** Files that leave or enter the app by the user's choice. */
export interface FileSharing {
  createFile(fileName: string, mimeType: string): Promise<OutputFile>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<InputFile | null>;
  /** Captures `view` as a PNG of `sizePx` and offers it through the share sheet. */
  shareViewImage(view: View, sizePx: Size, fileName: string): Promise<void>;
}

export interface Widgets {
  /** Replaces all that the widgets and the watch can read, and deletes photo copies that `payload` does not use. */
  publish(payload: WidgetPayload): Promise<void>;
}

export type HapticEvent = "longPress" | "delete" | "lock" | "fulfill";

export interface Feedback {
  playHaptic(event: HapticEvent): void;
  showToast(message: string): void;
}

export interface System {
  getLocale(): DeviceLocale;
  openSettings(): Promise<void>;
  /** Does nothing when the icon is already that of `guideId`. */
  setAppIcon(guideId: GuideId): Promise<void>;
}

/** A compact control that shows a time and lets the user change it. Times are "HH:mm". */
export interface TimePickerProps {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
}

/** Everything the app needs from its surroundings. An entry builds one and passes it in. */
export interface Services {
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  readonly createId: () => string;
  readonly random: RandomSource;
  readonly photoPicker: PhotoPicker;
  readonly photoStore: PhotoStore;
  readonly fileSharing: FileSharing;
  readonly reminders: Reminders;
  readonly widgets: Widgets;
  readonly feedback: Feedback;
  readonly system: System;
  readonly TimePicker: ComponentType<TimePickerProps>;
  /** Null reads as an unreachable app store. */
  readonly billing: Billing | null;
  /** Null collapses the slot. */
  readonly adSlot: AdSlot | null;
}
