import {
  asNew,
  createEndpoint,
  editEndpoint,
  type Endpoint,
  getEndpoint,
  inOrder,
  type Input,
  invalid,
  kinds,
  type ListedKind,
  listEndpoint,
  listFilter,
  PAGE_SIZE,
  placeOf,
  recordKinds,
  requireBase,
  type View,
  views,
} from "@placecard/domain";

import type { Store, Write } from "./store";

export type Route = {
  endpoint: Endpoint;
  answer(store: Store, input: Input, write: Write): unknown;
};

export function route<Answer, Query, Body>(
  endpoint: Endpoint<Answer, Query, Body>,
  answer: (store: Store, input: Input<Query, Body>, write: Write) => Answer,
): Route {
  return { endpoint, answer };
}

function listRoute(kind: ListedKind) {
  return route(listEndpoint(kind), (store, { query }) => {
    const after = Buffer.from(query.cursor ?? "", "hex").toString();
    if (query.cursor && !after.includes("\0")) throw invalid({ cursor: "invalid" });
    const rest = inOrder(
      kind,
      store.all(kind).filter(listFilter(kind, query, store.organization.region)),
    )
      .filter((record) => placeOf(kind, record) > after)
      .slice(query.cursor ? 0 : ((query.page ?? 1) - 1) * PAGE_SIZE);
    const items = rest.slice(0, PAGE_SIZE);
    const more = rest.length > PAGE_SIZE;
    return {
      items,
      next_cursor: more ? Buffer.from(placeOf(kind, items.at(-1)!)).toString("hex") : null,
    };
  });
}

export function workOut(store: Store, view: View, query: unknown, caller: Write) {
  const everything = view.reads.flatMap((entity) => asNew(entity, store.all(kinds[entity])));
  return view.apply(view.empty, everything, query, caller);
}

/** The routes that follow from the domain's catalog. Fixed paths come before those with an id. */
export const recordRoutes: Route[] = [
  ...views.map((view) =>
    route(view, (store, { query }, caller) => workOut(store, view, query, caller)),
  ),
  ...Object.values(kinds).flatMap((kind) => [
    listRoute(kind),
    route(getEndpoint(kind), (store, { id }) => store.get(kind, id)),
  ]),
  ...recordKinds.flatMap((kind) => [
    route(createEndpoint(kind), (store, { body }, write) => store.create(write, kind, body)),
    route(editEndpoint(kind), (store, { id, body }, write) => {
      const current = store.get(kind, id);
      requireBase(current, body.updated_at);
      return store.change(write, kind, current, body);
    }),
  ]),
];
