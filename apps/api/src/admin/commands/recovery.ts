import { credentialsSchema, newPassword, parseOrRefuse, Refusal } from "@placecard/domain";
import { hashPassword } from "better-auth/crypto";
import type { Command } from "commander";

import { findAccount, replacePassword } from "../../modules/auth/auth.queries";
import { commandLine, writeLog } from "../../modules/log/log.queries";
import { findOrganizations } from "../../modules/organization/organization.queries";
import { passwordFromStdin } from "./people";
import { withDatabase } from "./with-database";

const newCredentials = credentialsSchema.pick({ email: true }).extend({ password: newPassword });

async function setPassword(options: { email: string }): Promise<void> {
  const { email, password } = parseOrRefuse(newCredentials, {
    ...options,
    password: await passwordFromStdin(),
  });
  const passwordHash = await hashPassword(password);

  await withDatabase((database) =>
    database.system.transaction(async (system) => {
      const account = await findAccount(system, email);
      if (!account)
        throw new Refusal(
          "not_found",
          `--email ${email} has no account: check its spelling, or run add-user.`,
        );
      if (!account.inUse)
        throw new Refusal(
          "invalid",
          `--email ${email} is deactivated: reactivate it in the console first.`,
        );
      await replacePassword(system, account.id, passwordHash);
      await writeLog(
        system,
        commandLine(account.orgId),
        "change",
        `Set the password of ${account.name}`,
      );
    }),
  );
  console.log(`${email} has the new password, and is signed out everywhere.`);
}

async function listOrganizations(): Promise<void> {
  const organizations = await withDatabase(({ system }) => findOrganizations(system));
  for (const { id, name } of organizations) console.log(`${id}  ${name}`);
}

/** For an operator who has lost a password or an id. */
export function addRecoveryCommands(program: Command): void {
  program
    .command("set-password")
    .description("set an account's password and end its sessions")
    .requiredOption("--email <address>")
    .requiredOption("--password-stdin", "read the password from standard input")
    .action(setPassword);

  program
    .command("list-organizations")
    .description("print each organization's id and name")
    .action(listOrganizations);
}
