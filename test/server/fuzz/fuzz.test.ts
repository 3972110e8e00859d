import { inspect } from "node:util";

import { sql } from "@placecard/database";
import { expect, test } from "vitest";

import { loadDemo } from "../../../dev/demo/hotel";
import { DEMO_PASSWORD, demoLogins } from "../../../dev/demo/logins";
import { realServerForSuite } from "../../support/backends";
import { clientOf, type Person } from "../../support/hotel";
import { requestsFor, type Route, routesOf } from "./requests";

type User = Omit<Person, "email" | "name">;

const seed = Number(process.env.FUZZ_SEED ?? 1);
const perField = Number(process.env.FUZZ_DEPTH ?? 4);

const server = realServerForSuite();

async function signInWithEveryRight(): Promise<User> {
  await loadDemo(server.services);
  await server.services.database.system.rows(sql`update members set is_admin = true`);
  const session = await clientOf(server.send).create("/auth/login", {
    email: demoLogins.nadia.email,
    password: DEMO_PASSWORD,
  });
  return { id: session.profile.id, session, ...clientOf(server.send, session.access_token) };
}

/** The first page of every list, by its path. The user is left out, so that nothing locks them out. */
async function readLists(user: User, routes: Route[]) {
  const lists = new Map<string, Record<string, unknown>[]>();
  for (const { method, path } of routes) {
    const items = method === "GET" && (await user.get(path)).body.items;
    if (items)
      lists.set(
        path,
        items.filter(({ id }) => id !== user.id),
      );
  }
  return lists;
}

test(
  "no request made from the schemas, valid or nearly so, gives a 500",
  { timeout: 600_000 },
  async () => {
    const user = await signInWithEveryRight();
    const routes = routesOf(await user.read("/openapi.json"));
    const lists = await readLists(user, routes);
    const everything = [...lists.values()].flat();
    const known = (field: string) =>
      field === "id"
        ? []
        : everything.flatMap((record) => record[field === "ids" ? "id" : field] ?? []);

    const failures: string[] = [];
    const succeeded = new Set<Route>();
    for (const [index, route] of routes.entries()) {
      const requests = requestsFor(route, lists.get(route.path.split("/{id}")[0]) ?? [], known, {
        seed: seed + index,
        perField,
      });
      const token = !route.open && { authorization: `Bearer ${user.session.access_token}` };

      for (const { record, build } of requests) {
        const request = build();
        server.log.length = 0;
        const response = await fetch(`${server.origin}/api${request.url}`, {
          ...request,
          headers: { ...token, ...request.headers },
        });
        const answer = await response.json().catch(() => null);

        if (response.status >= 500)
          failures.push(
            `${inspect(request, { maxStringLength: 400 })}\n${server.log[0]?.slice(0, 600)}`,
          );
        if (response.ok) succeeded.add(route);
        const latest = answer?.current ?? answer;
        if (latest?.id === record.id) record.updated_at = latest.updated_at;
      }
    }

    expect(failures).toEqual([]);
    expect({}).not.toHaveProperty("polluted");
    // Requests that all stop at validation would prove nothing about the SQL.
    const unreached = routes
      .filter((route) => !succeeded.has(route))
      .map(({ method, path }) => `${method} ${path}`);
    expect(unreached.length, unreached.join()).toBeLessThan(routes.length / 4);
  },
);
