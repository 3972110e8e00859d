import { quoted } from "./cells/row-problem";
import { hasName } from "./columns/guess-columns";
import { type Mapping, targetLabels } from "./columns/targets";
import type { ImportKind } from "./import-kinds";
import type { Layout } from "./layout";
import type { ImportOptions } from "./options";
import { ChoiceNeeded } from "./sheets/sheet";
import { type Survey, surveyFile } from "./survey";

/** A file with everything settled that its rows are read by. */
export type Plan = {
  kind: ImportKind;
  layout: Layout;
  mapping: Mapping;
  options: ImportOptions;
  survey: Survey;
};

/** Two columns of these cannot be joined, and choosing one would drop the other unseen. */
const SINGLE = [
  "amount",
  "probability",
  "expected_close",
  "event_date",
  "guests",
  "guest_rooms",
  "source",
  "rating",
  "status",
] as const;

/** The chosen columns, or else the guessed ones. */
export function mappingOf(kind: ImportKind, layout: Layout, { columns }: ImportOptions): Mapping {
  return layout.headers.map((_, index) => {
    const target = (columns ?? layout.guessed)[index];
    return target && target in kind.headers ? target : null;
  });
}

function requireColumns(kind: ImportKind, { headers }: Layout, mapping: Mapping): void {
  const twice = SINGLE.find((target) => mapping.indexOf(target) !== mapping.lastIndexOf(target));
  if (twice) throw new ChoiceNeeded("columns", `Only one column can be ${targetLabels[twice]}.`);

  const lacksPhone = kind.records.entity === "lead" && !mapping.includes("phone");
  const missing = hasName(mapping) ? lacksPhone && "phone" : "name";
  if (!missing) return;
  const names = headers.filter(Boolean).slice(0, 12).map(quoted).join(", ");
  throw new ChoiceNeeded(
    "columns",
    `No ${missing} column was found ${names ? `among ${names}` : "since the file has no header"}. Choose the column that holds the ${missing}.`,
  );
}

export async function planImport(
  kind: ImportKind,
  layout: Layout,
  options: ImportOptions,
  survey: typeof surveyFile = surveyFile,
): Promise<Plan> {
  const mapping = mappingOf(kind, layout, options);
  requireColumns(kind, layout, mapping);
  if (kind.records.entity === "deal" && !options.owner)
    throw new ChoiceNeeded("owner", "Deals need an owner. Choose one.");
  return { kind, layout, mapping, options, survey: await survey(layout, mapping, options) };
}
