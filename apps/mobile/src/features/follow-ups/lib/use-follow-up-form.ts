import {
  type FollowUp,
  type FollowUpFields,
  followUps,
  type Parent,
  parentOf,
} from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { type RecordForm, useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { joinNotes } from "./debrief";
import { createFollowUp, planFollowUp } from "./plan-follow-up";
import type { CheckInHolder } from "./use-check-in";

/** A form that has been typed in stops following its record, and would save over the note of a call made meanwhile. */
function takeInCall(form: RecordForm<FollowUpFields>, called: FollowUp): void {
  // `seen` is of the form's own kind.
  const opened = form.seen as FollowUp;
  if (!called.outcome || opened.outcome) return;
  const typed = form.getValues();
  const { status, outcome, next_at } = called;
  const replanned = typed.status !== opened.status || typed.next_at !== opened.next_at;
  if (!typed.outcome && !replanned) form.change({ status, outcome, next_at });
  const [before, after] = [opened.notes ?? "", called.notes ?? ""];
  const note = after.slice(after.startsWith(before) ? before.length : 0).trim();
  if (note && !typed.notes?.includes(note)) form.change({ notes: joinNotes(typed.notes, note) });
}

export function useFollowUpForm(record: FollowUp | undefined): RecordForm<FollowUpFields> {
  const workspace = useWorkspace();
  const { lead, account, deal } = useLocalSearchParams<Partial<Record<Parent["entity"], string>>>();

  const form = useRecordForm({
    kind: followUps,
    title: t(record ? "follow_up.one" : "follow_up.new"),
    record,
    initial: { lead_id: lead, account_id: account, deal_id: deal },
    create: (values) => createFollowUp(workspace, values),
    savedMessage: t("follow_up.saved"),
    offer: (saved) =>
      saved.status === "done" && record?.status !== "done"
        ? { label: t("follow_up.planNext"), onPress: () => planFollowUp(parentOf(saved)) }
        : undefined,
  });

  const catchUp = useEffectEvent(() => record && takeInCall(form, record));
  useEffect(() => void catchUp(), [record?.outcome]);
  return form;
}

export function checkingInOn(form: RecordForm<FollowUpFields>): CheckInHolder {
  return {
    save: form.save,
    record(values) {
      const [checkedIn, planned] = form.getValues(["checkin_at", "next_at"]);
      const at = values.checkin_at;
      form.change(values);
      // Someone who checks in with nothing planned is logging the visit that they are on.
      if (at && !planned) form.change({ status: "done", next_at: at });
      if (!at && checkedIn && checkedIn === planned)
        form.change({ status: "pending", next_at: "" });
    },
  };
}
