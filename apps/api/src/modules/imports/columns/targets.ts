/** What a column can be imported as. */
export const targetLabels = {
  first_name: "First name",
  last_name: "Last name",
  full_name: "Full name",
  name: "Name",
  phone: "Phone",
  phone_label: "Kind of phone",
  dial_code: "Dialling code",
  whatsapp: "WhatsApp",
  email: "Email",
  designation: "Designation",
  company_name: "Company",
  account: "Account",
  address: "Address",
  industry: "Industry",
  source: "Source",
  category: "Category",
  rating: "Rating",
  status: "Status",
  reference_name: "Reference name",
  reference_phone: "Reference phone",
  notes: "Notes",
  event_date: "Event date",
  guests: "Guests",
  guest_rooms: "Guest rooms",
  lead: "Lead",
  stage: "Stage",
  amount: "Amount",
  currency: "Currency",
  probability: "Probability",
  expected_close: "Expected close",
  owner: "Owner",
  archived: "Archived",
} as const;

export type Target = keyof typeof targetLabels;

/** Each column's target, or null for one that is left out. */
export type Mapping = (Target | null)[];

/**
 * The headers that stand for a target, best first, in the vocabulary's meanings. `a?` may be absent,
 * `*` allows words that we do not know, and `**` allows anything if the cells look right.
 */
export type HeaderPatterns = Partial<Record<Target, string[]>>;

/** Every column that fits one of these is taken. The other targets take their best column. */
export const gatheringTargets: Target[] = [
  "phone",
  "phone_label",
  "email",
  "address",
  "notes",
  "stage",
];

const WHO = "person? client?";
const WHOSE = `${WHO} company? account? work?`;
const LINE = `${WHOSE} elsewhere? borrowed? number? value?`;

const personName: HeaderPatterns = {
  first_name: [`first name? ${WHO}`, `first name ${WHO} agent? *`],
  last_name: [`last name? ${WHO}`, `last name ${WHO} agent? *`],
  full_name: [
    `full name? ${WHO}`,
    "first last name?",
    "person client? name",
    "name",
    "person client?",
    "client name?",
    `full name ${WHO} agent? *`,
  ],
};

const reach: HeaderPatterns = {
  phone: [
    `phone mobile? whatsapp? ${LINE}`,
    `mobile whatsapp? ${LINE}`,
    "phone **",
    "mobile **",
    "person number",
  ],
  phone_label: ["phone label"],
  dial_code: ["dialCode phone? mobile?"],
  email: [`email address? ${WHOSE} elsewhere? value?`, "email **"],
};

const whatsapp = [`whatsapp ${LINE}`];
const designation = [`job title? ${WHOSE}`, "company title", "title person?"];
const company = [
  `company account? name ${WHO}`,
  `company account? ${WHO}`,
  "account name",
  "work name",
  "account",
];
const address = ["address", "street", "city", "state", "postcode", "country"].map(
  (part) => `${part} address? full? ${WHOSE}`,
);
const owner = ["owner email person? deal?", "owner name person? deal?", "owner person? deal?"];
const archived = ["archived"];
const enquiry: HeaderPatterns = {
  category: ["category person? deal? event?", "event label"],
  event_date: ["event date", "eventDate"],
  guests: ["guests number? expected?"],
  guest_rooms: ["rooms number?"],
};

export const leadHeaders: HeaderPatterns = {
  ...personName,
  ...reach,
  phone: [...(reach.phone ?? []), ...whatsapp],
  designation,
  company_name: company,
  address,
  industry: [`industry ${WHOSE}`],
  source: ["source person?"],
  ...enquiry,
  rating: ["rating person?"],
  status: ["status person?", "stage person?"],
  reference_name: ["reference name", "reference"],
  reference_phone: ["reference phone number?", "reference mobile number?"],
  notes: ["notes person? agent? *"],
  owner,
  archived,
};

export const contactHeaders: HeaderPatterns = {
  ...personName,
  ...reach,
  whatsapp,
  designation,
  account: company,
  archived,
};

export const accountHeaders: HeaderPatterns = {
  name: ["company account? name", "account name", "name full?", ...company, "client name?"],
  ...reach,
  whatsapp,
  address,
  archived,
};

export const dealHeaders: HeaderPatterns = {
  name: ["deal name", "deal title", "deal", "name", "title", "event name?", "subject deal?"],
  account: [...company, "deal company name?", "client name?"],
  lead: ["person name deal?", "person deal?"],
  ...enquiry,
  stage: ["stage deal? name?", "status deal?"],
  amount: [
    "amount value? deal?",
    "value deal?",
    "amount value? deal? expected? *",
    "value deal? expected? *",
    "budget amount? deal? expected? *",
  ],
  currency: ["currency deal? value? amount?"],
  probability: ["probability deal? close? *"],
  expected_close: [
    "expected close date? deal?",
    "close date? deal?",
    "expected date",
    "close date expected? *",
  ],
  owner,
  archived,
};
