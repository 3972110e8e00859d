import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    // Each has servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 90_000,
    projects: [
      {
        extends: true,
        test: {
          name: "source",
          include: [
            "{apps,packages}/*/src/**/*.test.ts",
            "test/{contract,server,sync}/**/*.test.ts",
          ],
        },
      },
      {
        extends: true,
        // These need the build. They run in turn, since two Metros would share NativeWind's cache.
        test: {
          name: "release",
          include: ["test/release/**/*.test.ts"],
          fileParallelism: false,
          testTimeout: 900_000,
        },
      },
    ],
  },
});
