import { type FollowUpFields, followUpStatuses } from "@placecard/domain";
import { type ReactNode, useRef } from "react";

import { useField } from "@/shared/components/form/use-field";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { ChipsField } from "@/shared/components/ui/chips";
import { choicesOf } from "@/shared/lib/i18n/record-words";

type Status = FollowUpFields["status"];

/** What is done cannot lie ahead, so Done moves an empty or later time to now. Another status moves it back. */
export function StatusField({ form }: { form: RecordForm<FollowUpFields> }): ReactNode {
  const { label, error, value } = useField<Status, FollowUpFields>({ form, name: "status" });
  const moved = useRef<{ from: string; to: string }>(null);

  function timeFor(status: Status): string {
    const [shown, now] = [form.getValues("next_at"), new Date().toISOString()];
    if (status !== "done") return shown === moved.current?.to ? moved.current.from : shown;
    if (shown && shown <= now) return shown;
    moved.current = { from: shown, to: now };
    return now;
  }

  return (
    <ChipsField
      label={label}
      error={error}
      choices={choicesOf("follow_up", "status", followUpStatuses)}
      value={value}
      onChange={(status) => form.change({ status, next_at: timeFor(status) })}
    />
  );
}
