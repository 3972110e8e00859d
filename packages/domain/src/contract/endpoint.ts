import * as z from "zod";

import { notFound, problemTexts, type RefusalBody, refusalStatuses } from "../refusal";
import { parseOrRefuse } from "../values/parse";
import { id } from "../values/schemas";

export type Method = "GET" | "POST" | "PATCH" | "PUT" | "DELETE";

/** One route under /api. The server validates and documents by it, and the app calls by it. */
export type Endpoint<Answer = unknown, Query = unknown, Body = unknown> = {
  method: Method;
  /** `{id}` stands for a record's id. */
  path: string;
  summary: string;
  /** Answers without an access token. */
  open?: true;
  /** Takes multipart/form-data with a field named `file`. */
  upload?: true;
  status?: 201 | 204;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  answer?: z.ZodType<Answer>;
};

export function endpoint<Answer = void, Query = undefined, Body = undefined>(
  definition: Endpoint<Answer, Query, Body>,
): Endpoint<Answer, Query, Body> {
  return definition;
}

export function pathTo({ path }: Pick<Endpoint, "path">, recordId = ""): string {
  return path.replace("{id}", encodeURIComponent(recordId));
}

export type Input<Query = unknown, Body = unknown> = { id: string; query: Query; body: Body };

export type RawInput = { id?: string; query: Record<string, string>; body: unknown };

export function parseInput<Query, Body>(
  route: Endpoint<unknown, Query, Body>,
  raw: RawInput,
): Input<Query, Body> {
  const recordId = raw.id === undefined ? "" : id.safeParse(raw.id).data;
  if (recordId === undefined) throw notFound("record");

  // `?status=` means no filter, as a form with an empty field would send it.
  const given = Object.fromEntries(Object.entries(raw.query).filter(([, value]) => value !== ""));
  return {
    id: recordId,
    query: (route.query && parseOrRefuse(route.query, given)) as Query,
    body: (route.body && parseOrRefuse(route.body, raw.body)) as Body,
  };
}

function keyOf<Key extends string>(table: Record<Key, unknown>): z.ZodType<Key> {
  return z.enum(Object.keys(table) as Key[]);
}

export const refusalBody: z.ZodType<RefusalBody> = z
  .object({
    error: z.object({
      code: keyOf(refusalStatuses),
      message: z.string(),
      fields: z.record(z.string(), keyOf(problemTexts)).optional(),
    }),
    current: z.unknown().optional(),
  })
  .meta({ id: "Error" });

/** On every answer of the API, so that a Wi-Fi portal's or a proxy's page is never taken for one. */
export const API_HEADER = "placecard-api";

export const IDEMPOTENCY_HEADER = "idempotency-key";

/** A write's answer lists the rows it changed here, as JSON, so that its sender can tell its own edits from a colleague's. */
export const TOUCHED_HEADER = "touched-rows";

/** A row's `updated_at` on both sides of a write. `before` is null for a new row. */
export type Touch = { id: string; before: string | null; after: string };

export const health = endpoint({
  method: "GET",
  path: "/health",
  summary: "Check that the server and its database answer",
  open: true,
  answer: z.object({ status: z.literal("ok") }),
});
