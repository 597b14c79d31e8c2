import { chromium } from "@playwright/test";
import { mkdir } from "node:fs/promises";
import sharp from "sharp";

import { launchApp, openPhone, startServer } from "./bench/harness";
import { loadSample, setClock } from "./e2e/support/actions";
import { getLaunchOptions } from "./e2e/support/browser";

const OUTPUT_DIRECTORY = "docs/screenshots";

const SCREENSHOTS = [
  { name: "board", path: "/notebook/sample-grid", time: "2027-04-14T10:00:00+09:00" },
  { name: "today", path: "/today", time: "2027-04-14T10:00:00+09:00" },
  { name: "almanac", path: "/almanac", time: "2027-04-21T21:00:00+09:00" },
];

async function captureScreenshots() {
  const browser = await chromium.launch(getLaunchOptions());
  const phone = await openPhone({ browser, baseURL: await startServer("dev/dist") });
  await loadSample(phone.page);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, path, time } of SCREENSHOTS) {
    await setClock(phone.page, time);
    await launchApp(phone, path);
    await sharp(await phone.page.screenshot())
      .webp({ quality: 88 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
  }
  await browser.close();
}

void captureScreenshots();
