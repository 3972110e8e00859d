import { headCount } from "../diary/enquiry";
import { digitsOf } from "../values/phone";
import { around, sole } from "./sole";

export const PEOPLE =
  "guests|people|ppl|pax|persons?|attendees|delegates|participants|covers|adults|children|kids|staff|employees|colleagues|members|students|players|passengers|travell?ers|pers|personas|invitad[oa]s|asistentes|comensales|participantes|congresistas|adultos|ninos|empleados|alumnos|viajeros";

const NUMBER = "(?<![\\d.,:/£$€])\\b(\\d{1,2}[,.]\\d{3}|\\d{1,5})(?!\\d|[,.:/]\\d)";
const ABOUT =
  "(?:(?:about|around|roughly|approx\\w*\\.?|aprox\\w*\\.?|un[oa]s|como|alrededor de) |~ ?)?";
const OCCASION =
  "wedding|dinner|lunch|banquet|party|reception|conference|meeting|table|boardroom|hall|venue|boda|cena|comida|almuerzo|banquete|mesa";
/** The number ends its phrase, so it counts no nights, rooms or euros. */
const ALONE =
  "(?= ?(?:[.,;!?)\\n]|$)| (?:on|in|at|with|for|from|and|please|el|en|con|para|y|aprox\\w*)\\b)";

const COUNTS = [
  `${NUMBER}\\+?[ -]?(?:(?:day|evening|wedding|more|extra) )?(?:${PEOPLE}|of us)\\b`,
  `\\b(?:${PEOPLE}|head ?count|guest count|guest numbers)(?: ?[:=] ?| - | is | of )${ABOUT}${NUMBER}${ALONE}`,
  `\\b(?:(?:party|group|team) of|grupo de|somos|seremos|seriamos|(?:${OCCASION}) (?:for|para)) ${ABOUT}${NUMBER}${ALONE}`,
].map((source) => new RegExp(source, "g"));

/** A firm's size, or only a part of the party, such as one table. */
const OTHER_BEFORE =
  /\b((company|firm|tables|rooms) (of|for|with)|employs?|(empresa|mesas|habitaciones) (de|para)) $/;
const OTHER_AFTER = /^ (per|each|por|cada)\b(?! favor| la)|^ (plus|mas|\+) \d/;

const RANGE_BEFORE =
  /(?<![\d/.:-])(?!20\d\d)\d+(-|\/| (-|to|or|a|o|u) )$|\b(between|entre) \d+ (and|y) $|(?<![\w/.:-])\d $/;
const RANGE_AFTER =
  /^( ?[-/] ?| (to|or|a|o) )\d+(?![\d:/]|st|nd|rd|th| ?[ap]m| de )(?! [a-z]{3})|^,? \(?(maybe|possibly|perhaps|could be|quizas?|tal vez) (up to |hasta )?\d/;

/** The one head count that the text gives. A range, or two counts, give none. */
export function findGuests(folded: string): number | null {
  const counts = COUNTS.flatMap((pattern) => [...folded.matchAll(pattern)]).map((match) => {
    const [before, after] = around(match);
    if (RANGE_BEFORE.test(before) || RANGE_AFTER.test(after)) return null;
    if (OTHER_BEFORE.test(before) || OTHER_AFTER.test(after)) return null;
    return headCount.safeParse(Number(digitsOf(match[1] ?? ""))).data || null;
  });
  return sole(counts);
}
