import { Command } from "commander";

import { runCommand } from "../lib/run-command";
import { inTermsOfOptions } from "./commands/option-errors";
import { addPeopleCommands } from "./commands/people";
import { addRecordCommands } from "./commands/records";
import { addRecoveryCommands } from "./commands/recovery";
import { addSpaceCommands } from "./commands/spaces";

const program = new Command("npm run -s admin --")
  .description("Administers a Placecard server")
  .showHelpAfterError("Add --help to see what it takes.");
addPeopleCommands(program);
addRecoveryCommands(program);
addRecordCommands(program);
addSpaceCommands(program);

await runCommand(() => program.parseAsync().catch(inTermsOfOptions));
