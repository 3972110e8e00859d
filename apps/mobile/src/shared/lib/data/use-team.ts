import { type Profile, profiles } from "@placecard/domain";
import { useMemo } from "react";

import { useIdentity } from "../session/use-session";
import { useList } from "./use-list";

/** Everyone in the organization, past and present, with the user first. */
export function useTeam(): Profile[] {
  const { profile } = useIdentity();
  const { items } = useList(profiles, {}, { whole: true });
  return useMemo(() => [profile, ...items.filter(({ id }) => id !== profile.id)], [profile, items]);
}
