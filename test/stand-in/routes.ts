import {
  accounts,
  attach,
  attachmentContent,
  attachments,
  attachmentThumbnail,
  attachmentTypeOf,
  clientsFromLead,
  contacts,
  convertLead,
  dashboard,
  dashboardWindow,
  dealFromLead,
  deals,
  eventChanges,
  feedNews,
  fold,
  leads,
  markAllRead,
  markRead,
  markSeen,
  notFound,
  notifications,
  onceSeen,
  preferences,
  profiles,
  savePreferences,
  taskAssignees,
  tasks,
} from "@placecard/domain";

import { recordRoutes, type Route, route, workOut } from "./record-routes";
import { targetRoutes } from "./targets";
import { timelineRoutes } from "./timeline-routes";

/** The routes that need a session. The first that matches answers. */
export const routes: Route[] = [
  route(dashboard, (store, { query }, write) =>
    workOut(
      store,
      dashboard,
      dashboardWindow(query, store.organization.time_zone, write.now),
      write,
    ),
  ),

  route(taskAssignees, (store, { id }) => ({
    items: store
      .get(tasks, id)
      .assignee_ids.map((user_id) => ({ ...store.get(profiles, user_id), task_id: id, user_id })),
    next_cursor: null,
  })),

  route(attach, (store, { id, form }, write) => {
    // A Blob, or what a phone's FormData holds.
    const file = form.get("file");
    const file_name = form.get("name") ?? file.name;
    const mime_type = attachmentTypeOf(file_name, file.size);
    const columns = {
      task_id: id,
      file_name,
      file_path: "",
      mime_type,
      size_bytes: file.size,
      has_thumbnail: /jpeg|png/.test(mime_type),
    };
    const attachment = store.create(
      write,
      attachments,
      { id: form.get("id") ?? undefined },
      columns,
    );
    store.files.set(attachment.id, file);
    return attachment;
  }),

  ...[attachmentContent, attachmentThumbnail].map((endpoint) =>
    route(endpoint, async (store, { id }) => {
      if (store.get(attachments, id).archived) throw notFound("attachment");
      return Buffer.from((await store.files.get(id).arrayBuffer?.()) ?? []);
    }),
  ),

  route(convertLead, (store, { id, body }, write) =>
    store.atomically(() => {
      const lead = store.get(leads, id);
      const { contact, account } = clientsFromLead(lead);
      const named =
        account &&
        store
          .all(accounts)
          .find(({ name, archived }) => !archived && fold(name) === fold(account.name));
      const account_id =
        body.account_id ??
        (account &&
          (named ?? store.create(write, accounts, { ...account, id: body.new_account_id })).id);
      store.create(write, contacts, { ...contact, account_id, id: body.contact_id });
      store.change(write, leads, lead, { status: "converted" });
      return store.create(write, deals, { ...dealFromLead(lead), ...body, account_id });
    }),
  ),

  route(feedNews, ({ feed }, { query }, { profile }) => feed.news(profile.id, query.since)),
  route(markRead, (store, { id }) => {
    const entry = store.get(notifications, id);
    store.feed.setRead([id]);
    return { ...entry, read: true };
  }),
  route(markAllRead, ({ feed }, { body }, { profile, now }) =>
    feed.setRead(
      feed
        .of(profile.id)
        .filter(({ created_at }) => created_at <= (body.until ?? now))
        .map(({ id }) => id),
    ),
  ),

  route(markSeen, (store, { id }, { profile, now }) => {
    const change = store.get(eventChanges, id);
    store
      .table("event_change")
      .set(id, { ...change, ...onceSeen(change, profile.id), updated_at: now });
    return store.get(eventChanges, id);
  }),

  route(preferences, ({ feed }, _input, { profile }) => feed.preferencesOf(profile.id)),
  route(savePreferences, ({ feed }, { body: { saved_at, ...chosen } }, { profile, refreshToken }) =>
    feed.choose(profile.id, chosen, refreshToken),
  ),

  ...targetRoutes,
  ...timelineRoutes,
  ...recordRoutes,
];
