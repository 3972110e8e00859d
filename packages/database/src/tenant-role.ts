import pg from "pg";

import { SetupError, sqlStateOf, sqlStates } from "./errors";

async function canTake(client: pg.Client, role: string): Promise<boolean> {
  return client.query(`set role ${role}; reset role`).then(
    () => true,
    () => false,
  );
}

async function acquire(client: pg.Client, name: string, owner: string): Promise<void> {
  const role = pg.escapeIdentifier(name);
  const { rowCount } = await client.query("select from pg_roles where rolname = $1", [name]);
  const create = rowCount ? "" : `create role ${role} nologin; `;
  const cure = `${create}grant ${role} to ${pg.escapeIdentifier(owner)};`;
  try {
    await client.query(cure);
  } catch (error) {
    if (sqlStateOf(error) !== sqlStates.insufficientPrivilege) throw error;
    throw new SetupError(
      `The database user ${owner} needs CREATEROLE, or a superuser must run: ${cure}`,
    );
  }
}

/**
 * Gives the role that requests run as, which row-level security binds. Roles belong to the whole
 * server and are in no dump, so it is named after the database and ensured at each start.
 */
export async function ensureTenantRole(client: pg.Client): Promise<string> {
  const { rows } = await client.query<{ name: string; owner: string }>(
    "select left(current_database(), 56) || '_tenant' as name, current_user as owner",
  );
  const [{ name, owner }] = rows as [(typeof rows)[number]];
  const role = pg.escapeIdentifier(name);
  if (!(await canTake(client, role))) await acquire(client, name, owner);

  // A backup restored without its privileges leaves every function open to every role.
  const open = await client.query<{ signature: string }>(
    `select oid::regprocedure as signature
       from pg_proc
      where prosecdef and pronamespace = 'public'::regnamespace
        and has_function_privilege('public', oid, 'execute')`,
  );
  for (const { signature } of open.rows)
    await client.query(`revoke execute on function ${signature} from public`);

  const missing = await client.query<{ privilege: string }>(
    `select 'select, insert, update, delete on ' || oid::regclass as privilege
       from pg_class
      where relrowsecurity and relnamespace = 'public'::regnamespace
        and not has_table_privilege($1, oid, 'select')
     union all
     select 'execute on function ' || oid::regprocedure
       from pg_proc
      where prosecdef and pronamespace = 'public'::regnamespace
        and not has_function_privilege($1, oid, 'execute')`,
    [name],
  );
  for (const { privilege } of missing.rows) await client.query(`grant ${privilege} to ${role}`);
  return name;
}
