import { readdir } from "node:fs/promises";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

import { API_HEADER, PAGE_SIZE } from "@placecard/domain";
import { beforeAll, expect, test, vi } from "vitest";

import { realServerForSuite } from "../support/backends";
import { pdf, upload } from "../support/files";
import { aLead, openHotel, type Person } from "../support/hotel";
import { FILE_START, MULTIPART, startPost } from "../support/slow-request";

const MB = 1024 * 1024;
const JSON_TYPE = "application/json";

const server = realServerForSuite();
let mei: Person, hotelId: string, taskId: string;
beforeAll(async () => {
  const hotel = await openHotel(server);
  [hotelId, mei] = [hotel.id, await hotel.hire("Mei")];
  taskId = (await mei.create("/tasks", { title: "Floor plan" })).id;
});

const ATTACH = "/tasks/{id}/attachments";
const urlOf = (path: string) => path.replace("{id}", taskId);
const post = (path: string, headers: object) =>
  startPost(`${server.origin}/api${urlOf(path)}`, mei.session.access_token, headers);
const storedFiles = () =>
  readdir(server.services.files.pathOf(`${hotelId}/attachments`)).catch(() => []);
const filesBecome = (count: number) =>
  vi.waitFor(async () => expect(await storedFiles()).toHaveLength(count), 30_000);

test.each([
  [413, ATTACH, {}],
  [415, ATTACH, { "content-type": "application/pdf" }],
  [401, ATTACH, { authorization: "Bearer stale" }],
  [404, `/tasks/${crypto.randomUUID()}/attachments`, {}],
])("fetch gets its %i for 12 MB ten times running", async (status, path, headers) => {
  const form = upload("plan.pdf", pdf(12 * MB));
  for (let round = 0; round < 10; round++) {
    expect(await mei.post(urlOf(path), form, headers)).toMatchObject({
      status,
      headers: { [API_HEADER]: "1" },
      body: { error: { message: expect.any(String) } },
    });
    expect((await mei.post("/leads", aLead())).status).toBe(201);
  }
  expect(await storedFiles()).toEqual([]);
});

test.each([
  [JSON_TYPE, "/leads"],
  [MULTIPART, ATTACH],
])("%s that announces too much is refused before its first byte", async (type, path) => {
  const { answer } = post(path, { "content-type": type, "content-length": 11 * MB });
  expect(await answer).toMatchObject({ status: 413, body: { error: { code: "too_large" } } });
});

test.each([
  [JSON_TYPE, "/leads", '{"notes":"', MB / 2],
  [MULTIPART, ATTACH, FILE_START, 11 * MB],
])("chunked %s is refused before its end", async (type, path, start, bytes) => {
  const { sending, answer } = post(path, { "content-type": type });
  sending.write(start + "x".repeat(bytes));

  expect(await answer).toMatchObject({ status: 413, body: { error: { code: "too_large" } } });
  expect(await storedFiles()).toEqual([]);
});

// Browsers and phones read nothing until they have sent everything; proxies ask for "close".
test.each([
  ["keep-alive", ["413", "200"]],
  ["close", ["413"]],
])(
  "a slow client that reads last gets its answer, with connection: %s",
  async (connection, statuses) => {
    const socket = connect(Number(new URL(server.origin).port), "127.0.0.1").pause();
    const write = promisify(socket.write.bind(socket));
    const chunk = (content: string) => `${content.length.toString(16)}\r\n${content}\r\n`;
    const head = [
      `POST /api${urlOf(ATTACH)} HTTP/1.1`,
      "host: localhost",
      `authorization: Bearer ${mei.session.access_token}`,
      `content-type: ${MULTIPART}`,
      "transfer-encoding: chunked",
      `connection: ${connection}`,
    ];

    await write(`${head.join("\r\n")}\r\n\r\n${chunk(FILE_START + "x".repeat(11 * MB))}`);
    await sleep(1000);
    await write(chunk("x".repeat(8 * MB)) + chunk(""));
    if (connection === "keep-alive")
      await write("GET /api/health HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\n\r\n");

    expect((await text(socket)).match(/(?<=HTTP\/1.1 )\d+/g)).toEqual(statuses);
  },
);

test("an upload that its sender abandons leaves no file", async () => {
  const { sending } = post(ATTACH, { "content-type": MULTIPART, "content-length": 5 * MB });
  sending.write(FILE_START + "x".repeat(MB));
  await filesBecome(1);

  sending.destroy();
  await filesBecome(0);
  expect(server.log.join("")).not.toMatch(/"status":5/);
});

test("names that grow under normalisation give a cursor that fits a proxy's 8 KB", async () => {
  for (let index = 0; index <= PAGE_SIZE; index++)
    await mei.create("/accounts", { name: String(index).padStart(200, "ﷺ") });

  const { next_cursor } = await mei.read("/accounts");
  expect(next_cursor.length).toBeLessThan(8000);
  expect(await mei.list("/accounts", { cursor: next_cursor })).toHaveLength(1);
});
