import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { connect as dial } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { openDatabase, sql } from "@placecard/database";
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";

import { freePort } from "../../dev/ports";
import { linkTo } from "../support/database-link";
import { sendTo } from "../support/exchange";
import { upload } from "../support/files";
import { aLead, openHotel, type Person } from "../support/hotel";
import { runSourceServer } from "../support/production-server";
import { administer, filesOf, scratchDatabase } from "../support/real-server";
import { FILE_END, FILE_START, MULTIPART, startPost } from "../support/slow-request";

const WAIT = { timeout: 60_000, interval: 10 };

let scratch, database, link, server, port: number, origin: string, hotelId: string, mei: Person;

const run = () =>
  runSourceServer({
    DATABASE_URL: link.url,
    PORT: String(port),
    HOST: "127.0.0.1",
    TRUST_PROXY: "true",
  });

async function start() {
  server = await run();
}

beforeAll(async () => {
  scratch = await scratchDatabase();
  database = await openDatabase({ url: scratch.url, onError() {} });
  link = await linkTo(scratch.url);
});
beforeEach(async () => {
  port = await freePort();
  origin = `http://127.0.0.1:${port}`;
  await start();
  const hotel = await openHotel({ ...administer(database), send: sendTo(origin) });
  [hotelId, mei] = [hotel.id, await hotel.hire("Mei")];
});
afterEach(() => server.stop("SIGKILL"));
afterAll(async () => {
  await Promise.all([link.close(), database.close()]);
  await scratch.drop();
});

test("SIGTERM lets a long poll and an upload finish, and the process exits with 0", async () => {
  const unused = dial(port, "127.0.0.1").resume();
  const unusedClosed = once(unused, "close");
  const task = await mei.create("/tasks", { title: "Floor plan" });
  const news = await mei.read("/notifications/news");
  const poll = mei.read("/notifications/news", { since: news.stamp });
  const { sending, answer } = startPost(
    `${origin}/api/tasks/${task.id}/attachments`,
    mei.session.access_token,
    { "content-type": MULTIPART },
  );
  sending.write(FILE_START);
  await vi.waitFor(() => readdir(`${filesOf(scratch.url)}/${hotelId}/attachments`), WAIT);

  const exitCode = server.stop("SIGTERM");
  // Had these waited for the server's deadline, it would have cut the upload too.
  expect(await poll).toEqual(news);
  await unusedClosed;
  // The port closes once the last worker has heard.
  await vi.waitFor(() => expect(mei.get("/health")).rejects.toThrow(), WAIT);
  sending.end(`the rest${FILE_END}`);

  expect(await answer).toMatchObject({ status: 201, body: { size_bytes: 17 } });
  expect(await exitCode).toBe(0);
});

test("the file of an upload that SIGKILL cut short is removed later, and a whole one stays", async () => {
  const url = `/tasks/${(await mei.create("/tasks", { title: "Floor plan" })).id}/attachments`;
  const stored = () => readdir(`${filesOf(scratch.url)}/${hotelId}/attachments`);
  await mei.create(url, upload());
  const whole = await stored();
  startPost(`${origin}/api${url}`, mei.session.access_token, {
    "content-type": MULTIPART,
  }).sending.write(FILE_START);
  await expect.poll(stored, WAIT).toHaveLength(2);

  await server.stop("SIGKILL");
  await database.system.rows(sql`update loose_files set since = since - interval '25 hours'`);
  await start();
  await expect.poll(stored, WAIT).toEqual(whole);
});

test("SIGTERM ends the process while PostgreSQL is silent", async () => {
  link.silence();
  expect(await server.stop("SIGTERM").finally(link.mend)).toBe(0);
});

test("a taken port is reported once, and a killed server leaves no worker behind", async () => {
  const { message } = await run().catch((error) => error);
  expect(message.match(/Port \d+ is taken/g)).toHaveLength(1);

  const held = dial(port, "127.0.0.1");
  held.write("GET /api/health HTTP/1.1\r\nHost: localhost\r\n\r\n");
  await once(held, "data");
  // This waits for the end of the server's output, which a living worker would hold open.
  await server.stop("SIGKILL");
  await vi.waitFor(() => expect(held.closed).toBe(true), WAIT);
});

test("a worker that dies ends the server with 1, for its supervisor to restart", async () => {
  process.kill(await vi.waitUntil(server.workerPid, WAIT), "SIGKILL");
  expect(await server.exitCode()).toBe(1);
});

test(
  "kills and cut connections under load lose no acknowledged write and double none",
  { timeout: 240_000 },
  async ({ onTestFinished }) => {
    const acknowledged = new Map<string, string>();
    const failures: (number | string)[] = [];
    let writing = true;
    let retrying = true;
    onTestFinished(() => void (writing = retrying = false));

    // The leads carry no id, so only the key stands between a retry and a twin.
    async function writeUntilAcknowledged(key: string) {
      while (retrying) {
        const answer = await mei
          .post("/leads", aLead({ first_name: key }), { "idempotency-key": key })
          .catch(() => null);
        if (answer?.status === 201) return void acknowledged.set(key, answer.body.id);
        failures.push(answer?.status ?? "no answer");
        await sleep(50);
      }
    }
    const writers = Array.from({ length: 12 }, async () => {
      while (writing) await writeUntilAcknowledged(crypto.randomUUID());
    });
    async function grows(count: () => number) {
      const target = count() + 40;
      await vi.waitUntil(() => count() >= target, WAIT);
    }

    for (let kills = 0; kills < 2; kills++) {
      for (let cuts = 0; cuts < 4; cuts++) {
        await grows(() => acknowledged.size);
        link.cut();
        await grows(() => failures.length);
        link.mend();
      }
      await grows(() => acknowledged.size);
      await server.stop("SIGKILL");
      await start();
    }
    writing = false;
    await Promise.all(writers);

    const stored = await database.system.rows(sql`select first_name, id from leads`);
    expect(stored.map(({ first_name, id }) => [first_name, id]).sort()).toEqual(
      [...acknowledged].sort(),
    );
    expect(new Set(failures)).toEqual(new Set([503, "no answer"]));
  },
);
