import * as z from "zod";

import { changesTo, recount, view } from "../contract/view";
import { listFilter } from "../records/list";
import { tasks } from "./task";

export const taskSummary = view({
  path: "/tasks/summary",
  summary: "Count the tasks of each type that match the filters",
  query: tasks.filters,
  answer: z.object({ types: z.record(z.string(), z.int()) }),
  reads: ["task"],
  empty: { types: {} },
  apply(answer, changes, filters, { organization }) {
    const own = changesTo(tasks, changes);
    const matches = listFilter(tasks, filters, organization.region);
    const counts = new Map([
      ...own.map(({ after }) => [after.type, 0] as const),
      ...Object.entries(answer.types),
    ]);
    const recounted = [...counts].map(
      ([type, count]) =>
        [type, recount(count, own, (task) => task.type === type && matches(task))] as const,
    );
    return { types: Object.fromEntries(recounted.filter(([, count]) => count > 0)) };
  },
});
