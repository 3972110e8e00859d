import { normalizePhone, phoneMatches, searchAll } from "@placecard/domain";

import type { Router } from "../lib/router";
import { matchesQuery, nothingFound, searchQuery } from "../modules/finding/finding.queries";
import { readJson, readSearched } from "../modules/records/records.service";

export function serveFinding(router: Router): void {
  router.read(searchAll, (database, { query: { q } }) =>
    readSearched(database, q, (words) => (q ? searchQuery(words) : nothingFound)),
  );
  router.read(phoneMatches, (database, { query }) =>
    database.transaction((queries, { organization }) => {
      const phone = normalizePhone(query.phone, organization.region);
      return readJson(queries, phone ? matchesQuery(phone) : nothingFound);
    }),
  );
}
