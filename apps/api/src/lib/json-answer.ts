import { gzipSync } from "node:zlib";

import type { Context } from "hono";
import { accepts } from "hono/accepts";
import type { ContentfulStatusCode } from "hono/utils/http-status";

const JSON_TYPE = { "content-type": "application/json" };

/** Anything shorter fits one packet as it is. */
const COMPRESS_FROM = 1200;

function takesGzip(c: Context): boolean {
  return accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/** Answers with JSON that is text already. No answer is cached, so none needs `Vary`. */
export function jsonAnswer(c: Context, text: string, status: number): Response {
  if (status === 204) return c.body(null, 204);
  const code = status as ContentfulStatusCode;
  if (text.length < COMPRESS_FROM || !takesGzip(c)) return c.body(text, code, JSON_TYPE);
  // In this thread: in Node's pool, a page would wait behind the hashing of passwords.
  return c.body(gzipSync(text, { level: 3 }), code, { ...JSON_TYPE, "content-encoding": "gzip" });
}
