import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./test/e2e/support/browser";

const PREVIEW_PORT = 4173;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Set E2E_BASE_URL to test a running server, such as that of `npm run dev`, instead of dev/dist. */
const externalUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: externalUrl ?? PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: externalUrl
    ? undefined
    : { command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
});
