import { bookings, createEndpoint, diaryPage, editEndpoint } from "@placecard/domain";

import type { Router } from "../lib/router";
import { diaryQuery } from "../modules/bookings/bookings.queries";
import { bookingTable } from "../modules/bookings/bookings.service";
import { create, edit, readJson } from "../modules/records/records.service";
import { lockDiary, spaceTable } from "../modules/spaces/spaces.queries";
import { serveList } from "./records.routes";

export function serveDiary(router: Router): void {
  serveList(router, spaceTable);
  serveList(router, bookingTable);
  router.read(diaryPage, (database, { query }) => readJson(database, diaryQuery(query)));
  router.write(createEndpoint(bookings), (write, { body }) => create(write, bookingTable, body));
  router.write(editEndpoint(bookings), async (write, { id, body }) => {
    await lockDiary(write.queries);
    return edit(write, bookingTable, id, body);
  });
}
