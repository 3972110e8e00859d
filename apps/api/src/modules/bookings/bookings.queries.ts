import { type Queries, type Sql, sql } from "@placecard/database";
import {
  type Booking,
  type BookingFilters,
  bookings,
  type Deal,
  diaryNewsKinds,
  exactBookingFilters,
  type NotificationFacts,
  type TurnedAway,
} from "@placecard/domain";

import { matchingRows } from "../records/list.queries";
import { equalities, recordJson, type RecordTable, whether } from "../records/table";

export const bookingRows: RecordTable<Booking, BookingFilters> = {
  kind: bookings,
  name: "bookings",
  joins: sql`join deals d on d.id = r.deal_id`,
  labels: sql`
    d.name as deal_name,
    (select name from spaces s where s.id = r.space_id) as space_name,
    d.owner_id,
    (select full_name from profiles p where p.id = d.owner_id) as owner_name`,
  where: (filters) => [
    ...equalities(exactBookingFilters, filters),
    whether(filters.live, sql`r.status <> 'released'`),
    filters.owner_id &&
      sql`r.deal_id in (select id from deals where owner_id = ${filters.owner_id})`,
    filters.decision_to && sql`r.decision_date <= ${filters.decision_to}`,
    filters.from && sql`r.ends_at > ${filters.from}`,
    filters.before && sql`r.starts_at < ${filters.before}`,
  ],
};

/** For the bookings of each space that has a hall in common with one of these. */
export function sharingAHall(spaceIds: string[]): Sql {
  return sql`r.space_id = any (array(
    select s.id from spaces s, spaces wanted
    where wanted.id = any (${spaceIds}) and (s.part_ids || s.id) && (wanted.part_ids || wanted.id)
  ))`;
}

function everyMatch(filters: BookingFilters, also: Sql = sql`true`): Sql {
  return sql`
    select ${recordJson(bookingRows)} as booking from ${matchingRows(bookingRows, filters)} and ${also}
    order by r.sort_key, r.id`;
}

export async function findBookings(
  queries: Queries,
  filters: BookingFilters,
  also?: Sql,
): Promise<Booking[]> {
  const rows = await queries.rows<{ booking: Booking }>(everyMatch(filters, also));
  return rows.map(({ booking }) => booking);
}

type Between = { from: string; before: string };

export function diaryQuery(between: Between): Sql {
  return sql`
    select json_build_object('bookings', array(${everyMatch({ ...between, live: true })}))::text as json`;
}

export function findDealState(
  queries: Queries,
  id: string,
): Promise<Pick<Deal, "stage" | "archived"> | undefined> {
  return queries.first(sql`select stage, archived from deals where id = ${id}`);
}

/** The deals that were lost for want of a date, and that asked for one at about this time. */
export function findTurnedAway(queries: Queries, { from, before }: Between): Promise<TurnedAway[]> {
  return queries.rows(sql`
    select d.id, d.name, d.owner_id, d.event_date, d.guests, coalesce(asked.places, '[]') as places
    from deals d, lateral (
      select json_agg(json_build_object(
        'space_id', space_id, 'starts_at', iso(starts_at), 'ends_at', iso(ends_at)
      )) as places
      from bookings b
      where b.deal_id = d.id and not b.archived and b.ends_at > ${from} and b.starts_at < ${before}
    ) asked
    where d.lost_reason = 'date_not_free' and not d.archived
      and (asked.places is not null or d.event_date between ${from.slice(0, 10)} and ${before.slice(0, 10)})`);
}

/** An unread entry gives way to a newer one of its sort about the same record. */
export async function withdrawOutdated(queries: Queries, notice: NotificationFacts): Promise<void> {
  const kinds = notice.kind === "updated" ? [notice.kind] : diaryNewsKinds;
  await queries.rows(
    sql`select withdraw_notifications(${[notice.entity_id]}, ${[notice.user_id]}, ${kinds}, false)`,
  );
}
