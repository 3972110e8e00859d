import fc from "fast-check";
import { expect, test } from "vitest";

import { leads } from "../leads/lead";
import { startingCategories } from "../people/organization";
import { readEnquiry } from "./read-enquiry";

const hotel = {
  today: "2027-01-08",
  region: "GB",
  categories: ["Wedding", "Conference", "Banquet", "Meeting", "Group stay", "Other"],
  ours: ["Alder Quay", "Nadia Haddad", "nadia@example.com"],
} as const;

/** What was found, in the order of the reading's fields. */
const found = (text: string, context = {}) =>
  Object.values(readEnquiry(text, { ...hotel, ...context }))
    .filter((value) => value !== null)
    .join(" | ");

// Invented messages, model-labelled. The numbers are from ranges reserved for fiction.
// prettier-ignore
const messages = [
  // Chats
  ["Hi, I'm Amara Okafor. We're getting married on 12 June 2027, about 140 guests. My number is 07700 900123", "Amara | Okafor | +447700900123 | 2027-06-12 | 140 | Wedding"],
  ["[07/01/2027, 14:05:33] Jonas Weber: Do you have a boardroom for 12 on 3rd March?", "Jonas | Weber | 2027-03-03 | 12 | Meeting"],
  ["\u200e[14:05, 1/7/2027] \u202a+44 7700 900456\u202c: hello need hall for birthday 60 ppl\n[14:06, 1/7/2027] \u202a+44 7700 900456\u202c: feb 20th", "+447700900456 | 2027-02-20 | 60 | Banquet"],
  ["06/01/27, 9:12\u202fpm - Priya Raman: Summit for 160 delegates\n06/01/27, 9:15\u202fpm - Nadia Haddad: We hold 300 guests. Is 4 May good? Call 020 7946 0001\n06/01/27, 9:20\u202fpm - Priya Raman: It has to be 18-19 May", "Priya | Raman | 2027-05-18 | 160 | Conference"],
  ["[12/11, 18:40] ~ Tom: what do you charge for a wedding?", "Tom | Wedding"],
  ["[07/01/2027, 10:00] Wedding Client: are you open?", ""],
  ["[07/01/2027, 10:00] Ana Ruiz: hello\n[07/01/2027, 10:01] Ben Cole: hello both", ""],
  ["Hey, Callum here from the rowing club 🚣 annual dinner Sat 13 March, there'll be 85 of us", "Callum | 2027-03-13 | 85 | Banquet"],
  ["*Event:* Conference\n*Date:* 2027-09-21\n*Pax:* 1,200\n*Contact:* +1 (202) 555-0143", "+12025550143 | 2027-09-21 | 1200 | Conference"],
  ["[7/1/27, 16:20:01] Lucía Fernández Ruiz: Hola! Nos casamos el 4 de septiembre y seremos unos 180", "Lucía | Fernández Ruiz | 2027-09-04 | 180 | Wedding"],
  ["7/1/27, 4:20 p. m. - +1 305 555 0188: Buenas, precio de una cena para 45 personas el 05/03/2027?", "+13055550188 | 2027-03-05 | 45 | Banquet"],
  ["Hola, soy Marta del Banco Norte. Buscamos sala de reuniones para el martes 9 de febrero, 14 asistentes.", "Marta | 2027-02-09 | 14 | Meeting"],
  ["me llamo José Luis Ortega, es para las bodas de oro de mis padres, 70 comensales, tlf +44 7700 900321", "José Luis | Ortega | +447700900321 | 70 | Banquet"],
  // Mail
  ["From: Sofia Marchetti <sofia.m@example.com>\nSent: 07 January 2027 09:14\nTo: Sales <sales@example.com>\nSubject: Spring gala\n\nDear Nadia,\nWe plan it for Friday 16 April for 90 guests. Please reply by 22 January.\n\nKind regards,\nSofia\nT: 020 7946 0555 | M: 07700 900777 | F: 020 7946 0556", "Sofia | Marchetti | +447700900777 | sofia.m@example.com | 2027-04-16 | 90 | Banquet"],
  ["From: \"Watanabe, Kenji\" <KWatanabe@example.com>\r\nDate: Sat, 9 Jan 2027 01:10:00 +0900\r\nSubject: Rates\r\n\r\nPlease send your conference rates.", "Kenji | Watanabe | kwatanabe@example.com | Conference"],
  ["From: Brightmoor Holidays <groups@example.com>\nSubject: Series\n\nWe need 24 twin rooms, arriving 10 May, departing 13 May, for 46 passengers.", "groups@example.com | 2027-05-10 | 46 | Group stay"],
  ["Can you take this one? I'm away until 18 January.\n\n---------- Forwarded message ---------\nFrom: Aoife O'Brien <aoife@example.com>\nDate: Wed, 6 Jan 2027 at 11:02\nTo: <info@example.com>\n\nIs October 2nd free for a wedding of 110 people?", "Aoife | O'Brien | aoife@example.com | 2027-10-02 | 110 | Wedding"],
  ["Make it 75 guests, on 8 May please.\n\nThanks,\nEmre\n\nOn Tue, 5 Jan 2027 at 10:00, Events <events@example.com>\nwrote:\n> We have 1 May for 60 guests. Call 020 7946 0001", "Emre | 2027-05-08 | 75"],
  ["On 6 Jan 2027, at 18:30, Ruth Adler <ruth@example.com> wrote:\n> A workshop for 18 people on 25/02/2027?", "Ruth | Adler | ruth@example.com | 2027-02-25 | 18 | Meeting"],
  ["From: Website <noreply@example.com>\nTo: nadia@example.com\n\nFirst name: Hannah\nLast name: Lindqvist-Bell\nEmail: hannah@example.com\nPhone: 0113 496 0123\nDate: 24/07/2027\nGuests: 95\nType: Wedding", "Hannah | Lindqvist-Bell | +441134960123 | hannah@example.com | 2027-07-24 | 95 | Wedding"],
  ["De: Mateo Quiroga <mquiroga@example.com>\nEnviado el: jueves, 7 de enero de 2027 12:30\nPara: ventas@example.com\nAsunto: Congreso anual\n\nSería del 12 al 14 de mayo de 2027, con 1.100 asistentes y cena de gala.\n\nUn saludo,\nMateo Quiroga\nMóvil: +44 7700 900888", "Mateo | Quiroga | +447700900888 | mquiroga@example.com | 2027-05-12 | 1100 | Conference"],
  ["Nombre: Inés\nApellidos: de la Vega\nCorreo electrónico: ines@example.com\nFecha del evento: 08/05/2027\nInvitados: 55\nMotivo: comunión", "Inés | de la Vega | ines@example.com | 2027-05-08 | 55 | Banquet"],
  ["Could you quote for a training day on March 9, 2027?\n\nBest wishes\nDr Imogen van der Berg\nWedding Planner of the Year\nMeet us on 3 April\nCompany no. 01234567890\nSent from my iPhone", "Imogen | van der Berg | 2027-03-09 | Meeting"],
  ["Necesitamos 30 habitaciones del 30 de diciembre al 2 de enero de 2029. Gracias, Pilar", "Pilar | 2028-12-30 | Group stay"],
  // Ambiguous, in part
  ["Wedding on 12 or 19 June for 100-120 guests", "Wedding"],
  ["Either 5 March or 9 April would suit our seminar, between 40 and 60 people", "Conference"],
  ["Dinner for 30 on 03/04/2027", "30 | Banquet"],
  ["Dinner for 30 on 04/23/2027", "2027-04-23 | 30 | Banquet"],
  ["Is Saturday 13 June free?", ""],
  ["Our wedding is 14 August next year: 80 day guests and 150 evening guests", "2028-08-14 | Wedding"],
  ["Party next Saturday, 40 adults and 12 children", "Banquet"],
  ["Ring me on 07700 900111 or my partner on 07700 900222, or write to a@example.com or b@example.com", ""],
  ["Do you do weddings and conferences?", ""],
  ["It's not a wedding, it's our 25th wedding anniversary. 20 may be staying over.", "Banquet"],
  ["Could we visit on 16 January? The wedding is in September 2028.\nThanks,\nTom and Sarah", "Wedding"],
  ["Boda entre el 5 y el 20 de junio, de 100 a 150 invitados", "Wedding"],
  ["Some time in the week of 15 March, a party of 16.", "16"],
  ["We spoke on 5 January about the conference", "Conference"],
  ["A banquet on 30 February", "Banquet"],
  ["Can you do 10 tables of 8 people on 19 Feb?", "2027-02-19"],
  ["28 players plus 4 coaches, 16 twin rooms, 19th-21st Feb", "2027-02-19 | Group stay"],
  ["The date has moved from 5 March to 12 March, still 60 guests", "60"],
  ["My friend had her wedding with you. Name - see below\nName - Yusuf Demir\nNo of guests - 120", "Yusuf | Demir | 120"],
  // Nothing to find
  ["Last year we had 80 people at your hotel on 5 June and loved it.\nThanks Nadia", ""],
  ["We're a company of 500 employees", ""],
  ["", ""],
  ["👍", ""],
  ["Thanks Nadia!\nI'm Interested. This is Urgent.", ""],
  ["Booking ref 02079460999, invoice no. 0113 496 0000, budget £12,500. Are you open 24/7?", ""],
  ["Can we set up a meeting or a conference call at 10.30?", ""],
  ["Hola, ¿tienen aparcamiento? Soy de Sevilla. Presupuesto: 1.500.000", ""],
  ["See https://example.com/weddings/2027-06-12/02079460123 or ask nadia@example.com", ""],
  ["This is Mrs Okafor, I left a scarf in room 214", ""],
];

test.each(messages)("reads %j", (text, expected) => {
  expect(found(text)).toBe(expected);
});

test("gives only a category that the hotel has, under the hotel's name for it", () => {
  const categories = ["Bodas", "Reunión", "Spa day", "Otros"];
  expect(found("We are getting married", { categories })).toBe("Bodas");
  expect(found("A meeting room, please", { categories })).toBe("Reunión");
  expect(found("A spa day with dinner", { categories })).toBe("Spa day");
  expect(found("Un congreso y otros actos", { categories })).toBe("");
});

test.each([
  ["Our office Christmas party", "Corporate event"],
  ["A boardroom and 12 bedrooms", "Corporate event"],
  ["Cena de cumpleaños", "Social event"],
  ["We would like a corporate rate", "Corporate rate"],
  ["Somos una agencia de viajes", "Travel agent"],
  ["A dinner", ""],
])("among a new hotel's categories, %j is %j", (text, expected) => {
  expect(found(text, { categories: startingCategories })).toBe(expected);
});

test("whatever is pasted, the lead's fields accept what is found", () => {
  const pieces = messages.flatMap(([text]) => text.split(/(?<=[ \n])/));
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 60, size: "max" }), (words) => {
      for (const [name, value] of Object.entries(readEnquiry(words.join(""), hotel)))
        if (value !== null) expect(leads.fields[name].parse(value)).toBe(value);
    }),
    { seed: 7, numRuns: 300 },
  );
});
