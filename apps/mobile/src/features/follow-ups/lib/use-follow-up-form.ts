import { type FollowUp, type FollowUpFields, followUpKind, followUps } from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";

import { type RecordForm, useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { planFollowUp } from "./plan-follow-up";

export function useFollowUpForm(record: FollowUp | undefined): RecordForm<FollowUpFields> {
  const { writes, records } = useWorkspace();
  const { lead } = useLocalSearchParams<{ lead?: string }>();

  return useRecordForm({
    kind: followUps,
    title: t(record ? "follow_up.one" : "follow_up.new"),
    record,
    initial: { lead_id: lead },
    create(values) {
      const leadHasOne = records.all(followUps).some((other) => other.lead_id === values.lead_id);
      return writes.create(followUps, values, { kind: followUpKind(leadHasOne) });
    },
    savedMessage: t("follow_up.saved"),
    offer: (saved) =>
      saved.status === "done" && record?.status !== "done"
        ? {
            label: t("follow_up.planNext"),
            onPress: () => planFollowUp(saved.lead_id ?? undefined),
          }
        : undefined,
  });
}
