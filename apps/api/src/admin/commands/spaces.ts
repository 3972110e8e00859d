import { id, parseOrRefuse } from "@placecard/domain";
import type { Command } from "commander";

import { commandLine } from "../../modules/log/log.queries";
import { saveSpace } from "../../modules/spaces/spaces.service";
import { typedCount } from "../frame/typed-count";
import { organizationOption } from "./records";
import { withDatabase } from "./with-database";

type Flags = { organization: string; name: string; parts?: string[] } & Partial<
  Record<"capacity" | "setup" | "cleardown", string>
>;

export function addSpaceCommands(program: Command): void {
  program
    .command("add-space")
    .description("add a function space, and print its id")
    .addOption(organizationOption())
    .requiredOption("--name <name>")
    .option("--capacity <guests>", "the most that it holds")
    .option("--parts <ids>", "the spaces that it combines, with commas between them", (typed) =>
      typed.split(",").map((each) => parseOrRefuse(id, each.trim(), "part_ids")),
    )
    .option("--setup <minutes>", "kept free before each booking")
    .option("--cleardown <minutes>", "kept free after each booking")
    .action(async (flags: Flags) => {
      const space = await withDatabase((database) =>
        saveSpace(database, commandLine(flags.organization), {
          name: flags.name,
          capacity: typedCount(flags.capacity),
          part_ids: flags.parts ?? [],
          setup_minutes: typedCount(flags.setup) ?? 0,
          cleardown_minutes: typedCount(flags.cleardown) ?? 0,
        }),
      );
      console.log(space.id);
    });
}
