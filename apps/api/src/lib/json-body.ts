import { Refusal } from "@placecard/domain";
import type { Context } from "hono";

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** The request's JSON. No body at all reads as an empty object. */
export async function jsonBody(c: Context): Promise<unknown> {
  const bytes = await c.req.arrayBuffer();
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
