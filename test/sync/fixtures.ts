import { test as base } from "vitest";

import { StandIn } from "../stand-in/stand-in";
import { type Hotel, openHotel, type Person } from "../support/hotel";
import { Phone } from "../support/phone";

/** Mei's phone, signed in on the stand-in. `mei` reaches the backend directly. */
export const test = base.extend<{ standIn: StandIn; hotel: Hotel; mei: Person; phone: Phone }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  standIn: ({}, provide) => provide(new StandIn()),
  hotel: async ({ standIn }, provide) => provide(await openHotel(standIn.backend)),
  mei: async ({ hotel }, provide) => provide(await hotel.hire("Mei Chow")),
  phone: async ({ standIn, mei }, provide) => {
    const phone = new Phone(standIn.send);
    await phone.start();
    await phone.signIn(mei);
    await provide(phone);
    phone.session.stop();
  },
});
