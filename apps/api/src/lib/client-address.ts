import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";

/** Only the last forwarded entry is our proxy's own; a client can write the earlier ones. */
export function clientAddress(c: Context, trustProxy: boolean): string {
  const forwarded = trustProxy ? c.req.header("x-forwarded-for")?.split(",").at(-1) : undefined;
  return forwarded?.trim() ?? getConnInfo(c).remote.address ?? "unknown";
}
