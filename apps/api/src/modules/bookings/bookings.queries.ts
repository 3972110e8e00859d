import { sql } from "@placecard/database";
import {
  type Booking,
  type BookingFilters,
  bookings,
  exactBookingFilters,
} from "@placecard/domain";

import { equalities, type RecordTable, whether } from "../records/table";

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
    filters.from && sql`r.ends_at > ${filters.from}`,
    filters.before && sql`r.starts_at < ${filters.before}`,
  ],
};
