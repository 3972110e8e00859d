import type { Queries } from "@placecard/database";
import { newPassword, parseOrRefuse } from "@placecard/domain";
import { hashPassword } from "better-auth/crypto";

import type { Services } from "../../lib/services";
import { type Account, replacePassword } from "../auth/auth.queries";
import { writeLog } from "../log/log.queries";
import { createAccount } from "../people/people.service";
import { deleteInvitation, findAccountToReset, findInvitation } from "./invitations.queries";
import { hashToken } from "./link-tokens";

/** Whom a link is for, and what it does. */
export type LinkHolder = Omit<Account, "inUse"> & { purpose: "invitation" | "reset" };

/** `redeem` uses the link up, and tells whether it set the password. */
type Link = { holder: LinkHolder; redeem(passwordHash: string): Promise<boolean> };

const logTexts = {
  invitation: "Accepted their invitation",
  reset: "Set a new password with a reset link",
};

async function findLink(system: Queries, token: string, now: Date): Promise<Link | undefined> {
  const invitation = await findInvitation(system, hashToken(token), now);
  if (invitation) {
    const { id, orgId, role } = invitation;
    return {
      holder: { ...invitation, hasProfile: role !== null, purpose: "invitation" },
      async redeem(passwordHash) {
        const person = { ...invitation, organization: orgId, role: role ?? undefined };
        await deleteInvitation(system, orgId, id);
        return createAccount(system, id, person, passwordHash);
      },
    };
  }
  const account = await findAccountToReset(system, hashToken(token), now);
  return (
    account && {
      holder: { ...account, purpose: "reset" },
      redeem: (passwordHash) => replacePassword(system, account.id, passwordHash).then(() => true),
    }
  );
}

/** Looking does not use a link up, since mail filters open every link before the person does. */
export async function readLink(
  { database, clock }: Services,
  token: string,
): Promise<LinkHolder | undefined> {
  return (await findLink(database.system, token, clock()))?.holder;
}

/**
 * Gives nothing for a link that no longer works. An invitation only ever creates an account, so it
 * ends that way too when its address has one, with no word of why.
 */
export async function setPasswordByLink(
  services: Services,
  token: string,
  password: unknown,
  address: string,
): Promise<LinkHolder | undefined> {
  const passwordHash = await hashPassword(parseOrRefuse(newPassword, password, "password"));
  return services.database.system.transaction(async (system) => {
    const link = await findLink(system, token, services.clock());
    if (!link || !(await link.redeem(passwordHash))) return undefined;
    const { id: userId, orgId, purpose } = link.holder;
    await writeLog(system, { orgId, userId, address }, "change", logTexts[purpose]);
    return link.holder;
  });
}
