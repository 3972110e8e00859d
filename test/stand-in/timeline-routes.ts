import { kinds, PAGE_SIZE, timelinePlace, timelines } from "@placecard/domain";

import { route, workOut } from "./record-routes";

export const timelineRoutes = [...timelines].map(([entity, view]) =>
  route(view, (store, { id, query: { cursor } }, caller) => {
    store.get(kinds[entity], id);
    const items = store.history
      .filter(({ recordId, item }) => recordId === id && (!cursor || timelinePlace(item) < cursor))
      .map(({ item }) => item);
    const all = workOut(
      store,
      { ...view, empty: { ...view.empty, items } },
      { id, cursor },
      caller,
    );
    return {
      ...all,
      items: all.items.slice(0, PAGE_SIZE),
      next_cursor: all.items.length > PAGE_SIZE ? timelinePlace(all.items[PAGE_SIZE - 1]) : null,
    };
  }),
);
