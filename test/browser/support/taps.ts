import type { Page } from "@playwright/test";

/** How many presses the page itself receives during `job`. Typing makes none. */
export async function countTaps(page: Page, job: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    window.addEventListener("pointerdown", () => (seen.taps += 1), { capture: true });
    return seen;
  });
  await job();
  return counter.evaluate(({ taps }) => taps);
}
