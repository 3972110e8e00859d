import type { Queries } from "@placecard/database";
import { kinds, preferences, wantsAlert } from "@placecard/domain";

import { DAY_SECONDS } from "../../lib/durations";
import type { Services } from "../../lib/services";
import type { Letter } from "./letter";
import { queueMail, secondsFromNow } from "./mail.service";
import { type Batch, type MailedEntry, takeBatches } from "./unread-mail.queries";

const UNREAD_SECONDS = 10 * 60;

/** The 08:00 list is of no use after its day. */
const lifeSeconds = { assigned: 3 * DAY_SECONDS, due: 16 * 60 * 60 };

const nouns = {
  lead: "Lead",
  follow_up: "Follow-up",
  task: "Task",
  deal: "Deal",
  booking: "Option",
};

function dueText({ kind, entity, due }: MailedEntry, hotelZone: string): string {
  const timed = entity === "follow_up";
  // A task's date is the same in every zone, and is read as midnight UTC.
  const format = (parts: Intl.DateTimeFormatOptions): string =>
    new Date(due ?? "").toLocaleString("en-GB", { ...parts, timeZone: timed ? hotelZone : "UTC" });
  if (kind === "overdue") return `overdue since ${format({ day: "numeric", month: "short" })}`;
  return timed ? `today at ${format({ timeStyle: "short" })}` : "due today";
}

function subjectOf({ kind, count, overdue, entries: [first] }: Batch): string {
  if (kind === "assigned")
    return count === 1 ? `Assigned to you: ${first.title}` : `${count} new assignments`;
  const parts = [count > overdue && `${count - overdue} due`, overdue > 0 && `${overdue} overdue`];
  return `Today: ${parts.filter(Boolean).join(", ")}`;
}

function letterFor(batch: Batch, publicUrl: string): Letter {
  const { kind, count, entries, timeZone } = batch;
  const assigned = kind === "assigned";
  return {
    subject: subjectOf(batch),
    heading: assigned ? "Assigned to you" : subjectOf(batch),
    lead: assigned ? "This came while you were away." : "These are waiting for you.",
    items: entries.map((entry) => ({
      title: entry.title,
      note: [
        nouns[entry.entity],
        assigned ? entry.actor_name && `from ${entry.actor_name}` : dueText(entry, timeZone),
      ]
        .filter(Boolean)
        .join(" · "),
      url: `${publicUrl}${kinds[entry.entity].path}/${entry.entity_id}`,
    })),
    action: {
      label: count > entries.length ? `See all ${count} in Placecard` : "Open Placecard",
      url: publicUrl,
    },
    footnote: "To stop these, turn their notifications off in Placecard's Settings.",
  };
}

/** Gives false when nothing was left to take. */
async function queueNextBatches(services: Services, system: Queries): Promise<boolean> {
  const batches = await takeBatches(system, secondsFromNow(services, -UNREAD_SECONDS));
  for (const batch of batches) {
    if (!wantsAlert({ ...preferences.empty, ...batch.chosen }, batch.kind)) continue;
    await queueMail(services, system, {
      to: batch.email,
      letter: letterFor(batch, services.settings.publicUrl),
      lifeSeconds: lifeSeconds[batch.kind],
    });
  }
  return batches.length > 0;
}

/** Reaches people whose app is closed: one mail for their unread assignments, and one for their 08:00 list. */
export async function mailUnreadEntries(services: Services, stopping?: AbortSignal): Promise<void> {
  const { database, mailer } = services;
  while (mailer && !stopping?.aborted) {
    if (!(await database.system.transaction((system) => queueNextBatches(services, system))))
      return;
  }
}
