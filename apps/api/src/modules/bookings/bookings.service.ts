import { followBooking } from "../events/events.service";
import { bookingRows } from "./bookings.queries";
import { place, tellTheQueue } from "./placing";

export const bookingTable: typeof bookingRows = {
  ...bookingRows,
  complete: place,
  async stored(write, booking, previous) {
    await tellTheQueue(write, booking, previous);
    await followBooking(write, booking, previous);
  },
};
