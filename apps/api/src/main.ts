import cluster from "node:cluster";

import { reportToPrimary, startWorkers } from "./cluster";
import { createLogger } from "./lib/logger";
import { runCommand } from "./lib/run-command";
import { loadEnvironment, readSettings, type Settings } from "./lib/settings";
import { stopSignal } from "./lib/stop-signal";
import type { RunningServer } from "./server";

/** Loaded only where it is needed, which keeps the primary process small. */
async function serveHere(settings: Settings): Promise<RunningServer> {
  return (await import("./serve")).serve(settings);
}

await runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  if (cluster.isWorker) return reportToPrimary(await serveHere(settings));

  const server = await (settings.workers > 1
    ? startWorkers(settings.workers)
    : serveHere(settings));
  const stopped = stopSignal();
  createLogger("info").info({ port: server.port }, `Placecard is serving ${settings.publicUrl}`);
  await stopped;
  await server.stop();
});
