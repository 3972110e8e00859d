import { type Queries, sql } from "@placecard/database";

import type { Services } from "../../lib/services";

/** Call it in the transaction that stops naming a file, and remove the file after the commit. */
export async function releaseFile(queries: Queries, name: string): Promise<void> {
  await queries.rows(sql`insert into loose_files (name) values (${name})`);
}

/**
 * Runs `work`, which stores a file as `name`. The file stays only if `work` calls `keep`, in the
 * transaction whose record names it.
 */
export async function withNewFile<T>(
  { database, files }: Services,
  orgId: string,
  name: string,
  work: (keep: (queries: Queries) => Promise<void>) => Promise<T>,
): Promise<T> {
  await database.inOrganization(orgId, (queries) => releaseFile(queries, name));
  let kept = false;
  try {
    return await work(async (queries) => {
      await queries.rows(sql`delete from loose_files where name = ${name}`);
      // From here on the commit decides, and its answer may be lost.
      kept = true;
    });
  } finally {
    if (!kept) await files.remove(name);
  }
}

/** Clears up after a server that was killed. No upload is this old: Node ends a request after 5 minutes. */
export function removeLooseFiles({ database, files }: Services): Promise<void> {
  return database.system.transaction(async (system) => {
    const loose = await system.rows<{ name: string }>(
      sql`delete from loose_files where since < now() - interval '1 day' returning name`,
    );
    await files.remove(...loose.map(({ name }) => name));
  });
}
