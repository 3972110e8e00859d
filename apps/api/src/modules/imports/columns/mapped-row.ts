import { digitsOf } from "@placecard/domain";

import type { PhoneCell, PhoneUse } from "../cells/phones";
import { isBlank } from "../cells/row-problem";
import { readHeader } from "./meanings";
import type { Mapping, Target } from "./targets";
import type { Meaning } from "./vocabulary";

/** One row, read by target rather than by column. */
export type MappedRow = {
  /** The filled cells, as they stand. */
  all(target: Target): string[];
  /** The filled cells as one line of text. */
  text(target: Target): string | null;
  /** The first cell that holds more than a dash or "n/a". */
  value(target: Target): string | undefined;
  phones(target: Target): PhoneCell[];
  address(): string | null;
};

const ADDRESS_ORDER: Meaning[] = ["street", "city", "state", "postcode", "country"];

function phoneUseOf(words: string): PhoneUse {
  const { meanings } = readHeader(words);
  return (["fax", "borrowed", "mobile"] as const).find((use) => meanings.has(use)) ?? "plain";
}

/** Works out once what each row needs to know of the columns. */
export function rowMapper(
  headers: string[],
  mapping: Mapping,
  verbatim: boolean,
): (cells: string[]) => MappedRow {
  const places = new Map<Target | null, number[]>();
  mapping.forEach((target, index) => places.set(target, [...(places.get(target) ?? []), index]));
  const placesOf = (target: Target): number[] => places.get(target) ?? [];

  const addressParts = headers.map((header) => {
    const { meanings } = readHeader(header);
    return Math.max(
      0,
      ADDRESS_ORDER.findLastIndex((part) => meanings.has(part)),
    );
  });
  places.get("address")?.sort((a, b) => (addressParts[a] ?? 0) - (addressParts[b] ?? 0));

  const uses = headers.map(phoneUseOf);
  // "Phone 2 - Label" speaks of "Phone 2 - Value".
  const numbers = headers.map(digitsOf);
  const labels = numbers.map((number) =>
    placesOf("phone_label").find((at) => numbers[at] === number),
  );

  const tidy = (text: string, lineEnd = " "): string =>
    verbatim
      ? text
      : text.replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? lineEnd : " ")).normalize();

  return (cells) => {
    const all = (target: Target): string[] =>
      placesOf(target)
        .map((at) => cells[at] ?? "")
        .filter(Boolean);
    return {
      all,
      text: (target) => (places.has(target) && tidy(all(target).join(" "))) || null,
      value: (target) => all(target).find((cell) => !isBlank(cell)),
      phones: (target) =>
        placesOf(target).map((at) => {
          const label = cells[labels[at] ?? cells.length];
          const use = uses[at] === "plain" && label ? phoneUseOf(label) : (uses[at] ?? "plain");
          return { text: cells[at] ?? "", use, dialCode: all("dial_code")[0] };
        }),
      address() {
        // Some files give the whole address, and then its parts again.
        const [first = "", ...rest] = all("address").map((part) => tidy(part, ", "));
        const isWhole = first.includes(",");
        return (
          [first, ...rest.filter((part) => !(isWhole && first.includes(part)))].join(", ") || null
        );
      },
    };
  };
}
