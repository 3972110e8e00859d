import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";

import type { Logger } from "../lib/logger";

/** Logs the route's pattern alone: paths, queries, headers and bodies hold tokens and people's details. */
export function requestLog(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const started = performance.now();
    await next();
    logger.info({
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      ms: Math.round(performance.now() - started),
    });
  };
}
