import { Refusal } from "@placecard/domain";

import { type OutboxEntry, sendable } from "./entry";
import type { Outbox } from "./outbox";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const NUDGE_EVERY_MS = 5000;

export type Sender = {
  /** Tries now, without waiting out a back-off. Resolves when nothing more can be sent for the moment. */
  flush(): Promise<void>;
  /** Like `flush`, but paced: where reads pass and one write does not, the signal seems to return all the time. */
  nudge(): Promise<void>;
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
  let nudgedAt = 0;

  const next = (): OutboxEntry | undefined =>
    stopped.aborted ? undefined : sendable(outbox.entries()).find(takes);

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
          failures = nudgedAt = 0;
        }
      });
    } catch (error) {
      const asked = error instanceof Refusal ? (error.details.retryAfterSeconds ?? 0) * 1000 : 0;
      tryAgainIn(Math.max(asked, Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++)));
    }
    running = null;
    if (!stopped.aborted) onPause();
    wake();
  }

  function wake(): void {
    if (!running && !backOff && next()) running = drain();
  }

  async function flush(): Promise<void> {
    clearTimeout(backOff);
    backOff = undefined;
    wake();
    while (running) await running;
  }

  outbox.store.subscribe(wake);
  stopped.addEventListener("abort", () => clearTimeout(backOff));
  wake();

  return {
    flush,
    async nudge() {
      if (backOff && Date.now() - nudgedAt < NUDGE_EVERY_MS) return tryAgainIn(NUDGE_EVERY_MS);
      if (backOff) nudgedAt = Date.now();
      await flush();
    },
  };
}
