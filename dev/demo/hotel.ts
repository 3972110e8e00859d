import { addOrganization, addUser, type Services } from "@placecard/api";
import { type Database, sql } from "@placecard/database";

import { addLeads } from "./leads";
import { DEMO_PASSWORD, type DemoLogin, demoLogins } from "./logins";
import { type Cast, openStage } from "./stage";

async function addHotel(database: Database, name: string, staff: DemoLogin[]): Promise<string> {
  // This computer's zone, so that the hotel's today is the developer's.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const organization = await addOrganization(database, {
    name,
    time_zone: timeZone,
    currency: "GBP",
    region: "GB",
  });
  await Promise.all(
    staff.map((person) => addUser(database, { ...person, organization, password: DEMO_PASSWORD })),
  );
  return organization;
}

/** Loads a hotel at work, dated from today, and an empty one. Gives the first one's id. */
export async function loadDemo(services: Services): Promise<string> {
  const { freya, ...staff } = demoLogins;
  const hotelId = await addHotel(services.database, "The Alderquay Hotel", Object.values(staff));

  const stage = openStage(services);
  const cast: Cast = {
    nadia: await stage.signIn(staff.nadia),
    tomas: await stage.signIn(staff.tomas),
    mei: await stage.signIn(staff.mei),
    olga: await stage.signIn(staff.olga),
  };
  await addLeads(stage, cast);

  await addHotel(services.database, "The Larkfield Inn", [freya]);
  return hotelId;
}

/** The empty hotel is added last, so its manager shows that a load ran to its end. */
export async function hasDemo(database: Database): Promise<boolean> {
  return Boolean(
    await database.system.first(
      sql`select from auth_users where email = ${demoLogins.freya.email}`,
    ),
  );
}
