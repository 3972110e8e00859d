import { type Queries, sql } from "@placecard/database";
import { notFound, type Organization } from "@placecard/domain";

/** Makes administrators' changes take turns. Staff's writes do not wait for it. */
export async function lockOrganization(queries: Queries): Promise<Organization> {
  const organization = await queries.first<Organization>(
    sql`select * from organizations for no key update`,
  );
  if (!organization) throw notFound("organization");
  return organization;
}

/** A new record's foreign key shares this lock, so records being added commit first, and later ones wait. */
export async function holdOffNewRecords(queries: Queries): Promise<void> {
  await queries.rows(sql`select from organizations for update`);
}

/** An archived deal counts, since it can be restored. */
export async function hasDeal(queries: Queries): Promise<boolean> {
  return Boolean(await queries.first(sql`select from deals limit 1`));
}

export async function updateOrganization(
  queries: Queries,
  organization: Organization,
): Promise<void> {
  const { id, name, time_zone, currency, region, categories, task_types, staff_assign_tasks } =
    organization;
  await queries.rows(sql`
    update organizations
    set name = ${name}, time_zone = ${time_zone}, currency = ${currency}, region = ${region},
      categories = ${categories}, task_types = ${task_types}, staff_assign_tasks = ${staff_assign_tasks}
    where id = ${id}`);
}

export async function insertOrganization(
  system: Queries,
  organization: Organization,
): Promise<void> {
  await system.rows(sql`
    insert into organizations
    select * from json_populate_record(null::organizations, ${JSON.stringify(organization)})`);
}

export function findOrganizations(system: Queries): Promise<Organization[]> {
  return system.rows(sql`select * from organizations order by name`);
}
