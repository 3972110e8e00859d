import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import { join } from "node:path";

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

/** Every script under a folder, as one text. */
export async function scriptsIn(folder: string): Promise<string> {
  const files = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith(".js"));
  return (await Promise.all(files.map((file) => readFile(join(folder, file), "utf8")))).join("\n");
}

/** What a release hands to Hermes' compiler, which is not published for every processor. */
export async function phoneScripts(): Promise<{ iOS: string; Android: string }> {
  const folder = await mkdtemp(join(tmpdir(), "placecard-"));
  try {
    await exportApp(folder, ["-p", "ios", "-p", "android", "--no-bytecode", "--no-minify"]);
    return {
      iOS: await scriptsIn(join(folder, "_expo/static/js/ios")),
      Android: await scriptsIn(join(folder, "_expo/static/js/android")),
    };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
