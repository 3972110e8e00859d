import { Refusal } from "@placecard/domain";

import { type OutboxEntry, sendable } from "./entry";
import type { Outbox } from "./outbox";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const MOST_STRIKES = 2;

export type Sender = {
  /** Resolves when nothing more can be sent for the moment. */
  paused(): Promise<void>;
  /** Tries now, without waiting out a back-off, and resolves like `paused`. */
  flush(): Promise<void>;
  /** For when the signal returns: tries now, unless that has already failed to help. */
  nudge(): void;
};

type Options = {
  outbox: Outbox;
  /** Which entries are this sender's. */
  takes(entry: OutboxEntry): boolean;
  /** Takes the entry out of the outbox or parks it. Throws when it should be tried again. */
  deliver(entry: OutboxEntry): Promise<void>;
  /** Runs `work` while no other tab is sending. */
  exclusively(work: () => Promise<void>): Promise<void>;
  /** A run of sending has ended, with or without success. */
  onPause(): void;
  stopped: AbortSignal;
};

/** Sends its part of the outbox in order, whenever there is something to send. */
export function startSender({
  outbox,
  takes,
  deliver,
  exclusively,
  onPause,
  stopped,
}: Options): Sender {
  let running: Promise<void> | null = null;
  let backOff: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let nudged = false;
  /** How often each entry has failed although the server was within reach. */
  const strikes = new Map<string, number>();
  const strikesOf = (entry?: OutboxEntry): number => strikes.get(entry?.key ?? "") ?? 0;
  const rounds = (entry: OutboxEntry): number => Math.floor(strikesOf(entry) / MOST_STRIKES);

  /** An entry that keeps failing steps aside for those that do not depend on it. */
  function next(): OutboxEntry | undefined {
    if (stopped.aborted) return undefined;
    return sendable(outbox.entries())
      .filter(takes)
      .sort((a, b) => rounds(a) - rounds(b))[0];
  }

  function tryAgainIn(ms: number): void {
    clearTimeout(backOff);
    if (!stopped.aborted) backOff = setTimeout(() => void flush(), ms);
  }

  async function drain(): Promise<void> {
    try {
      await exclusively(async () => {
        await outbox.reload();
        for (let entry = next(); entry; entry = next()) {
          await deliver(entry);
          [failures, nudged] = [0, false];
        }
      });
    } catch (error) {
      const failed = next();
      if (failed && (nudged || (error instanceof Refusal && error.status === 500)))
        strikes.set(failed.key, strikesOf(failed) + 1);
      const asked = error instanceof Refusal ? (error.details.retryAfterSeconds ?? 0) * 1000 : 0;
      tryAgainIn(Math.max(asked, Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++)));
    }
    [running, nudged] = [null, false];
    if (!stopped.aborted) onPause();
    wake();
  }

  function wake(): void {
    if (!running && !backOff && next()) running = drain();
  }

  async function paused(): Promise<void> {
    while (running) await running;
  }

  function flush(): Promise<void> {
    clearTimeout(backOff);
    backOff = undefined;
    wake();
    return paused();
  }

  outbox.store.subscribe(wake);
  stopped.addEventListener("abort", () => clearTimeout(backOff));
  wake();

  return {
    paused,
    flush,
    nudge() {
      if (!next()) return;
      nudged = true;
      if (strikesOf(next()) < MOST_STRIKES) void flush();
    },
  };
}
