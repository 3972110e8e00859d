import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

import { onServer } from "../../dev/local-postgres";

/** A way to one database that a test can break, leaving PostgreSQL itself alone. */
export async function linkTo(databaseUrl: string) {
  const { host, port } = await onServer(async (client) => client);
  const postgres = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const unanswered: Socket[] = [];
  let state: "up" | "cut" | "silent" = "up";

  function track(socket: Socket) {
    sockets.add(socket);
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  const proxy = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    track(near);
    if (state === "cut") near.resetAndDestroy();
    if (state !== "up") return void unanswered.push(near);
    const far = track(connect({ ...postgres, noDelay: true }));
    near.pipe(far).pipe(near);
    near.on("error", () => far.destroy());
    far.on("error", () => near.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const url = new URL(databaseUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", String((proxy.address() as AddressInfo).port));

  function cut() {
    state = "cut";
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    /** Breaks every connection and turns new ones away. */
    cut,
    /** Passes nothing on and tells neither side. The connections open now stay silent for good. */
    silence() {
      state = "silent";
      sockets.forEach((socket) => socket.unpipe());
    },
    mend() {
      state = "up";
      unanswered.splice(0).forEach((socket) => socket.destroy());
    },
    async close() {
      cut();
      await once(proxy.close(), "close");
    },
  };
}
