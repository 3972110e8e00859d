import { readFile } from "node:fs/promises";

import { beforeAll, expect, test } from "vitest";

import { workbookOf } from "../../../bench/import/workbook";
import { realServerForSuite } from "../../support/backends";
import { importingHotel } from "./importing";

const server = realServerForSuite();
let hotel;
beforeAll(async () => void (hotel = await importingHotel(server)));

const leadsIn = (content, options = {}) => hotel.tryFile("leads", content, options);

const ines = {
  first_name: "Inés",
  last_name: "Muñoz",
  phone: "+918123456781",
  email: "ines@example.com",
  company_name: "Sol, Mar y Luna",
};
const HEADER = "First name,Last name,Phone,Email,Company";
const ROW = 'Inés,Muñoz,081234 56781,ines@example.com,"Sol, Mar y Luna"';
const CLEAN = `${HEADER}\n${ROW}\n`;
const partedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);
const justInes = { created: [{ ...ines, notes: null }], duplicates: [], refused: [] };

test.each(
  Object.entries({
    "a byte-order mark": `\uFEFF${CLEAN}`,
    "UTF-16 and tabs": Buffer.from(`\uFEFF${partedBy("\t")}`, "utf16le"),
    "semicolons, with a bare comma in a cell": partedBy(";").replaceAll('"', ""),
    "a line that names the separator": `sep=|\n${partedBy("|")}`,
    "spaces around the separators": partedBy(" , "),
    "old Mac line ends": CLEAN.replaceAll("\n", "\r"),
    "accents as characters of their own": CLEAN.normalize("NFD"),
    "a title and empty rows": `Leads, March\nCompany:,Lotus\n\n${HEADER}\r\n,,,,\n  \n${ROW},\n\n`,
    "group names above the header": `Name,,Contact,,\n${CLEAN}`,
    "the header again, and a total": `${CLEAN}${HEADER}\nTotal,,1,,`,
    "a report's footer": `${CLEAN}\n\nSpring leads\nThe Lotus`,
  }),
)("a file with %s reads like a clean one", async (_, content) => {
  expect(await leadsIn(content)).toMatchObject(justInes);
});

test.each([
  "FIRST_NAME,lastName,Contact No.,E-mail ID,Name of the organisation",
  "Person - Given name,Person - Surname,Person - Phone - Work,Primary Email,Organization - Name",
  "Nombre,Apellidos,Teléfono móvil,Correo electrónico,Nombre de la empresa",
  "Prénom,Nom,Tél. portable,Adresse e-mail,Société",
  "Vorname,Name,Telefonnummer,E-Mail-Adresse,Firmenname",
  "Ad,Soyad,Cep telefonu,E-posta,Şirket",
  "Имя,Фамилия,Номер телефона,Эл. почта,Компания",
  "名,姓,携帯電話番号,メールアドレス,会社名",
  "الاسم الأول,اسم العائلة,رقم الجوال,البريد الإلكتروني,اسم الشركة",
  "Your first name,Your last name,Best phone to reach you on?,Where may we write?,Employer",
])("the headers %s are understood", async (header) => {
  expect(await leadsIn(`${header}\n${ROW}`)).toMatchObject(justInes);
});

test("columns that only sound like a field are left out", async () => {
  const file = [
    "ad_name,Contact owner,Company,Company ID,Email Opt Out,Title,full_name,Company Name,phone_number,email",
    'Lawn,Sam Hill,Our Hotel,9000000001,0,Ms.,"Muñoz, Inés","Sol, Mar y Luna",p:8123456781,ines@example.com ::: b@example.com',
  ].join("\n");
  expect((await leadsIn(file)).created).toMatchObject([
    { ...ines, designation: null, assigned_to: null, created_by: null },
  ]);
});

test.each([
  ["Phone,Mobile", "+44 20 7946 0123,+918123456781", "+918123456781"],
  ["Work phone,Home phone", "+44 20 7946 0123,+44 7400 123456", "+447400123456"],
  ["Phone,Phone", "+44 20 7946 0123,+44 20 7946 0999", "+442079460123"],
  ["Assistant's phone,Phone", "+918123456782,+918123456781", "+918123456781"],
  [
    "Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value",
    "Work Fax,+442079460999,Home,+442079460123",
    "+442079460123",
  ],
  ["Phone,Business Fax", "n/a,+442079460999", undefined],
  ["Phone", "81234 56781 / 81234 56782", "+918123456781"],
  ["Phone", "'+91 81234 56781", "+918123456781"],
  ["Phone", "8123456781.0", "+918123456781"],
  ["Phone", "447400123456", "+447400123456"],
  ["Phone", "4.47400123456E+11", "+447400123456"],
  ["Country code,Phone", "44,7400123456", "+447400123456"],
])("under %s, the number in %s is %s", async (header, cells, phone) => {
  const { created, refused } = await leadsIn(`Name,${header}\nAnn,${cells}`);
  expect(created[0]?.phone ?? refused[0]).toBe(phone ?? "1: The phone is missing");
});

test("a dropped zero is put back where it is part of the number", async () => {
  const milan = await importingHotel(server, { region: "IT" });
  expect((await milan.tryFile("leads", "Nome;Telefono\nAda;212345678")).created).toMatchObject([
    { phone: "+390212345678" },
  ]);
});

test("each bad row is refused with its cause, and the others go in", async () => {
  const rows = [
    "A,B,4.474E+11",
    "A,B,012",
    ",,8123456783",
    "A,B,8123456784,ann@",
    "A,B,8123456785,,Sol, Mar",
    "Wai,Sum,8123456786",
    ROW,
    "A,B,+918123456781",
  ];
  expect(await leadsIn([HEADER, ...rows].join("\n"))).toMatchObject({
    created: [{ last_name: "Sum" }, ines],
    duplicates: [8],
    refused: [
      expect.stringMatching(/^1: Phone "4.474E\+11" lost its last digits/),
      '2: The phone "012" is not a possible phone number',
      "3: The first name is missing",
      '4: The email "ann@" is not an email address',
      expect.stringMatching(/^5: The row has more cells than the header/),
    ],
  });
});

test("a missing classification takes the chosen values, and an unknown word is kept", async () => {
  const file =
    "Name,Phone,Lead source,Category,Rating,Status\nA,8123456781\nB,8123456782,Trade Show,WEDDING,Hot,Open - Not Contacted\nC,8123456783,Billboard";
  expect((await leadsIn(file)).created).toMatchObject([
    { source: "other", category: "Other", rating: "warm", status: "new" },
    { source: "event", category: "Wedding", rating: "hot", status: "new", notes: null },
    { source: "other", notes: "Source: Billboard" },
  ]);
  const chosen = { source: "web", category: "Conference", rating: "cold" };
  expect((await leadsIn(file, chosen)).created).toMatchObject([chosen, { rating: "hot" }, chosen]);
});

test("an enquiry brings its date and numbers", async () => {
  const file =
    'Guest,Phone,No. of guests,Event date,Rooms\nAnn,8123456781,"1,200 pax",25/03/2027,40';
  expect((await leadsIn(file)).created).toMatchObject([
    { first_name: "Ann", guests: 1200, event_date: "2027-03-25", guest_rooms: 40 },
  ]);
});

test("an old code page is never garbled", async () => {
  const file = Buffer.from(CLEAN, "latin1");
  await expect(leadsIn(file)).rejects.toThrow(/Choose the encoding/);
  expect(await leadsIn(file, { encoding: "windows-1252" })).toMatchObject(justInes);
});

test("phones that a workbook holds as numbers are whole", async () => {
  const { created } = await leadsIn(await readFile(new URL("pipeline.xlsx", import.meta.url)), {
    sheet: "people",
  });
  expect(created).toMatchObject([
    { last_name: "Muñoz", phone: "+918123456781" },
    { phone: "+447400123456" },
  ]);
});

/** A workbook whose directory announces this size for its sheet, which is its last part. */
async function announcing(bytes: number) {
  const zip = await workbookOf([
    ["Name", "Phone"],
    ["Ann", "8123456781"],
  ]);
  zip.writeUInt32LE(bytes, zip.lastIndexOf("PK\x01\x02") + 24);
  return zip;
}

test.each([
  [/is empty/, () => "\n,,\n"],
  [/No phone column was found among "Name", "Fax"/, () => "Name,Fax\nAnn,+442079460999"],
  [/Row 3 has a quotation mark that is never closed/, () => `${CLEAN}"Ann,Rao\nBo,Li`],
  [/Row 3 is too long/, () => CLEAN + ",".repeat(2_000_000)],
  [/old Excel file/, () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
  [/not a CSV or XLSX/, () => "<html><table>"],
  [/larger than 50 MB/, () => Buffer.alloc(50 * 1024 * 1024 + 1, "a")],
  [/more than 200,000 rows/, () => `Name,Phone${"\nA,1".repeat(200_001)}`],
  [/too large once unpacked/, () => announcing(2 ** 31)],
  [/damaged/, () => announcing(10)],
])("a file that cannot be used gets the message %s", async (message, content) => {
  await expect(leadsIn(await content())).rejects.toThrow(message);
});
