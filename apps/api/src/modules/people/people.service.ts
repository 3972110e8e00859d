import type { Database } from "@placecard/database";
import {
  id,
  limits,
  newPassword,
  notFound,
  organizationSchema,
  parseOrRefuse,
  problem,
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

const newUser = z.object({
  organization: id,
  // Better Auth signs in only addresses that pass this same check.
  email: requiredText(limits.shortText)
    .toLowerCase()
    .pipe(z.email(problem("invalid_email"))),
  name: requiredText(limits.name),
  password: newPassword,
  /** Without a role the account has no profile, and cannot use the app. */
  role: z.enum(roles).optional(),
  admin: z.boolean().default(false),
});

export type NewUser = z.input<typeof newUser>;

/** Written in one transaction rather than through Better Auth's sign-up, so no account is left half made. */
export async function addUser(database: Database, input: NewUser): Promise<string> {
  const { organization: orgId, email, name, password, role, admin } = parseOrRefuse(newUser, input);
  const userId = crypto.randomUUID();
  const passwordHash = await hashPassword(password);
  const now = new Date().toISOString();

  await database.system.transaction(async (system) => {
    if (!(await findOrganization(system, orgId))) throw notFound("organization");
    if (
      !(await insertAccount(system, {
        id: userId,
        orgId,
        email,
        name,
        passwordHash,
        isAdmin: admin,
      }))
    ) {
      throw new Refusal("already_exists", `${email} already has an account`);
    }
    if (!role) return;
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
  });
  return userId;
}
