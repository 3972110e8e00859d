import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import { userInfo } from "node:os";

import { loadEnvironment, readVariables, settingSchemas } from "@placecard/api";
import { connect, isUnavailable, SetupError } from "@placecard/database";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/run/postgresql", "/tmp"];
const ENV_LINE = "DATABASE_URL=postgres://USER:PASSWORD@localhost/postgres";

function configuredUrl(): string | undefined {
  return readVariables({ DATABASE_URL: settingSchemas.DATABASE_URL.optional() }, loadEnvironment())
    .DATABASE_URL;
}

/** The PostgreSQL server that development, tests and benchmarks make their own databases on. */
function serverUrl(): string {
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const local = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  return configuredUrl() ?? (socket ? `${local}?host=${socket}` : local);
}

export function databaseUrl(name: string): string {
  return serverUrl().replace(/^([a-z]+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

type Client = Awaited<ReturnType<typeof connect>>;

export async function onServer<T>(work: (client: Client) => Promise<T>): Promise<T> {
  const client = await connect(serverUrl()).catch((error: SetupError) => {
    if (configuredUrl() || isUnavailable(error.cause)) throw error;
    const { username } = userInfo();
    throw new SetupError(
      `PostgreSQL refused ${username}: run \`sudo -u postgres createuser --createdb --createrole ${username}\`, or put ${ENV_LINE} in .env.`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

function lacksRights({ user }: Client): SetupError {
  return new SetupError(
    `${user} may not create databases and roles: run \`sudo -u postgres psql -c 'alter role "${user}" createdb createrole'\`, or put ${ENV_LINE} in .env.`,
  );
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    const existing = await client.query("select from pg_database where datname = $1", [name]);
    if (existing.rowCount) return;
    const able = await client.query(
      "select from pg_roles where rolname = current_user and (rolsuper or (rolcreatedb and rolcreaterole))",
    );
    if (!able.rowCount) throw lacksRights(client);
    await client.query(
      `create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
  return databaseUrl(name);
}

export const filesFolder = (databaseName: string): string => `data/${databaseName}`;

/** Drops a database, with its files and the tenant role that was made for it. */
export async function dropDatabase(name: string): Promise<void> {
  await rm(filesFolder(name), { recursive: true, force: true });
  await onServer(async (client) => {
    await client.query(`drop database if exists ${client.escapeIdentifier(name)} with (force)`);
    await client.query(`drop role if exists ${client.escapeIdentifier(`${name}_tenant`)}`);
  });
}
