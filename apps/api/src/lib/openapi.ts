import type { RouteConfig } from "@hono/zod-openapi";
import { type Endpoint, id, refusalBody } from "@placecard/domain";
import * as z from "zod";

type Content = Record<string, { schema: z.ZodType }>;

const asJson = (schema: z.ZodType): Content => ({ "application/json": { schema } });

export function describeEndpoint(route: Endpoint): RouteConfig {
  return {
    method: route.method.toLowerCase() as RouteConfig["method"],
    path: route.path,
    summary: route.summary,
    tags: route.path.split("/").slice(1, 2),
    security: route.open ? [] : [{ bearer: [] }],
    request: {
      params: route.path.includes("{id}") ? z.object({ id }) : undefined,
      query: route.query as z.ZodObject | undefined,
      body: route.body && { required: true, content: asJson(route.body) },
    },
    responses: {
      [route.status ?? 200]: { description: "Done", content: route.answer && asJson(route.answer) },
      default: { description: "Refused", content: asJson(refusalBody) },
    },
  };
}
