import { demoLogins } from "../../dev/demo/logins";
import { type Actor, openStage } from "../../dev/demo/stage";
import { startDemoServer } from "../support/demo-server";
import { startMailServer } from "../support/mail-server";
import {
  overflowsOn,
  skipCoveredScreens,
  violationsOn,
  WCAG_22_AA,
  whileStill,
} from "./support/audit";
import { expect, test as base } from "./support/fixtures";
import { tour } from "./support/tour";
import { appRoutes, walkTo } from "./support/walk";

const test = base.extend<object, { demo: { origin: string; colleague: Actor } }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const mail = await startMailServer();
      const { origin, services, stop } = await startDemoServer({ ...mail.env, WORKERS: "1" });
      await provide({ origin, colleague: await openStage(services).signIn(demoLogins.tomas) });
      await stop().finally(mail.stop);
    },
    { scope: "worker", timeout: 180_000 },
  ],
  baseURL: ({ demo }, provide) => provide(demo.origin),
});

// One worker takes every leg, so that the demo hotel is loaded once.
test.describe.configure({ mode: "default", timeout: 240_000 });
test.use({ viewport: { width: 320, height: 720 }, contextOptions: { reducedMotion: "reduce" } });

test("the tour stops at every route of the app", async () => {
  const stops = Object.values(tour).flat();
  expect(new Set(stops.map(([, route]) => route))).toEqual(new Set(await appRoutes()));
});

for (const [leg, stops] of Object.entries(tour)) {
  test(`${leg}: each screen fits, and passes axe in both themes`, async ({ app, page, demo }) => {
    await skipCoveredScreens(page);
    let dark = false;
    for (const stop of stops) {
      const check = async (look: () => Promise<string[]>) =>
        expect
          .soft(await whileStill(page, look), `${stop[0]}, ${dark ? "dark" : "light"}`)
          .toEqual([]);

      await walkTo(stop, app, demo.colleague);
      await check(() => overflowsOn(page));
      await check(() => violationsOn(page, WCAG_22_AA));

      // The themes differ only in colour. The next stop starts in this one, which saves a switch.
      dark = !dark;
      await page.emulateMedia({ colorScheme: dark ? "dark" : "light" });
      await expect(page.locator("html.dark")).toHaveCount(Number(dark));
      await check(() => violationsOn(page, ["color-contrast"]));
    }
  });
}
