-- Up Migration

create table mail_queue (
  id uuid primary key default gen_random_uuid(),
  -- A newer mail on the same topic takes the place of one that still waits.
  topic text unique,
  -- Encrypted, because a code or a link in it opens an account.
  sealed text not null,
  attempts integer not null default 0,
  due_at timestamptz not null default '-infinity',
  expires_at timestamptz not null
);
create index on mail_queue (expires_at);

create table invitations (
  org_id uuid not null references organizations,
  -- Also the id that the account will have.
  id uuid not null default gen_random_uuid(),
  email text not null,
  name text not null,
  role text check (role in ('staff', 'manager')),
  is_admin boolean not null,
  token_hash text not null unique,
  expires_at timestamptz(3) not null,
  primary key (org_id, id),
  unique (org_id, email)
);
call isolate_by_organization('invitations');

create table reset_links (
  org_id uuid not null,
  user_id uuid not null,
  token_hash text not null unique,
  expires_at timestamptz(3) not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references members
);
call isolate_by_organization('reset_links');

-- An administrator may have kept any link that is still open, and could come back in by it.
create function revoke_open_links() returns trigger
language plpgsql as $$
begin
  delete from invitations where org_id = old.org_id;
  delete from reset_links where org_id = old.org_id;
  return null;
end $$;
create trigger revoke_open_links after update on members for each row
  when (old.is_admin and old.active and not (new.is_admin and new.active))
  execute function revoke_open_links();
