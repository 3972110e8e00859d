import type { Queries } from "@placecard/database";
import { invalid, parseOrRefuse, Refusal } from "@placecard/domain";

import type { Services } from "../../lib/services";
import { type Actor, writeLog } from "../log/log.queries";
import { lockOrganization } from "../organization/organization.queries";
import { profileTable } from "../people/people.queries";
import { newcomer } from "../people/people.service";
import { insertRecord, lockRecord, updateRecord } from "../records/records.queries";
import {
  endSessionsOf,
  hasAdministrator,
  type Member,
  requireMember,
  updateMember,
} from "./members.queries";

/** Brings the profile, which is what the app sees, into line. A first role creates it. */
async function storeProfile(
  queries: Queries,
  org_id: string,
  member: Member,
  now: string,
): Promise<void> {
  const { id, name: full_name, email, role, active, team_photo_url } = member;
  if (!role) return;
  const values = { id, org_id, full_name, email, role, active };
  const profile = await lockRecord(queries, profileTable, id);
  if (profile) await updateRecord(queries, profileTable, { ...profile, ...values }, now);
  else
    await insertRecord(queries, profileTable, {
      ...values,
      team_photo_url,
      created_at: now,
      updated_at: now,
    });
}

function describeChange(before: Member, { name, role, admin, active }: Member): string[] {
  return [
    name !== before.name && `Renamed ${before.name} to ${name}`,
    role !== before.role && `Gave ${name} the ${role} role`,
    admin !== before.admin &&
      (admin ? `Gave ${name} the admin right` : `Took the admin right from ${name}`),
    active !== before.active && `${active ? "Reactivated" : "Deactivated"} ${name}`,
  ].filter((line) => line !== false);
}

function changeMember(
  { database, clock }: Services,
  actor: Actor,
  id: string,
  changes: Partial<Pick<Member, "name" | "role" | "admin" | "active">>,
): Promise<Member> {
  return database.inOrganization(actor.orgId, async (queries) => {
    // Two administrators who remove each other at once take turns, so the second finds one left.
    await lockOrganization(queries);
    const before = await requireMember(queries, id);
    const after = { ...before, ...changes };
    // Records name their author's profile, so one that exists stays.
    if (before.role && !after.role) throw invalid({ role: "required" });

    await updateMember(queries, after);
    if (!(await hasAdministrator(queries))) {
      throw new Refusal(
        "conflict",
        `${before.name} is the only administrator: give someone else the admin right first`,
      );
    }
    await storeProfile(queries, actor.orgId, after, clock().toISOString());
    if (after.active !== before.active) await endSessionsOf(queries, id);
    for (const line of describeChange(before, after))
      await writeLog(queries, actor, "change", line);
    return after;
  });
}

const details = newcomer.pick({ name: true, role: true, admin: true });

export function setDetails(
  services: Services,
  actor: Actor,
  id: string,
  input: unknown,
): Promise<Member> {
  const { name, role = null, admin } = parseOrRefuse(details, input);
  return changeMember(services, actor, id, { name, role, admin });
}

export function setActive(
  services: Services,
  actor: Actor,
  id: string,
  active: boolean,
): Promise<Member> {
  return changeMember(services, actor, id, { active });
}

export function endSessions({ database }: Services, actor: Actor, id: string): Promise<Member> {
  return database.inOrganization(actor.orgId, async (queries) => {
    const member = await requireMember(queries, id);
    await endSessionsOf(queries, id);
    await writeLog(queries, actor, "change", `Ended the sessions of ${member.name}`);
    return member;
  });
}
