import { followUpSummary } from "@placecard/domain";

import type { Router } from "../lib/router";
import { summaryQuery } from "../modules/follow-ups/follow-ups.queries";
import { followUpTable } from "../modules/follow-ups/follow-ups.service";
import { readJson } from "../modules/records/records.service";
import { serveRecords } from "./records.routes";

export function serveFollowUps(router: Router): void {
  router.read(followUpSummary, (database, { query }) => readJson(database, summaryQuery(query)));
  serveRecords(router, followUpTable);
}
