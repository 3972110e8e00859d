import { kinds, timelines } from "@placecard/domain";

import type { Router } from "../lib/router";
import { readJson } from "../modules/records/records.service";
import { commentTable } from "../modules/timeline/comments.queries";
import { timelineQuery } from "../modules/timeline/timeline.queries";
import { serveRecords } from "./records.routes";

export function serveTimelines(router: Router): void {
  serveRecords(router, commentTable);
  for (const [entity, timeline] of timelines) {
    router.read(timeline, (database, { id, query }) =>
      readJson(database, timelineQuery(kinds[entity], id, query.cursor), entity),
    );
  }
}
