import type { Context, MiddlewareHandler } from "hono";

import type { Settings } from "../../lib/settings";
import { consoleCookie } from "./cookies";

export type ConfirmationEnv = { Variables: { confirmation?: string } };

/** Ends a form that worked: goes to `path`, which says `message` once. A reload repeats nothing. */
export function done(c: Context, path: string, message: string): Response {
  c.set("confirmation", message);
  return c.redirect(path, 303);
}

/** Carries the message of `done` across its redirect. */
export function carryConfirmation(settings: Settings): MiddlewareHandler<ConfirmationEnv> {
  const cookie = consoleCookie(settings, "placecard_confirmation");
  return async (c, next) => {
    const carried = c.req.method === "GET" ? await cookie.read(c) : undefined;
    c.set("confirmation", carried);
    await next();
    if (carried) cookie.clear(c);
    else if (c.var.confirmation) await cookie.write(c, c.var.confirmation);
  };
}
