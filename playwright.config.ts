import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    // A service worker hides requests from `page.route`. The tests that need it allow it.
    serviceWorkers: "block",
    locale: "en-GB",
    timezoneId: "Asia/Kolkata",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "phone", use: { viewport: { width: 390, height: 844 } }, grepInvert: /@tablet/ },
    // Tests tagged @both run at each size. The others do not depend on the layout.
    { name: "tablet", use: { viewport: { width: 1024, height: 768 } }, grep: /@both|@tablet/ },
  ],
});
