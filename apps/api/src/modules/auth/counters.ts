import { createHash } from "node:crypto";

import type { Database } from "@placecard/database";
import { Refusal } from "@placecard/domain";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";

export type Counter = RateLimiterPostgres;

/** Allows each key `points` in `seconds`. It is kept in the database, so several servers count together. */
export function createCounter(
  database: Database,
  keyPrefix: string,
  points: number,
  seconds: number,
): Counter {
  return new RateLimiterPostgres({
    storeClient: database.system.pool,
    storeType: "pool",
    tableName: "sign_in_attempts",
    tableCreated: true,
    keyPrefix,
    points,
    duration: seconds,
  });
}

/** People type passwords into the address field, so it is not stored as typed. */
export function digest(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}

export function refuseIfOver(
  counter: Counter,
  { consumedPoints, msBeforeNext }: RateLimiterRes,
): void {
  if (consumedPoints > counter.points) {
    throw new Refusal("rate_limited", "Too many attempts; try again later", {
      retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
    });
  }
}
