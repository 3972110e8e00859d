import {
  attachedAfter,
  attachments,
  type BaseRecord,
  type Caller,
  type Change,
  changesTo,
  type Entity,
  kinds,
  type Refusal,
  tasks,
} from "@placecard/domain";
import { type QueryClient, type QueryFilters, replaceEqualDeep } from "@tanstack/react-query";

import type { ApiAnswer } from "../api/api-client";
import type { OutboxEntry } from "../sync/entry";
import { applyToCached, endMoved, entitiesOf } from "./cached";
import type { DataKey, RecordKey, ViewKey } from "./queries";
import type { Records } from "./records";

/** Moves what the server answered to a write into the saved data. */
export type Landing = {
  accepted(entry: OutboxEntry, answer: ApiAnswer): Promise<void>;
  refused(entry: OutboxEntry, refusal: Refusal): Promise<void>;
  /** Fetches again what the writes so far have left in doubt. */
  settle(): void;
};

export function reading(entities: Entity[]): QueryFilters {
  return {
    predicate: ({ queryKey }) =>
      entitiesOf(queryKey as DataKey).some((entity) => entities.includes(entity)),
  };
}

export function createLanding(
  queryClient: QueryClient,
  records: Records,
  caller: () => Caller,
): Landing {
  const savedCopy = (entity: Entity, id: string): BaseRecord | undefined =>
    records.saved(kinds[entity]).get(id);

  /** A task carries its attachments, though they leave its version alone. */
  function changesToCarriers(changes: Change[]): Change[] {
    return changesTo(attachments, changes).flatMap((change) => {
      const before = records.saved(tasks).get(change.after.task_id);
      return before
        ? [
            {
              entity: tasks.entity,
              before,
              after: { ...before, attachments: attachedAfter(before, [change]) },
            },
          ]
        : [];
    });
  }

  /** `exact` is the server's own copy of the entry's subject. */
  async function land(
    { subject, effects }: OutboxEntry,
    exact: BaseRecord | undefined,
    changesNow: () => Change[],
  ): Promise<void> {
    const affected = reading(effects.map(({ entity }) => entity));
    const queries = queryClient.getQueryCache().findAll(affected);
    const interrupted = queries.filter(({ state }) => state.fetchStatus === "fetching");
    // An answer that set out before the write would put the old record back.
    await queryClient.cancelQueries(affected);

    const direct = changesNow();
    const changes = [...direct, ...changesToCarriers(direct)];
    for (const query of queries) {
      const key = query.queryKey as DataKey;
      const { data, dataUpdatedAt: updatedAt, isInvalidated } = query.state;
      const changed = data && applyToCached(key, data, changes, caller());
      const next = replaceEqualDeep(data, changed);
      if (next !== data) queryClient.setQueryData(key, next, { updatedAt });
      // A long list is not fetched again page by page when the server's own copy has gone into it.
      const certain =
        exact && key[1] === subject.entity && !isInvalidated && !interrupted.includes(query);
      if (!certain || endMoved(key, data, changed)) query.invalidate();
    }
    if (exact)
      queryClient.setQueryData(["record", subject.entity, subject.id] satisfies RecordKey, exact);
  }

  return {
    async accepted(entry, { data, touched }) {
      if (entry.request.method === "PUT") {
        // It answers with what a GET of the same path would.
        const queryKey: ViewKey = ["view", entry.request.path, null];
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, data);
      }
      // The server did more than the entry foresaw, as when winning a deal starts its checklist.
      if (touched.some(({ id }) => !entry.effects.some((effect) => effect.id === id)))
        void queryClient.invalidateQueries({ refetchType: "none" });
      const exact =
        (data as BaseRecord | undefined)?.id === entry.subject.id
          ? (data as BaseRecord)
          : undefined;
      return land(entry, exact, () =>
        entry.effects
          .flatMap(({ entity, id, before: seen, patch }) => {
            const before = savedCopy(entity, id) ?? seen;
            if (id === exact?.id) return [{ entity, before, after: exact }];
            // A linked record that only the outbox holds must not pass for one that the server has.
            if (seen && !savedCopy(entity, id)) return [];
            const touch = touched.find((each) => each.id === id);
            // The server did not make this one, as when a conversion found the account already there.
            if (!seen && !touch) return [];
            return [
              {
                entity,
                before,
                after: {
                  ...before,
                  ...patch,
                  ...(touch && { updated_at: touch.after }),
                } as BaseRecord,
              },
            ];
          })
          // The first answer to a write that was sent twice can be older than what is saved.
          .filter(
            ({ entity, after }) =>
              after.updated_at >= (savedCopy(entity, after.id)?.updated_at ?? ""),
          ),
      );
    },
    async refused(entry, { details }) {
      const { entity, id } = entry.subject;
      // What is in the way is news to this device.
      if (details.held_by) void queryClient.invalidateQueries(reading([entity]));
      const theirs = details.current as BaseRecord | undefined;
      if (theirs?.id === id)
        await land(entry, theirs, () => [
          { entity, before: savedCopy(entity, id) ?? theirs, after: theirs },
        ]);
    },
    settle() {
      void queryClient.refetchQueries(
        { type: "active", predicate: ({ state }) => state.isInvalidated },
        { cancelRefetch: false },
      );
    },
  };
}
