/** Gives up on a transfer that has stopped moving, however long a slow one may take. */
export type StallWatch = { signal: AbortSignal; moved(): void; stalled(): boolean; stop(): void };

export function watchForStall(ms: number, cancelled?: AbortSignal): StallWatch {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, ms);
  cancelled?.addEventListener("abort", abort);

  return {
    signal: controller.signal,
    moved() {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    },
    stalled: () => controller.signal.aborted && !cancelled?.aborted,
    stop() {
      clearTimeout(timer);
      cancelled?.removeEventListener("abort", abort);
    },
  };
}
