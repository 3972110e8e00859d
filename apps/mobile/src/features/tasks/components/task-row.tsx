import type { Task } from "@placecard/domain";
import { memo, type ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { IconWell } from "@/shared/components/ui/avatar";
import { Row } from "@/shared/components/ui/row";
import { Stress } from "@/shared/components/ui/text";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { dueOf, iconOfType } from "../lib/task-looks";
import { Tick } from "./tick";

export const TaskRow = memo(function TaskRow({ record: task, last }: RowProps<Task>): ReactNode {
  const due = dueOf(task, useHotelToday());
  // Checklists give many tasks one title, and their event says more than "Medium" and "Open".
  const event = task.status === "open" ? task.deal_name : null;
  const showsPriority = !event || task.priority !== "medium";
  return (
    <Row
      {...useOpening("task", task.id)}
      start={<IconWell icon={iconOfType(task.type)} />}
      title={task.title}
      flag={<SyncBadge id={task.id} />}
      note={
        <>
          <Stress {...due} />
          {showsPriority && " · "}
          {showsPriority && (
            <Stress
              label={t(`task.choices.priority.${task.priority}`)}
              tone={task.priority === "urgent" ? "bad" : "quiet"}
            />
          )}
          {` · ${event ?? t(`task.choices.status.${task.status}`)}`}
        </>
      }
      control={<Tick task={task} />}
      last={last}
    />
  );
});
