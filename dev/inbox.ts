import type { Mail, Mailer } from "@placecard/api";
import { palettes } from "@placecard/brand";
import { Hono } from "hono";
import { html } from "hono/html";

export const INBOX_PATH = "/dev/inbox";

const MOST_KEPT = 200;

const { page, card, ink, quiet, rule, tint } = palettes.light;

const styles = `
  body { display: flex; flex-wrap: wrap; margin: 0; background: ${page}; color: ${ink}; font: 15px/22px system-ui }
  nav { flex: 1 1 300px; max-height: 100vh; overflow: auto; background: ${card} }
  h1, p, a { display: block; margin: 0; padding: 12px 20px }
  h1 { font-size: 22px }
  p, small { color: ${quiet} }
  a { border-top: 1px solid ${rule}; color: inherit; text-decoration: none }
  a[aria-current=true] { background: ${tint} }
  iframe { flex: 3 1 390px; height: 100vh; border: 0 }`;

/** A mailer that sends nothing, and the page that shows what it was given. */
export function createInbox(): { mailer: Mailer; routes: Hono } {
  const mails: (Mail & { at: Date })[] = [];

  const routes = new Hono().get(INBOX_PATH, (c) => {
    const open = mails.find(({ id }) => id === c.req.query("mail")) ?? mails[0];
    const rows = mails.map(
      ({ id, subject, to, at }) =>
        html`<a href="?mail=${id}" aria-current="${String(id === open?.id)}">
          <b>${subject}</b><br /><small>${to} · ${at.toLocaleTimeString()}</small>
        </a>`,
    );
    return c.html(
      html`<!doctype html>
        <html lang="en">
          <meta name="viewport" content="width=device-width" />
          <title>Inbox · Placecard</title>
          <style>
            ${styles}
          </style>
          <nav>
            <h1>Inbox</h1>
            <p>Mail stays here, and goes to nobody. Reload the page for what is new.</p>
            ${rows}
          </nav>
          ${
            open &&
            html`<iframe
              title="${open.subject}"
              sandbox="allow-popups allow-popups-to-escape-sandbox"
              srcdoc="${`<base target="_blank">${open.html}`}"
            ></iframe>`
          }
        </html>`,
    );
  });

  return {
    routes,
    mailer: {
      send(mail) {
        mails.unshift({ ...mail, at: new Date() });
        mails.splice(MOST_KEPT);
        return Promise.resolve();
      },
    },
  };
}
