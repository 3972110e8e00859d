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
  // Writing each request's line by itself would cost a tenth of the request. A pipe keeps a
  // write of up to 4 KB whole among other workers', and a reader that stalls must not fill the memory.
  const log = destination({
    sync: false,
    minLength: 2048,
    maxWrite: 4096,
    maxLength: 8 * 1024 * 1024,
    periodicFlush: 100,
  });
  const services = await openServices(settings, createLogger("info", log));
  return startServer(createApp(services).route("/", webAppRoutes(webRoot)), services);
}
