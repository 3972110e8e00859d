import { type Endpoint, type Method, pathTo, type Touch } from "@placecard/domain";

export type ApiRequest = {
  method: Method;
  /** Below /api. */
  path: string;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** The answer is a file. */
  binary?: true;
  /** The body holds a file. Hears how much has gone, from 0 to 1. */
  onProgress?(share: number): void;
};

export type ApiAnswer<T = unknown> = { data: T; touched: Touch[] };

/** The app's only way to the server. It throws a `Refusal` that the server gave, or `Unreachable`. */
export type ApiClient = {
  send<T>(request: ApiRequest): Promise<ApiAnswer<T>>;
};

/** One session's access tokens. */
export type TokenSource = {
  current(): Promise<string>;
  /** A token other than the one that was refused. Callers at the same time share one refresh. */
  replace(refused: string): Promise<string>;
  /** The server refused a fresh token too. */
  giveUp(): void;
};

export type ClientOptions = {
  address: string;
  /** Without these the client can only sign in and out. */
  tokens?: TokenSource;
  /** Hears, for each request, whether the server itself answered. */
  onReach?(reached: boolean): void;
};

export type Connect = (options: ClientOptions) => ApiClient;

/** No answer came from our server: no network, a timeout, or a page from something in between. */
export class Unreachable extends Error {
  readonly timedOut: boolean;

  constructor(timedOut = false) {
    super(timedOut ? "The server took too long" : "The server is unreachable");
    this.name = "Unreachable";
    this.timedOut = timedOut;
  }
}

type Call<Query, Body> = { id?: string; query?: Query; body?: Body; signal?: AbortSignal };

export async function call<Answer, Query, Body>(
  client: ApiClient,
  route: Endpoint<Answer, Query, Body>,
  { id, query, ...rest }: Call<Query, Body> = {},
): Promise<Answer> {
  const request = {
    method: route.method,
    path: pathTo(route, id),
    query: query ?? undefined,
    ...rest,
  };
  return (await client.send<Answer>(request)).data;
}
