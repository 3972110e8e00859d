import type { Deal } from "../deals/deal";
import { type Booking, isLive } from "../diary/booking";
import { announcedFields, type ChangeLine } from "./event-change";

type Value = string | number | null;

function lineIfChanged(
  what: ChangeLine["what"],
  part: string | null,
  before: Value,
  after: Value,
): ChangeLine[] {
  if (before === after) return [];
  return [{ what, part, before: before?.toString() ?? null, after: after?.toString() ?? null }];
}

/**
 * What an edit to a deal changes for those who run its event. `underWay` says that they have heard
 * from it before, so that winning it again is news too.
 */
export function dealChangeLines(previous: Deal, deal: Deal, underWay: boolean): ChangeLine[] {
  if (previous.stage !== "won" && !(deal.stage === "won" && underWay)) return [];
  return announcedFields.flatMap((name) => lineIfChanged(name, null, previous[name], deal[name]));
}

const timesOf = ({ starts_at, ends_at }: Booking): string => `${starts_at}/${ends_at}`;
const fullName = ({ name, space_name }: Booking): string =>
  name ? `${name}, ${space_name}` : space_name;

/**
 * The same for a booking of a won deal. Confirming or releasing the options that it was won with belongs
 * to winning, and is no change. One taken since was announced, so its outcome is too.
 */
export function bookingChangeLines(
  previous: Booking | null,
  booking: Booking,
  deal: Deal,
): ChangeLine[] {
  if (!previous || !isLive(previous))
    return isLive(booking)
      ? lineIfChanged("booking", fullName(booking), null, timesOf(booking))
      : [];

  const countedOn = previous.status === "confirmed" || previous.held_since > (deal.closed_at ?? "");
  if (!isLive(booking))
    return countedOn ? lineIfChanged("booking", fullName(previous), timesOf(previous), null) : [];

  const part = booking.name ?? booking.space_name;
  return [
    ...lineIfChanged("time", part, timesOf(previous), timesOf(booking)),
    ...lineIfChanged("space", booking.name, previous.space_name, booking.space_name),
    ...lineIfChanged("guests", part, previous.guests, booking.guests),
    ...lineIfChanged("layout", part, previous.layout, booking.layout),
    ...(countedOn ? lineIfChanged("status", part, previous.status, booking.status) : []),
  ];
}
