import Big from "big.js";

import { plainCharacters } from "./characters";

/** Money is a decimal string from end to end. Half a cent rounds up. */
export function toMoney(amount: Big.BigSource): string {
  return new Big(amount).toFixed(2, Big.roundHalfUp);
}

export function percentOf(amount: string, percent: number): string {
  return toMoney(new Big(amount).times(percent).div(100));
}

export function addMoney(total: string, amount: string, sign: 1 | -1 = 1): string {
  return toMoney(new Big(amount).times(sign).plus(total));
}

// Threes, or India's twos and then three, always with the same mark.
const GROUPED = /^[1-9]\d{0,2}([.,'’ ٬])(\d{2,3}\1)*\d{3}$/;

/** An amount typed on a device with this decimal mark, or null when it could mean two things. */
export function readAmount(typed: string, decimalMark: string): string | null {
  const text = plainCharacters(typed.replace(/\p{Sc}/gu, ""));
  const [, before = "", mark, after = ""] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  // No group is shorter than three at the end, so any mark before fewer digits is a decimal one.
  const [whole, cents] =
    mark === decimalMark || (mark && after.length < 3) ? [before, after] : [text, ""];
  const wellFormed =
    /^\d*$/.test(whole) || (GROUPED.test(whole) && !(cents && whole.includes(mark ?? "")));
  return wellFormed && /\d/.test(text) ? toMoney(`0${whole.replace(/\D/g, "")}.${cents}0`) : null;
}
