import { accounts } from "./accounts/account";
import { contacts } from "./accounts/contact";
import type { View } from "./contract/view";
import { dashboard } from "./dashboard/dashboard";
import { deals } from "./deals/deal";
import { dealSummary } from "./deals/summary";
import { bookings } from "./diary/booking";
import { diaryPage } from "./diary/month";
import { spaces } from "./diary/space";
import { eventChanges } from "./events/event-change";
import { phoneMatches, searchAll } from "./finding/finding";
import { followUps } from "./follow-ups/follow-up";
import { followUpSummary } from "./follow-ups/summary";
import { leads } from "./leads/lead";
import { notifications, unreadCount } from "./notifications/notification";
import { profiles } from "./people/profile";
import type { Entity, ListedKind, RecordKind } from "./records/kind";
import { report } from "./reports/report";
import { salesTargets } from "./reports/targets";
import { attachments } from "./tasks/attachment";
import { taskSummary } from "./tasks/summary";
import { tasks } from "./tasks/task";
import { comments, timelines } from "./timeline";

export const kinds: Record<Entity, ListedKind> = {
  profile: profiles,
  lead: leads,
  follow_up: followUps,
  task: tasks,
  attachment: attachments,
  deal: deals,
  account: accounts,
  contact: contacts,
  comment: comments,
  space: spaces,
  booking: bookings,
  event_change: eventChanges,
  notification: notifications,
};

/** The kinds that staff create and edit. */
export const recordKinds = Object.values(kinds).filter(
  (kind): kind is RecordKind => "fields" in kind,
);

export const views: View[] = [
  report,
  salesTargets,
  followUpSummary,
  taskSummary,
  dealSummary,
  diaryPage,
  dashboard,
  searchAll,
  phoneMatches,
  unreadCount,
  ...timelines.values(),
];
