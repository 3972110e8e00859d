import { markSeen } from "@placecard/domain";

import type { Router } from "../lib/router";
import { changeTable } from "../modules/events/changes.queries";
import { setSeen } from "../modules/events/changes.service";
import { serveList } from "./records.routes";

export function serveEvents(router: Router): void {
  serveList(router, changeTable);
  router.write(markSeen, (write, { id }) => setSeen(write, id));
}
