import type { Banner, Confirmation } from "@/store/state";

import type { Runtime } from "./runtime";

export function showBanner({ store }: Runtime, banner: Banner): void {
  store.setState({ banner });
}

/** Leaves a newer banner in place. */
export function dismissBanner({ store }: Runtime, banner: Banner): void {
  if (store.getState().banner === banner) store.setState({ banner: null });
}

export function requestConfirmation({ store }: Runtime, confirmation: Confirmation): void {
  store.setState({ confirmation });
}

export function dismissConfirmation({ store }: Runtime): void {
  store.setState({ confirmation: null });
}
