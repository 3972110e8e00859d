import pg from "pg";
import sql, { type Sql } from "sql-template-tag";

/** Runs statements, on a pool or inside a transaction. */
export type Queries = {
  rows<Row extends object>(statement: Sql): Promise<Row[]>;
  first<Row extends object>(statement: Sql): Promise<Row | undefined>;
};

const statementNames = new Map<string, string>();

/** Values travel as parameters, so texts are few, and each is parsed once per connection. */
function nameOf(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

export function queriesOn(connection: pg.Pool | pg.PoolClient, patienceMs?: number): Queries {
  async function rows<Row extends object>({ text, values }: Sql): Promise<Row[]> {
    if (!(connection instanceof pg.Pool)) gatherWrites(connection);
    const query = { name: nameOf(text), text, values, query_timeout: patienceMs };
    return (await connection.query<Row>(query)).rows;
  }
  return {
    rows,
    first: async <Row extends object>(statement: Sql) => (await rows<Row>(statement))[0],
  };
}

export type PoolOptions = {
  url: string;
  size: number;
  /** Every connection of the pool takes this role. */
  role?: string;
  onError(error: Error): void;
};

/** A database that is silent for this long counts as away. The app waits twice as long for us. */
export const PATIENCE_MS = 10_000;

/** For an administrator's work whose statements read whole tables, or queue behind one another. */
export const LONG_PATIENCE_MS = 5 * 60_000;

const SESSION_SETTINGS = [
  // Compiling a statement costs more than any of ours takes to run.
  "set jit = off",
  // A hotel's rows are in memory. By the default costs, each row's labels would scan a small table.
  "set random_page_cost = 1.1",
  "set cpu_tuple_cost = 0.03",
  // PostgreSQL may never hear that we gave up on a transaction, whose locks would block the retry.
  `set statement_timeout = ${PATIENCE_MS}`,
  `set idle_in_transaction_session_timeout = ${3 * PATIENCE_MS}`,
  // Every search reads through the entries that a trigram index has yet to sort in.
  "set gin_pending_list_limit = '128kB'",
].join(";");

/** For the rest of the transaction, trigram indexes sort new entries in seldom, which halves the cost of a row. */
export async function expectManyInserts(queries: Queries): Promise<void> {
  await queries.rows(sql`set local gin_pending_list_limit = '4MB'`);
}

/** Connections die together, as in a failover. Left in the pool, each would fail one more request. */
function dropIdleConnectionsOnLoss(pool: pg.Pool): void {
  const idle = new Set<pg.PoolClient>();
  pool.on("release", (_error, client) => idle.add(client));
  pool.on("acquire", (client) => idle.delete(client));
  pool.on("remove", (client) => idle.delete(client));
  pool.on("connect", (client) =>
    client.once("error", () => idle.forEach(({ connection }) => connection.stream.destroy())),
  );
}

export function openPool({ url, size, role, onError }: PoolOptions): pg.Pool {
  const types = new pg.TypeOverrides();
  // A calendar date is the same in every zone; as a Date it would become the server's midnight.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: url,
    application_name: "placecard",
    max: size,
    types,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // A goodbye that a silent database never answers must not keep the process from ending.
    allowExitOnIdle: true,
    idleTimeoutMillis: 10 * 60_000,
    async onConnect(client) {
      // A connection lost while in use fails its query. Without a listener it also ends the process.
      client.on("error", () => undefined);
      await client.query(SESSION_SETTINGS);
      if (role) await client.query(`set role ${pg.escapeIdentifier(role)}`);
    },
  });
  pool.on("error", onError);
  dropIdleConnectionsOnLoss(pool);
  return pool;
}

/** Makes one packet of the statements that are sent in one turn. */
function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Runs `work` in a transaction. The connection is pipelined, so `begin` travels with the first
 * statements. `work` may call `commit` without waiting for its last ones, to save a round trip.
 */
export async function transaction<T>(
  pool: pg.Pool,
  work: (queries: Queries, commit: () => Promise<unknown>) => Promise<T>,
  patienceMs?: number,
): Promise<T> {
  const client = await pool.connect();
  let committing: Promise<unknown> | undefined;
  const commit = (): Promise<unknown> => (committing ??= client.query("commit"));
  let broken = false;
  try {
    gatherWrites(client);
    const [, result] = await Promise.all([
      client.query("begin"),
      work(queriesOn(client, patienceMs), commit),
    ]);
    await commit();
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
