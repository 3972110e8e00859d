import {
  addOrganization,
  addUser,
  remindOfDueWork,
  type Services,
  setTeamPhoto,
} from "@placecard/api";
import { type Database, sql } from "@placecard/database";

import { addDeals } from "./deals";
import { addDiary } from "./diary";
import { addEvents } from "./events";
import { addLeads } from "./leads";
import { DEMO_PASSWORD, type DemoLogin, demoLogins } from "./logins";
import { addPastBusiness } from "./past-business";
import { portrait } from "./pictures";
import { type Cast, dayAt, openStage } from "./stage";
import { addTasks } from "./tasks";
import { addTimelines } from "./timelines";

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
  await addPastBusiness(stage, cast);
  await addDeals(stage, cast, await addLeads(stage, cast));
  await addDiary(services.database, hotelId, stage, cast);
  await addTasks(stage, cast);
  await addEvents(services.database, hotelId, stage, cast);
  await addTimelines(stage, cast);
  // Olga has none, to show the initials.
  for (const [index, { id }] of [cast.nadia, cast.tomas, cast.mei].entries()) {
    await setTeamPhoto(services, hotelId, id, await portrait(index));
  }
  await remindOfDueWork({ ...services, clock: () => dayAt(new Date().getHours() < 8 ? -1 : 0, 8) });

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
