import type pg from "pg";
import sql from "sql-template-tag";

import { openPool, PATIENCE_MS, type Queries, queriesOn, transaction } from "./connection";
import { prepareDatabase } from "./prepare";
import { type UserDatabase, userDatabase } from "./user-database";

export type Database = {
  forSession(sessionId: string): UserDatabase;
  /**
   * A transaction that sees one organization, for work that no session stands behind. `patienceMs`
   * is the time that each of its statements may take.
   */
  inOrganization<T>(
    orgId: string,
    work: (queries: Queries) => Promise<T>,
    patienceMs?: number,
  ): Promise<T>;
  /** Sees every organization: for sign-in and scheduled work alone. */
  system: Queries & {
    pool: pg.Pool;
    transaction<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
  };
  close(): Promise<void>;
};

export type DatabaseOptions = {
  url: string;
  /** The most that the process may hold, with the one that listens for signals. */
  connections?: number;
  /** Hears of idle connections that broke. The pools replace them by themselves. */
  onError(error: Error): void;
};

/** Leaves five for requests, of which imports may hold two. */
export const LEAST_CONNECTIONS = 8;

/** Migrates the database and opens its pools. */
export async function openDatabase({
  url,
  connections = 12,
  onError,
}: DatabaseOptions): Promise<Database> {
  const role = await prepareDatabase(url);
  const forSystem = Math.floor(connections / 4);
  const tenants = openPool({ url, size: connections - forSystem - 1, role, onError });
  const system = openPool({ url, size: forSystem, onError });

  return {
    forSession: (sessionId) => userDatabase(tenants, sessionId),
    inOrganization: (orgId, work, patienceMs = PATIENCE_MS) =>
      transaction(
        tenants,
        async (queries) => {
          await queries.rows(sql`
          select set_config('placecard.org_id', ${orgId}, true), set_config('statement_timeout', ${patienceMs}, true)`);
          return work(queries);
        },
        patienceMs,
      ),
    system: {
      ...queriesOn(system),
      pool: system,
      transaction: (work) => transaction(system, work),
    },
    async close() {
      await Promise.all([tenants.end(), system.end()]);
    },
  };
}
