import { digitsOf, isAscii } from "@placecard/domain";

import type { PhoneCell, PhoneUse } from "../cells/phones";
import { isBlank } from "../cells/row-problem";
import { readHeader } from "./meanings";
import type { Mapping, Target } from "./targets";
import type { Meaning } from "./vocabulary";

const ADDRESS_ORDER: Meaning[] = ["street", "city", "state", "postcode", "country"];

function phoneUseOf(words: string): PhoneUse {
  const { meanings } = readHeader(words);
  if (meanings.has("agent")) meanings.add("borrowed");
  return (["fax", "borrowed", "mobile"] as const).find((use) => meanings.has(use)) ?? "plain";
}

export function addressPartOf(header = ""): number {
  const { meanings } = readHeader(header);
  return Math.max(
    0,
    ADDRESS_ORDER.findLastIndex((part) => meanings.has(part)),
  );
}

/** Reads a row by target rather than by column. One serves a whole file: set `cells` for each row. */
export class MappedRow {
  cells: string[] = [];
  private readonly places = new Map<Target | null, number[]>();
  private readonly phoneColumns: { use: PhoneUse; labelAt?: number }[];
  private readonly verbatim: boolean;

  constructor(headers: string[], mapping: Mapping, verbatim: boolean) {
    const { places } = this;
    mapping.forEach((target, at) => places.set(target, [...(places.get(target) ?? []), at]));
    places.get("address")?.sort((a, b) => addressPartOf(headers[a]) - addressPartOf(headers[b]));
    // "Phone 2 - Label" speaks of "Phone 2 - Value".
    const numbers = headers.map(digitsOf);
    this.phoneColumns = headers.map((header, index) => ({
      use: phoneUseOf(header),
      labelAt: places.get("phone_label")?.find((at) => numbers[at] === numbers[index]),
    }));
    this.verbatim = verbatim;
  }

  private tidy(text: string, lineEnd: string): string {
    if (this.verbatim || (isAscii(text) && !text.includes("  "))) return text;
    return text
      .replace(/\s{2,}|[^\S ]/g, (gap) => (/[\r\n]/.test(gap) ? lineEnd : " "))
      .normalize();
  }

  /** The filled cells, as they stand. */
  all(target: Target): string[] {
    const filled: string[] = [];
    for (const at of this.places.get(target) ?? []) if (this.cells[at]) filled.push(this.cells[at]);
    return filled;
  }

  /** The filled cells as one line of text. */
  text(target: Target): string | null {
    const text = this.all(target).join(" ");
    return text ? this.tidy(text, " ") : null;
  }

  /** The first cell that holds more than a dash or "n/a". */
  value(target: Target): string | undefined {
    return this.all(target).find((cell) => this.verbatim || !isBlank(cell));
  }

  phones(target: Target): PhoneCell[] {
    return (this.places.get(target) ?? []).map((at) => {
      const { use = "plain", labelAt } = this.phoneColumns[at] ?? {};
      const label = use === "plain" && labelAt !== undefined && this.cells[labelAt];
      return {
        text: this.cells[at] ?? "",
        use: label ? phoneUseOf(label) : use,
        dialCode: this.value("dial_code"),
      };
    });
  }

  address(): string | null {
    // Some files give the whole address, and then its parts again.
    const [first = "", ...rest] = this.all("address").map((part) => this.tidy(part, ", "));
    const isWhole = first.includes(",");
    return [first, ...rest.filter((part) => !(isWhole && first.includes(part)))].join(", ") || null;
  }
}
