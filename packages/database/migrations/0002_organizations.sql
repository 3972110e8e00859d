-- Up Migration

create extension if not exists pg_trgm;

create function current_org_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('placecard.org_id', true), '')::uuid;

create function current_user_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('placecard.user_id', true), '')::uuid;

-- An instant as the API writes it.
create function iso(instant timestamptz) returns text
language sql stable parallel safe
return to_char(instant at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Every table of an organization's data goes through this. The tenant role is granted only those.
create procedure isolate_by_organization(tenant_table regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', tenant_table);
  execute format(
    'create policy own_organization on %s using (org_id = (select current_org_id()))',
    tenant_table
  );
end $$;

create table organizations (
  id uuid primary key,
  name text not null,
  time_zone text not null,
  currency text not null,
  region text not null,
  categories text[] not null,
  task_types text[] not null,
  staff_assign_tasks boolean not null
);
alter table organizations enable row level security;
create policy own_organization on organizations using (id = (select current_org_id()));

-- Ties an account to its organization. An administrator may be a member without a profile.
create table members (
  org_id uuid not null references organizations,
  id uuid not null unique references auth_users,
  is_admin boolean not null,
  -- A profile repeats this for the app.
  active boolean not null default true,
  primary key (org_id, id)
);
call isolate_by_organization('members');

-- In each table that is listed, `search` and `sort_key` are filled by the domain's functions, so
-- that the server and an offline phone find the same records in the same order.
create table profiles (
  org_id uuid not null,
  id uuid not null unique,
  full_name text not null,
  email text not null,
  role text not null check (role in ('staff', 'manager')),
  team_photo_url text,
  active boolean not null,
  search text not null,
  sort_key text collate "C" not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, id) references members
);
call isolate_by_organization('profiles');

-- Puts the transaction in the session's organization. False when the session has ended or the
-- profile is inactive.
create function enter_session(session_id uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform
    set_config('placecard.org_id', p.org_id::text, true),
    set_config('placecard.user_id', p.id::text, true),
    set_config('placecard.session_id', s.id::text, true)
  from auth_sessions s join profiles p on p.id = s."userId"
  where s.id = session_id and s."expiresAt" > now() and p.active;
  return found;
end $$;

-- LIKE is not leakproof, so under row-level security the planner will not use a trigram index.
-- This runs as the owner instead, within the transaction's organization, and gives only keys.
create function search_index(searched regclass, patterns text[])
returns table (id uuid, sort_key text)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query execute format(
    'select id, sort_key from %s where org_id = %L and %s',
    searched,
    current_org_id(),
    (select string_agg(format('search like %L', pattern), ' and ') from unnest(patterns) pattern)
  );
end $$;

revoke execute on function enter_session, search_index from public;

create table idempotency_keys (
  org_id uuid not null default current_org_id(),
  user_id uuid not null default current_user_id(),
  key text not null,
  status smallint not null,
  answer text not null,
  touched text not null,
  created_at timestamptz not null default now(),
  primary key (org_id, user_id, key)
);
create index on idempotency_keys using brin (created_at);
call isolate_by_organization('idempotency_keys');

-- Holds a key until the transaction ends, and gives its first outcome if it has one. The lock makes
-- a twin that arrives at once wait, and the next statement then sees the other's answer.
create function claim_key(claimed text) returns setof idempotency_keys
language plpgsql volatile strict rows 1 as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(current_user_id() || claimed, 0));
  return query select * from idempotency_keys where user_id = current_user_id() and key = claimed;
end $$;
