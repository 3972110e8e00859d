import { fileURLToPath } from "node:url";

import { runner } from "node-pg-migrate";
import pg from "pg";

import { PATIENCE_MS } from "./connection";
import { isUnavailable, SetupError } from "./errors";
import { ensureTenantRole } from "./tenant-role";

/** The build copies this folder to the same place beside the bundle. */
export const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));

function clientFor(url: string): pg.Client {
  try {
    return new pg.Client({
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE_MS,
      connectionTimeoutMillis: PATIENCE_MS,
    });
  } catch (cause) {
    throw new SetupError(
      `DATABASE_URL cannot be used (${(cause as Error).message}): correct it, with its user and password percent-encoded.`,
    );
  }
}

export async function connect(url: string): Promise<pg.Client> {
  const client = clientFor(url);
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const server = `PostgreSQL at ${client.host}:${client.port}`;
    const message = isUnavailable(cause)
      ? `${server} does not answer: start it, or set DATABASE_URL in .env to a server that runs.`
      : `${server} refused the login (${(cause as Error).message}): correct DATABASE_URL.`;
    throw new SetupError(message, { cause });
  }
}

async function requireUsable(client: pg.Client): Promise<void> {
  const {
    rows: [found],
  } = await client.query<{ encoding: string; writable: boolean }>(
    "select getdatabaseencoding() as encoding, has_schema_privilege('public', 'create') as writable",
  );
  // Another encoding would serve until the first client whose name it cannot hold.
  if (found?.encoding !== "UTF8")
    throw new SetupError(
      `The database ${client.database} is not UTF-8: make one with \`createdb --encoding UTF8 --template template0\`.`,
    );
  if (!found.writable)
    throw new SetupError(
      `${client.user} may not create tables in ${client.database}: make that user the database's owner.`,
    );
}

/** Brings the database up to date and gives the tenant role's name. */
export async function prepareDatabase(url: string): Promise<string> {
  const client = await connect(url);
  try {
    await requireUsable(client);
    // Servers that start together take turns. The lock goes with the connection.
    await client.query("select pg_advisory_lock(hashtext('placecard.prepare'))");
    await runner({
      dbClient: client,
      dir: migrationsFolder,
      migrationsTable: "migrations",
      direction: "up",
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
    return await ensureTenantRole(client);
  } finally {
    await client.end();
  }
}
