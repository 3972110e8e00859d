import {
  type CountryCode,
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
  PhoneNumber,
} from "libphonenumber-js/min";

import { plainCharacters } from "./characters";

export type Region = CountryCode;

export function phoneRegions(): Region[] {
  return getCountries();
}

export function isRegion(code: string): code is Region {
  return isSupportedCountry(code);
}

/** Only the length is judged: carriers open new ranges faster than apps are updated. */
export function readPhone(typed: string, region: Region): PhoneNumber | null {
  const phone = parsePhoneNumberFromString(plainCharacters(typed).replace(/^\(\+/, "+("), {
    defaultCountry: region,
    extract: false,
  });
  // E.164 has no room for an extension, and dropping one would lose what was typed.
  return phone?.isPossible() && !phone.ext ? phone : null;
}

/** The E.164 form of a number typed in `region`, or null when it cannot be one. */
export function normalizePhone(typed: string, region: Region): string | null {
  return readPhone(typed, region)?.number ?? null;
}

export function formatPhone(stored: string): string {
  return parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, "");
}

/** A stored number's digits as dialled from abroad and at home. */
export function phoneSpellings(stored: string): string[] {
  const abroad = digitsOf(stored);
  try {
    const home = digitsOf(new PhoneNumber(`+${abroad}`).formatNational());
    return abroad.includes(home) ? [abroad] : [abroad, home];
  } catch {
    // An app may be older than a country's calling code.
    return [abroad];
  }
}

export function whatsAppLink(stored: string): string {
  return `https://wa.me/${digitsOf(stored)}`;
}
