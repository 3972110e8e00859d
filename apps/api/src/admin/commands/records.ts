import { pipeline } from "node:stream/promises";

import { id, leadRatings, leadSources, notFound, parseOrRefuse } from "@placecard/domain";
import { Argument, type Command, Option } from "commander";

import { exportKinds } from "../../modules/exports/export-columns";
import { exportCsv } from "../../modules/exports/exports.service";
import { dateOrders } from "../../modules/imports/cells/dates";
import { decimalMarks } from "../../modules/imports/cells/numbers";
import { type ImportKindName, importKindNames } from "../../modules/imports/options";
import { commandLine } from "../../modules/log/log.queries";
import type { ImportFlags } from "./import-file";
import { withDatabase } from "./with-database";

type Flags = { organization: string };

export const organizationOption = (): Option =>
  new Option("--organization <id>")
    .makeOptionMandatory()
    .argParser((typed) => parseOrRefuse(id, typed, "organization"));

// The readers of files and phone numbers are loaded on use, so that other commands start without them.
export function addRecordCommands(program: Command): void {
  program
    .command("import")
    .description("import a CSV or XLSX file")
    .addArgument(new Argument("<kind>", "what its rows are").choices(importKindNames))
    .argument("<file>")
    .addOption(organizationOption())
    .option("--owner <email>", "the records' creator and assignee, which deals need")
    .option("--dry-run", "report what would happen, and store nothing")
    .option("--encoding <label>", "of a CSV file that is not UTF-8, such as windows-1252")
    .option("--json", "print the created records, and the duplicate and refused rows")
    .option("--refused <file>", "write the refused rows there, each with its reason")
    .option(
      "--column <header=field>",
      "correct a guess, by a column's header or number; no field leaves it out",
      (pair: string, earlier: string[] = []) => [...earlier, pair],
    )
    .option("--sheet <name>", "of a workbook with several")
    .addOption(new Option("--date-order <order>", "for 01/02/2027").choices(dateOrders))
    .addOption(new Option("--decimal-mark <mark>", "for 1.234").choices(decimalMarks))
    .addOption(new Option("--source <source>", "for leads without one").choices(leadSources))
    .option("--category <name>", "for leads without one")
    .addOption(new Option("--rating <rating>", "for leads without one").choices(leadRatings))
    .action(async (kind: ImportKindName, file: string, flags: ImportFlags) => {
      const { importFile } = await import("./import-file");
      await withDatabase((database) => importFile(database, kind, file, flags));
    });

  program
    .command("undo-import")
    .description("archive the records of an import that nobody has touched since")
    .argument("<id>", "as the import printed it", (typed) => parseOrRefuse(id, typed, "id"))
    .addOption(organizationOption())
    .action(async (importId: string, { organization }: Flags) => {
      const { undoImport } = await import("../../modules/imports/imports.service");
      const now = new Date().toISOString();
      console.log(
        await withDatabase((database) =>
          undoImport(database, commandLine(organization), importId, now),
        ),
      );
    });

  program
    .command("export")
    .description("print every record of a kind as CSV")
    .addArgument(new Argument("<kind>", "what to export").choices([...exportKinds.keys()]))
    .addOption(organizationOption())
    .action((name: string, { organization }: Flags) =>
      withDatabase(async (database) => {
        const kind = exportKinds.get(name);
        if (!kind) throw notFound("kind of record");
        await pipeline(
          await exportCsv(database, commandLine(organization), kind),
          process.stdout,
        ).catch((error: NodeJS.ErrnoException) => {
          // A reader such as `head` has had enough.
          if (error.code !== "EPIPE") throw error;
        });
      }),
    );
}
