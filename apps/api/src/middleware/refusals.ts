import { isUnavailable, sqlStateOf, sqlStates } from "@placecard/database";
import { notFound, Refusal } from "@placecard/domain";
import type { Context, ErrorHandler } from "hono";

import type { Logger } from "../lib/logger";

export function refusalFor(error: unknown, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Every foreign key includes the organization, so this is an id that the caller's does not have.
  if (sqlStateOf(error) === sqlStates.foreignKeyViolation) return notFound("linked record");
  // The diary's rules name the deal first, unless the event is over and its space has changed since.
  if (sqlStateOf(error) === sqlStates.exclusionViolation)
    return new Refusal("space_taken", "Another deal has this space at that time");
  if (isUnavailable(error)) {
    logger.warn({ err: error }, "the database is away");
    return new Refusal("unavailable", "The database is away; try again shortly", {
      retryAfterSeconds: 2,
    });
  }
  logger.error({ err: error }, "a request failed");
  return new Refusal("internal", "Something went wrong on the server");
}

/** Gives the answer the refusal's status and headers. */
export function markRefused(c: Context, refusal: Refusal): void {
  c.status(refusal.status);
  c.header("retry-after", refusal.details.retryAfterSeconds?.toString());
}

/** Puts whatever was thrown into the API's error envelope. */
export function sendRefusal(logger: Logger): ErrorHandler {
  return (error, c) => {
    const refusal = refusalFor(error, logger);
    markRefused(c, refusal);
    return c.json(refusal.toJSON());
  };
}
