import { PASSWORD } from "./hotel";

/** The console as one browser uses it. Paths are below /admin, and redirects are followed. */
export function consoleAt(origin: string, extraHeaders = {}) {
  const cookies = new Map<string, string>();

  async function visit(path: string, { headers = {}, ...init }: RequestInit = {}) {
    const cookie = [...cookies].map((pair) => pair.join("=")).join("; ");
    const response = await fetch(`${origin}${path}`, {
      ...init,
      headers: { cookie, ...extraHeaders, ...headers },
      redirect: "manual",
    });
    for (const line of response.headers.getSetCookie()) {
      const [, name, value] = /^([^=]+)=([^;]*)/.exec(line);
      cookies.set(name, value);
    }
    const html = await response.text();
    const location = response.headers.get("location");
    if (location) return visit(location);
    return { status: response.status, headers: response.headers, path, html };
  }

  return {
    cookies,
    get: (path: string) => visit(`/admin${path}`),
    post: (
      path: string,
      form: Record<string, string> | FormData = {},
      headers: object = { origin },
    ) =>
      visit(`/admin${path}`, {
        method: "POST",
        headers: { ...headers },
        body: form instanceof FormData ? form : new URLSearchParams(form),
      }),
  };
}

export async function signInToConsole(
  { origin }: { origin: string },
  { email }: { email: string },
) {
  const browser = consoleAt(origin);
  const page = await browser.post("/sign-in", { email, password: PASSWORD });
  if (page.status !== 200) throw new Error(`The console refused ${email}: ${page.status}`);
  return browser;
}
