import type { Queries } from "@placecard/database";
import { symmetricDecrypt, symmetricEncrypt } from "better-auth/crypto";

import type { Services } from "../../lib/services";
import type { Settings } from "../../lib/settings";
import { findAccount } from "../auth/auth.queries";
import { type Letter, renderLetter } from "./letter";
import {
  type ClaimedMail,
  claimMail,
  deleteExpiredMail,
  deleteMail,
  findQueuedMail,
  insertMail,
  postponeMail,
  resealMail,
} from "./mail.queries";
import { type Mailer, UnknownRecipient } from "./mailer";

/** After this long, a mail whose sender died is anyone's again. */
const CLAIM_SECONDS = 10 * 60;
const FIRST_RETRY_SECONDS = 10;
const LONGEST_RETRY_SECONDS = 30 * 60;

/** As much of the services as queueing takes. A command has these without being a server. */
export type MailServices = Pick<Services, "database" | "mailer" | "clock"> & {
  settings: Pick<Settings, "publicUrl" | "authSecret">;
};

type Envelope = {
  to: string;
  letter: Letter;
  /** Any other mail is dropped when its turn comes, unless the address has an account in use. */
  toNewcomer?: boolean;
};

type Posting = Envelope & {
  /** It replaces a waiting mail on the same topic. */
  topic?: string;
  /** How long it is worth delivering. */
  lifeSeconds: number;
};

const keyOf = ({ settings }: MailServices): string => `mail-queue:${settings.authSecret}`;

function seal(services: MailServices, envelope: Envelope): Promise<string> {
  return symmetricEncrypt({ key: keyOf(services), data: JSON.stringify(envelope) });
}

async function unseal(services: MailServices, sealed: string): Promise<Envelope> {
  return JSON.parse(await symmetricDecrypt({ key: keyOf(services), data: sealed })) as Envelope;
}

export function secondsFromNow({ clock }: Pick<Services, "clock">, seconds: number): Date {
  return new Date(clock().getTime() + seconds * 1000);
}

/** The mail leaves once `system`'s transaction commits. Nothing here waits for the mail server. */
export async function queueMail(
  services: MailServices,
  system: Queries,
  { topic, lifeSeconds, ...envelope }: Posting,
): Promise<void> {
  await insertMail(system, {
    topic: topic ?? null,
    sealed: await seal(services, envelope),
    expiresAt: secondsFromNow(services, lifeSeconds),
  });
}

/** Changes letters that still wait. `reword` gives null for one that stays as it is. */
export async function rewordQueuedMail(
  services: MailServices,
  reword: (letter: Letter) => Letter | null,
): Promise<void> {
  const { system } = services.database;
  for (const { id, sealed } of await findQueuedMail(system)) {
    // One that was sealed under an earlier secret can be neither read nor sent.
    const envelope = await unseal(services, sealed).catch(() => null);
    const letter = envelope && reword(envelope.letter);
    if (letter) await resealMail(system, id, await seal(services, { ...envelope, letter }));
  }
}

async function send(services: Services, mailer: Mailer, mail: ClaimedMail): Promise<void> {
  const { to, letter, toNewcomer } = await unseal(services, mail.sealed);
  if (toNewcomer || (await findAccount(services.database.system, to))?.inUse)
    await mailer.send({ id: mail.id, to, ...(await renderLetter(letter)) });
}

async function attempt(services: Services, mailer: Mailer, mail: ClaimedMail): Promise<void> {
  const { database, logger } = services;
  try {
    await send(services, mailer, mail);
  } catch (err) {
    logger.warn({ err, attempts: mail.attempts }, "could not send a mail");
    if (!(err instanceof UnknownRecipient)) {
      const wait = Math.min(FIRST_RETRY_SECONDS * 2 ** (mail.attempts - 1), LONGEST_RETRY_SECONDS);
      return postponeMail(database.system, mail.id, secondsFromNow(services, wait));
    }
  }
  await deleteMail(database.system, mail.id);
}

/** Sends what is due, one mail at a time. No database connection is held while the mail server speaks. */
export async function deliverMail(services: Services, stopping?: AbortSignal): Promise<void> {
  const { database, mailer, logger, clock } = services;
  const count = await deleteExpiredMail(database.system, clock());
  if (count > 0) logger.warn({ count }, "gave up on mail that could not be sent in time");

  while (mailer && !stopping?.aborted) {
    const mail = await claimMail(database.system, clock(), secondsFromNow(services, CLAIM_SECONDS));
    if (!mail) return;
    await attempt(services, mailer, mail);
  }
}
