import { fold } from "../values/search";
import { sole } from "./sole";

/** The words for an occasion, then what hotels call its category, best fit first. */
type Occasion = [words: RegExp, ...names: RegExp[]];

const BANQUET = /^banquet(s|ing|es?)?$/;
const CORPORATE = /^(corporate( events?)?|eventos? (de empresa|corporativos?)|empresas?)$/;

/** The first rank with a match decides: a wedding has its dinner and its bedrooms, and stays a wedding. */
const RANKS: Occasion[][] = [
  [
    [
      /\b(weddings?|(getting|get|be) married|marriage|bodas?|nos casamos|me caso|se casan?|casarnos|casamiento)\b/,
      /^(weddings?|bodas?)$/,
    ],
    [
      /\b(conferences?|congress|convention|summit|symposium|seminars?|conferencias?|congresos?|convencion|simposio|seminarios?|jornadas)\b/,
      /^(conferences?|conferencias?|congresos?)$/,
    ],
  ],
  [
    [
      /\b(meetings?|boardroom|workshop|training|away day|off-?site|agm|reunion de (trabajo|empresa|ventas|equipo|directivos)|reuniones|junta de|taller|formacion)\b/,
      /^(meetings?|reunion(es)?)$/,
      CORPORATE,
    ],
    [
      /\b((corporate|company|office|staff|work) (\w+ )?(event|party|dinner|lunch|retreat)|product launch|team.?building|(cena|comida|fiesta|evento) de empresa)\b/,
      CORPORATE,
      BANQUET,
    ],
    [
      /\b(birthday|anniversary|christening|baby shower|engagement party|retirement (party|dinner)|ba[rt] mitzvah|cumpleanos|aniversario|comunion|bautizo|quinceanera)\b/,
      /^(social( events?)?|eventos? social(es)?|celebracion(es)?)$/,
      BANQUET,
    ],
    [
      /\b((corporate|company|negotiated) rates?|tarifas? (corporativas?|de empresa))\b/,
      /^(corporate rates?|tarifas? corporativas?)$/,
    ],
    [
      /\b(travel agen(t|cy)|tour operator|agencia de viajes)\b/,
      /^(travel agen(ts?|cy|cies)|agencias?( de viajes)?)$/,
    ],
  ],
  [
    [/\b(banquets?|gala|dinner|party(?! of)|banquetes?|cena|fiesta)\b/, BANQUET],
    [
      /\b(group (stay|booking|rate)s?|room block|block of rooms|tour group|\d\d+ (\w+ )?((bed)?rooms|habitaciones)|(estancia|reserva|tarifa)s? (de|para) grupos?)\b/,
      /^(groups?( stays?| bookings?)?|grupos?)$/,
    ],
  ],
];

const KNOWN_NAMES = [
  ...RANKS.flat().flatMap(([, ...names]) => names),
  /^(others?|otr[oa]s?|events?|eventos?)$/,
];

/** Words that look like an occasion and name none. */
const FALSE_FRIENDS =
  /\b((not|isnt|no es) (for |para )?(an?|una?) \w+|conference (call|room)s?|wedding(?= anniversary)|(arrange|schedule|set up|have|in|after|for) (a|our|the) meeting(?! room| for| of| space)|meeting (you|with|me|us))\b/g;

const spaced = (text: string): string => ` ${text.replace(/[^\p{L}\d]+/gu, " ").trim()} `;

/** Which of the hotel's categories the text asks for. One that is the hotel's own invention must be named. */
export function findCategory(folded: string, categories: string[]): string | null {
  const text = folded.replace(FALSE_FRIENDS, "").replace(/bodas de (oro|plata)/g, "aniversario");
  const words = spaced(text);
  const named = categories.filter((category) => {
    const name = fold(category);
    return !KNOWN_NAMES.some((known) => known.test(name)) && words.includes(spaced(name));
  });
  if (named.length > 0) return sole(named);

  const asked = RANKS.map((rank) => rank.filter(([said]) => said.test(text))).find(
    ({ length }) => length > 0,
  );
  const categoryOf = ([, ...names]: Occasion): string | null =>
    names.flatMap((name) => categories.filter((category) => name.test(fold(category))))[0] ?? null;
  return sole(asked?.map(categoryOf) ?? []);
}
