import {
  createApp,
  createLogger,
  openServices,
  type RunningServer,
  type Services,
  type Settings,
  startServer,
} from "@placecard/api";
import { API_HEADER, TOUCHED_HEADER } from "@placecard/domain";
import { Hono } from "hono";
import { cors } from "hono/cors";

import { hasDemo, loadDemo } from "./demo/hotel";
import { createInbox } from "./inbox";
import { dropDatabase, ensureDatabase, filesFolder } from "./local-postgres";

export type DevOptions = {
  databaseName: string;
  apiPort: number;
  appPort: number;
  hosts: string[];
  lan: boolean;
  reset: boolean;
};

async function openDemoServices({
  databaseName,
  apiPort,
  lan,
  reset,
}: DevOptions): Promise<Services> {
  const open = async (): Promise<Services> => {
    const settings: Settings = {
      databaseUrl: await ensureDatabase(databaseName),
      publicUrl: `http://localhost:${apiPort}`,
      port: apiPort,
      host: lan ? undefined : "127.0.0.1",
      authSecret: "for development only, where every password is public too",
      trustProxy: false,
      filesDir: filesFolder(databaseName),
    };
    return openServices(settings, createLogger("warn"));
  };

  const existing = await open();
  if (!reset && (await hasDemo(existing.database))) return existing;

  // Also where an earlier load was cut short.
  await Promise.all([existing.signals.close(), existing.database.close()]);
  await dropDatabase(databaseName);
  const services = await open();
  console.log("Loading the demo hotel…");
  await loadDemo(services);
  return services;
}

/** The real server over plain HTTP, open to the app that Expo serves from another port. */
export async function startDevServer(options: DevOptions): Promise<RunningServer> {
  const inbox = createInbox();
  const services = { ...(await openDemoServices(options)), mailer: inbox.mailer };
  const app = new Hono()
    .use(
      "/api/*",
      cors({
        origin: options.hosts.map((host) => `http://${host}:${options.appPort}`),
        credentials: true,
        exposeHeaders: [API_HEADER, TOUCHED_HEADER, "retry-after"],
        maxAge: 600,
      }),
    )
    .route("/", inbox.routes)
    .route("/", createApp(services))
    // Links in mail and on pages expect the app beside the API, as it is in production.
    .get("*", (c) =>
      c.redirect(Object.assign(new URL(c.req.url), { port: String(options.appPort) }).href),
    );
  return startServer(app, services);
}
