import { fileURLToPath } from "node:url";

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
  const services = await openServices(settings, createLogger("info"));
  return startServer(createApp(services).route("/", webAppRoutes(webRoot)), services);
}
