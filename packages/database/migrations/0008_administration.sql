-- Up Migration

create table log_lines (
  org_id uuid not null references organizations,
  id uuid not null default gen_random_uuid(),
  at timestamptz not null default clock_timestamp(),
  kind text not null check (kind in ('sign_in', 'export', 'change')),
  -- Null on the command line.
  actor_id uuid,
  address text,
  text text not null,
  primary key (org_id, id),
  foreign key (org_id, actor_id) references members
);
create index on log_lines (org_id, at, id);
create index on log_lines (org_id, kind, at, id);
create index on log_lines (org_id, actor_id, at) where kind = 'sign_in';
call isolate_by_organization('log_lines');
create policy never_changed on log_lines as restrictive for update using (false);
create policy never_deleted on log_lines as restrictive for delete using (false);

-- The tenant role has no right on the auth_ tables. These reach its own organization's rows.
create function member_accounts()
returns table (id uuid, name text, email text, sessions integer)
language sql stable security definer set search_path = public, pg_temp
begin atomic
  select u.id, u.name, u.email,
    (select count(*)::integer from auth_sessions s where s."userId" = u.id and s."expiresAt" > now())
  from members m join auth_users u on u.id = m.id
  where m.org_id = current_org_id();
end;

create function end_sessions_of(member_id uuid) returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  delete from auth_sessions
  where "userId" in (select id from members where org_id = current_org_id() and id = member_id);
  update preferences set chosen = chosen - 'push_token'
  where org_id = current_org_id() and user_id = member_id;
end;

create function rename_account(member_id uuid, new_name text) returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  update auth_users set name = new_name, "updatedAt" = now()
  where id in (select id from members where org_id = current_org_id() and id = member_id);
end;

revoke execute on function member_accounts, end_sessions_of, rename_account from public;
