import {
  noLongerReminded,
  noticesOf,
  type RecordKind,
  type TrackedRecord,
} from "@placecard/domain";

import type { Write } from "../records/write";
import {
  insertNotifications,
  withdrawReminders,
  withdrawUnreadUpdates,
} from "./notifications.queries";

/** Brings colleagues' feeds up to date with a record that was just stored. */
export async function notify<R extends TrackedRecord>(
  write: Write,
  kind: RecordKind<R>,
  record: R,
  previous: R | null,
): Promise<void> {
  const { queries, organization, now } = write;
  const notices = noticesOf(kind, previous, record, write);
  const updated = notices
    .filter((notice) => notice.kind === "updated")
    .map((notice) => notice.user_id);
  const relieved = previous ? noLongerReminded(kind, previous, record) : [];

  await Promise.all([
    relieved.length > 0 && withdrawReminders(queries, record.id, relieved),
    // Unread updates of one record collapse into the newest.
    updated.length > 0 && withdrawUnreadUpdates(queries, record.id, updated),
    insertNotifications(queries, organization.id, notices, now),
  ]);
}
