import type { Database } from "@placecard/database";

import { DAY_SECONDS } from "../../lib/durations";
import { type Counter, createCounter, digest, refuseIfOver } from "./counters";

const WINDOW_SECONDS = 15 * 60;
const GUESSES_PER_ACCOUNT = 10;
const GUESSES_PER_ADDRESS = 100;

export type Guesser = { email: string; address: string };

/** Runs one try at a secret, unless there have been too many wrong ones. A wrong one gives null. */
export type GuessLimiter = <T>(
  guesser: Guesser,
  guess: () => Promise<T | null>,
) => Promise<T | null>;

type Count = [counter: Counter, key: string];

/**
 * Only wrong tries count. Someone who has signed in from an address before has a count of their
 * own there, so neither tries on other accounts from the hotel's address nor tries from elsewhere lock them out.
 */
export function createGuessLimiter(database: Database): GuessLimiter {
  const byAccount = createCounter(database, "account", GUESSES_PER_ACCOUNT, WINDOW_SECONDS);
  const byAddress = createCounter(database, "address", GUESSES_PER_ADDRESS, WINDOW_SECONDS);
  const familiar = createCounter(database, "familiar", 1, 30 * DAY_SECONDS);

  return async ({ email, address }, guess) => {
    const pair = digest(`${email} ${address}`);
    const counters: Count[] = (await familiar.get(pair))
      ? [[byAccount, pair]]
      : [
          [byAccount, digest(email)],
          [byAddress, digest(address)],
        ];

    // Each try is counted before it is made, so that many at once cannot slip past the limit.
    let refundable: Count[] = [];
    try {
      for (const [counter, key] of counters) {
        const counted = await counter.penalty(key);
        refundable.push([counter, key]);
        refuseIfOver(counter, counted);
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
