import { fileURLToPath } from "node:url";

import { destination } from "pino";

import { createApp } from "./app";
import { createLogger } from "./lib/logger";
import { openServices } from "./lib/services";
import type { Settings } from "./lib/settings";
import { webAppRoutes } from "./routes/web-app.routes";
import { type RunningServer, startServer } from "./server";

/** Where the build puts the web app, seen from this file's bundle. */
const webRoot = fileURLToPath(new URL("../web", import.meta.url));

/** The production server, in this process. */
export async function serve(settings: Settings): Promise<RunningServer> {
  // Writing each request's line by itself would cost a tenth of the request.
  const log = destination({ sync: false, minLength: 4096, periodicFlush: 100 });
  const services = await openServices(settings, createLogger("info", log));
  return startServer(createApp(services).route("/", webAppRoutes(webRoot)), services);
}
