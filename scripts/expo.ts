import { availableParallelism } from "node:os";

import { execa, type Options, type ResultPromise } from "execa";

/** Keeps Expo's command line off the internet, and from opening windows. */
const LOCAL_ONLY = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

/** Each holds a Babel of its own, of some hundreds of megabytes. */
const MOST_WORKERS = 8;

/** Runs Expo's command line in a project's folder. */
export function expo(
  project: "apps/mobile" | "dev/app",
  args: string[],
  options: Options = {},
): ResultPromise {
  return execa("expo", args, {
    ...options,
    cwd: project,
    preferLocal: true,
    env: { ...LOCAL_ONLY, ...options.env },
  });
}

/** Bundles the app for release. Left alone, Metro would keep cores free for a dev server. */
export function exportApp(folder: string, args: string[]): ResultPromise {
  const workers = String(Math.min(availableParallelism(), MOST_WORKERS));
  return expo("apps/mobile", ["export", "--output-dir", folder, "--max-workers", workers, ...args]);
}
