import * as z from "zod";

import type { Problem } from "../refusal";
import { toMoney } from "./money";

export const limits = {
  name: 80,
  shortText: 200,
  longText: 10_000,
  jsonBytes: 256 * 1024,
} as const;

/** Names the problem that a failed check reports. */
export function problem(name: Problem): { error: Problem } {
  return { error: name };
}

// PostgreSQL stores neither NUL nor half a surrogate pair.
const STORABLE = /^[^\0\p{Cs}]*$/u;

export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, problem("too_long"))
    .refine((value) => STORABLE.test(value), problem("invalid"));
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, problem("required"));
}

/** A value that may be left out. A field left blank is stored as null. */
export function orBlank<T>(schema: z.ZodType<T>): z.ZodType<T | null> {
  const blankToNull = (value: unknown): unknown =>
    typeof value === "string" && value.trim() === "" ? null : value;
  return z.preprocess(blankToNull, schema.nullable());
}

export function optionalText(max: number): z.ZodType<string | null> {
  return orBlank(text(max));
}

const withinYears = (value: string): boolean => value >= "1900" && value < "3000";

export const id = z.guid().toLowerCase();

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(withinYears, problem("out_of_range"));
export const optionalInstant = instant.nullable();

export const day = z.iso.date({ abort: true }).refine(withinYears, problem("out_of_range"));
export const optionalDay = orBlank(day);

/** A string with two decimals. Requests may send a number. */
export const money = z.preprocess(
  (value) => (typeof value === "number" && Number.isFinite(value) ? toMoney(value) : value),
  z
    .string()
    .regex(/^-?\d{1,30}(\.\d{1,30})?$/, { abort: true })
    .overwrite(toMoney)
    .refine((amount) => /^\d{1,12}\./.test(amount), problem("out_of_range")),
);

export const email = requiredText(limits.shortText).regex(
  /^[^\s@<>(),;:"]+@[\p{L}\p{M}\d-]+(\.[\p{L}\p{M}\d-]+)+$/u,
  problem("invalid_email"),
);

// Reading a number takes the organization's region, so `checkWrite` finishes these two.
export const phone = requiredText(limits.name);
export const optionalPhone = orBlank(phone);

/** A yes or no in a query string. */
export const flag = z.stringbool({ truthy: ["true"], falsy: ["false"] });

export type ValueType = "phone" | "instant" | "day" | "money";

const valueTypes = new Map<z.ZodType, ValueType>([
  [phone, "phone"],
  [optionalPhone, "phone"],
  [instant, "instant"],
  [optionalInstant, "instant"],
  [day, "day"],
  [optionalDay, "day"],
  [money, "money"],
]);

/** Tells apart the strings that are read, stored or shown in a way of their own. */
export function valueTypeOf(schema: z.ZodType): ValueType | undefined {
  return valueTypes.get(schema);
}
