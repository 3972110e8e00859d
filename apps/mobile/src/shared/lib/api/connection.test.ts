import { expect, onTestFinished, test, vi } from "vitest";

import { watchConnection } from "./connection";

test("a connection that keeps coming and going is told of at once, and then once more after a rest", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const connection = watchConnection(async () => undefined);
  const listener = vi.fn();
  connection.onReconnect(listener);

  for (let turn = 0; turn < 10; turn += 1) [false, true].forEach(connection.report);
  expect(listener).toHaveBeenCalledTimes(1);
  vi.advanceTimersByTime(60_000);
  expect(listener).toHaveBeenCalledTimes(2);
});
