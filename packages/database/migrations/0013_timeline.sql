-- Up Migration

-- One row for each edit. Creating a record writes none: the record itself says who and when.
create table history (
  org_id uuid not null default current_org_id(),
  record_id uuid not null,
  -- The `updated_at` that the edit gave the record, which never repeats.
  at timestamptz(3) not null,
  id uuid not null default gen_random_uuid(),
  -- Null for an administrator without a profile.
  actor_id uuid,
  -- A list of {field, before, after}. Null marks an erasure, which must not say what it took.
  changes jsonb,
  primary key (org_id, record_id, at)
);
create index on history (org_id, record_id) where changes is null;
call isolate_by_organization('history');

create table comments (
  like record_template including all,
  lead_id uuid,
  follow_up_id uuid,
  task_id uuid,
  deal_id uuid,
  account_id uuid,
  contact_id uuid,
  record_id uuid generated always as (
    coalesce(lead_id, follow_up_id, task_id, deal_id, account_id, contact_id)
  ) stored,
  text text not null,
  written_at timestamptz(3) not null,
  check (num_nonnulls(lead_id, follow_up_id, task_id, deal_id, account_id, contact_id) = 1),
  foreign key (org_id, lead_id) references leads,
  foreign key (org_id, follow_up_id) references follow_ups,
  foreign key (org_id, task_id) references tasks,
  foreign key (org_id, deal_id) references deals,
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, contact_id) references contacts
);
call complete_record_table('comments');
create index on comments (org_id, record_id, written_at, id);

-- The contact that Convert made of a lead: one person, however either is edited later.
create table conversions (
  org_id uuid not null default current_org_id(),
  lead_id uuid not null,
  contact_id uuid not null,
  primary key (org_id, lead_id, contact_id),
  foreign key (org_id, lead_id) references leads,
  foreign key (org_id, contact_id) references contacts
);
call isolate_by_organization('conversions');

-- Only its user can see a notification, and an erasure must reach everyone's.
create function notification_titles(pattern text)
returns table (id uuid, entity_id uuid, title text)
language sql stable security definer set search_path = public, pg_temp
begin atomic
  select n.id, n.entity_id, n.title from notifications n
  where n.org_id = current_org_id() and n.title ~ pattern;
end;

create function retitle_notification(entry uuid, new_title text, new_search text, at timestamptz)
returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  update notifications
  set title = new_title, search = new_search, updated_at = greatest(at, updated_at + interval '1 ms')
  where org_id = current_org_id() and id = entry;
end;

-- The one change that the log allows, since an imported file can be named after a person.
create function unlog_file_name(file_name text) returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  update log_lines
  set text = replace(replace(text, ' from ' || file_name, ' from [erased]'), ' of ' || file_name || ':', ' of [erased]:')
  where org_id = current_org_id() and text ~ '^(Imported|Undid the import) ' and strpos(text, file_name) > 0;
end;

revoke execute on function notification_titles, retitle_notification, unlog_file_name from public;
