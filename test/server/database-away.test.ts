import { sql } from "@placecard/database";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { linkTo } from "../support/database-link";
import { upload } from "../support/files";
import { aLead, openHotel, PASSWORD, type Person, signIn } from "../support/hotel";
import { scratchDatabase, serveDatabase } from "../support/real-server";

let database, link, server, mei: Person, task;
beforeAll(async () => {
  database = await scratchDatabase();
  link = await linkTo(database.url);
  server = await serveDatabase(link.url);
  mei = await (await openHotel(server)).hire("Mei");
  task = await mei.create("/tasks", { title: "Floor plan" });
});
afterAll(async () => {
  await link.close();
  await server.stop();
  await database.drop();
});

/** One request for each way that the server reaches the database. */
const requests = {
  health: () => mei.get("/health"),
  read: () => mei.get("/leads"),
  write: () => mei.post("/leads", aLead(), { "idempotency-key": crypto.randomUUID() }),
  upload: () => mei.post(`/tasks/${task.id}/attachments`, upload()),
  signIn: () => mei.post("/auth/login", { email: mei.email, password: PASSWORD }),
  refresh: () => mei.post("/auth/refresh", { refresh_token: mei.session.refresh_token }),
  signOut: () => mei.post("/auth/logout", { refresh_token: mei.session.refresh_token }),
};

async function hearsSignals() {
  const { signals, database } = server.services;
  const until = AbortSignal.timeout(500);
  const signalled = signals.next("test", until);
  await database.system.rows(sql`select pg_notify('signals', 'test')`);
  await signalled;
  return !until.aborted;
}

test.each(["cut", "silence"])(
  "after a %s on the way to PostgreSQL the server answers 503, and recovers by itself",
  { timeout: 120_000 },
  async (fault) => {
    link[fault]();
    await Promise.all(
      Object.entries(requests).map(async ([name, send]) =>
        expect.soft(await send(), name).toMatchObject({
          status: 503,
          headers: { "retry-after": "2" },
          body: { error: { code: "unavailable" } },
        }),
      ),
    );

    link.mend();
    expect((await requests.refresh()).status).toBe(200);
    expect((await requests.write()).status).toBe(201);
    await signIn(server, mei);
    await vi.waitUntil(hearsSignals, 60_000);
  },
);
