import { type Caller, unauthenticated } from "@placecard/domain";
import type pg from "pg";
import sql, { type Sql } from "sql-template-tag";

import { openPool, type Queries, queriesOn, transaction } from "./connection";
import { prepareDatabase } from "./prepare";

/** The database as one signed-in user sees it. Each call first checks that the session still holds. */
export type UserDatabase = {
  /** One statement, in one round trip. */
  first<Row extends object>(statement: Sql): Promise<Row | undefined>;
  transaction<T>(work: (queries: Queries, caller: Caller) => Promise<T>): Promise<T>;
};

export type Database = {
  forSession(sessionId: string): UserDatabase;
  /** A transaction that sees one organization, for work that no session stands behind. */
  inOrganization<T>(orgId: string, work: (queries: Queries) => Promise<T>): Promise<T>;
  /** Sees every organization: for sign-in and scheduled work alone. */
  system: Queries & {
    pool: pg.Pool;
    transaction<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
  };
  close(): Promise<void>;
};

export type DatabaseOptions = {
  url: string;
  /** Hears of idle connections that broke. The pools replace them by themselves. */
  onError(error: Error): void;
};

const TENANT_CONNECTIONS = 8;
const SYSTEM_CONNECTIONS = 3;

async function enterSession(queries: Queries, sessionId: string): Promise<Caller> {
  const row = await queries.first<{ caller: Caller | null }>(
    sql`select enter_session(${sessionId}) as caller`,
  );
  if (!row?.caller) throw unauthenticated();
  return row.caller;
}

/** Migrates the database and opens its pools. */
export async function openDatabase({ url, onError }: DatabaseOptions): Promise<Database> {
  const role = await prepareDatabase(url);
  const tenants = openPool({ url, size: TENANT_CONNECTIONS, role, onError });
  const system = openPool({ url, size: SYSTEM_CONNECTIONS, onError });

  return {
    forSession: (sessionId) => ({
      first: <Row extends object>(statement: Sql) =>
        transaction(tenants, async (queries, commit) => {
          // Sent without waiting for the session check: should that fail, no organization is set
          // and the statement sees no row.
          const [, row] = await Promise.all([
            enterSession(queries, sessionId),
            queries.first<Row>(statement),
            commit(),
          ]);
          return row;
        }),
      transaction: (work) =>
        transaction(tenants, async (queries) =>
          work(queries, await enterSession(queries, sessionId)),
        ),
    }),
    inOrganization: (orgId, work) =>
      transaction(tenants, async (queries) => {
        await queries.rows(sql`select set_config('placecard.org_id', ${orgId}, true)`);
        return work(queries);
      }),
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
