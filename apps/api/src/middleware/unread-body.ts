import type { IncomingMessage } from "node:http";
import { finished } from "node:stream/promises";

import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";

/** Well past the largest body that is allowed. Whoever sends still more is hung up on. */
const MAX_DISCARDED_BYTES = 128 * 1024 * 1024;

async function discardRest(incoming: IncomingMessage): Promise<void> {
  let discarded = 0;
  // A reader that gave up would go on collecting chunks, or pause the stream.
  incoming.removeAllListeners("data").on("data", (chunk: Buffer) => {
    if ((discarded += chunk.length) > MAX_DISCARDED_BYTES) incoming.destroy();
  });
  // A client that has read the answer may hang up, which is as good an end as any.
  await finished(incoming.resume()).catch(() => undefined);
}

/**
 * Sends an early refusal at once, but ends it only when the request has ended. Closing on a client
 * that is still sending resets the connection, and it sees a network fault instead of the answer.
 */
export const outlastUnreadBody: MiddlewareHandler = async (c, next) => {
  await next();
  // A request made inside the process has no connection.
  const incoming = (c.env as HttpBindings | undefined)?.incoming;
  if (!incoming || incoming.complete || c.res.status < 300) return;
  if (!c.req.header("content-length") && !c.req.header("transfer-encoding")) return;

  const answer = new Uint8Array(await c.res.arrayBuffer());
  const lingering = new ReadableStream({
    async start(controller) {
      controller.enqueue(answer);
      await discardRest(incoming);
    },
    pull: (controller) => controller.close(),
  });
  c.res = new Response(lingering, { status: c.res.status, headers: c.res.headers });
  c.res.headers.set("content-length", String(answer.length));
};
