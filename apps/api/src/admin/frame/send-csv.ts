import contentDisposition from "content-disposition";
import type { Context } from "hono";

async function* bytesOf(texts: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  for await (const text of texts) yield Buffer.from(text);
}

/** Streams a download. A failure midway breaks the connection, so a part never passes for the whole. */
export function sendCsv(c: Context, name: string, csv: AsyncIterable<string>): Response {
  return c.body(ReadableStream.from(bytesOf(csv)), 200, {
    "content-type": "text/csv; charset=utf-8",
    "content-disposition": contentDisposition(name),
  });
}
