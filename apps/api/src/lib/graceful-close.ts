import { once } from "node:events";
import type { Server } from "node:http";
import type { Socket } from "node:net";

/** By then the app has given up on its request, and will send it again. */
const CLOSE_WITHIN_MS = 20_000;

/** Gives a function that closes the server as soon as its requests in flight are answered. */
export function gracefulClose(server: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  function track(socket: Socket): void {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  }
  server.on("connection", track).on("secureConnection", track);

  function closeUnused(): void {
    server.closeIdleConnections();
    // Browsers open connections ahead of need, and Node counts those as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    // A client that asks again at once, as a long poll's does, would never be found idle.
    server.prependListener("request", (_request, response) =>
      response.setHeader("connection", "close"),
    );
    const sweep = setInterval(closeUnused, 50);
    const deadline = setTimeout(() => sockets.forEach((each) => each.destroy()), CLOSE_WITHIN_MS);
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
