import { createHash } from "node:crypto";

import type { Database } from "@placecard/database";
import { Refusal } from "@placecard/domain";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { DAY_SECONDS } from "./better-auth";

const WINDOW_SECONDS = 15 * 60;
const GUESSES_PER_ACCOUNT = 10;
const GUESSES_PER_ADDRESS = 100;

export type Guesser = { email: string; address: string };

/** Runs one try at a secret, unless there have been too many wrong ones. A wrong one gives null. */
export type GuessLimiter = <T>(
  guesser: Guesser,
  guess: () => Promise<T | null>,
) => Promise<T | null>;

type Counter = [limiter: RateLimiterPostgres, key: string];

// People type passwords into the address field, so it is not stored as typed.
const digest = (text: string): string => createHash("sha256").update(text).digest("base64url");

/**
 * Only wrong tries count. Someone who has signed in from an address before has a count of their
 * own there, so neither tries on other accounts from the hotel's address nor tries from elsewhere lock them out.
 */
export function createGuessLimiter(database: Database): GuessLimiter {
  const limiter = (
    keyPrefix: string,
    points: number,
    duration = WINDOW_SECONDS,
  ): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.system.pool,
      storeType: "pool",
      tableName: "sign_in_attempts",
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  const byAccount = limiter("account", GUESSES_PER_ACCOUNT);
  const byAddress = limiter("address", GUESSES_PER_ADDRESS);
  const familiar = limiter("familiar", 1, 30 * DAY_SECONDS);

  return async ({ email, address }, guess) => {
    const pair = digest(`${email} ${address}`);
    const counters: Counter[] = (await familiar.get(pair))
      ? [[byAccount, pair]]
      : [
          [byAccount, digest(email)],
          [byAddress, digest(address)],
        ];

    // Each try is counted before it is made, so that many at once cannot slip past the limit.
    let refundable: Counter[] = [];
    try {
      for (const [counter, key] of counters) {
        const { consumedPoints, msBeforeNext } = await counter.penalty(key);
        refundable.push([counter, key]);
        if (consumedPoints > counter.points) {
          throw new Refusal("rate_limited", "Too many attempts; try again later", {
            retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
          });
        }
      }
      const result = await guess();
      if (result === null) refundable = [];
      else await familiar.set(pair, 1, familiar.duration);
      return result;
    } finally {
      await Promise.all(refundable.map(([counter, key]) => counter.reward(key)));
    }
  };
}
