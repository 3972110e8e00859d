import { limits } from "../values/schemas";
import { fold } from "../values/search";
import { ADDRESS, type Message } from "./message";
import { sole } from "./sole";

const WORD = "\\p{Lu}['’]?\\p{L}*\\p{Ll}(?:-\\p{L}+)?(?![\\p{L}'’])";
const PARTICLE = "(?:de la|del|van der|van|von|da|di|bin|al) ";
const NAME = new RegExp(
  `^(?:(?:Mrs?|Ms|Miss|Dra?|Prof|Sra?|Don|Doña)\\.? )?(${WORD}(?: (?:${PARTICLE})?${WORD}){0,3})(.*)`,
  "u",
);

/** Capitalized words that name a firm, a job or anything else but a person. */
const NOT_A_PERSON =
  /\b(the|team|events?|eventos?|sales|office|admin|info|reception|reservations|reservas|hotel|ltd|limited|inc|llc|plc|group|grupo|tours?|travel|viajes|club|school|colegio|university|universidad|society|association|asociacion|department|departamento|equipo|familia|family|manager|directora?|secretary|secretaria|assistant|planner|marketing|weddings?|bodas?|bride|novia|client|cliente|mum|mom|mama|dad|website|web|form|urgent|interested|looking|sorry|just|not|please|again|thanks|regards|saludos|gracias|you|all|so|ok|bye|english|irish|spanish|british|american|indian|\w+day)\b/;

const SIGN_OFF =
  /(?:^|[.!?] )(?:(?:(?:kind(?:est)?|best|warm(?:est)?|many|with|yours|all the|muchas|un|reciba un|cordial) )*(?:regards|wishes|thanks|thank you|cheers|sincerely|faithfully|best|saludos?|atentamente|cordialmente|gracias|abrazo)(?: cordial(?:es)?| in advance| so much| again| de antemano| and| &| y)?[,.! -]*)+/gi;
const SAYS_NAME = /\b(?:my name is|my name['’]s|me llamo|mi nombre es) /gi;
const SAYS_WHO = /\b(?:i['’]?m|i am|this is|soy|les? escribe|habla) /gi;
const AFTER_WHO = /^($|[^\p{L} ]| [^\p{L}]| (from|at|with|here|and|de|del|y)\b)/u;
const SECOND_GIVEN_NAME =
  /^(maria|jose|juan|ana|luis|miguel) (maria|jose|luis|carlos|antonio|manuel|angel|isabel|pablo|belen) /;

/** The person's name that the text starts with, if `rest` accepts what follows it. */
function nameAt(text: string, rest: RegExp): string[] {
  const [whole, name = "", after = ""] = NAME.exec(text) ?? [];
  // "Mrs Okafor" gives no first name.
  const surnameOnly = !text.startsWith(name) && !name.includes(" ");
  const plain = whole && !surnameOnly && rest.test(after) && name.length <= limits.name;
  return plain && !NOT_A_PERSON.test(fold(name)) ? [name] : [];
}

const nameAlone = (text: string): string[] => nameAt(text, /^( x+)?[^\p{L}&]*$|^ ?[,|(<-]/u);

function textsAfter(line: string, cue: RegExp): string[] {
  return Array.from(line.matchAll(cue), (match) => line.slice(match.index + match[0].length));
}

/** The name under or beside the last sign-off, and how many lines come before the signature. */
export function signatureOf(lines: string[]): { names: string[]; start: number } {
  for (let index = lines.length - 1; index >= 0; index--) {
    const beside = textsAfter(lines[index] ?? "", SIGN_OFF).at(-1);
    // "Thanks Nadia" at the top greets the reader.
    if (beside === undefined || (index === 0 && beside && lines[0]?.search(SIGN_OFF) === 0))
      continue;
    const names = nameAlone(beside || (lines[index + 1] ?? ""));
    if (names.length > 0) return { names, start: index + 1 };
  }
  return { names: [], start: lines.length };
}

function fromForm(lines: string[]): string[] {
  const field = (label: RegExp): string[] => lines.flatMap((line) => textsAfter(line, label));
  const given = field(
    /^((full|your|contact|first) )?(name|contacto?|nombre( completo| y apellidos)?)(:| -) ?/gi,
  );
  const family = field(/^(last name|surname|apellidos?)(:| -) ?/gi);
  return given.flatMap((name) => nameAlone([name, ...family].join(" ")));
}

/** A mailbox may bear a firm's name, so it counts only where the address or the text bears it out. */
function fromMailbox(from: string, said: string[]): string[] {
  const shown = from.replaceAll('"', "").replace(/^([^,<]+), ([^,<]+?)(?= <|$)/, "$2 $1");
  const evidence = fold([from.match(ADDRESS)?.[0].split("@")[0], ...said].join(" "));
  return nameAlone(shown).filter((name) => wordsOf(name).some((word) => evidence.includes(word)));
}

const wordsOf = (name: string): string[] => fold(name).split(" ");

/** The writer's first and last name, where every mention of it agrees. */
export function findName(
  { chatters, from, lines }: Message,
  ours: string[],
): [first: string | null, last: string | null] {
  const said = [
    ...fromForm(lines),
    ...signatureOf(lines).names,
    ...lines.flatMap((line) => [
      ...textsAfter(line, SAYS_NAME).flatMap((text) => nameAt(text, /^/)),
      // "Soy Marta del Banco Norte" names an employer, not a family.
      ...textsAfter(line, SAYS_WHO).flatMap((text) =>
        nameAt(text.replace(/ del? .*/, ""), AFTER_WHO),
      ),
      ...nameAt(line.replace(/^(hi|hello|hey|morning)\b\W*/i, ""), /^ here( from|[,.!]| -)/),
    ]),
  ];
  const names = [...said, ...fromMailbox(from, said), ...nameAlone(sole(chatters) ?? "")]
    // "Thanks Nadia" may be said to a colleague.
    .filter((name) => !ours.some((own) => `${fold(own)} `.startsWith(`${fold(name)} `)))
    .sort((a, b) => b.length - a.length);

  const [fullest] = names;
  if (!fullest || !names.flatMap(wordsOf).every((word) => wordsOf(fullest).includes(word)))
    return [null, null];
  const words = fullest.split(" ");
  const given = SECOND_GIVEN_NAME.test(`${fold(fullest)} `) ? 2 : 1;
  return [words.slice(0, given).join(" "), words.slice(given).join(" ") || null];
}
