import { deals, type Task, taskPriorities, tasks, taskStatuses } from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FieldPair } from "@/shared/components/form/field-pair";
import { FormAssignee } from "@/shared/components/form/form-assignee";
import { FormChips } from "@/shared/components/form/form-chips";
import { FormDay } from "@/shared/components/form/form-day";
import { FormPicker } from "@/shared/components/form/form-picker";
import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { Fact } from "@/shared/components/ui/fact";
import { useSavedRecord } from "@/shared/lib/data/use-record";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

function TaskForm({ record }: { record?: Task }): ReactNode {
  const { task_types } = useIdentity().organization;
  const { deal } = useLocalSearchParams<{ deal?: string }>();
  const form = useRecordForm({
    kind: tasks,
    title: t(record ? "task.edit" : "task.new"),
    record,
    initial: { type: task_types.at(-1), deal_id: deal },
    savedMessage: t("task.saved"),
  });
  const event = useSavedRecord(deals, deal ?? null);
  return (
    <FormScreen form={form}>
      {event && <Fact label={t("task.fields.deal_id")}>{event.name}</Fact>}
      <FormText form={form} name="title" as="sentence" />
      <FormChips form={form} name="type" values={task_types} columns={3} />
      <FieldPair>
        <FormPicker form={form} name="priority" values={taskPriorities} />
        <FormPicker form={form} name="status" values={taskStatuses} />
      </FieldPair>
      <FieldPair>
        <FormDay form={form} name="start_date" />
        <FormDay form={form} name="due_date" />
      </FieldPair>
      <FormAssignee form={form} name="assignee_ids" />
      <FormText form={form} name="description" as="paragraph" />
    </FormScreen>
  );
}

export function TaskFormScreen(): ReactNode {
  return <FormRoute kind={tasks} title={t("task.edit")} form={TaskForm} />;
}
