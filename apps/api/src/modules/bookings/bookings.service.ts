import { bookingRows } from "./bookings.queries";

export const bookingTable: typeof bookingRows = {
  ...bookingRows,
};
