import { getLocales } from "expo-localization";

import { useIdentity } from "../session/use-session";

const [{ languageTag, decimalSeparator }] = getLocales();

export const decimalMark = decimalSeparator ?? ".";

const formats = new Map<string, Intl.NumberFormat>();

function moneyFormat(currency: string, decimals: number): Intl.NumberFormat {
  const key = `${currency} ${decimals}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(key, format);
  return format;
}

/** Writes amounts in the hotel's currency and the device's way, to the cent. `brief` drops ".00". */
export function useMoneyText({ brief = false } = {}): (amount: string) => string {
  const { currency } = useIdentity().organization;
  // Only for showing: a double holds fifteen digits exactly, and an amount has at most fourteen.
  return (amount) =>
    moneyFormat(currency, brief && amount.endsWith(".00") ? 0 : 2).format(Number(amount));
}

export function sizeText(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toFixed(1).replace(".", decimalMark)} MB`;
}
