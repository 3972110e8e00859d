import type { Change } from "../contract/view";
import { addMoney } from "../values/money";

type Tally = { count: number; [name: string]: number | string | null };

export type Tallied<R> = { changes: Change<R>[]; belongs: (record: R) => boolean };

/**
 * Rows of sums after the changes, in the order of their groups. A group with no record has no row.
 * A sum that is a string is money.
 */
export function retally<R, Row extends Tally>(
  rows: Row[],
  { changes, belongs }: Tallied<R>,
  shareOf: (record: R) => [group: Partial<NoInfer<Row>>, sums: Partial<NoInfer<Row>>],
): Row[] {
  const shares = changes.flatMap(({ before, after }) => [
    ...(before && belongs(before) ? [[...shareOf(before), -1] as const] : []),
    ...(belongs(after) ? [[...shareOf(after), 1] as const] : []),
  ]);
  if (!shares[0]) return rows;

  const names = Object.keys(shares[0][0]);
  const keyOf = (row: Partial<Row>): string => names.map((name) => row[name]).join();
  const tallies = new Map(rows.map((row) => [keyOf(row), row]));
  for (const [group, sums, sign] of shares) {
    const row = tallies.get(keyOf(group));
    const added = Object.entries(sums).map(([name, value]) => [
      name,
      typeof value === "string"
        ? addMoney(String(row?.[name] ?? 0), value, sign)
        : Number(row?.[name] ?? 0) + sign * Number(value),
    ]);
    tallies.set(keyOf(group), { ...group, ...(Object.fromEntries(added) as Row) });
  }
  return [...tallies.values()]
    .filter(({ count }) => count > 0)
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}
