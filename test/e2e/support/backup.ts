import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

/** Presses `buttonName` and returns the downloaded backup. */
export async function downloadBackup(page: Page, buttonName = "Save a backup") {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  return readFile(await (await download).path());
}

export async function chooseBackup(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Restore a backup" }).click();
  await (await fileChooser).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
}

export async function restoreBackup(page: Page, buffer: Buffer) {
  await chooseBackup(page, buffer);
  await page.getByRole("button", { name: "Restore", exact: true }).click();
}
