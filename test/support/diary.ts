import { type Backend, openHotel } from "./hotel";

/** An hour on the hotel's clock, counted from the start of a far day. */
export const at = (hours: number) =>
  new Date(Date.parse("2090-03-14T00:00:00+05:30") + hours * 3_600_000).toISOString();

/** A hotel with three halls in a row, the two pairs that they make, a manager and two staff. */
export async function openVenue(backend: Backend, buffers = {}) {
  const hotel = await openHotel(backend);
  const [a, b, c] = await Promise.all(
    ["A", "B", "C"].map((name) => hotel.addSpace({ name, capacity: 100, ...buffers[name] })),
  );
  const ab = await hotel.addSpace({ name: "AB", capacity: 200, part_ids: [a, b], ...buffers.AB });
  const bc = await hotel.addSpace({ name: "BC", capacity: 200, part_ids: [b, c], ...buffers.BC });

  async function hire(name: string, role?: "manager") {
    const person = await hotel.hire(name, role);
    return {
      ...person,
      deal: (name: string, values = {}) => person.create("/deals", { name, ...values }),
      /** Gives the whole answer, refused or not. */
      book: (deal, space_id: string, from: number, to: number, status = "option", values = {}) =>
        person.post("/bookings", {
          deal_id: deal.id,
          space_id,
          starts_at: at(from),
          ends_at: at(to),
          status,
          ...values,
        }),
      change: ({ id, updated_at }, values: object) =>
        person.patch(`/bookings/${id}`, { updated_at, ...values }),
      news: async () =>
        (await person.list("/notifications")).map(({ kind, title }) => `${kind} ${title}`).sort(),
    };
  }
  const [nadia, mei, tomas] = await Promise.all([
    hire("Nadia", "manager"),
    hire("Mei"),
    hire("Tomas"),
  ]);
  return { hotel, a, b, c, ab, bc, nadia, mei, tomas };
}
