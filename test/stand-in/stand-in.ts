import {
  type Endpoint,
  health,
  IDEMPOTENCY_HEADER,
  login,
  logout,
  notFound,
  parseInput,
  refresh,
  Refusal,
  savedAtOf,
  TOUCHED_HEADER,
} from "@placecard/domain";

import type { Answer, Request } from "../support/exchange";
import { Accounts } from "./accounts";
import { addSpace } from "./diary";
import { routes } from "./routes";

function match(endpoint: Endpoint, method: string, path: string) {
  return endpoint.method === method
    ? new RegExp(`^${endpoint.path.replace("{id}", "([^/]+)")}$`).exec(path)
    : null;
}

/** The server's routes in memory, for tests of the app. The contract tests hold it to the real one. */
export class StandIn {
  readonly accounts = new Accounts();
  private now: string | null = null;
  private readonly firstAnswers = new Map<string, Answer>();

  send = async (request: Request): Promise<Answer> => {
    try {
      const { body, ...answer } = await this.answer(request);
      const given = await body;
      return {
        ...answer,
        body: Buffer.isBuffer(given) ? given : given && JSON.parse(JSON.stringify(given)),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, headers: {}, body: JSON.parse(JSON.stringify(error)) };
    }
  };

  /** The same handles as the real server gives its tests. */
  readonly backend = {
    send: this.send,
    addOrganization: this.accounts.addOrganization.bind(this.accounts),
    addUser: this.accounts.addUser.bind(this.accounts),
    addSpace: (id: string, input: object) => addSpace(this.accounts.stores.get(id), input),
    deactivate: this.accounts.deactivate.bind(this.accounts),
    setNow: (instant: string | null) => {
      this.now = instant && new Date(instant).toISOString();
    },
  };

  private async answer({ method, url, headers = {}, body = {} }: Request): Promise<Answer> {
    const [path = "", search] = url.split("?");
    const raw = { query: Object.fromEntries(new URLSearchParams(search)), body };
    const token = headers.authorization?.replace("Bearer ", "") ?? "";
    const ok = (answer: unknown, status = 200) => ({ status, headers: {}, body: answer });

    if (match(health, method, path)) return ok({ status: "ok" });
    if (match(login, method, path)) return ok(this.accounts.signIn(parseInput(login, raw).body));
    if (match(refresh, method, path))
      return ok(this.accounts.renew(parseInput(refresh, raw).body.refresh_token ?? ""));
    if (match(logout, method, path))
      return ok(this.accounts.signOut(parseInput(logout, raw).body.refresh_token ?? token), 204);

    const found = routes.find(({ endpoint }) => match(endpoint, method, path));
    if (!found) throw notFound("route");
    const { store, ...caller } = this.accounts.authenticate(token);
    const input = parseInput(found.endpoint, {
      ...raw,
      id: match(found.endpoint, method, path)![1],
    });

    const key =
      headers[IDEMPOTENCY_HEADER] && `${caller.profile.id} ${headers[IDEMPOTENCY_HEADER]}`;
    const first = key && this.firstAnswers.get(key);
    if (first) return first;

    const now = this.now ?? new Date().toISOString();
    const savedAt = savedAtOf((input.body as { saved_at?: string } | undefined)?.saved_at, now);
    const write = { ...caller, now, savedAt, touched: [] };
    store.viewerId = caller.profile.id;
    const answer: Answer = ok(
      found.answer(store, { ...input, form: body }, write),
      found.endpoint.status,
    );
    if (method !== "GET") answer.headers[TOUCHED_HEADER] = JSON.stringify(write.touched);
    if (key) this.firstAnswers.set(key, answer);
    return answer;
  }
}
