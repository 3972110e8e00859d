import { readdir } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import type { Actor } from "../../../dev/demo/stage";
import type { App } from "./app";
import type { Stop } from "./tour";

/** The app's routes as the tour names them, such as "/leads/[id]". */
export async function appRoutes() {
  const files = await readdir("apps/mobile/src/app", { recursive: true });
  return files
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, "")}`);
}

/** Resolves when the page has drawn a few frames without a change. */
export function stillness(page: Page) {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    while (stillFrames++ < 4) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

/** Goes on to a stop of the tour, and waits until it is drawn. */
export async function walkTo([name, route, ...moves]: Stop, app: App, colleague: Actor) {
  const { page } = app;
  for (const move of moves)
    await (typeof move === "function" ? move(app, colleague) : app.press(move));
  await expect(page).toHaveURL(
    ({ pathname }) => pathname.replace(/[\da-f-]{36}/, "[id]") === route,
  );
  if (name !== "loading") await expect(page.locator("[aria-busy=true]:visible")).toHaveCount(0);
  await stillness(page);
}
