import { once } from "node:events";
import { createServer } from "node:net";

import { chromium } from "@playwright/test";
import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";

import { freePort } from "../../dev/ports";
import { appOn } from "../browser/support/app";
import { chromiumOptions } from "../support/chromium";
import { printed } from "../support/production-server";
import { scratchDatabase } from "../support/real-server";

async function settings(more = {}) {
  return {
    PORT: String(await freePort()),
    APP_PORT: String(await freePort()),
    NODE_ENV: "development",
    ...more,
  };
}

// In a group of its own, so that a signal reaches all of it, as Ctrl-C does.
const runDev = (env) =>
  execa("npm", ["run", "-s", "dev"], { env, all: true, reject: false, detached: true });

test("`npm run dev` serves the demo hotel, a demo login opens it, and Ctrl-C stops it all", async () => {
  const database = await scratchDatabase();
  const env = await settings({ DEV_DATABASE: database.name });
  const browser = await chromium.launch(chromiumOptions());
  const dev = runDev(env);
  try {
    await printed(dev, "Waiting on");
    const app = appOn(await browser.newPage());
    app.page.setDefaultTimeout(400_000);
    await app.page.goto(`http://localhost:${env.APP_PORT}`);
    await app.press("Nadia · Manager");
    app.page.setDefaultTimeout(60_000);
    await app.tab("Leads").click();

    expect(await app.row("Priya Raman").textContent()).toContain("Norvanta Pharma");
    expect(
      await app.button("New lead").evaluate((button) => getComputedStyle(button).backgroundColor),
    ).toBe("rgb(124, 53, 232)");
  } finally {
    await browser.close();
    if (dev.exitCode === null) process.kill(-dev.pid, "SIGINT");
    await dev;
    await database.drop();
  }
  for (const port of [env.PORT, env.APP_PORT].map(Number)) expect(await freePort(port)).toBe(port);
});

test("a taken port is told in one line, with the cure", async () => {
  const env = await settings();
  const squatter = createServer().listen(Number(env.PORT), "127.0.0.1");
  onTestFinished(() => void squatter.close());
  await once(squatter, "listening");

  expect(await runDev(env)).toMatchObject({
    exitCode: 1,
    all: `Port ${env.PORT} is taken: stop what uses it, or set PORT in .env to a free one.`,
  });
});

test("an unreachable PostgreSQL is told in one line, with the cure", async () => {
  const env = await settings({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/postgres` });
  expect(await runDev(env)).toMatchObject({
    exitCode: 1,
    all: expect.stringMatching(/^PostgreSQL at .* does not answer: start it.*$/),
  });
});
