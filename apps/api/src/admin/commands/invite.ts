import type { Database } from "@placecard/database";
import { parseOrRefuse, Refusal } from "@placecard/domain";

import { loadEnvironment, readSmtp, readVariables, settingSchemas } from "../../lib/settings";
import { findAccount } from "../../modules/auth/auth.queries";
import { invite, type NewInvitation } from "../../modules/invitations/invitations.service";
import { commandLine, writeLog } from "../../modules/log/log.queries";
import type { MailServices } from "../../modules/mail/mail.service";
import { createSmtpMailer } from "../../modules/mail/smtp-mailer";
import { describeNewcomer, newcomer } from "../../modules/people/people.service";

function mailServices(database: Database): MailServices {
  const { PUBLIC_URL, AUTH_SECRET, SMTP_URL, MAIL_FROM } = settingSchemas;
  const values = readVariables({ PUBLIC_URL, AUTH_SECRET, SMTP_URL, MAIL_FROM }, loadEnvironment());
  const settings = {
    publicUrl: values.PUBLIC_URL,
    authSecret: values.AUTH_SECRET,
    smtp: readSmtp(values.SMTP_URL, values.MAIL_FROM),
  };
  return { database, settings, mailer: createSmtpMailer(settings), clock: () => new Date() };
}

/** Gives the id that the account will have. The rest goes to standard error, so that a script can read the id. */
export async function inviteFromCommandLine(
  database: Database,
  input: NewInvitation,
): Promise<string> {
  const person = parseOrRefuse(newcomer, input);
  const { organization, email } = person;
  // Unlike one hotel's administrator, whoever runs the server may know of every account.
  if (await findAccount(database.system, email))
    throw new Refusal("already_exists", `${email} already has an account`);

  const { id, link } = await invite(mailServices(database), input);
  await writeLog(
    database.system,
    commandLine(organization),
    "change",
    `Invited ${describeNewcomer(person)}`,
  );
  console.error(
    link
      ? `SMTP_URL is not set, so no e-mail goes out. Pass this link on to ${email}:\n${link}`
      : `The invitation to ${email} is queued: the running server sends it.`,
  );
  return id;
}
