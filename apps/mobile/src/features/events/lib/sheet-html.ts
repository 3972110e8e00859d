import { palettes } from "@placecard/brand";
import { noteNames, type Organization, startOfDayIn } from "@placecard/domain";
import { format } from "date-fns/format";
import { htmlEscape as escaped } from "escape-goat";

import { dotted } from "@/shared/lib/format/text";
import { hotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { choiceLabel, fieldLabel } from "@/shared/lib/i18n/record-words";

import { changeTexts } from "./change-text";
import { headlineOf, reachOf, slotsOf } from "./sheet-words";
import type { EventSheet } from "./use-event-sheet";

const { ink, quiet, rule } = palettes.light;

const STYLE = `
  article { color: ${ink}; font: 10.5pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 2pt 0; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 14pt 0 0; padding-bottom: 3pt; border-bottom: 1pt solid; font-size: 12pt; break-after: avoid; }
  p { margin: 0; }
  small { color: ${quiet}; font-size: 9pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { border-bottom: 0.5pt solid ${rule}; break-inside: avoid; }
  th, td { padding: 4pt 0; text-align: left; vertical-align: baseline; white-space: pre-line; }
  th { width: 36%; padding-right: 8pt; font-weight: 600; }
  td small { margin-left: 8pt; }`;

type Line = [label: string, text: string, aside?: string];

function section(title: string, lines: Line[]): string {
  if (lines.length === 0) return "";
  const rows = lines.map(
    ([label, text, aside = ""]) =>
      escaped`<tr><th>${label}</th><td>${text}<small>${aside}</small></td></tr>`,
  );
  return `${escaped`<h2>${title}</h2>`}<table>${rows.join("")}</table>`;
}

/** The event sheet for paper. All text goes through `escaped`. */
export function sheetHtml(sheet: EventSheet, hotel: Organization): string {
  const { deal, contacts, checklist, changes } = sheet;
  // Paper is kept, so it has no today, and its dates have their year.
  const clock = hotelClock(hotel.time_zone, "", (date) =>
    format(startOfDayIn(date), "EEE d MMM yyyy"),
  );
  const momentText = (at: string): string => `${clock.dayText(at)} ${clock.timeText(at)}`;
  const { day, guests, rooms } = headlineOf(deal, clock);
  const stage = deal.stage !== "won" && choiceLabel("deal", "stage", deal.stage);
  // Not the time of printing, which would make a copy printed without signal look the newest.
  const version = [
    ...sheet.schedule.map((each) => each.updated_at),
    ...changes.map((each) => each.created_at),
  ].reduce((latest, moment) => (moment > latest ? moment : latest), deal.updated_at);

  const parts = [
    escaped`<p><small>${dotted(hotel.name, t("event.sheet"))}</small></p>
      <h1>${deal.name}</h1>
      <p><b>${dotted(stage, day, guests, rooms)}</b></p>
      <p><small>${t("event.version", { moment: momentText(version) })}</small></p>`,
    section(t("event.contact"), [
      ...(deal.account_name ? [[t("account.one"), deal.account_name] satisfies Line] : []),
      ...contacts.map((each): Line => [each.full_name, reachOf(each), each.designation ?? ""]),
      [t("event.salesperson"), deal.owner_name],
    ]),
    section(
      t("event.schedule"),
      slotsOf(sheet, clock).map((slot) => [
        slot.span,
        `${dotted(slot.title, !slot.confirmed && t("event.notConfirmed"))}\n${slot.details}`.trim(),
      ]),
    ),
    section(
      t("event.notes"),
      noteNames.map((name) => [fieldLabel("deal", name), deal[name] ?? t("event.noNote")]),
    ),
    section(
      t("event.checklist"),
      checklist.map(({ status, title, due_date, assignee_names }) => [
        clock.dateText(due_date),
        `${status === "closed" ? "☑" : "☐"} ${title}`,
        assignee_names.join(", "),
      ]),
    ),
    section(
      t("event.changes"),
      changes.map((change) => [
        momentText(change.created_at),
        changeTexts(change, clock).join("\n"),
        change.actor_name,
      ]),
    ),
  ];
  return `<style>${STYLE}</style><article>${parts.join("")}</article>`;
}
