import type { Database, Queries } from "@placecard/database";
import {
  accountEmail,
  id,
  limits,
  newPassword,
  notFound,
  parseOrRefuse,
  Refusal,
  requiredText,
  roles,
} from "@placecard/domain";
import { hashPassword } from "better-auth/crypto";
import * as z from "zod";

import { commandLine, writeLog } from "../log/log.queries";
import { insertRecord } from "../records/records.queries";
import { findOrganization, insertAccount, profileTable } from "./people.queries";

export const newcomer = z.object({
  organization: id,
  name: requiredText(limits.name),
  email: accountEmail,
  /** Without a role the account has no profile, and cannot use the app. */
  role: z.enum(roles).optional(),
  admin: z.boolean().default(false),
});

/** For the log. */
export function describeNewcomer({ name, email, role, admin }: z.output<typeof newcomer>): string {
  const access = [role, admin && "administrator"].filter(Boolean).join(" and ");
  return `${name} (${email}) ${access ? `as ${access}` : "with no access"}`;
}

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
  await database.system.transaction(async (system) => {
    if (!(await createAccount(system, userId, person, passwordHash)))
      throw new Refusal("already_exists", `${person.email} already has an account`);
    await writeLog(
      system,
      commandLine(person.organization),
      "change",
      `Added ${describeNewcomer(person)}`,
    );
  });
  return userId;
}
