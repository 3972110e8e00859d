import { expect, test } from "vitest";

import { StandIn } from "../stand-in/stand-in";
import { realServerForSuite } from "../support/backends";
import { simulate } from "./simulation";

const server = realServerForSuite();

function expectSound({ lost, doubled, wrong, kills, faults, conflicts }) {
  expect({ lost, doubled, wrong }).toEqual({ lost: [], doubled: [], wrong: [] });
  expect(Math.min(kills, faults, conflicts)).toBeGreaterThan(0);
}

test.each([1, 2, 3])("on the stand-in, seed %i loses and doubles nothing", async (seed) => {
  expectSound(await simulate(new StandIn().backend, seed, 400));
});

test("on the server, nothing is lost or doubled", async () => {
  expectSound(await simulate(server, 4, 300));
});

test.each([
  ["no idempotency key", "doubled"],
  ["no wait for storage", "lost"],
] as const)("with %s, writes are %s", async (sabotage, harm) => {
  expect((await simulate(new StandIn().backend, 1, 300, sabotage))[harm]).not.toEqual([]);
});
