import {
  figuresLimitedTo,
  profiles,
  requireTargetSetter,
  salesTargets,
  setTargets,
  targetsAfter,
} from "@placecard/domain";

import { route } from "./record-routes";
import type { Store, Write } from "./store";

const shownTo = (store: Store, caller: Write) => ({
  items: store.targets.filter(({ user_id }) => user_id === (figuresLimitedTo(caller) ?? user_id)),
});

export const targetRoutes = [
  route(salesTargets, (store, _input, caller) => shownTo(store, caller)),
  route(setTargets, (store, { body }, caller) => {
    requireTargetSetter(caller);
    for (const { user_id } of body.items) store.get(profiles, user_id);
    store.targets = targetsAfter(store.targets, body);
    return shownTo(store, caller);
  }),
];
