import { createApp, type Services } from "@placecard/api";
import {
  type BaseRecord,
  createEndpoint,
  editEndpoint,
  type Endpoint,
  type ListedKind,
  login,
  type Page,
  pathTo,
  type RecordKind,
  type TrackedRecord,
} from "@placecard/domain";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

import { DEMO_PASSWORD, type DemoLogin } from "./logins";

/** Someone who works through the API, so that the demo holds only what the rules allow. */
export type Actor = {
  id: string;
  call<Answer>(route: Endpoint<Answer>, body?: object, id?: string): Promise<Answer>;
  /** Every page of a list. */
  list<R extends BaseRecord>(kind: ListedKind<R>, filters: Record<string, string>): Promise<R[]>;
  create<R extends TrackedRecord>(kind: RecordKind<R>, values: Partial<NoInfer<R>>): Promise<R>;
  edit<R extends TrackedRecord>(
    kind: RecordKind<R>,
    record: R,
    values: Partial<NoInfer<R>>,
  ): Promise<R>;
};

export type Stage = {
  signIn(person: DemoLogin): Promise<Actor>;
  /** Makes what follows happen at a moment of the past. */
  travelTo(moment: Date): void;
};

export type Cast = Record<"nadia" | "tomas" | "mei" | "olga", Actor>;

/** A time of day, some days from today. */
export function dayAt(days: number, hours: number, minutes = 0): Date {
  return set(addDays(new Date(), days), { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Goes round a list, so that the demo is varied and the same each time. */
export function nth<T>(list: readonly T[], index: number): T {
  return list[index % list.length] as T;
}

export function openStage(services: Services): Stage {
  let now = new Date();
  const app = createApp({
    ...services,
    settings: { ...services.settings, trustProxy: true },
    clock: () => now,
  });

  const callerWith =
    (token: string): Actor["call"] =>
    async <Answer>(route: Endpoint<Answer>, body?: object, id?: string) => {
      const asJson = !(body instanceof FormData);
      const response = await app.request(`/api${pathTo(route, id)}`, {
        method: route.method,
        headers: {
          authorization: `Bearer ${token}`,
          "x-forwarded-for": "127.0.0.1",
          ...(asJson && { "content-type": "application/json" }),
        },
        body: asJson ? JSON.stringify(body) : body,
      });
      if (!response.ok) throw new Error(`${route.summary}: ${await response.text()}`);
      return (response.status === 204 ? undefined : await response.json()) as Answer;
    };

  return {
    travelTo(moment) {
      now = new Date(Math.min(moment.getTime(), Date.now()));
    },
    async signIn({ email }) {
      const session = await callerWith("")(login, { email, password: DEMO_PASSWORD });
      const call = callerWith(session.access_token);

      async function list<R extends BaseRecord>(
        kind: ListedKind<R>,
        filters: Record<string, string>,
      ): Promise<R[]> {
        const path = `${kind.path}?${new URLSearchParams(filters)}`;
        const { items, next_cursor } = await call<Page<R>>({ method: "GET", path, summary: path });
        return next_cursor
          ? [...items, ...(await list(kind, { ...filters, cursor: next_cursor }))]
          : items;
      }

      return {
        id: session.profile.id,
        call,
        list,
        create: (kind, values) => call(createEndpoint(kind), values),
        edit: (kind, { id, updated_at }, values) =>
          call(editEndpoint(kind), { ...values, updated_at }, id),
      };
    },
  };
}
