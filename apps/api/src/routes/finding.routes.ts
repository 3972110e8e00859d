import { normalizePhone, phoneMatches, searchAll } from "@placecard/domain";

import type { Router } from "../lib/router";
import { matchesQuery, nothingFound, searchQuery } from "../modules/finding/finding.queries";
import { readForCaller, readSearched } from "../modules/records/records.service";

export function serveFinding(router: Router): void {
  router.read(searchAll, (database, { query: { q } }) =>
    readSearched(database, q, (words) => (q ? searchQuery(words) : nothingFound)),
  );
  router.read(phoneMatches, (database, { query }) =>
    readForCaller(database, ({ organization }) => {
      const phone = normalizePhone(query.phone, organization.region);
      return phone ? matchesQuery(phone) : nothingFound;
    }),
  );
}
