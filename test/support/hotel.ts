import { randomUUID } from "node:crypto";

import type { Send } from "./exchange";

export const PASSWORD = "a long test password";

/** What tests need of a backend, real or not, to set up a hotel on it. */
export type Backend = {
  send: Send;
  addOrganization(input: object): string | Promise<string>;
  addUser(input: object): string | Promise<string>;
  addSpace(organization: string, input: object): string | Promise<string>;
};

export const aLead = (values = {}) => ({
  first_name: "Priya",
  phone: "081234 56789",
  source: "walk_in",
  category: "Wedding",
  rating: "hot",
  ...values,
});

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** The API as the holder of one access token. */
export function clientOf(send: Send, accessToken?: string) {
  const call =
    (method: string) =>
    (url: string, body?: unknown, headers = {}) =>
      send({
        method,
        url,
        body,
        headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...headers },
      });
  const succeed = async (method: string, url: string, body?: unknown) => {
    const answer = await call(method)(url, body);
    if (answer.status >= 300) throw new Error(`${method} ${url}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    get: call("GET"),
    post: call("POST"),
    patch: call("PATCH"),
    put: call("PUT"),
    delete: call("DELETE"),
    /** These give the answer's body, and throw when refused. */
    read: (url: string, query = {}) => succeed("GET", `${url}?${new URLSearchParams(query)}`),
    list: async (url: string, query = {}) =>
      (await succeed("GET", `${url}?${new URLSearchParams(query)}`)).items,
    create: (url: string, body: object) => succeed("POST", url, body),
    edit: (url: string, { id, updated_at }: { id: string; updated_at: string }, changes: object) =>
      succeed("PATCH", `${url}/${id}`, { updated_at, ...changes }),
  };
}

export async function signIn({ send }: { send: Send }, { id, email, name }) {
  const session = await clientOf(send).create("/auth/login", { email, password: PASSWORD });
  return { id, email, name, session, ...clientOf(send, session.access_token) };
}

/** A new, empty organization. */
export async function openHotel(backend: Backend, settings = {}) {
  const id = await backend.addOrganization({
    name: "The Test Hotel",
    time_zone: "Asia/Kolkata",
    currency: "INR",
    region: "IN",
    ...settings,
  });

  async function addAccount(name: string, role?: "staff" | "manager", admin = false) {
    const email = `${name.split(" ")[0]!.toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;
    return {
      id: await backend.addUser({ organization: id, email, name, role, admin, password: PASSWORD }),
      email,
      name,
    };
  }

  /** Adds a person and signs them in. */
  async function hire(name: string, role: "staff" | "manager" = "staff") {
    return signIn(backend, await addAccount(name, role));
  }

  return { id, addAccount, hire, addSpace: async (input: object) => backend.addSpace(id, input) };
}

export type Hotel = Awaited<ReturnType<typeof openHotel>>;
export type Person = Awaited<ReturnType<Hotel["hire"]>>;
