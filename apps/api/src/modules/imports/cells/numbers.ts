import { plainCharacters, readAmount, Refusal, toMoney } from "@placecard/domain";

import { quoted, RowProblem } from "./row-problem";

export const decimalMarks = ["point", "comma"] as const;
export type DecimalMark = (typeof decimalMarks)[number];

/** Spellings that people type and Intl does not give. */
const TYPED_SIGNS: Record<string, string[]> = {
  INR: ["rs", "rupees"],
  EUR: ["euro", "euros"],
  AED: ["dh", "dhs"],
  SGD: ["s$"],
  CHF: ["fr"],
};

/** The ways to write a currency beside an amount, in lower case. */
export function signsOf(currency: string): string[] {
  const signs = (["symbol", "narrowSymbol"] as const).flatMap((currencyDisplay) =>
    new Intl.NumberFormat("en-001", { style: "currency", currency, currencyDisplay })
      .formatToParts(1)
      .flatMap(({ type, value }) => (type === "currency" ? value : [])),
  );
  return [currency, ...signs, ...(TYPED_SIGNS[currency] ?? [])].map((sign) => sign.toLowerCase());
}

/** Refuses a header such as "Amount (USD)" in a hotel that counts in another currency. */
export function requireCurrency(header: string, currency: string): void {
  const [named] = /(?<=[ ([_])[A-Z]{3}(?=[)\]]?$)/.exec(header) ?? [];
  if (named && named !== currency && Intl.supportedValuesOf("currency").includes(named))
    throw new Refusal(
      "invalid",
      `The amounts are in ${named}, but deals are kept in ${currency}. Convert them first.`,
    );
}

/** Parts "Rs. 1,500/-" into its figure and what stands around it. */
export function splitAmount(cell: string): { figure: string; unit: string } {
  const text = plainCharacters(cell.slice(0, 100)).replace(/[/,.]-$/, "");
  const [figure = ""] = /(?:(?<!\p{L})[.,])?\d(?:.*\d)?/u.exec(text) ?? [];
  return { figure, unit: text.replace(figure, "").replace(/[ .]/g, "").toLowerCase() };
}

export function readFigure(figure: string, mark: DecimalMark): string | null {
  // An exponent or a long fraction is a program's work, and has no thousands marks.
  if (/^\d+([.,]\d+)?e[+-]?\d{1,2}$|^\d+[.,]\d{4,}$/i.test(figure))
    return toMoney(figure.replace(",", "."));
  return readAmount(figure, mark === "point" ? "." : ",");
}

export function readMoney(cell: string, mark: DecimalMark, signs: string[]): string {
  const { figure, unit } = splitAmount(cell);
  const amount = readFigure(figure, mark);
  if (amount && (unit === "" || signs.includes(unit))) return amount;
  const cause =
    amount && /^[-(]|-$/.test(unit)
      ? "is negative"
      : `is not an amount in ${signs[0]?.toUpperCase()}`;
  throw new RowProblem(`Amount ${quoted(cell)} ${cause}`);
}

/** A whole number, as in "1,200", "80.0" or "150 pax". */
export function readCount(cell: string): number | null {
  const [, digits] =
    /^(\d{1,3}(?:[., ]\d{3})+|\d+)(?:[.,]00?)?(?: ?(?:pax|guests|people|rooms))?$/i.exec(
      plainCharacters(cell),
    ) ?? [];
  return digits ? Number(digits.replace(/\D/g, "")) : null;
}

/** NaN when the cell holds no number. */
export function percentIn(cell: string): number {
  const text = plainCharacters(cell).replace("%", "").replace(",", ".");
  return /^[\d .e+-]+$/i.test(text) ? Number(text) : NaN;
}

/** With `fractions`, the file writes 50% as 0.5. */
export function readPercent(cell: string, fractions: boolean): number {
  const percent = Math.round(percentIn(cell) * (fractions && !cell.includes("%") ? 100 : 1));
  if (percent >= 0 && percent <= 100) return percent;
  throw new RowProblem(`Probability ${quoted(cell)} is not a percentage from 0 to 100`);
}
