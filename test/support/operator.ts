import { randomBytes } from "node:crypto";

import { execa } from "execa";

import { databaseUrl, dropDatabase, onServer } from "../../dev/local-postgres";

/** An empty database as the manual has it made: its owner has CREATEROLE and is no superuser. */
export async function ownedDatabase() {
  const name = `placecard_test_${randomBytes(6).toString("hex")}`;
  const url = Object.assign(new URL(databaseUrl(name)), { username: name, password: name });
  url.searchParams.delete("host");
  await onServer(async (client) => {
    await client.query(
      `create role ${name} login createrole password '${name}'; grant ${name} to current_user`,
    );
    await client.query(`create database ${name} owner ${name} template template0 encoding 'UTF8'`);
  });
  return {
    url: url.href,
    async drop() {
      await dropDatabase(name);
      await onServer((client) => client.query(`drop role ${name}`));
    },
  };
}

/** Runs `npm run admin` with a line of arguments that have no spaces in them. */
export const adminCommandOn =
  (DATABASE_URL: string) =>
  (line: string, input = "") =>
    execa("npm", ["run", "-s", "admin", "--", ...line.split(" ")], {
      env: { DATABASE_URL },
      input,
      reject: false,
    });
