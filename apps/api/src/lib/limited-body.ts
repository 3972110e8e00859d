import type { Refusal } from "@placecard/domain";

/** A request's body. One that announces too much is refused unread, any other at the first chunk too many. */
export function limitedBody(
  request: Request,
  maxBytes: number,
  tooLarge: () => Refusal,
): AsyncIterable<Uint8Array> {
  if (Number(request.headers.get("content-length")) > maxBytes) throw tooLarge();
  return {
    async *[Symbol.asyncIterator]() {
      let total = 0;
      // Cancelling would close the connection that the refusal has yet to travel on.
      for await (const chunk of request.body?.values({ preventCancel: true }) ?? []) {
        if ((total += chunk.length) > maxBytes) throw tooLarge();
        yield chunk;
      }
    },
  };
}
