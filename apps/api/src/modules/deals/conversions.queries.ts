import { type Queries, sql } from "@placecard/database";

export async function insertConversion(
  queries: Queries,
  leadId: string,
  contactId: string,
): Promise<void> {
  await queries.rows(
    sql`insert into conversions (lead_id, contact_id) values (${leadId}, ${contactId})`,
  );
}

/** The contacts that were made of a lead, or the lead that a contact was made of. */
export async function findTwinIds(queries: Queries, id: string): Promise<string[]> {
  const twins = await queries.rows<{ id: string }>(sql`
    select case when lead_id = ${id} then contact_id else lead_id end as id
    from conversions where ${id} in (lead_id, contact_id)`);
  return twins.map((twin) => twin.id);
}
