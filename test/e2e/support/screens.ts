import type { Page } from "@playwright/test";

import { chooseMenuAction, getButton, loadSample, openTab, setClock, setPremium, setSwitches } from "./actions";
import { openApp } from "./fixtures";
import { longPress } from "./touch";

/** Opens every screen, empty and full, at the local `time` in Tokyo, and calls `inspectScreen` on each. */
export async function visitEveryScreen(page: Page, time: string, inspectScreen: (name: string) => Promise<void>) {
  async function visitTabs(suffix: string) {
    for (const name of ["Shelf", "Today", "Almanac", "Fulfilled", "Settings"]) {
      await openTab(page, name);
      await inspectScreen(`${name}, ${suffix}`);
    }
  }

  async function inspectAndLeave(name: string) {
    await getButton(page, /^(Close|Back|Cancel)$/)
      .first()
      .waitFor();
    await inspectScreen(name);
    await getButton(page, /^(Close|Back|Cancel)$/)
      .first()
      .click();
  }

  async function visitButtons(...names) {
    for (const name of names) {
      await getButton(page, name).first().click();
      await inspectAndLeave(name);
    }
  }

  await setClock(page, `2027-04-14T${time}:00+09:00`);
  await visitTabs("empty");
  await visitButtons(/^Moonpress Premium/, "Adding widgets", "Privacy", "Terms of use");
  await openTab(page, "Today");
  await visitButtons("Affirmations");

  await loadSample(page);
  await visitTabs("full");
  await visitButtons("Save a backup");
  await openTab(page, "Almanac");
  await visitButtons("All 72 micro-seasons");
  await openTab(page, "Fulfilled");
  await page.getByTestId("album-entry").first().click();
  await inspectAndLeave("Album entry");
  await openTab(page, "Today");
  await getButton(page, "Affirmations").click();
  await visitButtons("Edit", "Delete");
  await inspectAndLeave("Affirmations, full");

  await openTab(page, "Shelf");
  await visitButtons("New notebook", "Notebook options");
  await getButton(page, /^This year/).click();
  await visitButtons("Add decoration");
  await setPremium(page, false);
  await visitButtons("Add picture", "Add affirmation", "Background", "Save as wallpaper");
  await longPress(page.getByTestId("item-note"));
  await inspectAndLeave("Item menu");
  for (const action of ["Enlarge", "Edit words", "Nudge, turn or resize", "Move to another page"]) {
    await chooseMenuAction(page.getByTestId("item-note"), action);
    await inspectAndLeave(action);
  }
  await chooseMenuAction(page.getByTestId("item-photo").first(), "Mark fulfilled");
  await inspectAndLeave("Board with a banner");

  await setClock(page, `2027-04-21T${time}:00+09:00`);
  await openTab(page, "Today");
  await inspectScreen("Full moon");
  await visitButtons("See what came true");

  await openApp(page, "/unknown");
  await inspectScreen("Not found");
  await setSwitches(page, { isStorageDamaged: true });
  await openApp(page);
  await inspectScreen("Recovery");
}
