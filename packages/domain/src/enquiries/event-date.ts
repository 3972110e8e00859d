import { plusDays } from "../values/days";
import { day as calendarDay } from "../values/schemas";
import { PEOPLE } from "./guests";
import { around, sole } from "./sole";

const MONTHS = [
  "jan(?:uary)?|ene(?:ro)?",
  "feb(?:ruary|rero)?",
  "mar(?:ch|zo)?",
  "apr(?:il)?|abr(?:il)?",
  "mayo?",
  "jun(?:e|io)?",
  "jul(?:y|io)?",
  "aug(?:ust)?|ago(?:sto)?",
  "sep(?:t|tember|tiembre)?|setiembre",
  "oct(?:ober|ubre)?",
  "nov(?:ember|iembre)?",
  "dec(?:ember)?|dic(?:iembre)?",
];
const WEEKDAYS = [
  "sun(day)?|domingo",
  "mon(day)?|lunes",
  "tue(s|sday)?|martes",
  "wed(nesday)?|miercoles",
  "thu(rs?|rsday)?|jueves",
  "fri(day)?|viernes",
  "sat(urday)?|sabado",
].map((names) => new RegExp(`\\b(${names})[.,]? (the |dia )?$`));
const MONTH_NAMES = MONTHS.map((names) => new RegExp(`^(${names})$`));

const MONTH = `(?:${MONTHS.join("|")})\\b`;
const NTH = "(?:st|nd|rd|th|o)?";
const UNTIL = "-|to|until|till|through|al|a|hasta el";
const LINK = ` ?(${UNTIL}|and|y|&|or|o|u|,|/) ?(?:the |el )?(?:[a-z]{3,9} (?=\\d))??`;
const YEAR = "(?:\\.?,? (?:del? )?(20\\d\\d)\\b)?";
const DAY_FIRST = new RegExp(
  `(?<![\\d:.,/])\\b(\\d\\d?)${NTH}(?:${LINK}(\\d\\d?)${NTH})?[ -]?(?:of |de )?(${MONTH})${YEAR}`,
  "g",
);
const MONTH_FIRST = new RegExp(
  `\\b(${MONTH})\\.? (?:the )?(\\d\\d?)${NTH}(?:${LINK}(\\d\\d?)${NTH})?\\b(?![:.]\\d| ?(?:[ap]m|${PEOPLE}|rooms|habitaciones)\\b)${YEAR}`,
  "g",
);
const IN_DIGITS = /(?<![\d/.+-])\b(\d\d?|20\d\d)([/.-])(\d\d?)(?:\2(\d\d?|20\d\d))?\b(?![/.-]?\d)/g;

/** A deadline, a viewing or a departure. */
const OTHER_BUSINESS =
  /\b(by|due|before|until|till|deadline( is)?|later than|antes del?|hasta( el)?|tardar el):? ([a-z]{3,9},? )?(the )?$|\b(visit\w*|viewing|view|show ?round|see the|call (me|you|us)|llam\w+me|ver (el|la|los|las)|check.?out|depart\w*|leaving|salida)\b[^.?!,\n]{0,28}$/;
const ROUGHLY =
  /\b(after|around|between|(moved?|changed?|postponed?)( \w+){0,2} from|instead of|(cambiar|pasar)( \w+){0,2} del|week(end)? (of|commencing)|w\/c|not|except|despues del?|entre|semana del|partir del|alrededor del|sobre|menos) (on )?(the |el )?$|\d\w{0,2}, $/;
const OR_ELSE = /^,? \(?(or|o) |^ ?'\d\d\b/;
const MAY_AS_VERB = /^ (be|not|need|have|come|want|attend|stay|join|also|require)\b/;
const NEXT_YEAR = /\b(next year|ano que viene|proximo ano|ano proximo)\b/;
const SPAN = new RegExp(`^ ?(${UNTIL}) ?([a-z]{3,9},? )?(the )?$`);

/** With no year, a day that passed this recently may be just that, or next year's. */
const RECENT_DAYS = 21;

type Reading = { year?: string; month: number; date: number };
type Mention = { match: RegExpExecArray; readings: Reading[] };

function inWords(match: RegExpExecArray, parts: (string | undefined)[]): Mention {
  const [date, link, lastDate, name = "", year] = parts;
  const month = MONTH_NAMES.findIndex((names) => names.test(name)) + 1;
  const length = Number(lastDate) - Number(date);
  const oneEvent =
    !link || (SPAN.test(link) && length > 0) || (/^(and|y|&)$/.test(link) && length === 1);
  return { match, readings: oneEvent ? [{ year, month, date: Number(date) }] : [] };
}

function inDigits(match: RegExpExecArray): Mention[] {
  const [, first = "", mark, second, last] = match;
  const [a, b] = [Number(first), Number(second)];
  const [before] = around(match);
  if (first.length === 4)
    return last ? [{ match, readings: [{ year: first, month: b, date: Number(last) }] }] : [];

  const spanish =
    /\b(el|del|al|dia|fecha[a-z ]*:|lunes|martes|miercoles|jueves|viernes|sabado|domingo) $/.test(
      before,
    );
  // Without a year it may as well be a time, a range or "24/7".
  if (!last && !(mark === "/" && (spanish || /(\bon|date:|day) $/.test(before)))) return [];
  const year = last?.padStart(4, "20");
  const dayFirst = { year, month: b, date: a };
  return [{ match, readings: spanish ? [dayFirst] : [dayFirst, { year, month: a, date: b }] }];
}

function mentionsIn(text: string): Mention[] {
  const all = [
    ...Array.from(text.matchAll(DAY_FIRST), (m) => inWords(m, m.slice(1))),
    ...Array.from(text.matchAll(MONTH_FIRST), (m) => inWords(m, [m[2], m[3], m[4], m[1], m[5]])),
    ...Array.from(text.matchAll(IN_DIGITS), inDigits).flat(),
  ].sort((a, b) => a.match.index - b.match.index);

  const kept: Mention[] = [];
  let end = 0;
  for (const mention of all) {
    const { index, 0: found } = mention.match;
    const previous = kept.at(-1);
    if (index < end) continue;
    // A stay begins on its first day, though its year may stand only after the last.
    if (previous && SPAN.test(text.slice(end, index))) {
      const [{ year, month } = { month: 0 } as Reading] = mention.readings;
      for (const start of previous.readings)
        start.year ??= year && String(Number(year) - Number(start.month > month));
    } else kept.push(mention);
    end = index + found.length;
  }
  return kept;
}

/** The days to come that a mention may mean, with null for one in doubt. */
function meaningsOf({ match, readings }: Mention, today: string): (string | null)[] {
  const [before, after] = around(match);
  if (OTHER_BUSINESS.test(before) || (match[0].endsWith("may") && MAY_AS_VERB.test(after)))
    return [];
  if (readings.length === 0 || ROUGHLY.test(before) || OR_ELSE.test(after)) return [null];

  const thisYear = Number(today.slice(0, 4));
  const weekday = WEEKDAYS.findIndex((names) => names.test(before));
  const yearApart = NEXT_YEAR.test(match.input)
    ? String(thisYear + 1)
    : /\b(?:in|for|our|en|para) (20\d\d)\b/.exec(match.input)?.[1];

  return readings.flatMap(({ year = yearApart, month, date }) => {
    const dayInYear = (number: string | number): string =>
      [number, month, date].map((part) => String(part).padStart(2, "0")).join("-");
    const day = year
      ? dayInYear(year)
      : [-1, 0, 1]
          .map((ahead) => dayInYear(thisYear + ahead))
          .find((each) => each >= plusDays(today, -RECENT_DAYS));
    if (!day || !calendarDay.safeParse(day).success) return [];
    if (day <= today) return year && readings.length === 1 ? [] : [null];
    return [weekday < 0 || new Date(day).getUTCDay() === weekday ? day : null];
  });
}

/** The event's first day. "Next Saturday" gives none, since the message may be days old. */
export function findEventDate(folded: string, today: string): string | null {
  return sole(mentionsIn(folded).flatMap((mention) => meaningsOf(mention, today)));
}
