import { type Caller, unauthenticated } from "@placecard/domain";
import type pg from "pg";
import sql, { type Sql } from "sql-template-tag";

import { type Queries, queriesOn, transaction } from "./connection";

type Opened<Row> = {
  caller: Caller;
  row: Row | undefined;
  /** May be called without waiting for the last statements, to save a round trip. */
  commit(): Promise<unknown>;
};

/** The database as one signed-in user sees it. Each call first checks that the session still holds. */
export type UserDatabase = {
  /** One `select`, in one round trip. */
  first<Row extends object>(statement: Sql): Promise<Row | undefined>;
  caller(): Promise<Caller>;
  transaction<T>(work: (queries: Queries, caller: Caller) => Promise<T>): Promise<T>;
  /** A transaction whose first `select` travels with the session check. */
  openedWith<Row extends object, T>(
    statement: Sql,
    work: (queries: Queries, opened: Opened<Row>) => Promise<T>,
  ): Promise<T>;
};

const CALLER = sql`
  select json_build_object('profile', json_build_object('id', p.id, 'role', p.role), 'organization', o) as caller
  from profiles p, organizations o where p.id = (select current_user_id())`;

export function userDatabase(tenants: pg.Pool, sessionId: string): UserDatabase {
  /**
   * Naming `entered` makes the statement wait for the check, and `offset 0` keeps the planner from
   * undoing that. Before the check no organization is set, so it could see no row anyway.
   */
  async function enter<Row>(queries: Queries, statement: Sql): Promise<Row | undefined> {
    const result = await queries.first<{ entered: boolean; found: true | null }>(sql`
      select * from enter_session(${sessionId}) entered left join lateral (
        select true as found, * from (${statement}) asked where entered offset 0
      ) asked on true`);
    if (!result?.entered) throw unauthenticated();
    const { entered: _, found, ...row } = result;
    return found ? (row as Row) : undefined;
  }

  async function enterAsCaller(queries: Queries): Promise<Caller> {
    const row = await enter<{ caller: Caller }>(queries, CALLER);
    if (!row) throw unauthenticated();
    return row.caller;
  }

  function openedWith<Row extends object, T>(
    statement: Sql,
    work: (queries: Queries, opened: Opened<Row>) => Promise<T>,
  ): Promise<T> {
    return transaction(tenants, async (queries, commit) => {
      const [caller, row] = await Promise.all([
        enterAsCaller(queries),
        queries.first<Row>(statement),
      ]);
      return work(queries, { caller, row, commit });
    });
  }

  return {
    openedWith,
    first: (statement) => enter(queriesOn(tenants), statement),
    caller: () => enterAsCaller(queriesOn(tenants)),
    transaction: (work) =>
      transaction(tenants, async (queries) => work(queries, await enterAsCaller(queries))),
  };
}
