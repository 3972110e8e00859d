import { Command } from "commander";

import { runCommand } from "../lib/run-command";
import { addPeopleCommands } from "./commands/people";

const program = new Command("npm run -s admin --").description("Administers a Placecard server");
addPeopleCommands(program);

await runCommand(() => program.parseAsync());
