import { openDatabase } from "@placecard/database";
import { expect, test as base } from "@playwright/test";

import { sendTo } from "../../support/exchange";
import { type Hotel, openHotel, type Person } from "../../support/hotel";
import { administer } from "../../support/real-server";
import { type App, appOn } from "./app";

type Backend = ReturnType<typeof administer> & { send: ReturnType<typeof sendTo> };

export const test = base.extend<{ app: App; hotel: Hotel; mei: Person }, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const database = await openDatabase({
        url: process.env.TEST_DATABASE_URL,
        onError: console.error,
      });
      await provide({ ...administer(database), send: sendTo(process.env.TEST_ORIGIN) });
      await database.close();
    },
    { scope: "worker" },
  ],
  baseURL: process.env.TEST_ORIGIN,
  hotel: async ({ backend }, provide) => provide(await openHotel(backend)),
  mei: async ({ hotel }, provide) => provide(await hotel.hire("Mei Chow")),
  app: async ({ page }, provide) => {
    const complaints: unknown[] = [];
    page.on("console", (message) => {
      // The browser itself reports each request that fails, which tests cause on purpose.
      const expected = /^Failed to load resource|blocked by Playwright/.test(message.text());
      if (["error", "warning"].includes(message.type()) && !expected)
        complaints.push(message.text());
    });
    page.on("pageerror", (error) => complaints.push(error));
    await provide(appOn(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
