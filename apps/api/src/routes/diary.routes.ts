import type { Router } from "../lib/router";
import { bookingTable } from "../modules/bookings/bookings.service";
import { spaceTable } from "../modules/spaces/spaces.queries";
import { serveList, serveRecords } from "./records.routes";

export function serveDiary(router: Router): void {
  serveList(router, spaceTable);
  serveRecords(router, bookingTable);
}
