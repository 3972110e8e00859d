import { convertLead, createEndpoint, deals, dealSummary, editEndpoint } from "@placecard/domain";

import type { Router } from "../lib/router";
import { summaryQuery } from "../modules/deals/deals.queries";
import { convert, dealTable } from "../modules/deals/deals.service";
import { create, edit, readSearched } from "../modules/records/records.service";
import { lockDiary } from "../modules/spaces/spaces.queries";
import { serveList } from "./records.routes";

export function serveDeals(router: Router): void {
  router.read(dealSummary, (database, { query }) =>
    readSearched(database, query.q, (words) => summaryQuery(query, words)),
  );
  serveList(router, dealTable);
  router.write(createEndpoint(deals), (write, { body }) => create(write, dealTable, body));
  router.write(editEndpoint(deals), async (write, { id, body }) => {
    // A write to a booking holds the diary and then the deal, so this must not take them the other way round.
    await lockDiary(write.queries);
    return edit(write, dealTable, id, body);
  });
  router.write(convertLead, (write, { id, body }) => convert(write, id, body));
}
