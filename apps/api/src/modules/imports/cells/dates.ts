import { DAY_MS, dayIn, fold, instant } from "@placecard/domain";

export const dateOrders = ["day-first", "month-first"] as const;
export type DateOrder = (typeof dateOrders)[number];

const MONTH_LANGUAGES = ["en", "es", "fr", "de", "it", "pt", "nl", "tr", "pl", "ru", "id"];
const TIME = /[t ,]+\d{1,2}:\d{2}.*$/;
/** "25 Mar 27" and "Mar-25-27". In "12-14 March" and "Dec 12 & 13", the second number is no year. */
const SHORT_YEAR =
  /^(\p{L}+\.?, |(mon|tue|wed|thu|fri|sat|sun)\p{L}* )?\d+[^\d\p{L}]*\p{L}\D*\d\d$|^\p{L}+([-/.])\d+\3\d\d$/u;

let monthNames: string[][] | undefined;

/** The month that a word names or abbreviates, from 1. */
function monthOfWord(word: string): number | undefined {
  monthNames ??= MONTH_LANGUAGES.map((language) => {
    // Beside a day, since some languages decline the month there.
    const format = new Intl.DateTimeFormat(language, { day: "numeric", month: "long" });
    return Array.from({ length: 12 }, (_, month) => {
      const parts = format.formatToParts(new Date(2000, month, 15));
      return fold(parts.find(({ type }) => type === "month")?.value ?? "");
    });
  });
  for (const names of monthNames) {
    const [name, another] = names.filter((each) => each.startsWith(word));
    if (name && !another) return names.indexOf(name) + 1;
  }
  return undefined;
}

function dayFrom(year = "", month: string | number = "", date = ""): string | null {
  const [y, m, d] = [Number(year.padStart(4, "20")), Number(month), Number(date)];
  const day = new Date(Date.UTC(y, m - 1, d));
  const exists = day.getUTCFullYear() === y && day.getUTCMonth() === m - 1;
  return exists ? day.toISOString().slice(0, 10) : null;
}

/** A spreadsheet counts days from 1900. Only 1954 to 2119 are believed to be dates. */
export function dayOfSerial(serial: number): string | null {
  if (!(serial >= 20_000 && serial <= 80_000)) return null;
  return new Date(Date.UTC(1899, 11, 30) + Math.floor(serial) * DAY_MS).toISOString().slice(0, 10);
}

function dayInWords(text: string): string | null {
  // The last such word, since a weekday before it may look like a month: "mar., 6 avr. 2027".
  const month = text
    .match(/\p{L}{3,}/gu)
    ?.map(monthOfWord)
    .findLast(Boolean);
  const [first = "", second = "", ...more] = text.match(/\d+/g) ?? [];
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  const isYear = year.length === 4 || (year.length === 2 && SHORT_YEAR.test(text));
  return month && more.length === 0 && isYear ? dayFrom(year, month, date) : null;
}

/** The calendar date in a cell, or null when there is none. */
export function readDay(cell: string, order: DateOrder, timeZone: string): string | null {
  if (cell.length > 60) return null;
  const moment = cell.includes("T") && !cell.includes("T00:00:00") && instant.safeParse(cell).data;
  if (moment) return dayIn(timeZone, moment);

  const text = fold(cell).replace(TIME, "");
  if (/^\d{5}([.,]\d+)?$/.test(text)) return dayOfSerial(parseInt(text, 10));
  const yearFirst =
    /^(\d{4})\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})\D?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return dayFrom(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, a, b, year] = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)$/.exec(text) ?? [];
  if (!year) return dayInWords(text);
  return order === "day-first" ? dayFrom(year, b, a) : dayFrom(year, a, b);
}
