import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { connect } from "./prepare";

const RECONNECT_AFTER_MS = 500;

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

  async function listenOnce(): Promise<void> {
    const client = await connect(url);
    try {
      const lost = new Promise<Error>((resolve) => client.on("error", resolve));
      client.on("notification", ({ payload = "" }) => waiters.emit(payload));
      await client.query("listen signals");
      // Whatever was signalled while nobody listened, the waiters now look for themselves.
      wakeAll();
      await Promise.race([lost.then(onError), closed]);
    } finally {
      await client.end();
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
