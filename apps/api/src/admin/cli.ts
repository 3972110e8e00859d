import { Command } from "commander";

import { runCommand } from "../lib/run-command";
import { addPeopleCommands } from "./commands/people";
import { addRecordCommands } from "./commands/records";

const program = new Command("npm run -s admin --").description("Administers a Placecard server");
addPeopleCommands(program);
addRecordCommands(program);

await runCommand(() => program.parseAsync());
