/** One request to the API, with `url` below /api. */
export type Request = {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: unknown;
};

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests reach into answers freely
export type Answer = { status: number; headers: Record<string, string>; body: any };

export type Send = (request: Request) => Promise<Answer>;

/** Sends requests to the server at `origin`. */
export function sendTo(origin: string): Send {
  return async ({ method, url, headers, body }) => {
    const asJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${origin}/api${url}`, {
      method,
      headers: { ...(asJson && { "content-type": "application/json" }), ...headers },
      body: asJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
}
