import type { StoreResponseCode } from "@/modules/store-billing";

type StoreOutcome =
  | "success"
  | "pending"
  | "cancelled"
  | "alreadyOwned"
  | "unreachable"
  | "notAllowed"
  | "unavailable"
  | "failed";

/** The values of `BillingClient.BillingResponseCode`. */
const PLAY_CODES = {
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

const PLAY_OUTCOMES: Readonly<Record<number, StoreOutcome>> = {
  [PLAY_CODES.OK]: "success",
  [PLAY_CODES.USER_CANCELED]: "cancelled",
  [PLAY_CODES.ITEM_ALREADY_OWNED]: "alreadyOwned",
  [PLAY_CODES.SERVICE_DISCONNECTED]: "unreachable",
  [PLAY_CODES.SERVICE_UNAVAILABLE]: "unreachable",
  [PLAY_CODES.NETWORK_ERROR]: "unreachable",
  [PLAY_CODES.BILLING_UNAVAILABLE]: "notAllowed",
  [PLAY_CODES.ITEM_UNAVAILABLE]: "unavailable",
};

const STOREKIT_OUTCOMES: Readonly<Record<string, StoreOutcome>> = {
  success: "success",
  pending: "pending",
  userCancelled: "cancelled",
  networkError: "unreachable",
  purchaseNotAllowed: "notAllowed",
  productUnavailable: "unavailable",
};

export function getStoreOutcome(code: StoreResponseCode): StoreOutcome {
  return (typeof code === "number" ? PLAY_OUTCOMES[code] : STOREKIT_OUTCOMES[code]) ?? "failed";
}
