import type { Entity } from "@placecard/domain";

import { accountTable, contactTable } from "../accounts/accounts.queries";
import { attachmentRows } from "../attachments/attachments.queries";
import { bookingRows } from "../bookings/bookings.queries";
import { dealRows } from "../deals/deals.queries";
import { changeTable } from "../events/changes.queries";
import { followUpRows } from "../follow-ups/follow-ups.queries";
import { leadRows } from "../leads/leads.queries";
import { notificationTable } from "../notifications/notifications.queries";
import { profileTable } from "../people/people.queries";
import { spaceTable } from "../spaces/spaces.queries";
import { taskTable } from "../tasks/tasks.queries";
import { commentTable } from "../timeline/comments.queries";
import type { Table } from "./table";

/** Where each kind is kept, for work that spans the kinds. A user's write takes its service's table instead. */
export const tables: Record<Entity, Table> = {
  profile: profileTable,
  lead: leadRows,
  follow_up: followUpRows,
  task: taskTable,
  attachment: attachmentRows,
  deal: dealRows,
  account: accountTable,
  contact: contactTable,
  comment: commentTable,
  space: spaceTable,
  booking: bookingRows,
  event_change: changeTable,
  notification: notificationTable,
};
