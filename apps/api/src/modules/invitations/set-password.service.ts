import type { Queries } from "@placecard/database";
import { newPassword, notFound, parseOrRefuse } from "@placecard/domain";
import { hashPassword } from "better-auth/crypto";

import type { Services } from "../../lib/services";
import { type Account, replacePassword } from "../auth/auth.queries";
import { createAccount } from "../people/people.service";
import { deleteInvitation, findAccountToReset, findInvitation } from "./invitations.queries";
import { hashToken } from "./link-tokens";

/** Whom a link is for, and what it does. */
export type LinkHolder = Omit<Account, "inUse"> & { purpose: "invitation" | "reset" };

type Link = { holder: LinkHolder; redeem(passwordHash: string): Promise<void> };

async function findLink(system: Queries, token: string, now: Date): Promise<Link> {
  const invitation = await findInvitation(system, hashToken(token), now);
  if (invitation) {
    const { id, orgId, role } = invitation;
    return {
      holder: { ...invitation, hasProfile: role !== null, purpose: "invitation" },
      async redeem(passwordHash) {
        const person = { ...invitation, organization: orgId, role: role ?? undefined };
        await createAccount(system, id, person, passwordHash);
        await deleteInvitation(system, orgId, id);
      },
    };
  }
  const account = await findAccountToReset(system, hashToken(token), now);
  if (!account) throw notFound("link");
  return {
    holder: { ...account, purpose: "reset" },
    redeem: (passwordHash) => replacePassword(system, account.id, passwordHash),
  };
}

/** Looking does not use a link up, since mail filters open every link before the person does. */
export async function readLink({ database, clock }: Services, token: string): Promise<LinkHolder> {
  return (await findLink(database.system, token, clock())).holder;
}

/** An invitation only ever creates an account: it is refused when its address has one by now. */
export async function setPasswordByLink(
  services: Services,
  token: string,
  password: unknown,
): Promise<LinkHolder> {
  // Hashing is slow by design, so it is not done for just anyone who asks.
  await readLink(services, token);
  const passwordHash = await hashPassword(parseOrRefuse(newPassword, password, "password"));
  return services.database.system.transaction(async (system) => {
    const link = await findLink(system, token, services.clock());
    await link.redeem(passwordHash);
    return link.holder;
  });
}
