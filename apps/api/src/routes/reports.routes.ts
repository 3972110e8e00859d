import { report, requireTargetSetter, salesTargets, setTargets } from "@placecard/domain";

import type { Router } from "../lib/router";
import { readForCaller } from "../modules/records/records.service";
import { reportQuery } from "../modules/reports/reports.queries";
import { findTargets, storeTargets } from "../modules/reports/targets.queries";

export function serveReports(router: Router): void {
  router.read(report, (database, { query }) =>
    readForCaller(database, (caller) => reportQuery(query, caller)),
  );
  router.read(salesTargets, async (database) =>
    JSON.stringify({ items: await database.transaction(findTargets) }),
  );
  router.write(setTargets, async (write, { body }) => {
    requireTargetSetter(write);
    await storeTargets(write.queries, body);
    return { items: await findTargets(write.queries, write) };
  });
}
