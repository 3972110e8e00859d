import { beforeAll, expect, test } from "vitest";

import { countFullRows } from "../../../apps/api/src/modules/imports/sheets/count-rows";
import { realServerForSuite } from "../../support/backends";
import { importingHotel } from "./importing";

const server = realServerForSuite();
let hotel, owner: string;
beforeAll(async () => {
  hotel = await importingHotel(server);
  owner = (await hotel.addAccount("Nadia Rahman", "manager")).id;
});

const phone = "+912223456789";

test.each([
  ["Lead Number", "10004217", { phone }],
  ["Agent Mobile,RECEIVER_MOBILE", "8123456781,8123456782", { phone }],
  ["Mobile", "0000000000", { phone }],
  ["Office phone", "022 2345 6700 / 01", { phone: "+912223456700" }],
  ["Last Campaign Name", "Spring", { first_name: "Ann", last_name: "Rao" }],
  ["Subject,Lead - Title", "Lawn in May,Rao wedding", { designation: null }],
  ["Referrer", "https://example.com/", { reference_name: null }],
  ["Booking Date,Event Date", "2027-01-05,2027-05-20", { event_date: "2027-05-20" }],
  ["Booking Date,Function Date", "2027-01-05,2027-05-20", { event_date: "2027-05-20" }],
  [
    "City,Company Street,Company City",
    "Goa,1 Hill Rd,Pune",
    { company_address: "1 Hill Rd, Pune" },
  ],
  ["Source,Status", "Preferred Corporate,Not yet converted", { source: "other", status: "new" }],
  ["Status", "Open - Contacted", { status: "contacted" }],
])("a lead's %s (%s) is not taken for something else", async (headers, cells, lead) => {
  const file = `${headers},Name,Phone\n${cells},Ann Rao,022 2345 6789`;
  expect((await hotel.tryFile("leads", file)).created).toMatchObject([lead]);
});

test.each([
  ["Name", '"Jane Smith, CMP"', "Jane"],
  ["Name", '"Rao, AKS"', "AKS"],
  ["Hotel,Last Name", "The Lotus,Ann Rao", "Ann"],
  ["First Name,Last Name,Customer", "Ann,,Kite Travel", "Ann"],
])("under %s, the first name in %s is %s", async (headers, cells, first_name) => {
  const { created } = await hotel.tryFile("leads", `${headers},Phone\n${cells},${phone}`);
  expect(created).toMatchObject([{ first_name }]);
});

test("a contact's serial number is no phone", async () => {
  const { created } = await hotel.tryFile("contacts", "Contact No,Name,Phone\nCON12,Ann Rao,");
  expect(created).toMatchObject([{ full_name: "Ann Rao", phone: null }]);
});

test.each([
  ["Deposit Amount,Room Revenue,Grand Total", "10,20,90", { amount: "90.00" }],
  ["Budget Amount,Est. Revenue", "10,90", { amount: "90.00" }],
  ["Prorated Revenue,Expected Revenue", "10,90", { amount: "90.00" }],
  ["Budget", "90", { amount: "90.00" }],
  ["Automated Probability,Probability", "10,90", { probability: 90 }],
  ["Stage", "Disqualified", { stage: "lost" }],
  ["Stage", "Proposal rejected", { stage: "lost" }],
  ["Stage", "closedwon", { stage: "won" }],
])("a deal's %s (%s) is not taken for something else", async (headers, cells, deal) => {
  const { created } = await hotel.tryFile("deals", `Topic,${headers}\nGala,${cells}`, { owner });
  expect(created).toMatchObject([deal]);
});

test("a range of days is refused, and its second day is not taken for a year", async () => {
  const days = ["12-14 March", "Dec 12 & 13", "12 Dec - 13 Dec", "Dec 12-Dec 13", "Mar-25-27"];
  const file = ["Deal,Event date", ...days.map((day) => `Gala,${day}`)].join("\n");
  const { created, refused } = await hotel.tryFile("deals", file, { owner });
  expect(created).toMatchObject([{ event_date: "2027-03-25" }]);
  expect(refused).toHaveLength(4);
});

test("the same event on another day is no duplicate", async () => {
  const file = "Deal,Amount,Event date\nBoard dinner,900,2027-03-25\nBoard dinner,900,2027-04-25";
  expect((await hotel.importFile("deals", file, { owner })).duplicates).toEqual([]);
  expect((await hotel.importFile("deals", file, { owner })).duplicates).toEqual([1, 2]);
});

test("the quick count passes over line ends inside cells, empty rows and lone cells", async () => {
  const text = 'Title,,\r\n"",""\n\na, "x,y\n""1"",2\n3,4"\r5" nail,b\nc,d';
  expect(await countFullRows(ReadableStream.from([...text]), ",")).toBe(3);
});
