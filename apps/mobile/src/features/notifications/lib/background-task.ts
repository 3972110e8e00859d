import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { AppServices } from "@/shared/lib/session/services";

import { lookAtFeed } from "./look-at-feed";

const TASK = "look-at-feed";
/** Android's least. Both systems take it as a wish. */
const EVERY_MINUTES = 15;

/** Must run as the bundle loads: the system may start the app for the task alone, with no view mounted. */
export function defineBackgroundTask(services: AppServices): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK, () =>
    lookAtFeed(services).then(
      () => Success,
      () => Failed,
    ),
  );
}

export async function wantBackgroundTask(wanted: boolean): Promise<void> {
  // Expo Go and the iOS simulator have none.
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available)
    return;
  if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}
