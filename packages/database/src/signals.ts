import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type pg from "pg";

import { PATIENCE_MS } from "./connection";
import { connect } from "./prepare";

const RECONNECT_AFTER_MS = 500;
const CHECK_EVERY_MS = 5000;

const LISTEN = { text: "listen signals", query_timeout: PATIENCE_MS };

/** Hears `pg_notify('signals', key)` from every server, on one connection however many wait. */
export type Signals = {
  /** Resolves at the next signal for `key`, when one may have been missed, or when `until` aborts. */
  next(key: string, until: AbortSignal): Promise<void>;
  /** Lets everyone who waits go. */
  close(): Promise<void>;
};

export function listenForSignals(url: string, onError: (error: Error) => void): Signals {
  const waiters = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();
  const closed = new Promise((resolve) => closing.signal.addEventListener("abort", resolve));
  const wakeAll = (): void => waiters.eventNames().forEach((key) => waiters.emit(key));

  /** Fails once the connection is silent or closed. */
  async function keepListening(client: pg.Client): Promise<never> {
    await client.query(LISTEN);
    // Whatever was signalled while nobody listened, the waiters now look for themselves.
    wakeAll();
    for (;;) {
      // A dead connection is as quiet as one without news. Asking again tells them apart.
      await sleep(CHECK_EVERY_MS, undefined, { ref: false });
      await client.query(LISTEN);
    }
  }

  async function listenOnce(): Promise<void> {
    const client = await connect(url);
    try {
      const lost = new Promise((_resolve, reject) => client.on("error", reject));
      client.on("notification", ({ payload = "" }) => waiters.emit(payload));
      await Promise.race([keepListening(client), lost, closed]);
    } finally {
      // `end` would wait for an answer that a silent database never gives.
      client.connection.stream.destroy();
    }
  }

  async function listen(): Promise<void> {
    while (!closing.signal.aborted) {
      await listenOnce().catch(onError);
      await Promise.race([sleep(RECONNECT_AFTER_MS), closed]);
    }
  }
  const listening = listen();

  return {
    next: (key, until) =>
      new Promise((resolve) => {
        function wake(): void {
          waiters.off(key, wake);
          resolve();
        }
        waiters.on(key, wake);
        until.addEventListener("abort", wake);
        if (closing.signal.aborted) wake();
      }),
    close() {
      closing.abort();
      wakeAll();
      return listening;
    },
  };
}
