import { id, notFound, parseOrRefuse, Refusal } from "@placecard/domain";
import type * as z from "zod";

import { DAY_SECONDS } from "../../lib/durations";
import { findAccount, findAccountById } from "../auth/auth.queries";
import { withdrawMail } from "../mail/mail.queries";
import { type MailServices, queueMail, secondsFromNow } from "../mail/mail.service";
import { newcomer } from "../people/people.service";
import {
  INVITATION_DAYS,
  invitationLetter,
  RESET_LINK_HOURS,
  resetLinkLetter,
} from "./invitations.letters";
import {
  deleteInvitation,
  findInvitations,
  type Invitation,
  upsertInvitation,
  upsertResetLink,
} from "./invitations.queries";
import { newLink } from "./link-tokens";

export type { Invitation };
export type NewInvitation = z.input<typeof newcomer>;

export type IssuedLink = {
  /** The account's id, or the one that it will have. */
  id: string;
  email: string;
  name: string;
  expiresAt: Date;
  /** Null when it went by e-mail. Otherwise it is shown now, to be passed on: it cannot be read again. */
  link: string | null;
};

const topicOf = (invitationId: string): string => `invitation ${invitationId}`;

/** An address that has an account in another organization gets the same answer as one that has none. */
export async function invite(services: MailServices, input: NewInvitation): Promise<IssuedLink> {
  const { organization: orgId, email, name, role = null, admin } = parseOrRefuse(newcomer, input);
  const { url, tokenHash } = newLink(services.settings.publicUrl);
  const lifeSeconds = INVITATION_DAYS * DAY_SECONDS;
  const expiresAt = secondsFromNow(services, lifeSeconds);

  return services.database.system.transaction(async (system) => {
    if ((await findAccount(system, email))?.orgId === orgId)
      throw new Refusal("already_exists", `${email} is already one of your people`);
    const person = { orgId, email, name, role, admin };
    const invitation = await upsertInvitation(system, person, { tokenHash, expiresAt });
    if (!invitation) throw notFound("organization");

    const issued = { id: invitation.id, email, name, expiresAt };
    if (!services.mailer) return { ...issued, link: url };
    await queueMail(services, system, {
      to: email,
      toNewcomer: true,
      letter: invitationLetter(invitation, url),
      topic: topicOf(invitation.id),
      lifeSeconds,
    });
    return { ...issued, link: null };
  });
}

export function listInvitations(services: MailServices, orgId: string): Promise<Invitation[]> {
  return findInvitations(services.database.system, orgId, services.clock());
}

export function revokeInvitation(
  { database }: MailServices,
  orgId: string,
  invitationId: string,
): Promise<Invitation> {
  return database.system.transaction(async (system) => {
    const invitation =
      id.safeParse(invitationId).success && (await deleteInvitation(system, orgId, invitationId));
    if (!invitation) throw notFound("invitation");
    await withdrawMail(system, topicOf(invitation.id));
    return invitation;
  });
}

/** For one of the organization's own people. Their password holds until the link is used. */
export function issueResetLink(
  services: MailServices,
  orgId: string,
  userId: string,
): Promise<IssuedLink> {
  const { url, tokenHash } = newLink(services.settings.publicUrl);
  const lifeSeconds = RESET_LINK_HOURS * 60 * 60;
  const expiresAt = secondsFromNow(services, lifeSeconds);

  return services.database.system.transaction(async (system) => {
    const account = id.safeParse(userId).success && (await findAccountById(system, userId));
    if (!account || account.orgId !== orgId) throw notFound("person");
    if (!account.inUse)
      throw new Refusal("invalid", `${account.name} is deactivated: reactivate them first`);
    await upsertResetLink(system, account, { tokenHash, expiresAt });

    const issued = { id: account.id, email: account.email, name: account.name, expiresAt };
    if (!services.mailer) return { ...issued, link: url };
    await queueMail(services, system, {
      to: account.email,
      letter: resetLinkLetter(account, url),
      topic: `reset link ${account.id}`,
      lifeSeconds,
    });
    return { ...issued, link: null };
  });
}
