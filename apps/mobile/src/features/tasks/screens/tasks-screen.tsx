import {
  type Period,
  periodFilters,
  type Task,
  type TaskFilters,
  taskPriorities,
  tasks,
  taskStatuses,
  taskSummary,
} from "@placecard/domain";
import { router, useLocalSearchParams } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactNode, useCallback, useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { ReassignableList } from "@/shared/components/records/reassignable-list";
import { SearchAndFilter } from "@/shared/components/records/search-and-filter";
import { ListDetail } from "@/shared/components/shell/list-detail";
import { Strip } from "@/shared/components/ui/strip";
import { useFiltering } from "@/shared/lib/data/use-filtering";
import { useList } from "@/shared/lib/data/use-list";
import { useAssigneeChoices } from "@/shared/lib/data/use-team";
import { useView } from "@/shared/lib/data/use-view";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { choicesOf } from "@/shared/lib/i18n/record-words";
import { useIdentity } from "@/shared/lib/session/use-session";

import { TaskDetail } from "../components/task-detail";
import { TaskRow } from "../components/task-row";
import { taskHandover } from "../lib/task-handover";

function TaskList(): ReactNode {
  // A dashboard card opens the list on the tasks that it counted, closed ones too.
  const { due, whose } = useLocalSearchParams<{ due?: Period; whose?: "team" | "mine" }>();
  const { profile } = useIdentity();
  const today = useHotelToday();
  const filtering = useFiltering<TaskFilters>();
  const startAfresh = useEffectEvent(() => due && filtering.showAll?.());
  useEffect(() => void startAfresh(), [due, whose]);
  const chosen = filtering.filters;
  const mine = whose === "mine" && !chosen.assigned_to;
  const filters: TaskFilters = due
    ? {
        ...chosen,
        ...periodFilters(due, today),
        assigned_to: mine ? profile.id : chosen.assigned_to,
      }
    : { ...chosen, open: chosen.status || chosen.q || chosen.archived ? undefined : true };
  const leavePeriod = (): void => router.setParams({ due: "", whose: "" });

  const counts = useView(taskSummary, filters).answer?.types;
  const groupOf = useCallback(
    ({ type }: Task) => ({
      title: type,
      note: counts && t("task.count", { count: counts[type] ?? 0 }),
    }),
    [counts],
  );

  return (
    <ReassignableList
      handover={taskHandover(filters.assigned_to)}
      title={t("task.many")}
      list={useList(tasks, filters)}
      row={TaskRow}
      groupOf={groupOf}
      empty={{ icon: ListChecks, message: t("task.empty") }}
      onShowAll={filtering.showAll ?? (due ? leavePeriod : undefined)}
      create={{ label: t("task.new"), onPress: () => router.navigate("/tasks/new") }}
    >
      <SearchAndFilter
        label={t("task.search")}
        placeholder={t("task.searchHint")}
        filtering={filtering}
        groups={[
          {
            name: "status",
            label: t("task.fields.status"),
            choices: choicesOf("task", "status", taskStatuses),
          },
          {
            name: "priority",
            label: t("task.fields.priority"),
            choices: choicesOf("task", "priority", taskPriorities),
          },
          {
            name: "assigned_to",
            label: t("task.fields.assignee_ids"),
            choices: useAssigneeChoices(),
          },
        ]}
      />
      {due ? (
        <View className="overflow-hidden rounded-field">
          <Strip
            icon={CalendarCheck}
            tone="ink"
            message={t(`task.${mine ? "showingMine" : "showing"}.${due}`)}
            action={{ label: t("list.reset"), onPress: leavePeriod }}
          />
        </View>
      ) : null}
    </ReassignableList>
  );
}

export function TasksScreen(): ReactNode {
  return (
    <ListDetail
      list={TaskList}
      detail={TaskDetail}
      icon={ListChecks}
      invitation={t("task.invitation")}
    />
  );
}
