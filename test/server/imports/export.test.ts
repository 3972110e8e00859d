import { recordKinds } from "@placecard/domain";
import { parse } from "csv-parse/sync";
import { execa } from "execa";
import fc from "fast-check";
import { expect, test } from "vitest";

import { guardText, unguardText } from "../../../apps/api/src/modules/exports/csv";
import { realServerForSuite } from "../../support/backends";
import { signInToConsole } from "../../support/console";
import { aLead, inHours, signIn } from "../../support/hotel";
import { importingHotel, manyLeads } from "./importing";

const server = realServerForSuite();

async function openConsole() {
  const hotel = await importingHotel(server);
  const nadia = await signIn(server, await hotel.addAccount("Nadia Rahman", "manager", true));
  const browser = await signInToConsole(server, nadia);
  const download = async (kind: string) => (await browser.post(`/export/${kind}`)).html;
  return { ...hotel, nadia, browser, download };
}

const rowsOf = (csv: string) => parse(csv, { columns: true, bom: true });

test("no text starts a formula, wherever a spreadsheet parts it, and each comes back as it was", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."='\"+-@;\t\n 1eA.") }), (text) => {
      expect(guardText(text)).not.toMatch(/^[=+@-]|^\d+$|[;\t\n]([=@]|[+-]\S)/);
      expect(unguardText(guardText(text))).toBe(text);
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test("importing an export gives the same records", async () => {
  const [from, to] = [await openConsole(), await openConsole()];
  const { create } = from.nadia;
  const account = await create("/accounts", {
    name: "None",
    address: "1 High St\nLeeds",
    whatsapp: "+447400123456",
  });
  const notes = '"Lawn",\r\n- 200  guests;=2+2';
  const lead = await create(
    "/leads",
    aLead({
      first_name: "=1+1",
      last_name: "007",
      phone: "+447400123456",
      reference_name: "'@Bo",
      reference_phone: "+390212345678",
      status: "lost",
      lost_reason: "date_not_free",
      event_date: "2027-02-01",
      guests: 200,
      guest_rooms: 0,
      notes,
    }),
  );
  await create(
    "/leads",
    aLead({
      first_name: "Mary Ann",
      phone: lead.phone,
      source: "cold_call",
      company_address: "Leeds",
      archived: true,
    }),
  );
  await create(
    "/leads",
    aLead({ phone: lead.phone, category: "wedding", designation: "Dr", industry: "-" }),
  );
  await create("/contacts", {
    full_name: "Rao, Anil",
    account_id: account.id,
    email: "anil@example.com",
  });
  await create("/deals", {
    name: "Total",
    account_id: account.id,
    lead_id: lead.id,
    stage: "won",
    category: "Wedding",
    guests: 80,
    kitchen_notes: "007",
    amount: "1024.10",
    expected_close: "2027-02-01",
  });

  expect(rowsOf(await from.download("leads"))[0]).toMatchObject({
    first_name: "'=1+1",
    last_name: "'007",
    phone: "'+447400123456",
  });
  const contentOf = (csv) =>
    rowsOf(csv).map((row) =>
      Object.entries(row).filter(([name]) => !/(id|_by|assigned_to|updated_at)$/.test(name)),
    );
  for (const kind of ["accounts", "leads", "contacts", "deals"]) {
    const csv = await from.download(kind);
    await to.importFile(kind, csv, { owner: to.nadia.id });
    expect(contentOf(await to.download(kind))).toEqual(contentOf(csv));
    expect(await from.tryFile(kind, csv, { owner: from.nadia.id })).toMatchObject({
      created: [],
      refused: [],
    });
  }
});

test("every kind of record exports all its fields, with names beside ids, and is logged", async () => {
  const { nadia, browser, download, addSpace } = await openConsole();
  for (const { path, fields } of recordKinds)
    expect(parse(await download(path.slice(1)))).toEqual([
      expect.arrayContaining(Object.keys(fields)),
    ]);

  const lead = await nadia.create("/leads", aLead());
  await nadia.create("/follow-ups", { lead_id: lead.id, next_at: inHours(1) });
  expect(rowsOf(await download("follow-ups"))).toMatchObject([
    { lead_id: lead.id, parent_name: "Priya", assigned_to_name: "Nadia Rahman" },
  ]);
  await nadia.create("/bookings", {
    deal_id: (await nadia.create("/deals", { name: "Gala" })).id,
    space_id: await addSpace({ name: "Hall A" }),
    starts_at: inHours(24),
    ends_at: inHours(26),
  });
  expect(rowsOf(await download("bookings"))).toMatchObject([
    { deal_name: "Gala", space_name: "Hall A", owner_name: "Nadia Rahman" },
  ]);
  expect((await browser.get("/log?kind=export")).html).toContain("Exported follow-ups");
});

test("the command line tries, imports, exports and undoes", async () => {
  const hotel = await importingHotel(server);
  const admin = (...args: string[]) =>
    execa("npm", ["run", "-s", "admin", "--", ...args, "--organization", hotel.id], {
      env: { DATABASE_URL: server.database.url },
    });
  const file = await hotel.save(`${manyLeads(1001).replace("Name", "Who")}\nBo,08123000000\nCy,`);
  const importing = ["import", "leads", file, "--column", "who=full_name"];

  const tried = JSON.parse((await admin(...importing, "--dry-run", "--json")).stdout);
  expect({ ...tried, created: tried.created.length }).toEqual({
    created: 1001,
    duplicates: [{ row: 1002 }],
    refused: [{ row: 1003, message: "The phone is missing" }],
  });

  const { stdout } = await admin(...importing);
  expect(stdout).toContain("Created 1,001 leads. 1 duplicate skipped, 1 row refused.");
  expect(
    new Set(rowsOf((await admin("export", "leads")).stdout).map(({ phone }) => phone)).size,
  ).toBe(1001);
  expect((await admin("undo-import", /Import (\S+)/.exec(stdout)[1])).stdout).toContain(
    "1,001 leads archived",
  );
});
