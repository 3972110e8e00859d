import type { Database } from "@placecard/database";

import { DAY_SECONDS } from "../../lib/durations";
import { createCounter, digest, refuseIfOver } from "./counters";
import type { Guesser } from "./guess-limiter";

/** Counts one request for a code, or refuses it. Each code brings five guesses, so a day allows few. */
export function createCodeLimiter(database: Database): (asker: Guesser) => Promise<void> {
  // In this order, impatient taps that are refused do not use up the day's codes.
  const counters = [
    ["address", createCounter(database, "codes-by-address", 50, 15 * 60)],
    ["email", createCounter(database, "codes-in-a-row", 3, 5 * 60)],
    ["email", createCounter(database, "codes-in-a-day", 10, DAY_SECONDS)],
  ] as const;

  return async (asker) => {
    for (const [by, counter] of counters)
      refuseIfOver(counter, await counter.penalty(digest(asker[by])));
  };
}
