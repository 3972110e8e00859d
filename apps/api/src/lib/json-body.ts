import { arrayBuffer } from "node:stream/consumers";

import { limits, Refusal } from "@placecard/domain";
import type { Context } from "hono";

import { limitedBody } from "./limited-body";

const utf8 = new TextDecoder("utf-8", { fatal: true });

const tooLarge = (): Refusal =>
  new Refusal("too_large", `A JSON body may have ${limits.jsonBytes / 1024} KB at most`);

async function bytesOf(request: Request): Promise<ArrayBuffer> {
  const chunks = limitedBody(request, limits.jsonBytes, tooLarge);
  try {
    // Node holds a body to its announced length, so that needs no counting and no web stream.
    return await (request.headers.has("content-length")
      ? request.arrayBuffer()
      : arrayBuffer(chunks));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("unreadable", "The body is cut short");
  }
}

/** The request's JSON. No body at all reads as an empty object. */
export async function jsonBody(c: Context): Promise<unknown> {
  const bytes = await bytesOf(c.req.raw);
  if (bytes.byteLength === 0) return {};
  // Another site's form cannot send this type, which also guards the routes that take the cookie.
  if (!/^application\/json\s*(;|$)/i.test(c.req.header("content-type") ?? "")) {
    throw new Refusal("unsupported_type", "Send the body as application/json");
  }
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new Refusal("unreadable", "The body is not JSON in UTF-8");
  }
}
