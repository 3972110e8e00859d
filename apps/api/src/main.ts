import { fileURLToPath } from "node:url";

import { createApp } from "./app";
import { createLogger } from "./lib/logger";
import { runCommand } from "./lib/run-command";
import { openServices } from "./lib/services";
import { loadEnvironment, readSettings } from "./lib/settings";
import { webAppRoutes } from "./routes/web-app.routes";
import { startServer, stopSignal } from "./server";

/** Where the build puts the web app, seen from this file's bundle. */
const webRoot = fileURLToPath(new URL("../web", import.meta.url));

await runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  const services = await openServices(settings, createLogger("info"));
  const server = await startServer(createApp(services).route("/", webAppRoutes(webRoot)), services);
  services.logger.info({ port: server.port }, `Placecard is serving ${settings.publicUrl}`);

  await stopSignal();
  await server.stop();
});
