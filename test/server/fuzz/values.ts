import fc from "fast-check";

/** JSON text that `JSON.stringify` cannot write. */
class Verbatim {
  constructor(readonly text: string) {}
}

export const toJson = (value: unknown): string =>
  value instanceof Verbatim ? value.text : JSON.stringify(value);

/** Letters that normalisation or lower case turns into several. */
const EXPANDING = [..."ﷺﷻ㌀㌁㌂㌄㌇㌖㌗㌘㌙㌚㌠㌫㌮㌲㌴㍇㍊㍖İ\u0958\u0f76\ufb2c"];

const ODD_VALUES = [
  ...["", " ", "\0", "a\0b", "\ud800", "a\udc00", "\uffff", "\u0301", "'", "\\", "%_", '{"}', ","],
  ...["__proto__", "constructor", "null", "NaN", "Infinity", "1e400", "-0", "9".repeat(40), "٣"],
  ...["99999-01-01", "0001-01-01", "0000-00-00", "2027-02-30", "1900-01-01", "2999-12-31"].flatMap(
    (day) => [day, `${day}T00:00:00Z`, `${day}T23:59:59.999999999-23:59`],
  ),
  ...["+099999-01-01T00:00:00.000Z", "9999-12-31T23:59:59-12:00", "2027-01-01T23:59:60Z", "24:00"],
  ...[-1, 0, 0.5, 1e-7, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308, "999999999999.995"],
  ...[null, true, [], [null], ["\0"], [[]], {}, { "\0": 1 }, { toString: 1 }, { length: 1e9 }],
  ...["00000000-0000-0000-0000-000000000000", "x".repeat(10_001)],
  ...["NaN", "1e999", '{"__proto__":{"polluted":true}}'].map((text) => new Verbatim(text)),
  new Verbatim("[".repeat(20_000) + "]".repeat(20_000)),
  new Verbatim(`${'{"a":'.repeat(20_000)}1${"}".repeat(20_000)}`),
];

const oddCursor = fc
  .tuple(fc.uuid(), fc.constantFrom("", "00", "ff", "eda080", "c3", "61".repeat(3000), "z"))
  .map(([id, sortKey]) => Buffer.from(id).toString("hex") + sortKey);

export const oddValue = (field: string) =>
  field === "cursor" ? oddCursor : fc.constantFrom<unknown>(...ODD_VALUES);

export const oddHeader = fc.tuple(
  fc.constantFrom(
    ...["idempotency-key", "authorization", "cookie", "content-type", "x-forwarded-for"],
    ...["range", "if-none-match", "accept-encoding", "accept-language", "origin"],
  ),
  fc.constantFrom(
    ...["", "%", "\xff\xfe", ",", "x".repeat(8000), "Bearer a.b.c", "bytes=9-1", "__proto__"],
    ...["placecard_session=%00", "placecard_session=a.%25", "placecard_session=%ff.%e4%b8%80"],
    ...["multipart/form-data", 'multipart/form-data; boundary=""', "application/json; charset=x"],
  ),
);

function validText({ format, maxLength = 200 }) {
  const date = fc
    .date({ min: new Date("1900-01-02"), max: new Date("2999-12-30"), noInvalidDate: true })
    .map((value) => value.toISOString());
  if (format === "date-time") return date;
  if (format === "date") return date.map((instant) => instant.slice(0, 10));
  if (format === "uuid") return fc.uuid();
  // Mixed, since PostgreSQL would compress one repeated letter until it fits an index.
  const length = Math.min(maxLength, 500);
  return fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1 }),
    fc.string({ unit: fc.constantFrom(...EXPANDING), minLength: length, maxLength: length }),
  );
}

/** Values that a JSON Schema allows. */
export function validValue(schema): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(validValue));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0]) {
    case "string":
      return validText(schema);
    case "boolean":
      return fc.boolean();
    case "integer":
    case "number":
      return fc.integer({ min: Math.ceil(schema.minimum ?? 0), max: schema.maximum });
    case "array":
      return fc.array(validValue(schema.items ?? {}), { maxLength: 3 });
    case "object":
      return validObject(schema, (_name, property) => validValue(property));
    default:
      return fc.constant(schema.const ?? null);
  }
}

/** The required fields and a few others: with many at once, some rule would refuse nearly all. */
export function validObject({ properties = {}, required = [] }, valueOf) {
  const names = Object.keys(properties);
  return fc
    .subarray(names, { maxLength: Math.min(names.length, 3) })
    .chain((chosen) =>
      fc.record<Record<string, unknown>>(
        Object.fromEntries(
          [...required, ...chosen].map((name) => [name, valueOf(name, properties[name])]),
        ),
      ),
    );
}
