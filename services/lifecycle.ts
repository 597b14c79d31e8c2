import { selectGuide } from "@/store/selectors";

import { refreshEntitlement } from "./billing";
import { loadState, startAutosave } from "./persistence";
import { refreshPublishing, startPublishing } from "./publishing";
import { readClock, type Runtime } from "./runtime";
import type { Unsubscribe } from "./types";

function syncClock({ services, store }: Runtime): void {
  store.setState({ now: readClock(services.clock) });
}

function syncAppIcon({ services, store }: Runtime): void {
  const guideId = selectGuide(store.getState()).id;
  services.system.setAppIcon(guideId).catch((error: unknown) => console.warn(`setAppIcon(${guideId}) failed`, error));
}

/** Catches up with what changed while the app was closed or in the background, where timers stop. */
export function resumeRuntime(runtime: Runtime): void {
  syncClock(runtime);
  if (runtime.store.getState().loadStatus !== "ready") return;
  syncAppIcon(runtime);
  void refreshEntitlement(runtime);
  void refreshPublishing(runtime);
}

/** Loads the stored state, then keeps storage, reminders, widgets, the entitlement and the app icon up to date. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { services, store } = runtime;
  const subscriptions = [
    startAutosave(runtime),
    startPublishing(runtime),
    services.clock.subscribe(() => syncClock(runtime)),
    services.billing?.subscribe(() => void refreshEntitlement(runtime)),
    store.subscribe((state, previous) => {
      if (state.loadStatus !== "ready") return;
      if (previous.loadStatus !== "ready") resumeRuntime(runtime);
      else if (selectGuide(state) !== selectGuide(previous)) syncAppIcon(runtime);
    }),
  ];
  void loadState(runtime);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}
