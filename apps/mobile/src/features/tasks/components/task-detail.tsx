import { type Task, tasks, taskStatuses } from "@placecard/domain";
import Check from "lucide-react-native/icons/check";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Clock from "lucide-react-native/icons/clock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";

import { TaskAttachments } from "@/features/attachments/components/task-attachments";
import { EventOfTask } from "@/features/events/components/event-sheet-link";
import { ColleagueAvatar } from "@/shared/components/records/colleague";
import { DetailHeading, DetailScreen } from "@/shared/components/records/detail-screen";
import { FieldFacts } from "@/shared/components/records/field-facts";
import { Badge } from "@/shared/components/ui/badge";
import { Button } from "@/shared/components/ui/button";
import { Box } from "@/shared/components/ui/elements";
import { PickerBox } from "@/shared/components/ui/picker-box";
import { Row } from "@/shared/components/ui/row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { useTeam } from "@/shared/lib/data/use-team";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { choicesOf } from "@/shared/lib/i18n/record-words";

import { dueOf } from "../lib/task-looks";
import { useTaskStatus } from "../lib/use-task-status";

function Assignees({ task }: { task: Task }): ReactNode {
  const [me, ...colleagues] = useTeam();
  return task.assignee_ids.map((id, index) => {
    const name = task.assignee_names[index] ?? "";
    const note =
      id === me?.id ? t("common.you") : colleagues.find((colleague) => colleague.id === id)?.email;
    return (
      <Row
        key={id}
        start={<ColleagueAvatar id={id} name={name} />}
        title={name}
        note={note}
        last={index === task.assignee_ids.length - 1}
      />
    );
  });
}

function TaskBody({ task }: { task: Task }): ReactNode {
  const due = dueOf(task, useHotelToday());
  const status = useTaskStatus(task);
  return (
    <>
      <DetailHeading record={task} name={task.title}>
        <Badge
          label={t(`task.choices.priority.${task.priority}`)}
          {...(task.priority === "urgent" && { icon: ChevronsUp, tone: "bad" })}
        />
        {due.tone !== "quiet" && (
          <Badge
            icon={Clock}
            tone={due.tone}
            label={due.tone === "bad" ? due.label : t("task.dueToday")}
          />
        )}
        <Badge label={task.type} />
      </DetailHeading>
      {task.description && (
        <Text selectable className="pb-4">
          {task.description}
        </Text>
      )}
      <Box className="flex-row items-center gap-3 border-y border-rule py-2">
        <Text variant="note" tone="quiet" className="w-24">
          {t("task.fields.status")}
        </Text>
        <Box className="flex-1">
          <PickerBox
            label={t("task.fields.status")}
            choices={choicesOf("task", "status", taskStatuses)}
            value={task.status}
            onChange={status.set}
          />
        </Box>
      </Box>
      <FieldFacts kind={tasks} record={task} fields={["start_date", "due_date", "closed_at"]} />
      <EventOfTask task={task} />
      <SectionTitle title={t("task.fields.assignee_ids")} />
      <Assignees task={task} />
      <TaskAttachments task={task} />
    </>
  );
}

function CloseButton({ task }: { task: Task }): ReactNode {
  const { closed, toggle } = useTaskStatus(task);
  return (
    <Button
      tall
      look={closed ? "quiet" : "main"}
      icon={closed ? RotateCcw : Check}
      label={t(closed ? "task.reopen" : "task.close")}
      onPress={toggle}
      className="flex-1"
    />
  );
}

export function TaskDetail({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen
      kind={tasks}
      id={id}
      title={t("task.one")}
      footer={(task) => <CloseButton task={task} />}
    >
      {(task) => <TaskBody task={task} />}
    </DetailScreen>
  );
}
