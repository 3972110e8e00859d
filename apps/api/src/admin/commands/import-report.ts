import type { Counts, NewImport } from "../../modules/imports/imports.queries";
import { counted } from "../../modules/imports/imports.service";
import type { Plan } from "../../modules/imports/plan";
import type { JudgedRow } from "../../modules/imports/run-import";
import { leftOutNote } from "../../modules/imports/survey";

/** Gathers as the import runs, and prints only once it has succeeded. */
export type Report = { add(rows: JudgedRow[]): void; print(counts: Counts): void };

const REFUSALS_SHOWN = 50;

export function jsonReport(): Report {
  // As bytes, a hundred thousand records take a fraction of what they would as objects.
  const created: Buffer[] = [];
  const duplicates: { row: number }[] = [];
  const refused: { row: number; message: string }[] = [];
  return {
    add(rows) {
      const records = [];
      for (const each of rows) {
        if (each.outcome === "created") records.push(JSON.stringify(each.record));
        else if (each.outcome === "duplicate") duplicates.push({ row: each.row });
        else refused.push({ row: each.row, message: each.message });
      }
      if (records.length > 0)
        created.push(Buffer.from(`${created.length > 0 ? "," : ""}${records.join()}`));
    },
    print() {
      const rest = `],${JSON.stringify({ duplicates, refused }).slice(1)}\n`;
      for (const piece of ['{"created":[', ...created, rest]) process.stdout.write(piece);
    },
  };
}

export function textReport(
  { layout, mapping, survey }: Plan,
  { id, kind }: NewImport,
  stored: boolean,
): Report {
  const refusals: string[] = [];
  const showProgress = (text: string): void => {
    if (process.stderr.isTTY) process.stderr.write(`\r\x1B[K${text}`);
  };
  return {
    add(rows) {
      showProgress(`${rows.at(-1)?.row ?? survey.rows} of ${counted(survey.rows, "rows")}`);
      for (const row of rows) {
        if (row.outcome === "refused" && refusals.length < REFUSALS_SHOWN)
          refusals.push(`Row ${row.line}: ${row.message}`);
      }
    },
    print({ created, duplicate, refused }) {
      showProgress("");
      const names = layout.headers.map((header, index) => header || `Column ${index + 1}`);
      const unused = names.filter((_, index) => !mapping[index]);
      const lines = [
        layout.sheetNames.length > 1 && `Sheet: ${layout.sheet.name}`,
        ...names.map((name, index) => mapping[index] && `${name} → ${mapping[index]}`),
        unused.length > 0 && `Columns left out: ${unused.join(", ")}`,
        leftOutNote(survey),
        ...refusals,
        refused > refusals.length && "Use --refused FILE to get every refused row.",
        `${stored ? "Created" : "Would create"} ${counted(created, kind)}. ` +
          `${counted(duplicate, "duplicates")} skipped, ${counted(refused, "rows")} refused.`,
        stored && `Import ${id} can be undone with undo-import, or in the console.`,
      ];
      console.log(lines.filter(Boolean).join("\n"));
    },
  };
}
