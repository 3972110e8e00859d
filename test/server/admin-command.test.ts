import { randomBytes } from "node:crypto";

import { execa } from "execa";
import { afterAll, beforeAll, expect, test } from "vitest";

import { databaseUrl, dropDatabase, onServer } from "../../dev/local-postgres";
import { aLead, clientOf, PASSWORD } from "../support/hotel";
import { serveDatabase } from "../support/real-server";

// Everything here runs as a database owner who has CREATEROLE and is no superuser.
const name = `placecard_test_${randomBytes(6).toString("hex")}`;
const url = Object.assign(new URL(databaseUrl(name)), { username: name, password: name });
url.searchParams.delete("host");

beforeAll(() =>
  onServer(async (client) => {
    await client.query(
      `create role ${name} login createrole password '${name}'; grant ${name} to current_user`,
    );
    await client.query(`create database ${name} owner ${name}`);
  }),
);
afterAll(async () => {
  await dropDatabase(name);
  await onServer((client) => client.query(`drop role ${name}`));
});

const admin = (args: string[], input = "") =>
  execa("npm", ["run", "-s", "admin", "--", ...args], {
    env: { DATABASE_URL: url.href },
    input,
    reject: false,
  });
const addOrganization = (zone = "Asia/Kolkata") =>
  admin([
    "add-organization",
    "--name",
    "Lotus",
    "--time-zone",
    zone,
    "--currency",
    "INR",
    "--region",
    "IN",
  ]);

test("an organization and a user added on the command line can work", async () => {
  const organization = (await addOrganization()).stdout;
  const addUser = (password) =>
    admin(
      [
        "add-user",
        "--organization",
        organization,
        "--email",
        "Mei@example.com",
        "--name",
        "Mei",
        "--role",
        "staff",
        "--password-stdin",
      ],
      password,
    );

  expect(await addUser("short")).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("password is too short"),
  });
  const user = (await addUser(`${PASSWORD}\n`)).stdout;
  expect(await addUser("another password")).toMatchObject({
    exitCode: 1,
    stderr: "mei@example.com already has an account",
  });

  const server = await serveDatabase(url.href);
  try {
    const session = await clientOf(server.send).create("/auth/login", {
      email: "mei@example.com",
      password: PASSWORD,
    });
    const mei = clientOf(server.send, session.access_token);
    await mei.create("/leads", aLead());
    expect(await mei.list("/leads", { q: "priya" })).toMatchObject([
      { org_id: organization, created_by: user },
    ]);
  } finally {
    await server.stop();
  }
});

test("a wrong value is named, with no stack", async () => {
  expect(await addOrganization("Asia/Atlantis")).toMatchObject({
    exitCode: 1,
    stdout: "",
    stderr: "time_zone is not a valid value",
  });
});
