import { execa, type Options, type ResultPromise } from "execa";

/** Keeps Expo's command line off the internet, and from opening windows. */
const LOCAL_ONLY = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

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
