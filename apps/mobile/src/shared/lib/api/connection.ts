import { createStore, type StoreApi } from "zustand/vanilla";

const PROBE_EVERY_MS = 3000;
const BETWEEN_RECONNECTIONS_MS = 2000;

/** Whether the server can be reached, by the latest evidence. Unknown is not offline. */
export type Connection = {
  store: StoreApi<{ offline: boolean }>;
  report(reached: boolean): void;
  /** Asks the server now. */
  check(): void;
  /** Rests between calls: a proxy that fails only some routes would have each refetch end in another reconnection. */
  onReconnect(listener: () => void): () => void;
  stop(): void;
};

/** `probe` makes a request whose client calls `report`. It repeats while offline, since a Wi-Fi portal lets go without telling. */
export function watchConnection(probe: () => Promise<unknown>): Connection {
  const store = createStore(() => ({ offline: false }));
  let probes = 0;

  function check(): void {
    probes += 1;
    void probe()
      .catch(() => undefined)
      .finally(() => (probes -= 1));
  }
  const timer = setInterval(
    () => store.getState().offline && probes === 0 && check(),
    PROBE_EVERY_MS,
  );

  function onReconnect(listener: () => void): () => void {
    let resting: ReturnType<typeof setTimeout> | undefined;
    let missed = false;
    function tell(): void {
      if (store.getState().offline) return;
      missed = resting !== undefined;
      if (missed) return;
      resting = setTimeout(() => {
        resting = undefined;
        if (missed) tell();
      }, BETWEEN_RECONNECTIONS_MS);
      listener();
    }
    const unsubscribe = store.subscribe(tell);
    return () => {
      unsubscribe();
      clearTimeout(resting);
    };
  }

  return {
    store,
    check,
    report(reached) {
      if (store.getState().offline === reached) store.setState({ offline: !reached });
    },
    onReconnect,
    stop: () => clearInterval(timer),
  };
}
