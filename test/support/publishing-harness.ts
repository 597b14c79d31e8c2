import { commitUncheckedEdit } from "@/services/commit";
import { startRuntime } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import { updateSettings } from "@/services/settings";
import { createRange } from "@/utils/array";
import { createDiff, deleteRow, insertRow, updateRow } from "@/utils/records/diff";

import { createManualClock } from "./memory-services";
import { createTestServices } from "./test-runtime";

const TIMESTAMP = "2025-01-01T00:00:00.000Z";

export function createAffirmations(count, firstIndex = 0) {
  return createRange(count).map((offset) => ({
    id: `line-${String(firstIndex + offset).padStart(3, "0")}`,
    text: `Line ${firstIndex + offset}.`,
    photoItemId: null,
    important: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }));
}

/** Runs pending loads, saves and publishes. Requires Jest's fake timers, as every launch in this module does. */
export async function flushEffects() {
  await jest.advanceTimersByTimeAsync(1000);
}

/** Starts a runtime on `services`. `stop` simulates closing the app. */
export async function launchApp(services) {
  const runtime = createRuntime(services);
  const stop = startRuntime(runtime);
  await flushEffects();
  return { ...runtime, stop };
}

/** Closes `app`, moves the clock to `time` and launches again on the same services. */
export function relaunchApp(app, time) {
  app.stop();
  app.services.clock.setTime(time);
  return launchApp(app.services);
}

async function commitAffirmationChange(app, change) {
  commitUncheckedEdit(app, createDiff({ affirmations: [change] }));
  await flushEffects();
}

export async function addAffirmations(app, affirmations) {
  for (const affirmation of affirmations) await commitAffirmationChange(app, insertRow(affirmation));
}

export function updateAffirmation(app, id, fields) {
  return commitAffirmationChange(app, updateRow(app.store.getState().records.affirmations.get(id), fields));
}

export function deleteAffirmation(app, id) {
  return commitAffirmationChange(app, deleteRow(app.store.getState().records.affirmations.get(id)));
}

export async function changeSettings(app, fields) {
  updateSettings(app, fields);
  await flushEffects();
}

export async function setClockTime(app, time) {
  app.services.clock.setTime(time);
  await flushEffects();
}

/** Launches a fresh install, adds `affirmationCount` lines one at a time, and then applies `settings`. */
export async function installApp({
  time = "2025-04-08T06:00+09:00",
  timeZone = "Asia/Tokyo",
  affirmationCount = 5,
  settings = {},
  reminderPermission = "granted",
  serviceOverrides = {},
} = {}) {
  const services = createTestServices({ clock: createManualClock(time, timeZone), ...serviceOverrides });
  services.switches.setState({ reminderPermission });
  const app = await launchApp(services);
  await addAffirmations(app, createAffirmations(affirmationCount));
  await changeSettings(app, settings);
  return app;
}
