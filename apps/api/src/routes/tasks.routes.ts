import { dashboard, dashboardWindow, taskAssignees, taskSummary } from "@placecard/domain";

import type { Router } from "../lib/router";
import type { Services } from "../lib/services";
import { dashboardQuery } from "../modules/dashboard/dashboard.queries";
import { readForCaller, readJson, readSearched } from "../modules/records/records.service";
import { assigneesQuery, summaryQuery, taskTable } from "../modules/tasks/tasks.queries";
import { serveRecords } from "./records.routes";

export function serveTasks(router: Router, { clock }: Services): void {
  router.read(taskSummary, (database, { query }) =>
    readSearched(database, query.q, (words) => summaryQuery(query, words)),
  );
  serveRecords(router, taskTable);
  router.read(taskAssignees, (database, { id }) => readJson(database, assigneesQuery(id), "task"));

  router.read(dashboard, (database, { query }) =>
    readForCaller(database, ({ profile, organization }) => {
      const window = dashboardWindow(query, organization.time_zone, clock().toISOString());
      return dashboardQuery(window, profile.id);
    }),
  );
}
