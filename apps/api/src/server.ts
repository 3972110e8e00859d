import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { createServer as createHttpsServer } from "node:https";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import { SetupError } from "@placecard/database";
import type { Hono } from "hono";

import { gracefulClose } from "./lib/graceful-close";
import type { Services } from "./lib/services";
import type { Settings } from "./lib/settings";
import { startSchedule } from "./schedule";

export type RunningServer = {
  port: number;
  /** Finishes the requests in flight, then closes the database. */
  stop(): Promise<void>;
};

function listenError({ code }: NodeJS.ErrnoException, { host, port }: Settings): SetupError {
  if (code === "EADDRINUSE")
    return new SetupError(`Port ${port} is taken: stop what uses it, or set PORT to a free one.`);
  if (code === "EACCES")
    return new SetupError(`This user may not listen on port ${port}: set PORT to one above 1023.`);
  return new SetupError(
    `Cannot listen on ${host ?? "this computer"} (${code}): set HOST to one of its addresses.`,
  );
}

export async function startServer(app: Hono, services: Services): Promise<RunningServer> {
  const { settings, database } = services;
  const listener = getRequestListener(app.fetch);
  const server = settings.tls
    ? createHttpsServer(settings.tls, listener)
    : createHttpServer(listener);
  // Longer than proxies keep an idle connection, so they never write to one that we have closed.
  server.keepAliveTimeout = 75_000;
  const close = gracefulClose(server);

  await once(server.listen(settings.port, settings.host), "listening").catch(
    (error: NodeJS.ErrnoException) => {
      throw listenError(error, settings);
    },
  );
  const stopSchedule = startSchedule(services);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([close(), stopSchedule(), services.signals.close()]);
      await database.close();
    },
  };
}
