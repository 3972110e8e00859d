import { convertLead, dealSummary } from "@placecard/domain";

import type { Router } from "../lib/router";
import { summaryQuery } from "../modules/deals/deals.queries";
import { convert, dealTable } from "../modules/deals/deals.service";
import { readSearched } from "../modules/records/records.service";
import { serveRecords } from "./records.routes";

export function serveDeals(router: Router): void {
  router.read(dealSummary, (database, { query }) =>
    readSearched(database, query.q, (words) => summaryQuery(query, words)),
  );
  serveRecords(router, dealTable);
  router.write(convertLead, (write, { id, body }) => convert(write, id, body));
}
