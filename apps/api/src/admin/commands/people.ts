import { text } from "node:stream/consumers";

import { roles } from "@placecard/domain";
import { type Command, Option } from "commander";

import { addOrganization } from "../../modules/organization/organization.service";
import { addUser, type NewUser } from "../../modules/people/people.service";
import { inviteFromCommandLine } from "./invite";
import { withDatabase } from "./with-database";

type UserOptions = Omit<NewUser, "password"> & { passwordStdin?: true };
type OrganizationOptions = { name: string; timeZone: string; currency: string; region: string };

/** `echo` and a terminal end the line; that is not part of the password. */
export async function passwordFromStdin(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, "");
}

export function addPeopleCommands(program: Command): void {
  program
    .command("add-organization")
    .description("add a hotel and print its id")
    .requiredOption("--name <name>")
    .requiredOption("--time-zone <zone>", "such as Asia/Kolkata")
    .requiredOption("--currency <code>", "such as INR")
    .requiredOption(
      "--region <code>",
      "the country of phone numbers typed without a plus, such as IN",
    )
    .action(async ({ timeZone, ...options }: OrganizationOptions) => {
      console.log(
        await withDatabase((database) =>
          addOrganization(database, { ...options, time_zone: timeZone }),
        ),
      );
    });

  program
    .command("add-user")
    .description("add an account, or invite its owner, and print its id")
    .requiredOption("--organization <id>")
    .requiredOption("--email <address>")
    .requiredOption("--name <name>")
    .addOption(
      new Option("--role <role>", "without one, the account cannot use the app").choices(roles),
    )
    .option("--admin", "give the admin right")
    .option("--password-stdin", "read the password from standard input, instead of inviting")
    .action(async ({ passwordStdin, ...person }: UserOptions) => {
      const id = await withDatabase(async (database) =>
        passwordStdin
          ? addUser(database, { ...person, password: await passwordFromStdin() })
          : inviteFromCommandLine(database, person),
      );
      console.log(id);
    });
}
