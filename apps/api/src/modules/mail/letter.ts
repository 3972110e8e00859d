import { palettes, radii, typeScale } from "@placecard/brand";
import { html } from "hono/html";

import type { Mail } from "./mailer";

/** What a mail says. Every part is plain text. */
export type Letter = {
  subject: string;
  heading: string;
  lead: string;
  code?: string;
  items?: { title: string; note: string; url: string }[];
  action?: { label: string; url: string };
  footnote: string;
};

const { page, card, well, ink, quiet, rule, accent, "on-accent": onAccent } = palettes.light;

function font(style: keyof typeof typeScale, color = ink): string {
  const [size, line, weight] = typeScale[style];
  return `font:${weight} ${size}px/${line}px Inter,system-ui,Arial,sans-serif;color:${color}`;
}

function asText({ heading, lead, code, items = [], action, footnote }: Letter): string {
  return [
    heading,
    lead,
    code,
    ...items.map(({ title, note, url }) => `${title}\n${note}\n${url}`),
    action && `${action.label}:\n${action.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join("\n\n");
}

// Mail programs drop style sheets, so each element carries its own.
async function asHtml({ heading, lead, code, items, action, footnote }: Letter): Promise<string> {
  const styles = {
    card: `max-width:480px;margin:0 auto;padding:28px;background:${card};border-radius:${radii.card}px;overflow-wrap:anywhere`,
    code: `margin:0;padding:16px;text-align:center;letter-spacing:6px;background:${well};border-radius:${radii.well}px;${font("figure")}`,
    item: `margin:0;padding:12px 0;border-top:1px solid ${rule};${font("note", quiet)}`,
    title: `text-decoration:none;${font("strong", accent)}`,
    button: `display:inline-block;margin-top:8px;padding:13px 24px;text-decoration:none;background:${accent};border-radius:${radii.field}px;${font("strong", onAccent)}`,
  };
  const rows = items?.map(
    ({ title, note, url }) =>
      html`<p style="${styles.item}">
        <a href="${url}" style="${styles.title}">${title}</a><br />${note}
      </p>`,
  );
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
      </head>
      <body style="margin:0;padding:24px 12px;background:${page}">
        <div style="${styles.card}">
          <p style="margin:0 0 20px;${font("section", accent)}">Placecard</p>
          <h1 style="margin:0;${font("title")}">${heading}</h1>
          <p style="margin:8px 0 16px;${font("body")}">${lead}</p>
          ${code && html`<p style="${styles.code}">${code}</p>`} ${rows}
          ${action && html`<a href="${action.url}" style="${styles.button}">${action.label}</a>`}
          <p style="margin:20px 0 0;${font("note", quiet)}">${footnote}</p>
        </div>
      </body>
    </html>`;
  return document.toString();
}

export async function renderLetter(letter: Letter): Promise<Omit<Mail, "id" | "to">> {
  return { subject: letter.subject, text: asText(letter), html: await asHtml(letter) };
}
