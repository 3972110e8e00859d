import { useTeam } from "@/shared/lib/data/use-team";
import { t } from "@/shared/lib/i18n/i18n";

/** Everyone who has one of these rows, by name. Someone who has left keeps their figures. */
export function usePeople(rows: { user_id: string }[]): { id: string; label: string }[] {
  const names = new Map(useTeam().map(({ id, full_name }) => [id, full_name]));
  return [...new Set(rows.map(({ user_id }) => user_id))]
    .map((id) => ({ id, label: names.get(id) ?? t("reports.colleague") }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
