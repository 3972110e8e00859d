import { getLocales } from "expo-localization";

import { useIdentity } from "../session/use-session";

const [{ languageTag, decimalSeparator }] = getLocales();

export const decimalMark = decimalSeparator ?? ".";

const formats = new Map<string, Intl.NumberFormat>();

/** Writes amounts in the hotel's currency and the device's way, to the cent. */
export function useMoneyText(): (amount: string) => string {
  const { currency } = useIdentity().organization;
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  formats.set(currency, format);
  // Only for showing: a double holds fifteen digits exactly, and an amount has at most fourteen.
  return (amount) => format.format(Number(amount));
}

export function sizeText(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toFixed(1).replace(".", decimalMark)} MB`;
}
