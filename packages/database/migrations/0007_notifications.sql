-- Up Migration

create table notifications (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('due', 'overdue', 'assigned', 'updated', 'date_free', 'moved_up', 'passed_over')),
  entity text not null,
  entity_id uuid not null,
  title text not null,
  actor_id uuid,
  due text,
  read boolean not null,
  -- It went into an e-mail, or its user wanted none.
  mail_settled boolean not null default false,
  search text not null,
  sort_key text collate "C" not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references profiles
);
create index on notifications (org_id, user_id, sort_key, id);
create index on notifications (org_id, user_id, created_at) where not read;
create index on notifications (org_id, entity_id);
create index on notifications (org_id, user_id) where not read and not mail_settled and kind in ('due', 'overdue', 'assigned');
call isolate_by_organization('notifications');
-- A colleague's write adds entries, but only their user can see them.
create policy own_entries on notifications as restrictive for select
  using (user_id = (select current_user_id()));

-- Lets a write remove colleagues' entries that it has outdated, without being able to read them.
create function withdraw_notifications(records uuid[], users uuid[], kinds text[], also_read boolean)
returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  delete from notifications
  where org_id = current_org_id() and entity_id = any (records) and user_id = any (users)
    and kind = any (kinds) and (also_read or not read);
end;

create function withdraw_reminders() returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  delete from notifications where org_id = current_org_id() and kind in ('due', 'overdue');
end;

revoke execute on function withdraw_notifications, withdraw_reminders from public;

-- Wakes the user's open apps, whichever server they wait on. PostgreSQL sends it at commit.
create function signal_feed() returns trigger
language plpgsql as $$
begin
  perform pg_notify('signals', coalesce(new.user_id, old.user_id)::text);
  return null;
end $$;
create trigger signal_feed after insert or update of read or delete on notifications
  for each row execute function signal_feed();

-- The last local day for which each organization's 08:00 entries were made.
create table reminder_days (
  org_id uuid primary key references organizations,
  local_day date not null
);
call isolate_by_organization('reminder_days');

create table preferences (
  org_id uuid not null default current_org_id(),
  user_id uuid not null default current_user_id(),
  -- Only what the user has set. The domain has the defaults.
  chosen jsonb not null,
  -- The session that set the push token. Signing out elsewhere leaves the token alone.
  push_session uuid,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references profiles
);
call isolate_by_organization('preferences');
create policy own_preferences on preferences as restrictive
  using (user_id = (select current_user_id()));
