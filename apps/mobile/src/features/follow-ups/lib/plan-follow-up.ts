import {
  type FollowUp,
  followUpKind,
  followUps,
  type Parent,
  parentsIn,
  type Values,
} from "@placecard/domain";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import type { QuickAction } from "@/shared/components/records/quick-actions";
import { t } from "@/shared/lib/i18n/i18n";
import type { Workspace } from "@/shared/lib/session/workspace";

import { followUpsOf } from "./planned";

export function planFollowUp(parent?: Parent): void {
  router.navigate({
    pathname: "/follow-ups/new",
    params: parent && { [parent.entity]: parent.id },
  });
}

export function planAction(parent: Parent): QuickAction {
  return {
    label: t("follow_up.add"),
    short: t("follow_up.one"),
    icon: CalendarPlus,
    onPress: () => planFollowUp(parent),
  };
}

/** For a parent that is not on the device, the labels come from another of its follow-ups, or else from `name`. */
export function createFollowUp(
  { writes, records }: Workspace,
  values: Values,
  name = "",
): Promise<FollowUp> {
  const [other] = parentsIn(values).flatMap(({ id }) => followUpsOf(records, id));
  return writes.create(followUps, values, {
    kind: followUpKind(other !== undefined),
    parent_name: other?.parent_name ?? name,
    parent_detail: other?.parent_detail ?? null,
    parent_phone: other?.parent_phone ?? null,
    parent_archived: other?.parent_archived ?? false,
  });
}
