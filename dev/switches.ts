import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { PermissionStatus } from "@/store/state";
import type { PlanKind } from "@/utils/records/schema";

/** The state of the simulated phone and app store. The stand-ins read it; the workbench and tests write it. */
export interface Switches {
  /** Added to `Date.now()`. */
  readonly clockOffsetMs: number;
  /** An IANA zone, or null for the browser's. */
  readonly timeZone: string | null;
  readonly billingMode: "normal" | "slow" | "unreachable" | "declined" | "pending" | "cancelled";
  /** What the store account has bought. `expiresAtMs` is null for a lifetime purchase. */
  readonly purchase: { readonly plan: PlanKind; readonly expiresAtMs: number | null } | null;
  /** The plan of a purchase that awaits approval. */
  readonly pendingPlan: PlanKind | null;
  readonly adMode: "normal" | "slow" | "refused";
  readonly reminderPermission: PermissionStatus;
  /** The answer to the permission prompt, which appears while `reminderPermission` is "undetermined". */
  readonly reminderPromptAnswer: "granted" | "denied";
  readonly isPhotoAccessDenied: boolean;
  /** Fails every photo write and every storage write. */
  readonly isDiskFull: boolean;
  /** Truncates every value that is read. The stored values stay intact. */
  readonly isStorageDamaged: boolean;
  /** Hides every photo file. The stored files stay intact. */
  readonly arePhotoFilesMissing: boolean;
  /** Change it through `migrateToIndexedDb`, or before launch. */
  readonly storageBackend: "asyncStorage" | "indexedDb";
}

export type SwitchStore = StoreApi<Switches>;

const DEFAULT_SWITCHES: Switches = {
  clockOffsetMs: 0,
  timeZone: null,
  billingMode: "normal",
  purchase: null,
  pendingPlan: null,
  adMode: "normal",
  reminderPermission: "undetermined",
  reminderPromptAnswer: "granted",
  isPhotoAccessDenied: false,
  isDiskFull: false,
  isStorageDamaged: false,
  arePhotoFilesMissing: false,
  storageBackend: "asyncStorage",
};

export function createSwitchStore(overrides: Partial<Switches> = {}): SwitchStore {
  return createStore(() => ({ ...DEFAULT_SWITCHES, ...overrides }));
}

export function createPersistedSwitchStore(storage: StateStorage): SwitchStore {
  return createStore<Switches>()(
    persist(() => DEFAULT_SWITCHES, { name: "dev-switches", storage: createJSONStorage(() => storage) }),
  );
}
