import { type DealStage, fold, type Lead } from "@placecard/domain";

/** Each of our values with the words that mean it. The first that fits is taken. */
export type Wordings<Value extends string> = [Value, RegExp][];

export const sourceWordings: Wordings<Lead["source"]> = [
  ["walk_in", /\bwalk ?in|in person|front desk|laufkund/],
  ["referral", /\brefer|word of mouth|recom[me]|empfehl|indicacao|passaparola|partner/],
  ["cold_call", /cold|outbound|telemarket|kaltakquise|en frio/],
  [
    "event",
    /\bevent|evenement|trade ?show|\bfair\b|\bexpo\b|exhibit|seminar|\bmesse\b|feria|fiera/,
  ],
  ["web", /web|online|internet|google|facebook|instagram|linkedin|social|\bsearch|^(ig|fb|site)$/],
  ["other", /^(others?|otros?|autres?|sonstiges?|andere|altro|outros?)$/],
];

export const ratingWordings: Wordings<Lead["rating"]> = [
  ["hot", /^(very )?(hot|high|caliente|chaud|heiss|caldo|quente)\b/],
  ["warm", /^(warm|medium|tibio|templado|tiede|tiepido|morno)\b/],
  ["cold", /^(very )?(cold|cool|low|frio|froid|kalt|freddo)\b/],
];

const LOST =
  /\b(closed)?lost\b|not won|(un|dis|not )qualifi|qualified out|reject|turned down|expired|perdid|perdu|verloren|\bpers[oa]\b|cancel|declined|\bdead\b|abandon/;
const WON =
  /(?<!yet |almost |nearly |be )\b(closed)?won\b|ganad|gagne|gewonnen|\bvint[oa]\b|ganh[oa]/;

export const statusWordings: Wordings<Lead["status"]> = [
  ["lost", LOST],
  ["lost", /junk|not interested|not converted/],
  [
    "new",
    /(not |un|not yet )contacted|^(new|open(?! contacted)|created|nuev|nouveau|neu\b|nuov|novo)/,
  ],
  ["converted", WON],
  ["converted", /(?<!yet |to |be )\bconvert|konvertiert|^customer$/],
  ["qualified", /^(sales |marketing )?(qualifi|c[u]?alifica)/],
  [
    "contacted",
    /^((open )?contacted|contactad|contacte|kontaktiert|contattat|working|in progress|connected)/,
  ],
];

export const stageWordings: Wordings<DealStage> = [
  ["lost", LOST],
  ["won", WON],
  ["won", /^(definite|confirmed|booked|(contract )?signed|signed contract)$/],
  ["negotiation", /nego[tcz]ia|verhandl|trattativa|contract|tentative|bought ?in/],
  ["proposal", /propos(al|ta)|^proposition|propuesta|quot|angebot|offer|devis|presentation/],
  ["prospect", /prospe|qualif|calific|^(new|open|lead)\b|[ei]nquiry|anfrage|discovery|analysis/],
  ["prospect", /appointment|contact made|scheduled|value proposition|decision makers/],
];

export const yesOrNo: Wordings<"yes" | "no"> = [
  ["yes", /^(true|yes|y|1|x|ja|si|sim|oui|wahr|vrai|verdadero|vero)$/],
  ["no", /^(false|no|n|0|nein|nao|non|falsch|faux|falso)$/],
];

export function readChoice<Value extends string>(
  cell: string,
  wordings: Wordings<Value>,
): Value | undefined {
  const words = fold(cell).replace(/[\s_-]+/g, " ");
  return wordings.find(([, pattern]) => pattern.test(words))?.[0];
}
