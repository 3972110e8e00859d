import { type Profile, profiles } from "@placecard/domain";
import { useMemo } from "react";

import { t } from "../i18n/i18n";
import { useIdentity } from "../session/use-session";
import { useList } from "./use-list";

/** Everyone in the organization, past and present, with the user first. */
export function useTeam(): Profile[] {
  const { profile } = useIdentity();
  const { items } = useList(profiles, {}, { whole: true });
  return useMemo(() => [profile, ...items.filter(({ id }) => id !== profile.id)], [profile, items]);
}

/** The team as a list's filter, with "Mine" first. */
export function useAssigneeChoices(): { value: string; label: string }[] {
  return useTeam()
    .filter(({ active }) => active)
    .map(({ id, full_name }, index) => ({
      value: id,
      label: index === 0 ? t("common.mine") : full_name,
    }));
}
