import { commandLine, saveSpace } from "@placecard/api";
import type { Database } from "@placecard/database";
import {
  bookings,
  dayOf,
  type Deal,
  type DealFields,
  deals,
  type Layout,
  listEndpoint,
  type SpaceFields,
} from "@placecard/domain";

import { client, companies } from "./clients";
import { type Cast, dayAt, nth, type Stage } from "./stage";

type Room = "hallA" | "hallB" | "terrace" | "boardroom" | "ballroom";

/** Hours past 24 are after midnight. */
type Slot = [Room, from: number, to: number, Layout, name: string];

async function addSpaces(database: Database, hotelId: string): Promise<Record<Room, string>> {
  const add = async (name: string, fields: Partial<SpaceFields>): Promise<string> =>
    (await saveSpace(database, commandLine(hotelId), { name, ...fields })).id;
  const turnaround = { setup_minutes: 30, cleardown_minutes: 30 };
  const hallA = await add("Hall A", {
    ...turnaround,
    capacity: 120,
    capacities: { theatre: 220, banquet: 200, reception: 220, classroom: 110 },
  });
  const hallB = await add("Hall B", {
    ...turnaround,
    capacity: 100,
    capacities: { theatre: 180, banquet: 160, reception: 180, classroom: 90 },
  });
  return {
    hallA,
    hallB,
    terrace: await add("Garden terrace", {
      capacity: 140,
      capacities: { banquet: 80 },
      setup_minutes: 60,
    }),
    boardroom: await add("Boardroom", { capacity: 16, cleardown_minutes: 15 }),
    ballroom: await add("Ballroom", {
      part_ids: [hallA, hallB],
      capacity: 240,
      capacities: { theatre: 420, banquet: 380, reception: 450 },
      setup_minutes: 60,
      cleardown_minutes: 60,
    }),
  };
}

const formats = {
  wedding: [
    ["terrace", 14, 17, "theatre", "Ceremony and drinks"],
    ["ballroom", 17, 24, "banquet", "Dinner and dancing"],
  ],
  gala: [
    ["ballroom", 18, 19, "reception", "Welcome drinks"],
    ["ballroom", 19, 25, "banquet", "Dinner and auction"],
  ],
  conference: [["hallA", 8, 17, "theatre", "Main programme"]],
  workshop: [["hallB", 9, 15, "classroom", "Workshop"]],
  dinner: [["hallB", 18, 24, "banquet", "Dinner"]],
  drinks: [["terrace", 17, 22, "reception", "Drinks"]],
  meeting: [["boardroom", 8, 16, "boardroom", "Meeting"]],
} satisfies Record<string, Slot[]>;

const categories: Record<string, string> = {
  wedding: "Wedding",
  conference: "Conference",
  gala: "Social event",
};

type Event = [deal: string, inDays: number, format: keyof typeof formats, guests: number];

/** The deals that have accounts, in the order that they asked. Three want the same hall on one day. */
const known: Event[] = [
  ["Harbour Trust gala dinner", 8, "gala", 300],
  ["Partners' retreat", 3, "workshop", 45],
  ["Veldt Alumni dinner", 20, "dinner", 150],
  ["Quillon board meeting", 20, "meeting", 12],
  ["Leadership forum", 20, "conference", 200],
  ["Dealer launch", 20, "conference", 180],
  ["Regatta prize night", 20, "dinner", 130],
  ["Spring sales summit", 48, "conference", 240],
  ["Studio anniversary dinner", 33, "dinner", 110],
  ["Drivers' safety day", 55, "workshop", 60],
];

/** What the hotel does on each weekday, from Sunday. */
const regulars: [what: string, keyof typeof formats, guests: number][][] = [
  [],
  [["board meeting", "meeting", 10]],
  [
    ["training day", "workshop", 40],
    ["interviews", "meeting", 6],
  ],
  [
    ["conference", "conference", 160],
    ["client evening", "drinks", 90],
  ],
  [
    ["strategy day", "meeting", 14],
    ["annual meeting", "conference", 190],
  ],
  [["awards dinner", "dinner", 140]],
  [["wedding", "wedding", 130]],
];

/** Weeks around today, which thin out with distance as a real diary does. */
function season(): Event[] {
  return Array.from({ length: 100 }, (_, index) => index - 10).flatMap((inDays) => {
    if (known.some(([, day]) => day === inDays)) return [];
    return nth(regulars, dayAt(inDays, 12).getDay()).flatMap(
      ([what, format, guests], place): Event[] => {
        const turn = inDays + 10 + place;
        const booked = format === "wedding" ? turn % 4 !== 0 : turn % (inDays < 28 ? 2 : 9) === 0;
        const host =
          format === "wedding"
            ? client(400 + turn).last_name
            : nth(companies, turn).name.split(" ")[0];
        return booked ? [[`${host} ${what}`, inDays, format, guests]] : [];
      },
    );
  });
}

export async function addDiary(
  database: Database,
  hotelId: string,
  stage: Stage,
  cast: Cast,
): Promise<void> {
  const rooms = await addSpaces(database, hotelId);
  const sellers = [cast.nadia, cast.mei, cast.tomas];
  const { items } = await cast.nadia.call(listEndpoint(deals));

  for (const [index, [name, inDays, format, guests]] of [...known, ...season()].entries()) {
    const existing = index < known.length ? items.find((each) => each.name === name) : undefined;
    const seller = sellers.find(({ id }) => id === existing?.owner_id) ?? nth(sellers, index);
    const enquiry: Partial<DealFields> = {
      event_date: dayOf(dayAt(inDays, 12)),
      guests,
      category: categories[format] ?? "Corporate event",
      guest_rooms: format === "wedding" ? 24 : null,
    };
    stage.travelTo(
      existing ? dayAt(-1, 15, index) : dayAt(Math.min(inDays, 0) - 5 - ((index * 11) % 140), 10),
    );
    const deal: Deal = existing
      ? await seller.edit(deals, existing, { ...enquiry, lost_reason: "date_not_free" })
      : await seller.create(deals, {
          ...enquiry,
          name,
          amount: String(600 + guests * (format === "wedding" ? 145 : 65)),
          stage: inDays > 12 && index % 3 === 0 ? "proposal" : "won",
        });
    if (deal.stage === "lost") continue;

    for (const [room, from, to, layout, title] of formats[format] as Slot[]) {
      await seller.create(bookings, {
        deal_id: deal.id,
        space_id: rooms[room],
        starts_at: dayAt(inDays, from).toISOString(),
        ends_at: dayAt(inDays, to).toISOString(),
        name: title,
        layout,
        guests,
        ...(deal.stage === "won"
          ? { status: "confirmed" }
          : { decision_date: dayOf(dayAt(name === "Leadership forum" ? 0 : 2 + (index % 9), 12)) }),
      });
    }
  }
}
