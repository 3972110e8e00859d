import fc from "fast-check";

import { upload } from "../../support/files";
import { oddHeader, oddValue, toJson, validObject, validValue } from "./values";

/** Each operation of an OpenAPI document, with the one schema of its query, JSON or form. */
export function routesOf({ paths, components }) {
  const resolve = (schema) =>
    schema.$ref ? components.schemas[schema.$ref.split("/").at(-1)] : schema;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody, security }]) => {
      const query = parameters.filter((parameter) => parameter.in === "query");
      const [type = "query"] = Object.keys(requestBody?.content ?? {});
      const schema = requestBody
        ? resolve(requestBody.content[type].schema)
        : {
            properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
            required: query.filter(({ required }) => required).map(({ name }) => name),
          };
      return { method: method.toUpperCase(), path, type, schema, open: security.length === 0 };
    }),
  );
}

export type Route = ReturnType<typeof routesOf>[number];

const asText = (value: unknown) =>
  typeof value === "string" ? value : toJson(value).slice(0, 1000);

function encode({ type }: Route, fields: object) {
  const entries = Object.entries(fields);
  if (type === "application/json") {
    const members = entries.map(([name, value]) => `${toJson(name)}:${toJson(value)}`);
    return { body: `{${members.join()}}`, headers: { "content-type": type } };
  }
  const texts = entries.map(([name, value]) => [name, asText(value)]);
  if (type === "query") return { query: `?${new URLSearchParams(texts)}` };
  const { file = "", ...others } = Object.fromEntries(texts);
  const body = upload(`${file.slice(0, 150)}.pdf`);
  for (const name in others) body.set(name, others[name]);
  return { body };
}

const fieldsOf = (record: object, names: string[]) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => names.includes(name)));

/**
 * Requests for a route, valid or with one thing wrong. `records` are what its `{id}` may name, and
 * `known` gives the values that real records have in a field, which get past rules no schema shows.
 */
export function requestsFor(
  route: Route,
  records,
  known: (field: string) => unknown[],
  { seed, perField },
) {
  const properties = route.schema.properties ?? {};
  const names = Object.keys(properties);
  // A new record starts as a copy of a real one, whose fields agree with each other.
  const creates = route.method === "POST" && !route.path.includes("{id}");
  const fields = validObject(route.schema, (name, schema) =>
    known(name).length > 0 && !schema.enum
      ? fc.oneof({ arbitrary: fc.constantFrom(...known(name)), weight: 2 }, validValue(schema))
      : validValue(schema),
  );
  const oddField = fc
    .constantFrom(...names, "__proto__")
    .chain((name) => fc.tuple(fc.constant(name), oddValue(name)));
  const fault = fc.oneof(
    { arbitrary: fc.constant({}), weight: 6 },
    { arbitrary: fc.record({ field: oddField }), weight: 10 },
    { arbitrary: fc.record({ header: oddHeader }), weight: 2 },
    fc.record({ id: fc.constantFrom("%00", "%ff", "%", "null", "%ED%A0%80") }),
    fc.record({ body: oddValue("").map(toJson) }),
  );

  const sample = (faults, numRuns: number, offset = 0) =>
    fc.sample(fc.tuple(fields, faults, fc.nat()), { seed: seed + offset, numRuns, unbiased: true });
  const cases = [
    ...sample(fault, perField * (names.length + 3)),
    // Any text that a schema forgets to check trips over NUL, so that is not left to chance.
    ...names.flatMap((name, index) => sample(fc.constant({ field: [name, "a\0b"] }), 1, index)),
  ];

  return cases.map(([valid, { field, header, id, body }, pick]) => {
    const record = records[pick % records.length] ?? { id: crypto.randomUUID() };
    // Built when it is sent, since earlier requests change the record.
    function build() {
      const encoded = encode(route, {
        ...(creates &&
          fieldsOf(
            record,
            names.filter((name) => name !== "id"),
          )),
        ...valid,
        ...(properties.updated_at && fieldsOf(record, ["updated_at"])),
        ...(field && Object.fromEntries([field])),
      });
      return {
        method: route.method,
        url: route.path.replace("{id}", id ?? record.id) + (encoded.query ?? ""),
        headers: { ...encoded.headers, ...(header && Object.fromEntries([header])) },
        body: encoded.body && (body ?? encoded.body),
      };
    }
    return { record, build };
  });
}
