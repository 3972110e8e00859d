import * as z from "zod";

import type { Endpoint } from "../contract/endpoint";
import { id, instant } from "../values/schemas";
import type { BaseFilters, BaseRecord, ListedKind, RecordKind, TrackedRecord } from "./kind";
import type { Page } from "./list";
import type { Values } from "./write";

const paging = {
  page: z.coerce.number().int().min(1).max(1_000_000).optional(),
  cursor: z.string().max(4000).optional(),
};

export type Paging = { page?: number; cursor?: string };
export type CreateBody = Values & { id?: string; saved_at?: string };
export type EditBody = Values & { updated_at: string; saved_at?: string };

const nounOf = (kind: Pick<ListedKind, "entity">): string => kind.entity.replace("_", "-");

export function listEndpoint<R extends BaseRecord, Filters extends BaseFilters>(
  kind: ListedKind<R, Filters>,
): Endpoint<Page<R>, Filters & Paging, undefined> {
  const query: z.ZodType = z.object({ ...kind.filters.shape, ...paging });
  return {
    method: "GET",
    path: kind.path,
    summary: `List ${nounOf(kind)}s`,
    query: query as z.ZodType<Filters & Paging>,
    answer: z.object({ items: z.array(kind.record), next_cursor: z.string().nullable() }),
  };
}

export function getEndpoint<R extends BaseRecord>(
  kind: ListedKind<R>,
): Endpoint<R, undefined, undefined> {
  return {
    method: "GET",
    path: `${kind.path}/{id}`,
    summary: `Get one ${nounOf(kind)}`,
    answer: kind.record,
  };
}

/**
 * A client may send back a whole record, so what only the server sets is passed over. Any other
 * name is refused, since a misspelt field would otherwise be lost in silence.
 */
export function writeBody<Extra extends z.ZodRawShape>(
  kind: RecordKind,
  extra: Extra,
): z.ZodType<Values & z.infer<z.ZodObject<Extra>> & { saved_at?: string }> {
  const readOnly = z.unknown().optional().meta({ readOnly: true });
  const body: z.ZodType = z.strictObject({
    ...Object.fromEntries(Object.keys(kind.record.shape).map((name) => [name, readOnly])),
    ...z.object(kind.fields).partial().shape,
    ...extra,
    saved_at: instant.optional(),
  });
  return body as ReturnType<typeof writeBody<Extra>>;
}

export function createEndpoint<R extends TrackedRecord>(
  kind: RecordKind<R>,
): Endpoint<R, undefined, CreateBody> {
  return {
    method: "POST",
    path: kind.path,
    summary: `Create one ${nounOf(kind)}`,
    status: 201,
    body: writeBody(kind, { id: id.optional() }),
    answer: kind.record,
  };
}

export function editEndpoint<R extends TrackedRecord>(
  kind: RecordKind<R>,
): Endpoint<R, undefined, EditBody> {
  return {
    method: "PATCH",
    path: `${kind.path}/{id}`,
    summary: `Edit, archive or restore one ${nounOf(kind)}`,
    body: writeBody(kind, { updated_at: instant }),
    answer: kind.record,
  };
}
