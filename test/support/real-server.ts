import { randomBytes } from "node:crypto";

import {
  addOrganization,
  commandLine,
  createApp,
  createLogger,
  openServices,
  saveSpace,
  startServer,
} from "@placecard/api";
import { type Database, sql } from "@placecard/database";
import { hashPassword } from "better-auth/crypto";

import { createAccount, newcomer } from "../../apps/api/src/modules/people/people.service";
import { dropDatabase, ensureDatabase, filesFolder } from "../../dev/local-postgres";
import { sendTo } from "./exchange";

export const AUTH_SECRET = "a secret for tests that is long enough to pass";

export const filesOf = (databaseUrl: string) => filesFolder(new URL(databaseUrl).pathname.slice(1));

export async function scratchDatabase() {
  const name = `placecard_test_${randomBytes(6).toString("hex")}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

const hashes: Record<string, Promise<string>> = {};

/** What an administrator does, straight on the database. */
export function administer(database: Database) {
  return {
    addOrganization: (input) => addOrganization(database, input),
    async addUser({ password, ...person }) {
      // Hashing is slow on purpose, and nearly everyone in the tests has the same password.
      const hash = await (hashes[password] ??= hashPassword(password));
      const id = crypto.randomUUID();
      const add = (system) => createAccount(system, id, newcomer.parse(person), hash);
      if (!(await database.system.transaction(add))) throw new Error(`${person.email} is taken`);
      return id;
    },
    addSpace: async (id, input) => (await saveSpace(database, commandLine(id), input)).id,
    deactivate: (userId: string) =>
      database.system.rows(sql`update profiles set active = false where id = ${userId}`),
  };
}

export function servicesOn(databaseUrl: string, settings = {}, log: string[] = []) {
  return openServices(
    {
      databaseUrl,
      publicUrl: "https://crm.example.com",
      host: "127.0.0.1",
      port: 0,
      authSecret: AUTH_SECRET,
      trustProxy: true,
      filesDir: filesOf(databaseUrl),
      ...settings,
    },
    createLogger("info", { write: (line) => log.push(line) }),
  );
}

/** The server, in this process, on an existing database. */
export async function serveDatabase(databaseUrl: string, settings = {}) {
  const log: string[] = [];
  let now: Date | null = null;
  const services = {
    ...(await servicesOn(databaseUrl, settings, log)),
    clock: () => now ?? new Date(),
  };
  const app = createApp(services);
  const { port, stop } = await startServer(app, services);
  const origin = `http://127.0.0.1:${port}`;
  return {
    ...administer(services.database),
    app,
    services,
    origin,
    log,
    stop,
    send: sendTo(origin),
    /** Stops the server's clock at an instant, or lets it run again. */
    setNow(instant: string | null) {
      now = instant ? new Date(instant) : null;
    },
  };
}

/** The server on a database of its own, which goes when it stops. */
export async function startRealServer(settings = {}) {
  const database = await scratchDatabase();
  const server = await serveDatabase(database.url, settings).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return { ...server, database, stop: () => server.stop().finally(database.drop) };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
