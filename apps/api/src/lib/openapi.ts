import type { RouteConfig } from "@hono/zod-openapi";
import { type Endpoint, id, refusalBody } from "@placecard/domain";
import * as z from "zod";

type Content = Record<string, { schema: z.ZodType }>;

const asJson = (schema: z.ZodType): Content => ({ "application/json": { schema } });

const asUpload: Content = {
  "multipart/form-data": {
    schema: z.object({
      file: z.string().meta({ format: "binary" }),
      id: id.optional(),
      name: z.string().optional(),
    }),
  },
};

export function describeEndpoint(route: Endpoint): RouteConfig {
  const content = route.upload ? asUpload : route.body && asJson(route.body);
  return {
    method: route.method.toLowerCase() as RouteConfig["method"],
    path: route.path,
    summary: route.summary,
    tags: route.path.split("/").slice(1, 2),
    security: route.open ? [] : [{ bearer: [] }],
    request: {
      params: route.path.includes("{id}") ? z.object({ id }) : undefined,
      query: route.query as z.ZodObject | undefined,
      body: content && { required: true, content },
    },
    responses: {
      [route.status ?? 200]: { description: "Done", content: route.answer && asJson(route.answer) },
      default: { description: "Refused", content: asJson(refusalBody) },
    },
  };
}
