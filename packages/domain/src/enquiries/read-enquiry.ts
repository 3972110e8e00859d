import type { Region } from "../values/phone";
import { fold } from "../values/search";
import { findCategory } from "./category";
import { findEventDate } from "./event-date";
import { findGuests } from "./guests";
import { ADDRESS, readMessage } from "./message";
import { findName, signatureOf } from "./name";
import { findEmail, findPhone } from "./reach";

export type EnquiryContext = {
  /** The hotel's today. */
  today: string;
  region: Region;
  categories: string[];
  /** The names and addresses of the hotel and its people, who are never the lead. */
  ours: string[];
};

export type EnquiryReading = Record<
  "first_name" | "last_name" | "phone" | "email" | "event_date" | "category",
  string | null
> & { guests: number | null };

/** From these words to the end of their clause, the writer tells of an earlier event. */
const LOOKING_BACK =
  /\b(last (year|time|summer)|(had|held) (our|my|her|his|their)|attended|el ano pasado|estuvimos|asistimos)\b.*?(?=[.!?;]| (and|but|y|pero) |$)/gm;

/** The lead's fields that a message in English or Spanish states plainly. The others are null. */
export function readEnquiry(
  text: string,
  { today, region, categories, ours }: EnquiryContext,
): EnquiryReading {
  const message = readMessage(text, ours);
  const folded = message.lines.map((line) =>
    fold(line.replace(ADDRESS, "").replace(/(https?:\/\/|www\.)\S+/g, "")),
  );
  // A signature's "Wedding planner" or "See us on 3 March" says nothing of this event.
  const request = folded
    .slice(0, signatureOf(message.lines).start)
    .join("\n")
    .replace(LOOKING_BACK, "");
  const [first_name, last_name] = findName(message, ours);
  return {
    first_name,
    last_name,
    phone: findPhone(message, folded.join("\n"), region),
    email: findEmail(message, ours),
    event_date: findEventDate(request, today),
    guests: findGuests(request),
    category: findCategory(request, categories),
  };
}
