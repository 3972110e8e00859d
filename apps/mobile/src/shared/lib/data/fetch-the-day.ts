import {
  accounts,
  type BaseFilters,
  type BaseRecord,
  bookings,
  contacts,
  dayIn,
  deals,
  dealStages,
  dealSummary,
  diaryMonth,
  diaryPage,
  eventChanges,
  followUps,
  leads,
  type ListedKind,
  notifications,
  PAGE_SIZE,
  parentOf,
  periodFilters,
  plusMonths,
  profiles,
  Refusal,
  spaces,
  tasks,
  taskSummary,
} from "@placecard/domain";

import { Unreachable } from "../api/api-client";
import type { Workspace } from "../session/workspace";
import { listQuery, type Pages, viewQuery } from "./queries";

/** Up to 300 records of each list. */
const MOST_PAGES = 10;

const DIARY_MONTHS_AHEAD = 12;
/** A screen fetches its own month afresh, so the copies kept for having no signal may be older. */
const DIARY_FRESH_MS = 15 * 60_000;
const MOST_SHEETS = 5;

const MOST_TRIES = 5;

/** A write that lands cancels the fetches that it outdates, and a busy server refuses one now and then. */
async function insisting<T>(step: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await step();
    } catch (error) {
      if (
        error instanceof Unreachable ||
        (error instanceof Refusal && error.status < 500) ||
        tries === MOST_TRIES
      )
        throw error;
      await new Promise((resolve) => setTimeout(resolve, 500 * tries));
    }
  }
}

/** Brings what the user will need to the device while there is signal. One request at a time, so that screens get the line first. */
export async function fetchTheDay({ client, queryClient, identity }: Workspace): Promise<void> {
  const me = identity.getState().profile.id;

  async function fetchList<R extends BaseRecord, Filters extends BaseFilters>(
    kind: ListedKind<R, Filters>,
    filters: NoInfer<Filters>,
    wanted = MOST_PAGES,
  ): Promise<R[]> {
    const options = listQuery(client, kind, filters);
    // Never fewer pages than the user has scrolled through.
    const held = queryClient.getQueryData<Pages<R>>(options.queryKey)?.pages.length ?? 0;
    const { pages } = await insisting(() =>
      queryClient.fetchInfiniteQuery({
        ...options,
        pages: Math.max(wanted, held),
      }),
    );
    return pages.flatMap(({ items }) => items);
  }

  await fetchList(profiles, {});
  const planned = await fetchList(followUps, { assigned_to: me, open: true });

  /** The list, and whatever else of its kind the user has a follow-up on. */
  async function fetchParents<R extends BaseRecord, Filters extends BaseFilters>(
    kind: ListedKind<R, Filters>,
    filters: NoInfer<Filters>,
  ): Promise<void> {
    const held = new Set((await fetchList(kind, filters)).map(({ id }) => id));
    const missing = planned
      .map(parentOf)
      .filter(({ entity, id }) => entity === kind.entity && !held.has(id));
    const ids = [...new Set(missing.map(({ id }) => id))].sort();
    for (let start = 0; start < ids.length; start += PAGE_SIZE) {
      await fetchList<R, BaseFilters>(kind, { ids: ids.slice(start, start + PAGE_SIZE).join() });
    }
  }

  const todo = await fetchList(tasks, { assigned_to: me, open: true });
  await fetchParents(leads, { assigned_to: me, open: true });
  await fetchParents(deals, { owner_id: me, open: true });
  // Not under the screens' own filters, or opening one would fetch every page again.
  await fetchParents(accounts, { archived: false });
  await fetchList(contacts, { archived: false });

  // What the other screens open on.
  await fetchList(leads, {}, 1);
  await fetchList(followUps, { kind: "fresh" }, 1);
  await fetchList(tasks, { open: true }, 1);
  await fetchList(accounts, {}, 1);
  await fetchList(contacts, {}, 1);
  await fetchList(notifications, {}, 1);
  for (const stage of dealStages) await fetchList(deals, { stage }, 1);
  // Tomorrow's dashboard is counted from these, if the day starts without signal.
  await fetchList(
    tasks,
    periodFilters("month", dayIn(identity.getState().organization.time_zone, new Date())),
  );
  await insisting(() => queryClient.fetchQuery(viewQuery(client, taskSummary, { open: true })));
  await insisting(() => queryClient.fetchQuery(viewQuery(client, dealSummary, {})));

  // The event sheets behind the user's next tasks, since a hall or a kitchen often has no signal.
  const soonest = [...todo].sort((a, b) => (a.due_date < b.due_date ? -1 : 1));
  const eventIds = [...new Set(soonest.flatMap(({ deal_id }) => deal_id ?? []))].slice(
    0,
    MOST_SHEETS,
  );
  const events = eventIds.length > 0 ? await fetchList(deals, { ids: eventIds.sort().join() }) : [];
  for (const { id: deal_id, lead_id, account_id } of events) {
    await fetchList(bookings, { deal_id, live: true });
    await fetchList(tasks, { deal_id });
    await fetchList(eventChanges, { deal_id });
    if (lead_id) await fetchList(leads, { ids: lead_id });
    else if (account_id) await fetchList(contacts, { account_id });
  }

  if ((await fetchList(spaces, {})).length === 0) return;
  const { time_zone } = identity.getState().organization;
  for (let ahead = 0; ahead <= DIARY_MONTHS_AHEAD; ahead++) {
    const month = diaryMonth(plusMonths(dayIn(time_zone, new Date()), ahead), time_zone);
    const page = { ...viewQuery(client, diaryPage, month), staleTime: DIARY_FRESH_MS };
    await insisting(() => queryClient.fetchQuery(page));
  }
}
