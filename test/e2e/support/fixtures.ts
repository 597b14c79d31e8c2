import { test as base, expect, type Page } from "@playwright/test";

interface AppOptions {
  /** The app's clock when the test starts, as an ISO string with an offset. It keeps running, also across reloads. */
  startTime: string;
}

/** Navigates to `path` as a cold start, and waits until the stored state has been read. */
export async function openApp(page: Page, path = "/") {
  await page.goto(path);
  await page.waitForFunction(() => "moonpress" in window);
  await page.evaluate(() => window.moonpress.waitUntilLoaded());
}

/** `page` starts on the shelf of a fresh install. Any uncaught error in it fails the test. */
export const test = base.extend<AppOptions>({
  // Daytime on a date with neither a new nor a full moon.
  startTime: ["2025-04-08T10:00:00+09:00", { option: true }],

  // The clock stand-in reads its offset from the persisted switches, which leaves the page's timers and frames real.
  async storageState({ baseURL, startTime }, provide) {
    const value = JSON.stringify({ state: { clockOffsetMs: Date.parse(startTime) - Date.now() } });
    const origin = new URL(baseURL).origin;
    await provide({ cookies: [], origins: [{ origin, localStorage: [{ name: "dev-switches", value }] }] });
  },

  async page({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await openApp(page);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
