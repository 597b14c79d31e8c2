import axe from "axe-core";

import { getButton } from "./support/actions";
import { expect, openApp, test } from "./support/fixtures";
import { visitEveryScreen } from "./support/screens";

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallTargets(page) {
  return page.locator("button, input, textarea, [role=switch], [role=radio], [role=tab]").evaluateAll((controls) =>
    controls
      // The page's own hit test pads small board items.
      .filter((control) => control.checkVisibility() && !control.closest("[data-testid=board-page]"))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((control) => `under 44 pt: ${control.ariaLabel ?? control.textContent}`),
  );
}

/** Finds text that leaves the window sideways, or that is taller than a box which cannot scroll. */
function findClippedText(page) {
  return page.locator("[dir=auto]").evaluateAll((texts) =>
    texts
      .filter((text) => text.checkVisibility() && !text.closest("[aria-hidden=true], textarea, input"))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.offsetHeight > text.parentElement.offsetHeight + 1;
      })
      .map((text) => `clipped: ${text.textContent}`),
  );
}

async function collectFindings(page, time, checks) {
  const findings = [];
  await visitEveryScreen(page, time, async (name) => {
    await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
    await page.evaluate(() => Promise.allSettled(document.getAnimations().map(({ finished }) => finished)));
    for (const check of checks) findings.push(...(await check(page)).map((finding) => `${name}: ${finding}`));
  });
  return findings;
}

test.slow();

for (const time of ["10:00", "21:00"]) {
  test(`at ${time}, no screen has a serious axe finding or a small target`, async ({ page }) => {
    expect(await collectFindings(page, time, [findAxeViolations, findSmallTargets])).toEqual([]);
  });
}

test("at 200% text on a 320 pt screen, no text is clipped", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() =>
    addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "200%")),
  );
  await openApp(page);
  expect(await collectFindings(page, "10:00", [findClippedText])).toEqual([]);
});

test("with reduced motion, a sheet opens without an animation", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page);
  await getButton(page, "New notebook").click();
  await expect(page.getByRole("dialog")).toHaveCSS("animation-name", "none");
});
