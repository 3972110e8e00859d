// Retakes the README's picture from the demo hotel. It needs `npm run build` first.
import { palettes } from "@placecard/brand";
import { chromium } from "@playwright/test";
import sharp from "sharp";

import { DEMO_PASSWORD, demoLogins } from "../dev/demo/logins";
import { type App, appOn } from "./browser/support/app";
import { chromiumOptions } from "./support/chromium";
import { startDemoServer } from "./support/demo-server";

const screens: ["light" | "dark", (app: App) => Promise<unknown>][] = [
  ["light", (app) => app.tab("Dashboard").click()],
  ["light", (app) => app.row("Priya Raman").click()],
  [
    "dark",
    (app) =>
      app
        .tab("Tasks")
        .click()
        .then(() => app.row("Approve gala").click()),
  ],
  ["dark", (app) => app.openFromMore("Diary")],
];

const server = await startDemoServer();
const browser = await chromium.launch(chromiumOptions());
try {
  const pictures: Buffer[] = [];
  for (const [colorScheme, open] of screens) {
    const viewport = { width: 390, height: 844 };
    const app = appOn(
      await browser.newPage({ baseURL: server.origin, viewport, colorScheme, locale: "en-GB" }),
    );
    await app.signIn({ email: demoLogins.nadia.email, password: DEMO_PASSWORD });
    await open(app);
    await app.page.waitForTimeout(2000);
    pictures.push(await app.page.screenshot());
  }
  await sharp(pictures, {
    join: { across: pictures.length, shim: 16, background: palettes.light.card },
  })
    .png({ palette: true })
    .toFile("docs/screens.png");
} finally {
  await browser.close();
  await server.stop();
}
