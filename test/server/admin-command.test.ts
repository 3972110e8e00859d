import { openDatabase } from "@placecard/database";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { databaseUrl, dropDatabase, onServer } from "../../dev/local-postgres";
import { aLead, clientOf, PASSWORD } from "../support/hotel";
import { adminCommandOn, ownedDatabase } from "../support/operator";
import { scratchDatabase, serveDatabase } from "../support/real-server";

let database: Awaited<ReturnType<typeof ownedDatabase>>;
beforeAll(async () => void (database = await ownedDatabase()));
afterAll(() => database.drop());

const admin = (line: string, input?: string) => adminCommandOn(database.url)(line, input);
const addUser = (organization: string, password: string) =>
  admin(
    `add-user --organization ${organization} --email Mei@example.com --name Mei --role staff --password-stdin`,
    password,
  );
const refusal = (...lines: string[]) => ({ exitCode: 1, stdout: "", stderr: lines.join("\n") });

test("a user added on the command line can work, until set-password ends their sessions", async () => {
  const { stdout: organization } = await admin(
    "add-organization --name Lotus --time-zone Asia/Kolkata --currency INR --region IN",
  );
  const user = (await addUser(organization, `${PASSWORD}\n`)).stdout;
  expect(await addUser(organization, "another password")).toMatchObject(
    refusal(
      "--email mei@example.com already has an account: give another address, or run set-password.",
    ),
  );

  const server = await serveDatabase(database.url);
  onTestFinished(() => server.stop());
  const signIn = (password: string) =>
    clientOf(server.send).post("/auth/login", { email: "mei@example.com", password });
  const mei = clientOf(server.send, (await signIn(PASSWORD)).body.access_token);
  await mei.create("/leads", aLead());
  expect(await mei.list("/leads", { q: "priya" })).toMatchObject([
    { org_id: organization, created_by: user },
  ]);

  await admin("set-password --email MEI@example.com --password-stdin", "a newer password\n");
  expect((await mei.get("/leads")).status).toBe(401);
  expect((await signIn(PASSWORD)).status).toBe(401);
  expect((await signIn("a newer password")).status).toBe(200);
});

test("a wrong value is told by its option, with the cure and no stack", async () => {
  expect(
    await admin(
      "add-organization --name Lotus --time-zone Asia/Atlantis --currency rupee --region IN",
    ),
  ).toMatchObject(
    refusal(
      "--time-zone is not a valid value: give a zone's name, such as Asia/Kolkata.",
      "--currency is not a valid value: give a three-letter currency code, such as INR.",
    ),
  );
  expect(await addUser(crypto.randomUUID(), PASSWORD)).toMatchObject(
    refusal("--organization names no organization: give an id that list-organizations prints."),
  );
  expect(
    await admin("set-password --email mei@example.com --password-stdin", "short"),
  ).toMatchObject(
    refusal("--password-stdin is too short: send 8 to 128 characters on standard input."),
  );
});

test("a database that cannot serve is refused with the cure", async () => {
  const others = await scratchDatabase();
  const latin = `${others.name}_latin`;
  onTestFinished(() => others.drop().then(() => dropDatabase(latin)));
  await onServer((client) =>
    client.query(`create database ${latin} template template0 encoding 'LATIN1' locale 'C'`),
  );
  const open = (url: string) => expect(openDatabase({ url, onError() {} })).rejects;

  await open("postgres://placecard:half/half@localhost/placecard").toThrow("percent-encoded");
  await open(databaseUrl(latin)).toThrow("is not UTF-8");
  await open(Object.assign(new URL(database.url), { pathname: others.name }).href).toThrow(
    "the database's owner",
  );
});
