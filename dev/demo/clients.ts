import { fold } from "@placecard/domain";

import { nth } from "./stage";

// All invented. The lists' lengths share no factor, so no pairing comes twice.
const firstNames =
  "Priya Emre Amara Jonas Sofia Kenji Aoife Mateo Leila Declan Inês Callum Zofia Rohan Maren Tariq Elodie Hamish Noor Luca Ingrid Kwame Yasmin Owen Chiara Anil Bronwen Stefan Imogen Rafael Hana".split(
    " ",
  );
const lastNames =
  "Raman Yilmaz Okafor Weber Marchetti Watanabe Brennan Quiroga Farouk Moore Duarte Fraser Kowalczyk Mehta Sørensen Aziz Laurent Buchanan Rahman Ferraro Lindqvist Boateng Kaplan Pritchard Muñoz Kapoor O’Neill Novak Hartley Teixeira Sato Whitlock Adeyemi Castellan Dunmore Eriksen Gallagher".split(
    " ",
  );
const designations = [
  "Head of Events",
  "Travel Manager",
  "Executive Assistant",
  "HR Director",
  "Office Manager",
  "Marketing Lead",
  "Procurement Officer",
];

export const companies = [
  ["Norvanta Pharma", "Life sciences", "14 Tallow Quay, Bristol"],
  ["Brightmoor Tours", "Travel", "3 Lantern Row, Bath"],
  ["Harbour Trust", "Charity", "The Old Custom House, Bristol"],
  ["Kestrow Freight", "Logistics", "Unit 9, Saltmarsh Park, Avonmouth"],
  ["Ostrel Design", "Architecture", "22 Glasshouse Lane, London"],
  ["Tessaro Motors", "Automotive", "1 Foundry Way, Swindon"],
  ["Fernhall Rowing", "Sport", "The Boathouse, Saltford"],
  ["Solvane Energy", "Energy", "60 Beacon Street, Cardiff"],
  ["Cedrin Legal", "Law", "8 Chancel Court, Bristol"],
  ["Lumeo Bank", "Finance", "100 Exchange Walk, London"],
  ["Veldt Alumni Society", "Education", "5 Scholars Gate, Oxford"],
  ["Quillon Software", "Technology", "41 Ropewalk, Bristol"],
  ["Marrow & Finch", "Publishing", "17 Printers Yard, Bath"],
].map(([name = "", industry = "", address = ""]) => ({ name, industry, address }));

export type Client = {
  first_name: string;
  last_name: string;
  phone: string;
  email: string;
  designation: string;
};

/** Numbers come from 07700 900xxx, which Ofcom keeps for fiction. */
export function client(index: number): Client {
  const [first_name, last_name] = [nth(firstNames, index), nth(lastNames, index)];
  return {
    first_name,
    last_name,
    phone: `07700 900${String((index * 37 + 147) % 1000).padStart(3, "0")}`,
    email: `${fold(first_name)}.${fold(last_name)}@example.com`,
    designation: nth(designations, index),
  };
}
