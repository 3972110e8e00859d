import * as z from "zod";

import { accounts } from "../accounts/account";
import { type Contact, contacts } from "../accounts/contact";
import { changesTo, type View, view } from "../contract/view";
import { deals } from "../deals/deal";
import { leads } from "../leads/lead";
import { baseFilters, type BaseRecord, type Entity, type ListedKind } from "../records/kind";
import { applyToList, listFilter } from "../records/list";
import { tasks } from "../tasks/task";
import { normalizePhone, type Region } from "../values/phone";
import { id, phone } from "../values/schemas";

/** Of each kind. */
export const MOST_FOUND = 10;

export type Found = { entity: Entity; id: string; record: BaseRecord };
export type Findings = { items: Found[] };

/** A view of the first records of several kinds that pass a test, kind after kind. */
function finding<Query>(
  route: Pick<View<Findings, Query>, "path" | "summary" | "query">,
  among: ListedKind[],
  test: (kind: ListedKind, query: Query, region: Region) => (record: BaseRecord) => boolean,
): View<Findings, Query> {
  const holds = ({ items }: Findings, entity: Entity): BaseRecord[] =>
    items.filter((item) => item.entity === entity).map(({ record }) => record);
  const item = among.map(({ entity, record }) =>
    z.object({ entity: z.literal(entity), id, record }),
  );

  return view<Findings, Query>({
    ...route,
    answer: z.object({ items: z.array(z.union(item)) }),
    reads: among.map(({ entity }) => entity),
    empty: { items: [] },
    finds: true,
    holds,
    apply: (shown, changes, query, { organization }) => ({
      items: among.flatMap((kind) =>
        applyToList(
          kind,
          holds(shown, kind.entity),
          changesTo(kind, changes),
          test(kind, query, organization.region),
        )
          .slice(0, MOST_FOUND)
          .map((record) => ({ entity: kind.entity, id: record.id, record })),
      ),
    }),
  });
}

export const searchAll = finding(
  {
    path: "/search",
    summary: "Search leads, contacts, accounts, deals and tasks at once",
    query: z.object({ q: baseFilters.q }),
  },
  [leads, contacts, accounts, deals, tasks],
  (kind, { q }, region) => (q ? listFilter(kind, { q }, region) : () => false),
);

export const phoneMatches = finding(
  {
    path: "/matches",
    summary: "List the leads and contacts that have a phone number",
    query: z.object({ phone }),
  },
  [leads, contacts],
  (_kind, query, region) => {
    const wanted = normalizePhone(query.phone, region);
    return (record: Partial<Contact>) =>
      wanted !== null && !record.archived && [record.phone, record.whatsapp].includes(wanted);
  },
);
