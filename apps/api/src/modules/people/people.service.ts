import type { Database, Queries } from "@placecard/database";
import {
  accountEmail,
  id,
  limits,
  newPassword,
  notFound,
  organizationSchema,
  parseOrRefuse,
  Refusal,
  requiredText,
  roles,
  startingCategories,
  startingTaskTypes,
} from "@placecard/domain";
import { hashPassword } from "better-auth/crypto";
import * as z from "zod";

import { insertRecord } from "../records/records.queries";
import {
  findOrganization,
  insertAccount,
  insertOrganization,
  profileTable,
} from "./people.queries";

export type NewOrganization = { name: string; time_zone: string; currency: string; region: string };

export async function addOrganization(database: Database, input: NewOrganization): Promise<string> {
  const organization = parseOrRefuse(organizationSchema, {
    ...input,
    id: crypto.randomUUID(),
    categories: startingCategories,
    task_types: startingTaskTypes,
    staff_assign_tasks: false,
  });
  await insertOrganization(database.system, organization);
  return organization.id;
}

export const newcomer = z.object({
  organization: id,
  email: accountEmail,
  name: requiredText(limits.name),
  /** Without a role the account has no profile, and cannot use the app. */
  role: z.enum(roles).optional(),
  admin: z.boolean().default(false),
});

const newUser = newcomer.extend({ password: newPassword });

export type NewUser = z.input<typeof newUser>;

/**
 * False when the address has an account. Call it in a transaction: it stands in for Better Auth's
 * sign-up, which could leave an account half made.
 */
export async function createAccount(
  system: Queries,
  userId: string,
  { organization: orgId, email, name, role, admin }: z.output<typeof newcomer>,
  passwordHash: string,
): Promise<boolean> {
  if (!(await findOrganization(system, orgId))) throw notFound("organization");
  const account = { id: userId, orgId, email, name, passwordHash, isAdmin: admin };
  if (!(await insertAccount(system, account))) return false;
  if (!role) return true;
  const now = new Date().toISOString();
  await insertRecord(system, profileTable, {
    id: userId,
    org_id: orgId,
    full_name: name,
    email,
    role,
    team_photo_url: null,
    active: true,
    created_at: now,
    updated_at: now,
  });
  return true;
}

export async function addUser(database: Database, input: NewUser): Promise<string> {
  const { password, ...person } = parseOrRefuse(newUser, input);
  const userId = crypto.randomUUID();
  const passwordHash = await hashPassword(password);
  const created = await database.system.transaction((system) =>
    createAccount(system, userId, person, passwordHash),
  );
  if (!created) throw new Refusal("already_exists", `${person.email} already has an account`);
  return userId;
}
