import { plainCharacters } from "../values/characters";
import { fold } from "../values/search";

/** What the client wrote, without timestamps, quoted history or the hotel's own part. */
export type Message = {
  /** As a chat names them: a saved name or a number. */
  chatters: string[];
  /** A mail's sender, such as `Ana Ruiz <ana@example.com>`. */
  from: string;
  lines: string[];
};

export const ADDRESS = /[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;

// iPhones and WhatsApp Web put the stamp in brackets. Android's export ends it with a dash.
const CHAT_STAMP =
  /^(?:\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,25}\]|[\d/.-]{6,10},? \d\d?[:.]\d\d[ apm.]{0,6} -) (?:([^:]{1,60}): ?)?/i;
const HEADER =
  /^\*?(from|de|reply-to|responder a|to|para|cc|date|fecha|sent|enviado(?: el)?|subject|asunto):\*? ?(.*)/i;
const FORWARDED = /^\W*(begin )?(forwarded message|(inicio del )?mensaje reenviado)/i;
const WROTE =
  /^(?:on|el) .{0,60}\d(?: ?[ap]\.? ?m\.?)?,? (\D.{0,150}?),? ?(?:wrote|escribi[oó]):$/i;
const SIGNED_BY_DEVICE = /^(sent from|get outlook|enviado desde|obtener outlook)/i;

function linesOf(text: string): string[] {
  return text
    .replace(/\r?\n(?=[^\s]{0,80} ?(wrote|escribi[oó]):)/g, " ")
    .split(/\r\n|[\n\r\u2028]/)
    .map((line) => plainCharacters(line).replace(/^[> ]+/, ""));
}

/** `ours` are the names and addresses of the hotel's own people. */
export function readMessage(text: string, ours: string[]): Message {
  const own = new Set(ours.map(fold));
  const isOurs = (author: string): boolean =>
    author.split(/[<>"()]/).some((part) => own.has(fold(part)));

  let message: Message = { chatters: [], from: "", lines: [] };
  let [theirs, inHeaders, forwarded] = [true, false, false];

  for (const line of linesOf(text)) {
    const chat = CHAT_STAMP.exec(line);
    const [, label = "", value = ""] = HEADER.exec(line) ?? [];
    const author = /^(from|de)$/i.test(label) && !/^\d/.test(value) ? value : WROTE.exec(line)?.[1];
    let words = line;

    if (chat) {
      const [stamp, chatter] = chat;
      theirs = chatter !== undefined && !isOurs(chatter);
      if (chatter && theirs) message.chatters.push(chatter.replace(/^~ ?/, ""));
      words = line.slice(stamp.length);
    } else if (FORWARDED.test(line)) {
      forwarded = true;
      continue;
    } else if (author) {
      // Under a forward stands the enquiry itself. Under a reply stands only history.
      if (message.lines.length > 0 && !forwarded) break;
      [theirs, inHeaders, forwarded] = [!isOurs(author), label !== "", false];
      message = { chatters: [], from: theirs ? author : "", lines: [] };
      continue;
    } else if (/^(subject|asunto)$/i.test(label)) {
      forwarded ||= /^(fwd?|rv):/i.test(value);
      words = value;
    } else if (label && (inHeaders || value.includes("@") || /^(sent|enviado)/i.test(label))) {
      if (/^re/i.test(label)) message.from = value;
      continue;
    } else {
      inHeaders = false;
    }
    if (theirs && words && !SIGNED_BY_DEVICE.test(words))
      message.lines.push(words.replaceAll("*", ""));
  }
  return message;
}
