import { type Queries, sql, type UserDatabase } from "@placecard/database";
import { savedAtOf, type Touch, type WriteContext } from "@placecard/domain";

/** One user's write, inside its transaction. */
export type Write = WriteContext & {
  queries: Queries;
  now: string;
  /** The rows changed so far. */
  touched: Touch[];
};

type WriteRequest = { key?: string; now: string; savedAt?: string; status: number };

/** A write's answer, with its body and touched rows as JSON text. */
type Outcome = { status: number; answer: string; touched: string };

/** A refused write rolls back with its key, so it can be sent again once its cause is gone. */
export function performWrite(
  database: UserDatabase,
  { key, now, savedAt, status }: WriteRequest,
  change: (write: Write) => Promise<unknown>,
): Promise<Outcome> {
  const firstOutcome = sql`select status, answer, touched from claim_key(${key})`;
  return database.openedWith<Outcome, Outcome>(firstOutcome, async (queries, opened) => {
    const { caller, row: replay, commit } = opened;
    if (replay) return replay;

    const write: Write = { ...caller, queries, now, savedAt: savedAtOf(savedAt, now), touched: [] };
    const answer = JSON.stringify((await change(write)) ?? null);
    const touched = JSON.stringify(write.touched);
    await Promise.all([
      key &&
        queries.rows(
          sql`insert into idempotency_keys (key, status, answer, touched)
              values (${key}, ${status}, ${answer}, ${touched})`,
        ),
      commit(),
    ]);
    return { status, answer, touched };
  });
}

export async function forgetOldKeys(system: Queries): Promise<void> {
  await system.rows(
    sql`delete from idempotency_keys where created_at < now() - interval '90 days'`,
  );
}
