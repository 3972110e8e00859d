import type { Task } from "@placecard/domain";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { IconWell } from "@/shared/components/ui/avatar";
import { Box } from "@/shared/components/ui/elements";
import { Icon } from "@/shared/components/ui/icon";
import { Row } from "@/shared/components/ui/row";
import { Stress } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { dueOf, iconOfType } from "../lib/task-looks";
import { useTaskStatus } from "../lib/use-task-status";

export function Tick({ task }: { task: Task }): ReactNode {
  const { closed, toggle } = useTaskStatus(task);
  return (
    <Touchable
      role="checkbox"
      aria-checked={closed}
      aria-label={t("task.tick", { name: task.title })}
      onPress={toggle}
      className="h-11 w-11 items-center justify-center rounded-full"
    >
      <Box
        className={clsx(
          "h-7 w-7 items-center justify-center rounded-full border",
          closed ? "border-good bg-good" : "border-field-edge bg-page",
        )}
      >
        {closed && <Icon glyph={Check} size={16} tone="page" />}
      </Box>
    </Touchable>
  );
}

export const TaskRow = memo(function TaskRow({ record: task, last }: RowProps<Task>): ReactNode {
  const due = dueOf(task, useHotelToday());
  // Checklists give many tasks one title, and their event says more than "Open".
  const event = task.status === "open" ? task.deal_name : null;
  return (
    <Row
      {...useOpening("task", task.id)}
      start={<IconWell icon={iconOfType(task.type)} />}
      title={task.title}
      flag={<SyncBadge id={task.id} />}
      note={
        <>
          <Stress {...due} />
          {" · "}
          <Stress
            label={t(`task.choices.priority.${task.priority}`)}
            tone={task.priority === "urgent" ? "bad" : "quiet"}
          />
          {` · ${event ?? t(`task.choices.status.${task.status}`)}`}
        </>
      }
      control={<Tick task={task} />}
      last={last}
    />
  );
});
