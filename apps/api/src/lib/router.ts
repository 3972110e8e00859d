import type { OpenAPIHono } from "@hono/zod-openapi";
import type { UserDatabase } from "@placecard/database";
import {
  type Endpoint,
  IDEMPOTENCY_HEADER,
  type Input,
  limits,
  parseInput,
  parseOrRefuse,
  requiredText,
  TOUCHED_HEADER,
} from "@placecard/domain";
import type { Context, Handler } from "hono";

import { type SessionEnv, signedInOnly } from "../middleware/signed-in";
import type { AccessTokens } from "../modules/auth/access-tokens";
import { performWrite, type Write } from "../modules/records/write";
import { jsonAnswer } from "./json-answer";
import { jsonBody } from "./json-body";
import { describeEndpoint } from "./openapi";
import type { Services } from "./services";

/** Serves the domain's endpoints: each is guarded, validated and documented from its definition. */
export type Router = {
  /** `answer` gives the JSON as text, which PostgreSQL builds faster than Node would. */
  read<Query>(
    route: Endpoint<unknown, Query>,
    answer: (database: UserDatabase, input: Input<Query>) => Promise<string>,
  ): void;
  /** `change` runs in one transaction, and once for each idempotency key. */
  write<Answer, Body>(
    route: Endpoint<Answer, unknown, Body>,
    change: (write: Write, input: Input<unknown, Body>) => Promise<Answer>,
  ): void;
  /** For a route that needs the request or the response itself. */
  handle<Query, Body>(
    route: Endpoint<unknown, Query, Body>,
    respond: (c: Context<SessionEnv>, input: Input<Query, Body>) => Promise<Response>,
  ): void;
  /** What `write` does, for a handler that has work to do first. */
  perform(
    c: Context<SessionEnv>,
    route: Endpoint,
    change: (write: Write) => Promise<unknown>,
    savedAt?: string,
  ): Promise<Response>;
};

const idempotencyKey = requiredText(limits.shortText).optional();

export function createRouter(
  api: OpenAPIHono<SessionEnv>,
  { database, clock }: Services,
  tokens: AccessTokens,
): Router {
  const guard = signedInOnly(database, tokens);

  const handle: Router["handle"] = (route, respond) => {
    const handler: Handler<SessionEnv> = async (c) => {
      const body = route.body && (await jsonBody(c));
      return respond(c, parseInput(route, { id: c.req.param("id"), query: c.req.query(), body }));
    };
    const path = route.path.replace("{id}", ":id");
    if (!route.open) api.on(route.method, path, guard);
    api.on(route.method, path, handler);
    api.openAPIRegistry.registerPath(describeEndpoint(route));
  };

  const perform: Router["perform"] = async (c, route, change, savedAt) => {
    const key = parseOrRefuse(idempotencyKey, c.req.header(IDEMPOTENCY_HEADER), IDEMPOTENCY_HEADER);
    const request = { key, now: clock().toISOString(), savedAt, status: route.status ?? 200 };
    const outcome = await performWrite(c.get("database"), request, change);
    c.header(TOUCHED_HEADER, outcome.touched);
    return jsonAnswer(c, outcome.answer, outcome.status);
  };

  return {
    handle,
    perform,
    read: (route, answer) =>
      handle(route, async (c, input) => jsonAnswer(c, await answer(c.get("database"), input), 200)),
    write: (route, change) =>
      handle(route, (c, input) => {
        const savedAt = (input.body as { saved_at?: string } | undefined)?.saved_at;
        return perform(c, route, (write) => change(write, input), savedAt);
      }),
  };
}
