import type { IncomingMessage } from "node:http";
import { finished } from "node:stream/promises";

import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";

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
 * An answer's body that is sent at once, but ends only when the request has. Closing on a client
 * that is still sending resets the connection, and it sees a network fault instead of the answer.
 */
export function outlastingRequest(c: Context, text: string): string | ReadableStream {
  // A request made inside the process has no connection.
  const incoming = (c.env as HttpBindings | undefined)?.incoming;
  const hasBody = c.req.header("content-length") ?? c.req.header("transfer-encoding");
  if (!incoming || incoming.complete || !hasBody) return text;
  return new ReadableStream({
    async start(controller) {
      controller.enqueue(Buffer.from(text));
      await discardRest(incoming);
    },
    pull: (controller) => controller.close(),
  });
}
