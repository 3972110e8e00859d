import { useTeam } from "@/shared/lib/data/use-team";
import { firstNameOf } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

/** Words colleagues as "you, Olga and Arjun", with a full name only where a first name is shared. */
export function useNames(): (ids: string[]) => string {
  const team = useTeam();
  const firstNames = team.map(({ full_name }) => firstNameOf(full_name));
  return (ids) => {
    const names = team.flatMap(({ id, full_name }, index) => {
      if (!ids.includes(id)) return [];
      const first = firstNameOf(full_name);
      const unique = firstNames.indexOf(first) === firstNames.lastIndexOf(first);
      return index === 0 ? t("event_change.you") : (unique && first) || full_name;
    });
    const last = names.pop() ?? t("notification.someone");
    return names.length > 0 ? t("event_change.and", { others: names.join(", "), last }) : last;
  };
}
