import { addMoney } from "@placecard/domain";

import { t } from "@/shared/lib/i18n/i18n";

export function sumOf<Name extends string>(rows: Record<Name, number>[], name: Name): number {
  return rows.reduce((sum, row) => sum + row[name], 0);
}

export function amountOf(rows: { amount: string }[]): string {
  return rows.reduce((sum, { amount }) => addMoney(sum, amount), "0.00");
}

/** One person's rows, or without a person all of them. */
export function ownedBy<Row extends { user_id: string }>(rows: Row[], person?: string): Row[] {
  return rows.filter(({ user_id }) => !person || user_id === person);
}

/** For drawing and for percentages, where a double's precision is plenty. */
export function shareOf(part: string | number, whole: string | number): number {
  return Number(whole) > 0 ? Number(part) / Number(whole) : 0;
}

/** A target that is nearly met must not read as met. */
export function percentText(share: number): string {
  const percent = Math.min(Math.round(share * 100), share < 1 ? 99 : Infinity);
  return t("reports.percent", { percent });
}

export function waitText(seconds: number): string {
  const [minutes, hours] = [Math.round(seconds / 60), Math.round(seconds / 3600)];
  if (minutes < 90) return t("reports.minutes", { count: minutes });
  return hours < 72
    ? t("reports.hours", { count: hours })
    : t("reports.days", { count: Math.round(hours / 24) });
}
