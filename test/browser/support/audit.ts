import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { stillness } from "./walk";

export const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** What axe finds, by these tags or rules or else by all. An open sheet is all that a user can reach. */
export async function violationsOn(page: Page, runOnly?: string[]) {
  const [hasAxe, hasSheet] = await page.evaluate(() => [
    "axe" in window,
    document.querySelector("[role=dialog]") !== null,
  ]);
  // Sending axe to the page takes longer than running it, so a page gets it once.
  const axe = new AxeBuilder({ page, axeSource: hasAxe ? ";" : undefined })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ["violations"] });
  const { violations } = await (hasSheet ? axe.include("[role=dialog]") : axe).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** axe judges nothing in a covered screen, yet spends much of its time measuring what is there. */
export function skipCoveredScreens(page: Page) {
  return page.addInitScript(() =>
    Object.defineProperty(HTMLDivElement.prototype, "childNodes", {
      get() {
        return this.matches(".covered") ? [] : Reflect.get(Node.prototype, "childNodes", this);
      },
    }),
  );
}

/** What is wider than its room. Text may end in an ellipsis, and segments may scroll. */
export function overflowsOn(page: Page) {
  return page.evaluate(() =>
    [...document.body.querySelectorAll("div:not(.covered), button, span, h1, h2")]
      .filter((element) => {
        if (!element.checkVisibility() || element.clientWidth === 0) return false;
        const { overflowX, textOverflow } = getComputedStyle(element);
        const segments = element.querySelector(":scope > * > [role=tablist]");
        if (overflowX === "auto" && segments) return false;
        const clips = overflowX !== "visible" || element.matches(".scene, button, .words");
        const cut = element.scrollWidth > element.clientWidth + 1 && textOverflow !== "ellipsis";
        const own = element.getBoundingClientRect();
        const room = element.parentElement.getBoundingClientRect();
        const spills = own.left < room.left - 1 || own.right > room.right + 1;
        return (clips && cut) || (element.matches(".words, button") && spills);
      })
      .map((element) => `too wide: ${element.localName} "${element.textContent.slice(0, 80)}"`),
  );
}

/** What `look` finds in a page that holds still. A toast caught as it fades has no contrast to judge. */
export async function whileStill(page: Page, look: () => Promise<string[]>): Promise<string[]> {
  const before = await page.evaluateHandle(() => [document.documentElement.outerHTML]);
  const found = await look();
  if (found.length === 0) return found;
  if (await before.evaluate(([html]) => html === document.documentElement.outerHTML)) return found;
  await stillness(page);
  return whileStill(page, look);
}
