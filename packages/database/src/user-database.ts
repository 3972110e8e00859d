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
  transaction<T>(work: (queries: Queries, caller: Caller) => Promise<T>): Promise<T>;
  /** A transaction whose first `select` travels with the session check. */
  openedWith<Row extends object, T>(
    statement: Sql,
    work: (queries: Queries, opened: Opened<Row>) => Promise<T>,
  ): Promise<T>;
};

export function userDatabase(tenants: pg.Pool, sessionId: string): UserDatabase {
  /**
   * Naming `caller` makes the statement wait for the check, and `offset 0` keeps the planner from
   * undoing that. Before the check no organization is set, so it could see no row anyway.
   */
  async function enter<Row>(
    queries: Queries,
    statement: Sql,
  ): Promise<Omit<Opened<Row>, "commit">> {
    const entered = await queries.first<{ caller: Caller | null; found: true | null }>(sql`
      select * from enter_session(${sessionId}) caller left join lateral (
        select true as found, * from (${statement}) asked where caller is not null offset 0
      ) asked on true`);
    if (!entered?.caller) throw unauthenticated();
    const { caller, found, ...row } = entered;
    return { caller, row: found ? (row as Row) : undefined };
  }

  const openedWith: UserDatabase["openedWith"] = (statement, work) =>
    transaction(tenants, async (queries, commit) =>
      work(queries, { ...(await enter(queries, statement)), commit }),
    );

  return {
    openedWith,
    first: async <Row extends object>(statement: Sql) =>
      (await enter<Row>(queriesOn(tenants), statement)).row,
    transaction: (work) => openedWith(sql`select`, (queries, { caller }) => work(queries, caller)),
  };
}
