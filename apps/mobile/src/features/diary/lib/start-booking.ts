import { router } from "expo-router";

/** What a new booking starts with. `from` and `to` are instants. */
export type BookingParams = Partial<Record<"deal" | "space" | "day" | "from" | "to", string>>;

export function startBooking(params: BookingParams): void {
  router.navigate({ pathname: "/bookings/new", params });
}
