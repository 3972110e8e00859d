import { Refusal } from "@placecard/domain";

import type { ApiAnswer, ApiClient } from "../api/api-client";
import { type OutboxEntry, sendable } from "./entry";
import type { Outbox } from "./outbox";
import type { OwnVersions } from "./own-versions";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

export type Sender = {
  /** Tries now, without waiting out a back-off. Resolves when nothing more can be sent for the moment. */
  flush(): Promise<void>;
  stop(): void;
};

type Options = {
  outbox: Outbox;
  client: ApiClient;
  ownVersions: OwnVersions;
  /** Runs `work` while no other tab is sending. */
  exclusively(work: () => Promise<void>): Promise<void>;
  /** Runs before the entry leaves the outbox, so that its record is never missing from the screen. */
  onAccepted(entry: OutboxEntry, answer: ApiAnswer): Promise<void>;
  onRefused(entry: OutboxEntry, refusal: Refusal): Promise<void>;
  /** A run of sending has ended, with or without success. */
  onPause(): void;
};

/** Sending it again unchanged cannot help. An ended session and a busy server pass by themselves. */
function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && ![401, 429, 500, 503].includes(error.status);
}

/** Sends the outbox in order, whenever it has something to send. */
export function startSender({
  outbox,
  client,
  ownVersions,
  exclusively,
  onAccepted,
  onRefused,
  onPause,
}: Options): Sender {
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
  let backOff: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const next = (): OutboxEntry | undefined =>
    stopping.signal.aborted ? undefined : sendable(outbox.entries())[0];

  async function deliver(entry: OutboxEntry): Promise<void> {
    const { request, subject, base } = entry;
    const updated_at = base && (await ownVersions.advance(subject.id, base));
    try {
      const answer = await client.send({
        ...request,
        body: { ...request.body, updated_at, saved_at: entry.savedAt },
        idempotencyKey: entry.key,
        signal: stopping.signal,
      });
      // After a kill anywhere below, the entry is sent again and gets the same answer.
      await ownVersions.note(entry, answer.touched);
      await onAccepted(entry, answer);
      await outbox.remove([entry.key]);
    } catch (error) {
      if (!isFinal(error)) throw error;
      await onRefused(entry, error);
      await outbox.setRefusal(entry.key, error.toJSON());
    }
  }

  async function drain(): Promise<void> {
    try {
      await exclusively(async () => {
        await outbox.reload();
        for (let entry = next(); entry; entry = next()) {
          await deliver(entry);
          failures = 0;
        }
      });
    } catch (error) {
      const asked = error instanceof Refusal ? (error.details.retryAfterSeconds ?? 0) * 1000 : 0;
      const wait = Math.max(asked, Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++));
      if (!stopping.signal.aborted) backOff = setTimeout(() => void flush(), wait);
    }
    running = null;
    if (!stopping.signal.aborted) onPause();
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

  const unsubscribe = outbox.store.subscribe(wake);
  wake();

  return {
    flush,
    stop() {
      stopping.abort();
      clearTimeout(backOff);
      unsubscribe();
    },
  };
}
