import { afterAll, afterEach, beforeAll, describe } from "vitest";

import { StandIn } from "../stand-in/stand-in";
import { type RealServer, startRealServer } from "./real-server";

type Running = { setNow(instant: string | null): void; stop?(): Promise<void> };

/** Gives an object that becomes the running backend before the suite's first test. */
function forSuite<T extends Running>(start: () => T | Promise<T>): T {
  const backend = {} as T;
  beforeAll(async () => void Object.assign(backend, await start()));
  afterEach(() => backend.setNow(null));
  afterAll(() => backend.stop?.());
  return backend;
}

export const realServerForSuite = (settings = {}): RealServer =>
  forSuite(() => startRealServer(settings));

/** Runs the same tests on the real server and on the stand-in, so that the two cannot drift. */
export function describeContract(name: string, suite: (backend: StandIn["backend"]) => void) {
  describe(`${name}, on the server`, () => suite(realServerForSuite()));
  describe(`${name}, on the stand-in`, () => suite(forSuite(() => new StandIn().backend)));
}
