import { digitsOf, normalizePhone, readPhone, type Region } from "../values/phone";
import { email } from "../values/schemas";
import { ADDRESS, type Message } from "./message";
import { around, sole } from "./sole";

const DIGIT_RUN = /(?<![\w/=#@£$€-])(?:\(?\+|\()?\d(?:[ ().-]{0,3}\d){6,16}(?![\w/@])/g;
const MOBILE_CUE = /\b(mobile|mob|m|cell|whatsapp|movil|celular|cel)\b[^\d\n]{0,12}$/;
const PHONE_CUE =
  /\b((tele)?phone|tel\w*|tl?fn?o?|t|ph|call|ring|text|reach|contact\w*|my number|mi numero|llam\w+)\b[^\d\n]{0,20}$/;
const OTHER_CUE =
  /\b(fax|f|ref\w*|booking|order|invoice|account|iban|vat|reg\w*|company|confirmation|budget|reserva|localizador|pedido|factura|cuenta|cif|nif|dni|presupuesto)\b\.?( (no|number|numero|is|of|es|de))*[ .:#]*$|\b[a-z]{2}\d\d( [a-z]{4})? $/;
const DATE_OR_AMOUNT = /^(\d\d?[.-]\d\d?[.-]20\d\d|20\d\d-\d\d-\d\d)\b|^\d\d?(\.\d{3})+$|000 ?-/;
const UNATTENDED = /^(no-?reply|do-?not-?reply|notifications?|wordpress|forms?|web\w*|mailer)\b/i;

/** Of several numbers only the sender's own, or the one called a mobile, is plain. */
export function findPhone({ chatters }: Message, folded: string, region: Region): string | null {
  const sender = sole(chatters.flatMap((chatter) => normalizePhone(chatter, region) ?? []));
  if (sender) return sender;

  const found = [...folded.matchAll(DIGIT_RUN)].flatMap((match) => {
    const [[typed], [before]] = [match, around(match)];
    const phone = readPhone(typed, region);
    if (!phone || OTHER_CUE.test(before) || DATE_OR_AMOUNT.test(typed)) return [];
    const mobile = MOBILE_CUE.test(before);
    const looksDialled = digitsOf(typed).length >= 9 && (/^\(?[+0]/.test(typed) || phone.isValid());
    return mobile || looksDialled || PHONE_CUE.test(before)
      ? [{ number: phone.number, mobile }]
      : [];
  });
  const mobiles = found.filter(({ mobile }) => mobile);
  return sole((mobiles.length > 0 ? mobiles : found).map(({ number }) => number));
}

/** A web form's own field comes first, then the mail's sender, then an address in the text. */
export function findEmail({ from, lines }: Message, ours: string[]): string | null {
  const own = ours.map((each) => each.toLowerCase());
  const addressesIn = (texts: string[]): string[] =>
    (texts.join(" ").toLowerCase().match(ADDRESS) ?? []).filter(
      (address) =>
        !own.includes(address) && !UNATTENDED.test(address) && email.safeParse(address).success,
    );
  const labelled = lines.filter((line) => /^(e-?mail|correo)[^:]{0,15}:/i.test(line));
  return sole([labelled, [from], lines].map(addressesIn).find(({ length }) => length > 0) ?? []);
}
